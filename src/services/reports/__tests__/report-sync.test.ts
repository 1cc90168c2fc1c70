import { randomUUID } from 'node:crypto';

import { REPORTS } from '@test/fake-server/incident-records';
import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment } from '@test/render-app';

import { saveReport } from '@/api/reports';
import { buildPrefilledValues } from '@/lib/report-form';

import { saveDraft, submitDraft } from '../report-queue';
import { loadReport } from '../report-reconciliation';

const NARRATIVE = 'Mattress fire in the rear bedroom.';
const SYNC_DURATION_MS = 5000;

/** Returns a phone whose draft the server has acknowledged. */
async function createSyncedDraft() {
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = (await phone.signIn(admin)).getDepartment(admin.member.departmentId);
  saveDraft(department, {
    incident,
    reportId: randomUUID(),
    values: { ...buildPrefilledValues(incident, []), narrative: NARRATIVE },
    isDirty: true,
    unacknowledgedValues: [],
  });
  await advanceTime();

  const getDraft = () => department.reportDrafts.getDraft(incident.id);
  const buildEdit = (values) => ({
    ...getDraft(),
    isDirty: true,
    values: { ...getDraft().values, ...values },
  });
  const [stored] = server.router.database.departments[0].getTable(REPORTS).rows;
  return { server, admin, department, stored, getDraft, buildEdit };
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
  department.reportDrafts.setDraft(stored.incidentId, buildEdit({ narrative: 'Unsent' }));

  await loadReport(department, stored.id);

  expect(getDraft().values.narrative).toBe('Unsent');
});
