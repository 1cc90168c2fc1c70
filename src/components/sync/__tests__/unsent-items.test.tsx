import { addIncidentRoutes } from '@test/fake-server/incidents';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { editReport } from '@test/sync-actions';
import { screen } from '@testing-library/react-native';

import { fetchIncident } from '@/api/incidents';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { MINUTE_MS } from '@/lib/instants';
import { t } from '@/translations';

async function respondWithProblem(status: number, code: string) {
  const { server, admin, phone } = await createTestDepartment();
  const { id } = await openIncident(admin);
  await phone.signIn(admin);
  server.router.addRoute('post', '/incidents/{id}/status', () => throwProblem(status, code));
  await renderApp(phone, `/incidents/${id}`);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl('On Scene');
  await advanceTime(MINUTE_MS);
  return { server, admin, phone, id };
}

test('a queue that retries a rate-limited request shows a banner while online', async () => {
  await respondWithProblem(429, 'rate_limited');

  await pressControl(/1 waiting to send/);

  expect(screen.getByText(/Watchdesk keeps trying/)).toBeVisible();
});

test('Retry sends a failed item', async () => {
  const { server, admin, id } = await respondWithProblem(500, 'internal_error');
  addIncidentRoutes(server.router);
  await pressControl(/1 item was not sent/);

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
  expect((await fetchIncident(admin.client, id)).onSceneCount).toBe(1);
});

test('a rejected item is listed with its reason after a restart, until it is discarded', async () => {
  const { phone } = await respondWithProblem(409, 'incident_closed');
  await restartApp(phone);
  await pressControl(/1 item was not sent/);
  expect(screen.getByText('On Scene for 2027-0001')).toBeVisible();
  expect(screen.getByText('The incident was already closed.')).toBeVisible();

  await pressControl('Discard');
  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
});

test('a rejected status is removed when a later one on the same incident is stored', async () => {
  const { server } = await respondWithProblem(409, 'invalid_transition');
  expect(screen.getByText('1 item was not sent')).toBeVisible();
  addIncidentRoutes(server.router);

  await pressControl('Responding');

  expect(screen.queryByText('1 item was not sent')).toBeNull();
});

test('a rejected status is kept when one on another incident is stored', async () => {
  const { server, admin, phone } = await respondWithProblem(409, 'incident_closed');
  addIncidentRoutes(server.router);
  const { id } = await openIncident(admin);
  await restartApp(phone, `/incidents/${id}`);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('On Scene');

  expect((await fetchIncident(admin.client, id)).onSceneCount).toBe(1);
  expect(screen.getByText('1 item was not sent')).toBeVisible();
});

test('a draft that a missing photo blocks is reported as not sent', async () => {
  const { admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  department.mediaUploads.store.setState({ uploads: [{ key: 'missing' }] });
  editReport(department, incident, { photoKeys: ['missing'] });
  await renderApp(phone);

  department.mediaUploads.resumeUploads();
  await advanceTime(10_000);
  await pressControl(/1 item was not sent/);

  expect(screen.getByText(t('media.failures.missingFile'))).toBeVisible();
});

async function queueTwoDraftSaves() {
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  server.router.addRoute('post', '/reports', () => throwProblem(429, 'rate_limited'));
  editReport(department, incident, { narrative: 'First' });
  await advanceTime();
  editReport(department, incident, { narrative: 'Second' });
  await renderApp(phone);
  return server;
}

test('two saves of one draft are counted and listed once', async () => {
  await queueTwoDraftSaves();

  await pressControl(/1 waiting to send/);

  expect(screen.getAllByText(/^Draft of report/)).toHaveLength(1);
});

test('two rejected saves of one draft are discarded together', async () => {
  const server = await queueTwoDraftSaves();
  server.router.addRoute('post', '/reports', () => throwProblem(409, 'incident_voided'));
  await advanceTime(MINUTE_MS);
  await pressControl(/1 item was not sent/);

  await pressControl('Discard');
  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
});
