import { buildPage } from '@test/fake-server/responses';
import { openIncident, setStatus } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { NARRATIVE } from '@test/report-records';
import { editReport } from '@test/sync-actions';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { closeIncident } from '@/api/incidents';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { submitDraft } from '@/services/reports/report-queue';
import { deleteStoredQueries } from '@/stores/stored-queries';

const OTHER_DRAFT = {
  id: 'report-1',
  incidentId: 'incident-1',
  incidentNumber: '2026-0412',
  incidentType: 'fire',
  incidentAddress: '418 Alder Street',
  incidentOpenedAt: '2026-12-20T08:00:00Z',
  authorId: 'member-1',
  authorName: 'Gus Pellerin',
  status: 'draft',
  reviewComment: null,
  isAmendment: false,
  submittedAt: null,
  updatedAt: '2026-12-20T10:00:00Z',
} as const;

/** Returns the server's list of other members' drafts, which is its only list with a row. */
async function renderWithOtherDraft() {
  const { admin, phone, server } = await createTestDepartment();
  const drafts = [OTHER_DRAFT];
  server.router.addRoute('get', '/reports/other-drafts', () => buildPage(drafts));
  server.router.addRoute('get', '/reports/counts', () => ({
    awaitingReviewCount: 0,
    draftCount: 0,
    unreportedIncidentCount: 0,
    otherDraftCount: drafts.length,
  }));
  await phone.signIn(admin);
  await renderApp(phone, '/reports');
  await advanceTime(POLL_INTERVAL_MS);
  return drafts;
}

test("an admin with no other work opens at another member's draft, with its author", async () => {
  await renderWithOtherDraft();

  expect(await screen.findByText('Gus Pellerin · 20 days ago')).toBeVisible();
});

test('a list stays selected when its last row is removed', async () => {
  const drafts = await renderWithOtherDraft();

  drafts.pop();
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.getByRole('tab', { name: 'Others' })).toBeSelected();
});

/** Lists one closed incident under No report, and then disconnects the phone. */
async function renderUnreportedOffline() {
  const { admin, phone, server } = await createTestDepartment();
  const inProgress = await openIncident(admin, { address: '72 Orchard Lane' });
  // Home's agenda does not list an incident of an earlier month.
  const { id } = await openIncident(admin, { openedAt: '2026-11-20T08:00:00Z' });
  const closed = await closeIncident(admin.client, id, false);
  server.router.addRoute('get', '/reports/unreported-incidents', () => buildPage([closed]));
  server.router.addRoute('get', '/reports/counts', () => ({
    awaitingReviewCount: 0,
    draftCount: 0,
    unreportedIncidentCount: 1,
    otherDraftCount: 0,
  }));
  const department = await phone.signInToDepartment(admin);
  await renderApp(phone, '/reports');
  await screen.findByText(closed.address);
  phone.setConnected(false);

  async function queueSubmission(incident) {
    act(() => editReport(department, incident, { narrative: NARRATIVE }, submitDraft));
    await advanceTime();
  }
  return { server, admin, phone, department, inProgress, closed, queueSubmission };
}

test('a No report row opens the editor offline', async () => {
  const { closed } = await renderUnreportedOffline();

  await pressControl(new RegExp(closed.address));

  expect(screen.getByLabelText('Narrative')).toBeVisible();
});

/** Opens the editor from the No report row of an incident that the admin attended. */
async function startReportFromList() {
  const { admin, phone, server } = await createTestDepartment();
  const { id } = await openIncident(admin, { openedAt: '2026-11-20T08:00:00Z' });
  await setStatus(admin, id, 'on_scene');
  const closed = await closeIncident(admin.client, id, true);
  server.router.addRoute('get', '/reports/unreported-incidents', () => buildPage([closed]));
  await phone.signIn(admin);
  await renderApp(phone, '/reports');
  await pressControl(/^No report/, 'tab');
  await pressControl(new RegExp(closed.address));
  await advanceTime();
  return admin.member;
}

test('a report started from a No report row is prefilled from the timeline', async () => {
  await startReportFromList();

  expect(screen.getByText('1 member')).toBeVisible();
  expect(screen.queryByText('Add times from the timeline')).toBeNull();
});

test('a member removed from the prefilled personnel is not suggested again', async () => {
  const { name } = await startReportFromList();

  await pressControl('Edit');
  await pressControl(new RegExp(name), 'checkbox');
  await pressControl(/^Done/);

  expect(screen.getByText('Nobody selected')).toBeVisible();
  expect(screen.queryByText('Add others who were on the call')).toBeNull();
});

test('a report queued offline moves its incident from No report to My drafts', async () => {
  const { closed, queueSubmission } = await renderUnreportedOffline();

  await queueSubmission(closed);

  expect(screen.getByText('All caught up')).toBeVisible();
  expect(screen.getByRole('tab', { name: /^No report/ })).not.toHaveTextContent(/\d/);
  expect(screen.getByRole('tab', { name: /^My drafts/ })).toHaveTextContent(/1$/);
});

test('a report queued for an incident in progress does not lower the No report count', async () => {
  const { inProgress, queueSubmission } = await renderUnreportedOffline();

  await queueSubmission(inProgress);

  expect(screen.getByRole('tab', { name: /^No report/ })).toHaveTextContent(/1$/);
});

test('a report queued for an imported incident does not lower the No report count', async () => {
  const { closed, queueSubmission } = await renderUnreportedOffline();

  await queueSubmission({ ...closed, id: 'imported', isImported: true });

  expect(screen.getByRole('tab', { name: /^No report/ })).toHaveTextContent(/1$/);
});

test('a sent report does not return to a list that has yet to reload', async () => {
  const { server, phone, closed, queueSubmission } = await renderUnreportedOffline();
  await queueSubmission(closed);
  server.router.addRoute('get', '/reports/unreported-incidents', () => new Promise(() => {}));

  phone.setConnected(true);
  await screen.findByText(/submitted$/);

  expect(screen.getByText('All caught up')).toBeVisible();
});

test('a draft that synced after My drafts was loaded opens from that list offline', async () => {
  const { server, phone, department, closed } = await renderUnreportedOffline();
  phone.setConnected(true);
  await pressControl(/^My drafts/, 'tab');
  await pressControl(/^No report/, 'tab');
  server.router.addRoute('get', '/reports/unreported-incidents', () => buildPage([]));
  act(() => editReport(department, closed, { narrative: NARRATIVE }));
  await advanceTime(POLL_INTERVAL_MS);
  phone.setConnected(false);

  await pressControl(/^My drafts/, 'tab');
  await pressControl(new RegExp(closed.address));

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(NARRATIVE);
});

test('a draft that synced after the counts were loaded is counted offline', async () => {
  const { server, phone, department, closed } = await renderUnreportedOffline();
  server.router.addRoute('get', '/reports/counts', () => new Promise(() => {}));
  phone.setConnected(true);
  act(() => editReport(department, closed, { narrative: NARRATIVE }));
  await waitFor(() => expect(department.reportDrafts.getDraft(closed.id).isDirty).toBe(false));

  phone.setConnected(false);
  await advanceTime();

  expect(screen.getByRole('tab', { name: /^My drafts/ })).toHaveTextContent(/1$/);
  expect(screen.getByRole('tab', { name: /^No report/ })).not.toHaveTextContent(/\d/);
});

test.each([
  ["another member's report", { authorId: 'other' }, undefined],
  ['a report that was submitted elsewhere', {}, { code: 'report_read_only', fieldErrors: [] }],
])('My drafts counts a pending edit of %s', async (_name, baseFields, rejection) => {
  const { admin, department, closed } = await renderUnreportedOffline();
  const base = { authorId: admin.member.id, ...baseFields };

  act(() =>
    department.reportDrafts.setDraft(closed.id, {
      incident: closed,
      base,
      isDirty: true,
      rejection,
    }),
  );

  expect(screen.getByRole('tab', { name: /^My drafts/ })).toHaveTextContent(/1$/);
});

test('a draft of store version 1 opens offline without a cached incident', async () => {
  const { phone, department, closed } = await renderUnreportedOffline();
  const { id, number, address, type, openedAt } = closed;
  act(() => editReport(department, closed, { narrative: NARRATIVE }));
  const { state } = JSON.parse(department.storage.getItem('report-drafts'));
  state.byIncidentId[id].incident = { id, number, address, type, openedAt };
  department.storage.setItem('report-drafts', JSON.stringify({ state, version: 1 }));
  deleteStoredQueries(department.storage);

  await restartApp(phone, `/incidents/${id}/report`);

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(NARRATIVE);
});

test('opening Reports refetches the counts that the badge has just loaded', async () => {
  const { admin, phone, server } = await createTestDepartment();
  let unreportedIncidentCount = 1;
  server.router.addRoute('get', '/reports/counts', () => ({ unreportedIncidentCount }));
  await phone.signIn(admin);
  await renderApp(phone);
  await advanceTime();
  unreportedIncidentCount = 2;

  act(() => router.navigate('/reports'));
  await advanceTime();

  expect(screen.getByRole('tab', { name: /^No report/ })).toHaveTextContent(/2$/);
});

test('selecting a list refetches the counts', async () => {
  const { admin, phone, server } = await createTestDepartment();
  let unreportedIncidentCount = 0;
  server.router.addRoute('get', '/reports/counts', () => ({ unreportedIncidentCount }));
  await phone.signIn(admin);
  await renderApp(phone, '/reports');
  await advanceTime();
  unreportedIncidentCount = 2;

  await pressControl(/^No report/, 'tab');
  await advanceTime();

  expect(screen.getByRole('tab', { name: /^No report/ })).toHaveTextContent(/2$/);
});
