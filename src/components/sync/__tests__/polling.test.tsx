import { createMember } from '@dev/api-users';
import { addOccupancy } from '@test/occupancy-records';
import { openIncident, setStatus } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { recordSession } from '@test/training-records';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { closeIncident } from '@/api/incidents';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { MINUTE_MS } from '@/lib/instants';

const LIVE_ADDRESS = '418 Alder Street';
const CLOSED_ADDRESS = '72 Orchard Lane';
const IN_PROGRESS_REQUEST = '/incidents open,active';
const AGENDA_REQUEST = '/incidents 2027-01-09 to 2027-01-09';
const RECENT_DAYS_REQUEST = '/incidents/calendar 2027-01-08 to 2027-01-09';
const GRID_REQUEST = '/incidents/calendar 2026-12-27 to 2027-02-06';

async function createClosedIncident(admin, address: string) {
  await closeIncident(admin.client, (await openIncident(admin, { address })).id, false);
}

async function createSignedInPhone() {
  const context = await createTestDepartment();
  await createClosedIncident(context.admin, CLOSED_ADDRESS);
  const incident = await openIncident(context.admin, { address: LIVE_ADDRESS });
  const responder = await createMember(context.admin, 'responder');
  await context.phone.signIn(context.admin);
  return { ...context, incident, responder };
}

/** Returns a list that collects each later request. With `isAnswered` false, none gets a response. */
function recordRequests(server, { isAnswered = true } = {}) {
  const requests: string[] = [];
  server.interceptor = ({ url, params }, forwardRequest) => {
    const filter = params?.status ?? (params?.from && `${params.from} to ${params.to}`);
    requests.push(filter ? `${url} ${filter}` : url);
    return isAnswered ? forwardRequest() : new Promise(() => {});
  };
  return requests;
}

async function runPolls(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) await advanceTime(500);
}

test('a launch sends three requests before the incidents in progress arrive', async () => {
  const { phone, server } = await createSignedInPhone();
  await advanceTime(MINUTE_MS);
  const requests = recordRequests(server, { isAnswered: false });

  await renderApp(phone);

  expect(requests.sort()).toEqual(['/account', IN_PROGRESS_REQUEST, '/memberships']);
});

test('Home shows its cached incidents before any response', async () => {
  const { phone, server } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  recordRequests(server, { isAnswered: false });

  await restartApp(phone);

  expect(screen.getByRole('button', { name: 'Responding' })).toBeVisible();
  expect(screen.getByText(CLOSED_ADDRESS)).toBeVisible();
});

test('Home polls only the incidents in progress more than once a minute', async () => {
  const { phone, server } = await createSignedInPhone();
  await renderApp(phone);
  await runPolls(POLL_INTERVAL_MS / 2);
  const requests = recordRequests(server);

  await runPolls(MINUTE_MS);

  expect(requests.sort()).toEqual([
    AGENDA_REQUEST,
    ...Array(6).fill(IN_PROGRESS_REQUEST),
    RECENT_DAYS_REQUEST,
    '/memberships',
    '/reports/counts',
  ]);
});

test("another member's status reaches the live card, calendar and agenda in one request", async () => {
  const { phone, server, responder, incident } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  await setStatus(responder, incident.id, 'responding');
  const requests = recordRequests(server);

  await runPolls(POLL_INTERVAL_MS);

  expect(screen.getAllByText('Active')).toHaveLength(3);
  expect(requests).toEqual([IN_PROGRESS_REQUEST]);
});

test('an incident that closes shows as Closed after the next poll', async () => {
  const { phone, admin, incident } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  await closeIncident(admin.client, incident.id, false);

  await runPolls(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: new RegExp(LIVE_ADDRESS) })).toHaveTextContent(
    /Closed/,
  );
});

test("a new incident reaches today's cell without a request for the whole grid", async () => {
  const { phone, server, admin } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  await openIncident(admin);
  const requests = recordRequests(server);

  await runPolls(POLL_INTERVAL_MS);

  expect(screen.getByRole('radio', { name: /January 9, 3 incidents/ })).toBeVisible();
  expect(requests.sort()).toEqual([
    AGENDA_REQUEST,
    IN_PROGRESS_REQUEST,
    RECENT_DAYS_REQUEST,
    '/pre-plans/changes',
  ]);
});

test("a backdated incident reaches its day's cell after the next poll", async () => {
  const { phone, admin } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  await openIncident(admin, { openedAt: '2027-01-05T18:00:00Z' });

  await runPolls(POLL_INTERVAL_MS);

  expect(screen.getByRole('radio', { name: /January 5, 1 incident/ })).toBeVisible();
});

test('the whole grid reloads after ten minutes, even if a status changed meanwhile', async () => {
  const { phone, server, responder, incident } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  const requests = recordRequests(server);

  await advanceTime(5 * MINUTE_MS);
  await setStatus(responder, incident.id, 'responding');
  await advanceTime(6 * MINUTE_MS);

  expect(requests.filter((request) => request === GRID_REQUEST)).toHaveLength(1);
});

test.each([
  ['/training', (admin) => recordSession(admin, { topic: 'Added elsewhere' })],
  ['/occupancies', (admin) => addOccupancy(admin, { name: 'Added elsewhere' })],
])("%s shows another phone's record after the next poll", async (url, createRecord) => {
  const { phone, admin } = await createSignedInPhone();
  await renderApp(phone, url);

  await createRecord(admin);
  await runPolls(POLL_INTERVAL_MS + 500);

  expect(screen.getByText('Added elsewhere')).toBeVisible();
});

test('the agenda reloads when Home regains focus', async () => {
  const { phone, admin } = await createSignedInPhone();
  await renderApp(phone);
  act(() => router.push('/members'));
  await runPolls(POLL_INTERVAL_MS);
  await createClosedIncident(admin, '9 Mill Road');

  act(() => router.back());

  expect(await screen.findByText('9 Mill Road')).toBeVisible();
});

test.each([
  ['/', CLOSED_ADDRESS],
  ['/members', 'Test responder'],
  ['/activity', 'Test Admin'],
])('unchanged polls of %s do not render the row of %s again', async (route, text) => {
  const { phone, server, admin } = await createSignedInPhone();
  await admin.client.request('post', '/activity', { body: { note: 'Bay door repaired' } });
  await renderApp(phone, route);
  await runPolls(POLL_INTERVAL_MS / 2);
  // Each render of an element gives it a new props object.
  const getRowProps = () => screen.getAllByRole('button', { name: new RegExp(text) })[0].props;
  const initialProps = getRowProps();
  server.delayRequests(1000);
  server.interceptor = jest.fn(server.interceptor);

  await runPolls(MINUTE_MS + POLL_INTERVAL_MS);

  expect(server.interceptor).toHaveBeenCalled();
  expect(getRowProps()).toBe(initialProps);
});

test("a status change renders neither another incident's row nor another day's cell", async () => {
  const { phone } = await createSignedInPhone();
  await renderApp(phone);
  await screen.findByText(CLOSED_ADDRESS);
  const getRowProps = () => screen.getByRole('button', { name: new RegExp(CLOSED_ADDRESS) }).props;
  const getCellProps = () => screen.getByRole('radio', { name: /January 5,/ }).props;
  const [rowProps, cellProps] = [getRowProps(), getCellProps()];

  await pressControl('Responding');
  await runPolls(1000);

  expect(screen.getAllByText('Active')).toHaveLength(3);
  expect(getRowProps()).toBe(rowProps);
  expect(getCellProps()).toBe(cellProps);
});
