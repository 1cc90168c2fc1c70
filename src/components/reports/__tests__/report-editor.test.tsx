import { createMember } from '@dev/api-users';
import { REPORTS } from '@test/fake-server/incident-records';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident, setStatus } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { NARRATIVE } from '@test/report-records';
import { fetchReportAfterSync, SYNC_DURATION_MS } from '@test/sync-actions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CameraPermissionError } from '@/adapters/images';
import { fetchIncident } from '@/api/incidents';
import { createReport, saveReport, submitReport } from '@/api/reports';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';

async function renderEditor(memberNames = []) {
  const { server, admin, phone } = await createTestDepartment();
  for (const name of memberNames) await createMember(admin, 'responder', { name });
  const { id } = await openIncident(admin);
  const url = `/incidents/${id}/report`;
  await phone.signIn(admin);
  await renderApp(phone, url);

  const fetchSyncedReport = () => fetchReportAfterSync(admin, id);
  return { server, admin, phone, url, incidentId: id, fetchSyncedReport };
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

test.each(['Save draft', 'Submit'])(
  '%s guards the previous screen against a double tap',
  async (buttonName) => {
    await renderEditor();
    await fillField('Narrative', NARRATIVE);

    await pressControl(buttonName);

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  },
);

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

async function typeOverNewerVersion({ admin, fetchSyncedReport }) {
  await fillField('Narrative', 'Smoke');
  const { id, version } = await fetchSyncedReport();
  await saveReport(admin.client, id, { version, narrative: 'From another phone' });
  await fillField('Narrative', NARRATIVE);
}

test('a version conflict is shown, and neither text is overwritten', async () => {
  const context = await renderEditor();

  await typeOverNewerVersion(context);

  expect(await context.fetchSyncedReport()).toMatchObject({ narrative: 'From another phone' });
  expect(screen.getByText('Updated elsewhere — reload')).toBeVisible();
  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(NARRATIVE);
});

test('a conflict that the editor shows raises no toast over the narrative', async () => {
  await typeOverNewerVersion(await renderEditor());

  await advanceTime(SYNC_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Reload' })).toBeVisible();
  expect(screen.queryByText(/^Not sent: /)).toBeNull();
});

test('a conflict raises a toast while another screen covers the editor', async () => {
  await typeOverNewerVersion(await renderEditor());

  act(() => router.push('/unsent'));
  await advanceTime(SYNC_DURATION_MS);

  expect(screen.getByText(/^Not sent: .* Updated elsewhere/)).toBeVisible();
});

test('an editor shows the text typed in a second editor that was opened above it', async () => {
  await renderEditor();
  await fillField('Narrative', 'Smoke');
  await pressControl('More actions');
  await pressControl('View incident');
  await pressControl(/Continue/);
  await fillField('Narrative', NARRATIVE);

  act(() => router.dismiss(2));
  await advanceTime();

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

test('a submission is confirmed only once the server has it', async () => {
  const { phone } = await renderEditor();
  phone.setConnected(false);
  await fillField('Narrative', NARRATIVE);

  await pressControl('Submit');
  expect(screen.getByText(/It will be sent when you have a signal/)).toBeVisible();
  expect(screen.queryByText(/submitted/i)).toBeNull();

  phone.setConnected(true);
  expect(await screen.findByText('Report 2027-0001 submitted')).toBeVisible();
});

test('a queued submission can be canceled to keep editing', async () => {
  const { phone, url, fetchSyncedReport } = await renderEditor();
  phone.setConnected(false);
  await fillField('Narrative', NARRATIVE);
  await pressControl('Submit');
  await restartApp(phone, url);

  await pressControl('Cancel and keep editing');
  phone.setConnected(true);

  expect(await fetchSyncedReport()).toMatchObject({ status: 'draft', narrative: NARRATIVE });
});

test('a queued submission shows blank injuries as 0', async () => {
  const { phone, url } = await renderEditor();
  phone.setConnected(false);
  await fillField('Narrative', NARRATIVE);
  await fillField('Injuries', '');
  await pressControl('Submit');

  await restartApp(phone, url);

  expect(screen.getByText('0')).toBeVisible();
});

test('a draft written offline is listed on the Reports tab', async () => {
  const { phone } = await renderEditor();
  phone.setConnected(false);
  await fillField('Narrative', NARRATIVE);

  await restartApp(phone, '/reports');
  await pressControl(/^My drafts/, 'tab');

  expect(screen.getByText('418 Alder Street')).toBeVisible();
});

test('a stale cached report is replaced on opening, and the next edit causes no conflict', async () => {
  const { admin, phone, url, fetchSyncedReport } = await renderEditor();
  await fillField('Narrative', 'Smoke');
  const { id, version } = await fetchSyncedReport();
  await saveReport(admin.client, id, { version, narrative: NARRATIVE });

  await restartApp(phone, url);
  await fillField('Injuries', '2');

  expect(await fetchSyncedReport()).toMatchObject({ narrative: NARRATIVE, injuries: 2 });
});

test('the second member to start a report is told the author, and keeps their text', async () => {
  const { admin, phone } = await createTestDepartment();
  const { id } = await openIncident(admin);
  await phone.signIn(await createMember(admin, 'responder'));
  await renderApp(phone, `/incidents/${id}/report`);
  await fillField('Narrative', NARRATIVE);
  await createReport(admin.client, { incidentId: id });
  await advanceTime(SYNC_DURATION_MS);
  expect(screen.getByText('Test Admin already started this report')).toBeVisible();

  await pressControl('Reload');
  await restartApp(phone, `/incidents/${id}/report`);

  expect(screen.getByText('Test Admin is the author')).toBeVisible();
  expect(screen.getByText(NARRATIVE)).toBeVisible();
});

test('an edit to a report that was submitted elsewhere is kept beside it', async () => {
  const { admin, fetchSyncedReport } = await renderEditor();
  await fillField('Narrative', NARRATIVE);
  const { id, version } = await fetchSyncedReport();
  await submitReport(admin.client, id, version);
  await fillField('Actions taken', 'Ventilated');
  await advanceTime(SYNC_DURATION_MS);

  await pressControl('Reload');

  expect(screen.getByText(NARRATIVE)).toBeVisible();
  expect(screen.getByText('Ventilated')).toBeVisible();
});

test('the text of a report that was discarded elsewhere can start a new one', async () => {
  const { server, fetchSyncedReport } = await renderEditor();
  await fillField('Narrative', NARRATIVE);
  const { id } = await fetchSyncedReport();
  server.router.database.departments[0].getTable(REPORTS).deleteRow(id);
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl('Reload');
  await pressControl('Add to report');

  expect(await fetchSyncedReport()).toMatchObject({ narrative: NARRATIVE });
});

test('a draft started during the incident takes the times and personnel recorded since', async () => {
  const { admin, incidentId, fetchSyncedReport } = await renderEditor();
  await fillField('Narrative', NARRATIVE);
  const { timeline } = await setStatus(admin, incidentId, 'on_scene');
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl(/Add times from the timeline/);
  await pressControl(/Add others who were on the call/);

  expect(await fetchSyncedReport()).toMatchObject({
    onSceneAt: timeline[0].occurredAt,
    personnelIds: [admin.member.id],
  });
});

test('a failed submission keeps the photos', async () => {
  await renderEditor();
  await pressControl('Camera');

  await pressControl('Submit');

  expect(screen.getByText('Write at least 20 characters.')).toBeVisible();
  expect(screen.getByLabelText('View photo 1')).toBeVisible();
});

test('a 21st photo is refused', async () => {
  const { phone, fetchSyncedReport } = await renderEditor();
  phone.images.pickedCount = 21;

  await pressControl('Library');

  expect(screen.getByText(/The limit is 20 photos/)).toBeVisible();
  expect((await fetchSyncedReport()).photoKeys).toHaveLength(20);
});

async function openCameraAndRestart(phone, url) {
  phone.images.pickImages.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Camera');
  await restartApp(phone, url);
}

test('a photo taken while the app was stopped is added when its report reopens', async () => {
  const { phone, url, fetchSyncedReport } = await renderEditor();

  await openCameraAndRestart(phone, url);

  expect((await fetchSyncedReport()).photoKeys).toHaveLength(1);
});

test('a photo taken while the app was stopped is not added to another report', async () => {
  const { admin, phone } = await renderEditor();
  const { id } = await openIncident(admin);

  await openCameraAndRestart(phone, `/incidents/${id}/report`);

  expect(screen.getByText('0 of 20')).toBeVisible();
});

test('a denied camera permission says how to allow it', async () => {
  const { phone } = await renderEditor();
  phone.images.pickImages.mockRejectedValue(new CameraPermissionError());

  await pressControl('Camera');

  expect(screen.getByText(/Check its permissions in Settings/)).toBeVisible();
});

test('a full server disk is shown, and the draft stays', async () => {
  const { server, phone, url } = await renderEditor();
  server.router.addRoute('post', '/media', () => throwProblem(507, 'storage_full'));
  await fillField('Narrative', NARRATIVE);

  await pressControl('Camera');
  await advanceTime(POLL_INTERVAL_MS);
  await restartApp(phone, url);

  expect(screen.getByText(/The server is out of storage space/)).toBeVisible();
  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(NARRATIVE);
});

/** Queues a photo offline, deletes its file, and restarts on the incident's screen. */
async function restartWithMissingPhoto() {
  const { admin, phone, incidentId } = await renderEditor();
  phone.setConnected(false);
  await pressControl('Camera');
  phone.files.clearDirectory('documents');
  await restartApp(phone, `/incidents/${incidentId}`);
  return { admin, phone, incidentId };
}

test("a queued photo's missing file does not block a later status change", async () => {
  const { admin, phone, incidentId } = await restartWithMissingPhoto();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('On Scene');
  phone.setConnected(true);
  await advanceTime(POLL_INTERVAL_MS);

  expect((await fetchIncident(admin.client, incidentId)).ownState).toBe('on_scene');
});

test("a queued photo's missing file shows an error", async () => {
  const { phone } = await restartWithMissingPhoto();
  phone.setConnected(true);
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl(/a photo failed to upload/);

  expect(screen.getByText(/A photo is no longer on this phone/)).toBeVisible();
});
