import { REPORTS } from '@test/fake-server/incident-records';
import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { NARRATIVE } from '@test/report-records';
import { editReport, SYNC_DURATION_MS } from '@test/sync-actions';

import { createReport, saveReport } from '@/api/reports';
import { toastStore } from '@/stores/toasts';

import { reportKeys } from '../report-cache';
import { saveDraft, submitDraft } from '../report-queue';
import { discardDraft, loadReport } from '../report-reconciliation';

async function createUnreportedIncident() {
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  const listReports = () => server.router.database.departments[0].getTable(REPORTS).rows;
  return { server, admin, phone, incident, department, listReports };
}

/** Returns a phone whose draft the server has acknowledged. */
async function createSyncedDraft() {
  const { server, admin, incident, department, listReports } = await createUnreportedIncident();
  editReport(department, incident, { narrative: NARRATIVE });
  await advanceTime();

  const getDraft = () => department.reportDrafts.getDraft(incident.id);
  const buildEdit = (values) => ({
    ...getDraft(),
    isDirty: true,
    values: { ...getDraft().values, ...values },
  });
  const [stored] = listReports();
  return { server, admin, department, stored, getDraft, buildEdit, listReports };
}

test('a newer version with the same content is not a conflict', async () => {
  const { department, stored, buildEdit } = await createSyncedDraft();
  Object.assign(stored, { status: 'returned', version: stored.version + 2 });

  saveDraft(department, buildEdit({ injuries: '1' }));
  await advanceTime();

  expect(stored.injuries).toBe(1);
});

test("a save whose mutation was removed after a lost response does not conflict with the member's next", async () => {
  const { server, department, stored, buildEdit } = await createSyncedDraft();
  server.loseNextResponse('put', /^\/reports/);
  saveDraft(department, buildEdit({ injuries: '1' }));
  await advanceTime();
  department.syncQueue.removeMutations(() => true);

  saveDraft(department, buildEdit({ injuries: '2' }));
  await advanceTime();

  expect(stored.injuries).toBe(2);
});

test('a report returned after a lost submit response stays returned, with no conflict', async () => {
  const { server, department, stored, buildEdit } = await createSyncedDraft();
  server.loseNextResponse('post', /submit$/);
  submitDraft(department, buildEdit({}));
  await advanceTime();

  Object.assign(stored, { status: 'returned', version: stored.version + 1 });
  await advanceTime(SYNC_DURATION_MS);

  expect(stored.status).toBe('returned');
  expect(department.syncQueue.store.getState().mutations).toEqual([]);
});

test("an unreadable field does not hide another member's change to it", async () => {
  const { admin, department, stored, getDraft, buildEdit } = await createSyncedDraft();
  await saveReport(admin.client, stored.id, { version: stored.version, propertyLoss: 500 });

  saveDraft(department, buildEdit({ propertyLoss: 'a lot' }));
  await advanceTime();

  expect(getDraft().rejection.code).toBe('version_conflict');
});

test('a draft with a field that the server cannot store stays unsynced', async () => {
  const { department, stored, getDraft, buildEdit } = await createSyncedDraft();

  saveDraft(department, buildEdit({ narrative: 'a'.repeat(50_001), injuries: '1' }));
  await advanceTime();

  expect(stored).toMatchObject({ narrative: NARRATIVE, injuries: 1 });
  expect(getDraft().isDirty).toBe(true);
});

test('a conflicting save stops the submission behind it', async () => {
  const { admin, department, stored, buildEdit } = await createSyncedDraft();
  await saveReport(admin.client, stored.id, { version: stored.version, injuries: 3 });

  submitDraft(department, buildEdit({ injuries: '1' }));
  await advanceTime(SYNC_DURATION_MS);

  expect(stored).toMatchObject({ status: 'draft', injuries: 3 });
});

test('loading a newer version leaves a draft with pending edits in place', async () => {
  const { admin, department, stored, getDraft, buildEdit } = await createSyncedDraft();
  await saveReport(admin.client, stored.id, { version: stored.version, injuries: 3 });
  department.reportDrafts.setDraft(stored.incidentId, buildEdit({ narrative: 'Pending' }));

  await loadReport(department, stored.id);

  expect(getDraft().values.narrative).toBe('Pending');
});

/** Discards a new draft during its create request, which takes a second to reach the server. */
async function discardDuringCreation({ server, department, incident }) {
  server.delayRequests(1000);
  editReport(department, incident, { narrative: NARRATIVE });
  await advanceTime(500);
  await discardDraft(department, incident.id, undefined);
  await advanceTime(SYNC_DURATION_MS);
}

test('a draft discarded during its create request leaves no report', async () => {
  const context = await createUnreportedIncident();

  await discardDuringCreation(context);

  expect(context.listReports()).toEqual([]);
});

test('a rejected create request of a discarded draft shows no error and deletes no report', async () => {
  const context = await createUnreportedIncident();
  const { id } = await createReport(context.admin.client, { incidentId: context.incident.id });

  await discardDuringCreation(context);

  expect(context.listReports()).toMatchObject([{ id }]);
  expect(context.department.syncQueue.store.getState().mutations).toEqual([]);
  expect(toastStore.getState().toast).toBeNull();
});

test('a new draft replaces one that was discarded offline after a lost create response', async () => {
  const { server, phone, department, incident, listReports } = await createUnreportedIncident();
  server.loseNextResponse('post', /^\/reports$/);
  editReport(department, incident, { narrative: 'Discarded' });
  await advanceTime();
  phone.setConnected(false);

  await discardDraft(department, incident.id, undefined);
  editReport(department, incident, { narrative: NARRATIVE });
  phone.setConnected(true);
  await advanceTime(SYNC_DURATION_MS);

  expect(listReports()).toMatchObject([{ narrative: NARRATIVE }]);
});

test('a draft can be discarded after a lost save response', async () => {
  const { server, department, stored, getDraft, buildEdit, listReports } =
    await createSyncedDraft();
  server.loseNextResponse('put', /^\/reports/);
  saveDraft(department, buildEdit({ injuries: '1' }));
  await advanceTime();

  await discardDraft(department, stored.incidentId, getDraft().base);

  expect(listReports()).toEqual([]);
});

test("a discard does not delete another member's unseen edit", async () => {
  const { admin, department, stored, getDraft } = await createSyncedDraft();
  await saveReport(admin.client, stored.id, { version: stored.version, injuries: 3 });

  await expect(discardDraft(department, stored.incidentId, getDraft().base)).rejects.toMatchObject({
    code: 'version_conflict',
  });
});

test('a save response that arrives after the discard is not cached', async () => {
  const { server, department, stored, getDraft, buildEdit } = await createSyncedDraft();
  server.interceptor = async (_request, forwardRequest) => {
    server.interceptor = (_laterRequest, forwardLaterRequest) => forwardLaterRequest();
    const response = await forwardRequest();
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return response;
  };
  saveDraft(department, buildEdit({ injuries: '1' }));
  await advanceTime();

  await discardDraft(department, stored.incidentId, getDraft().base);
  await advanceTime(SYNC_DURATION_MS);

  expect(department.queryClient.getQueryData(reportKeys.detail(stored.id)).injuries).toBe(0);
});

test('a save that equals the attempted one is not queued', async () => {
  const { phone, incident, department } = await createUnreportedIncident();
  phone.setConnected(false);
  editReport(department, incident, { narrative: NARRATIVE });
  await advanceTime();

  editReport(department, incident, { narrative: NARRATIVE }, submitDraft);

  const { mutations } = department.syncQueue.store.getState();
  expect(mutations.map(({ kind }) => kind)).toEqual(['reportSave', 'reportSubmit']);
});
