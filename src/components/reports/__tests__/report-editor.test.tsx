import { createMember } from '@dev/api-users';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { fetchIncident } from '@/api/incidents';
import { fetchReport, saveReport } from '@/api/reports';

const NARRATIVE = 'Mattress fire in the rear bedroom.';
const SYNC_DURATION_MS = 5000;

async function renderEditor(memberNames = []) {
  const { server, admin, phone } = await createTestDepartment();
  for (const name of memberNames) await createMember(admin, 'responder', { name });
  const { id } = await openIncident(admin);
  const url = `/incidents/${id}/report`;
  await phone.signIn(admin);
  await renderApp(phone, url);

  async function fetchSyncedReport() {
    await advanceTime(SYNC_DURATION_MS);
    const { report } = await fetchIncident(admin.client, id);
    return report && fetchReport(admin.client, report.id);
  }
  return { server, admin, phone, url, fetchSyncedReport };
}

test('opening the editor without typing starts no report', async () => {
  const { fetchSyncedReport } = await renderEditor();

  expect(screen.getByLabelText('Narrative')).toBeVisible();
  expect(await fetchSyncedReport()).toBeNull();
});

test('typed text reaches the server without Save', async () => {
  const { fetchSyncedReport } = await renderEditor();

  await fillField('Narrative', 'Smoke');

  expect(await fetchSyncedReport()).toMatchObject({ status: 'draft', narrative: 'Smoke' });
});

test('2,000 typed characters survive the app being killed before Save', async () => {
  const { phone, url } = await renderEditor();
  await fillField('Narrative', 'a'.repeat(2000));

  phone.setConnected(false);
  await restartApp(phone, url);

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('a'.repeat(2000));
});

test('an edit after a lost save response causes no conflict', async () => {
  const { server, fetchSyncedReport } = await renderEditor();
  server.loseNextResponse('put', /^\/reports/);
  await fillField('Narrative', 'Smoke');
  await advanceTime(2000);

  await fillField('Narrative', NARRATIVE);

  expect(await fetchSyncedReport()).toMatchObject({ narrative: NARRATIVE, version: 3 });
});

test('a failed submission keeps the text', async () => {
  await renderEditor();
  await fillField('Narrative', 'Too short');

  await pressControl('Submit');

  expect(screen.getByText('Write at least 20 characters.')).toBeVisible();
  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Too short');
});

test('a report submitted offline is submitted on reconnection', async () => {
  const { phone, fetchSyncedReport } = await renderEditor();
  phone.setConnected(false);
  await fillField('Narrative', NARRATIVE);
  await pressControl('Submit');

  phone.setConnected(true);

  expect(await fetchSyncedReport()).toMatchObject({ status: 'submitted', narrative: NARRATIVE });
});

test('a version conflict is shown, and neither text is overwritten', async () => {
  const { admin, fetchSyncedReport } = await renderEditor();
  await fillField('Narrative', 'Smoke');
  const { id, version } = await fetchSyncedReport();
  await saveReport(admin.client, id, { version, narrative: 'From another phone' });

  await fillField('Narrative', NARRATIVE);

  expect(await fetchSyncedReport()).toMatchObject({ narrative: 'From another phone' });
  expect(screen.getByText('Updated elsewhere — reload')).toBeVisible();
  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(NARRATIVE);
});

test('personnel chosen across two searches are all saved', async () => {
  const { fetchSyncedReport } = await renderEditor(['Maya Okafor', 'José Ortega']);
  await pressControl('Add');

  await fillField('Search', 'oka');
  await pressControl('Maya Okafor', 'checkbox');
  await fillField('Search', 'jose');
  await pressControl('José Ortega', 'checkbox');

  expect((await fetchSyncedReport()).personnelIds).toHaveLength(2);
});
