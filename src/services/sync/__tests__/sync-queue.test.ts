import { createMember } from '@dev/api-users';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { editReport } from '@test/sync-actions';

import { closeIncident, fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';
import { MINUTE_MS } from '@/lib/instants';
import { enqueueStatusChange } from '@/services/incidents/status-changes';
import { autosaveDraft } from '@/services/reports/report-queue';
import { toastStore } from '@/stores/toasts';

import { listMutationsToDiscard } from '../queue-order';

async function createQueueContext() {
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  return {
    server,
    admin,
    phone,
    incident,
    department,
    listMutations: () => department.syncQueue.store.getState().mutations,
    changeStatus: (state, target = incident) =>
      enqueueStatusChange(department, { incident: target, state, member: admin.member }),
    fetchTimeline: async (target = incident) =>
      (await fetchIncident(admin.client, target.id)).timeline,
  };
}

test('changes made offline are sent in order after a restart', async () => {
  const { phone, changeStatus, fetchTimeline } = await createQueueContext();
  phone.setConnected(false);
  ['responding', 'on_scene', 'cleared'].forEach((state) => changeStatus(state));

  phone.killApp();
  phone.setConnected(true);
  await phone.loadServices();
  await advanceTime();

  expect(await fetchTimeline()).toMatchObject([
    { state: 'responding' },
    { state: 'on_scene' },
    { state: 'cleared' },
  ]);
});

test('a delayed change keeps the time at which it happened', async () => {
  const { phone, changeStatus, fetchTimeline } = await createQueueContext();
  await advanceTime(5 * MINUTE_MS);
  phone.setConnected(false);
  changeStatus('on_scene');
  await advanceTime(30 * MINUTE_MS);

  phone.setConnected(true);
  await advanceTime();

  expect(await fetchTimeline()).toMatchObject([{ occurredAt: '2027-01-09T20:37:00.000Z' }]);
});

test('changes on two incidents each apply to their own', async () => {
  const { admin, phone, changeStatus, fetchTimeline } = await createQueueContext();
  const second = await openIncident(admin);
  phone.setConnected(false);
  changeStatus('cleared');
  changeStatus('responding', second);

  phone.setConnected(true);
  await advanceTime();

  expect(await fetchTimeline()).toMatchObject([{ state: 'cleared' }]);
  expect(await fetchTimeline(second)).toMatchObject([{ state: 'responding' }]);
});

test('a change whose response is lost is stored once', async () => {
  const { server, changeStatus, fetchTimeline, listMutations } = await createQueueContext();
  server.loseNextResponse('post', /status$/);

  changeStatus('responding');
  await advanceTime(MINUTE_MS);

  expect(await fetchTimeline()).toHaveLength(1);
  expect(listMutations()).toEqual([]);
});

test('a rejected change tells the member and does not block the next', async () => {
  const { admin, incident, changeStatus, fetchTimeline } = await createQueueContext();
  const second = await openIncident(admin);
  await closeIncident(admin.client, incident.id, false);

  changeStatus('responding');
  changeStatus('responding', second);
  await advanceTime();

  expect(toastStore.getState().toast.message).toBe(
    'Not sent: Responding for 2027-0001. The incident was already closed.',
  );
  expect(await fetchTimeline(second)).toHaveLength(1);
});

test('five 500s mark a change as failed', async () => {
  const { server, changeStatus, listMutations } = await createQueueContext();
  const handler = jest.fn(() => throwProblem(500, 'internal_error'));
  server.router.addRoute('post', '/incidents/{id}/status', handler);

  changeStatus('responding');
  await advanceTime(10 * MINUTE_MS);

  expect(handler).toHaveBeenCalledTimes(5);
  expect(listMutations()).toMatchObject([{ status: 'failed' }]);
});

test.each([
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
])('status %i is retried without limit', async (status, code) => {
  const { server, changeStatus, listMutations } = await createQueueContext();
  server.router.addRoute('post', '/incidents/{id}/status', () => throwProblem(status, code));

  changeStatus('responding');
  await advanceTime(10 * MINUTE_MS);

  expect(listMutations()).toMatchObject([{ status: 'pending' }]);
});

test('debounced saves do not end the backoff', async () => {
  const { server, department, incident, changeStatus, listMutations } = await createQueueContext();
  server.router.addRoute('post', '/incidents/{id}/status', () =>
    throwProblem(500, 'internal_error'),
  );
  changeStatus('responding');

  for (const narrative of 'keystrokes') {
    editReport(department, incident, { narrative }, autosaveDraft);
    await advanceTime();
  }

  expect(listMutations()[0]).toMatchObject({ status: 'pending', internalErrorCount: 1 });
});

test('discarding a failed save includes the later saves of its report only', async () => {
  const { server, phone, department, incident, changeStatus, listMutations } =
    await createQueueContext();
  server.router.addRoute('put', '/reports/{id}', () => throwProblem(500, 'internal_error'));
  editReport(department, incident, { narrative: 'First' });
  await advanceTime(MINUTE_MS);
  phone.setConnected(false);
  changeStatus('cleared');
  editReport(department, incident, { narrative: 'Second' });

  const [failedSave, , laterSave] = listMutations();

  expect(listMutationsToDiscard(listMutations(), failedSave)).toEqual([failedSave, laterSave]);
});

test('three changes arrive after the token expires and the first refresh response is lost', async () => {
  const { server, phone, department, incident, changeStatus } = await createQueueContext();
  phone.setConnected(false);
  ['responding', 'on_scene', 'cleared'].forEach((state) => changeStatus(state));
  server.authApi.expireAccessTokens();
  server.loseNextResponse('post', /refresh$/);

  phone.setConnected(true);
  await advanceTime(MINUTE_MS);

  await expect(phone.getAccount()).resolves.toBeDefined();
  expect((await fetchIncident(department.client, incident.id)).timeline).toHaveLength(3);
});

test("a signed-out user's draft is withheld from the next user and sent on their return", async () => {
  const { admin, phone, department, incident } = await createQueueContext();
  const otherUser = await createMember(admin, 'responder');
  const fetchReportSummary = async () => (await fetchIncident(admin.client, incident.id)).report;
  phone.setConnected(false);
  editReport(department, incident, { narrative: 'Written offline' });
  await advanceTime();
  await (await phone.loadServices()).session.signOut();
  phone.setConnected(true);

  const otherAccount = await phone.signIn(otherUser);
  await advanceTime(MINUTE_MS);
  expect(otherAccount.syncQueue.store.getState().mutations).toEqual([]);
  expect(
    otherAccount.getDepartment(department.departmentId).reportDrafts.getDraft(incident.id),
  ).toBeUndefined();
  expect(await fetchReportSummary()).toBeNull();

  await phone.signIn(admin);
  await advanceTime();
  const report = await fetchReport(admin.client, (await fetchReportSummary()).id);
  expect(report.narrative).toBe('Written offline');
});
