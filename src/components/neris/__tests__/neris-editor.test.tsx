import { addNerisRoutes, NERIS_SETTINGS } from '@test/neris-stubs';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { fetchReportAfterSync, SYNC_DURATION_MS } from '@test/sync-actions';
import { screen } from '@testing-library/react-native';

import { saveNerisSettings } from '@/api/neris';
import { saveReport } from '@/api/reports';

const CHIMNEY_FIRE = 'FIRE||STRUCTURE_FIRE||CHIMNEY_FIRE';

async function createIncidentFixture(settings = NERIS_SETTINGS) {
  const { server, admin, phone } = await createTestDepartment();
  addNerisRoutes(server.router);
  if (settings) await saveNerisSettings(admin.client, settings);
  const incident = await openIncident(admin);
  await phone.signIn(admin);

  const fetchSyncedReport = () => fetchReportAfterSync(admin, incident.id);
  return { admin, phone, incident, url: `/incidents/${incident.id}/report`, fetchSyncedReport };
}

async function renderEditor(settings = NERIS_SETTINGS) {
  const fixture = await createIncidentFixture(settings);
  await renderApp(fixture.phone, fixture.url);
  return fixture;
}

test('the editor has no NERIS section while NERIS is disabled', async () => {
  await renderEditor(null);

  expect(screen.getByLabelText('Narrative')).toBeVisible();
  expect(screen.queryByText(/NERIS/)).toBeNull();
});

test('a first report is answered offline, survives a restart and syncs', async () => {
  const { phone, url, fetchSyncedReport } = await createIncidentFixture();
  await renderApp(phone);
  phone.setConnected(false);
  await restartApp(phone, url);
  await pressControl('Chimney fire', 'checkbox');
  await fillField('Floor of origin', '2');

  await restartApp(phone, url);
  expect(screen.getByLabelText('Floor of origin')).toHaveDisplayValue('2');
  phone.setConnected(true);

  expect((await fetchSyncedReport()).neris).toEqual({
    incidentTypes: [CHIMNEY_FIRE],
    structureFire: { floorOfOrigin: 2 },
  });
});

test('a first report that is submitted offline shows the default address', async () => {
  const { phone, url } = await createIncidentFixture();
  await renderApp(phone);
  phone.setConnected(false);
  await restartApp(phone, url);
  await fillField('Narrative', 'Crew found a pan fire in the kitchen.');
  await pressControl('Submit');

  await restartApp(phone, url);

  expect(screen.queryByLabelText('Narrative')).toBeNull();
  expect(screen.getByText(new RegExp(NERIS_SETTINGS.defaultCity))).toBeVisible();
});

test('confirming the proposed time stores both call times', async () => {
  const { incident, fetchSyncedReport } = await renderEditor();

  await pressControl(/^Confirm \d/);

  expect((await fetchSyncedReport()).neris).toEqual({
    callReceivedAt: incident.openedAt,
    callAnsweredAt: incident.openedAt,
  });
});

test('editing one part of the address keeps the prefilled parts', async () => {
  const { fetchSyncedReport } = await renderEditor();
  await pressControl('Edit address');

  await fillField('ZIP code', '54481');

  expect((await fetchSyncedReport()).neris.location).toMatchObject({
    city: 'Larch Hollow',
    postalCode: '54481',
  });
});

test('a fourth incident type is refused', async () => {
  const { fetchSyncedReport } = await renderEditor();

  for (const name of [/^Room and/, /^Structure fire/, /^Cooking fire/, /^Chimney fire/]) {
    await pressControl(name, 'checkbox');
  }

  expect(screen.getByText(/^NERIS takes up to 3 types/)).toBeVisible();
  expect((await fetchSyncedReport()).neris.incidentTypes).toHaveLength(3);
});

test('the last chosen incident type comes first in the next report', async () => {
  const { admin, phone } = await renderEditor();
  await pressControl('Chimney fire', 'checkbox');

  await restartApp(phone, `/incidents/${(await openIncident(admin)).id}/report`);

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('Chimney fire');
});

test('removing a list entry keeps the answers of the next one', async () => {
  const { fetchSyncedReport } = await renderEditor();
  for (const personType of ['Civilian', 'Firefighter']) {
    await pressControl('Add a person');
    await pressControl(personType, 'radio');
  }

  await pressControl('Remove Person 1');
  await pressControl('Remove');

  expect((await fetchSyncedReport()).neris.casualties).toEqual([{ personType: 'FF' }]);
});

test("reusing answers after a conflict keeps the other phone's answers", async () => {
  const { admin, fetchSyncedReport } = await renderEditor();
  await pressControl('Cancelled', 'radio');
  const { id, version } = await fetchSyncedReport();
  await saveReport(admin.client, id, { version, neris: { noActionReason: 'STAGED_STANDBY' } });
  await pressControl('Chimney fire', 'checkbox');
  await advanceTime(SYNC_DURATION_MS);

  await pressControl('Reload');
  await pressControl('Add to report');

  expect((await fetchSyncedReport()).neris).toEqual({
    noActionReason: 'STAGED_STANDBY',
    incidentTypes: [CHIMNEY_FIRE],
  });
});
