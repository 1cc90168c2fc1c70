import { createMember } from '@dev/api-users';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { AppState } from 'react-native';

import { closeIncident, fetchIncident, fetchIncidentsInProgress } from '@/api/incidents';
import { MINUTE_MS, SECOND_MS } from '@/lib/instants';
import { incidentKeys } from '@/services/incidents/incident-cache';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

const DEGREES_PER_METER = 1 / 111_195;

async function createSharingContext() {
  AppState.addEventListener.mockClear();
  const { server, admin, phone } = await createTestDepartment();
  const responder = await createMember(admin, 'responder');
  const incident = await openIncident(admin);
  const { member } = responder;
  const department = await phone.signInToDepartment(responder);
  const pings = [];
  server.interceptor = (request, forwardRequest) => {
    if (request.url.endsWith('/pings'))
      pings.push({ url: request.url, ...JSON.parse(request.data) });
    return forwardRequest();
  };

  async function changeStatus(state, target = incident) {
    enqueueStatusChange(department, { incident: target, state, member });
    await advanceTime(0);
  }

  async function relaunchApp() {
    phone.killApp();
    // Clearing the killed process's timers also resets the clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    await phone.loadServices();
    await advanceTime(0);
  }

  const { location } = phone;
  return {
    server,
    admin,
    phone,
    member,
    department,
    location,
    incident,
    pings,
    changeStatus,
    relaunchApp,
  };
}

/** Moves the clock without running timers, as Android does in the background. */
function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('the status is stored while the permission prompt is still open', async () => {
  const { admin, incident, location, changeStatus } = await createSharingContext();
  location.requestAccess.mockReturnValue(new Promise(() => {}));

  await changeStatus('responding');

  expect(location.requestAccess).toHaveBeenCalledTimes(1);
  expect((await fetchIncident(admin.client, incident.id)).responderCount).toBe(1);
});

test('permission granted after On Scene starts no updates', async () => {
  const { location, changeStatus } = await createSharingContext();
  let resolvePrompt;
  location.requestAccess.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  await changeStatus('responding');
  await changeStatus('on_scene');

  resolvePrompt('granted');
  await advanceTime();

  expect(location.startUpdates).not.toHaveBeenCalled();
});

test("entering another member's status starts no updates", async () => {
  const { admin, member, department, incident, location } = await createSharingContext();

  enqueueStatusChange(department, {
    incident,
    state: 'responding',
    member: admin.member,
    recorder: member,
  });
  await advanceTime();

  expect(location.startUpdates).not.toHaveBeenCalled();
});

test('a stationary phone pings at once and then every 15 s', async () => {
  const { location, pings, changeStatus } = await createSharingContext();
  await changeStatus('responding');

  const pingCounts = [];
  for (let second = 0; second <= 30; second++) {
    await location.emitPosition();
    pingCounts.push(pings.length);
    await advanceTime(SECOND_MS);
  }

  expect([1, 2, 3].map((count) => pingCounts.indexOf(count))).toEqual([0, 15, 30]);
});

test.each([
  [49, 1],
  [51, 2],
])('moving %i m within 15 s gives %i ping(s)', async (distanceM, expectedCount) => {
  const { location, pings, changeStatus } = await createSharingContext();
  await changeStatus('responding');

  await location.emitPosition({ lat: 44 });
  await location.emitPosition({ lat: 44 + distanceM * DEGREES_PER_METER });

  expect(pings).toHaveLength(expectedCount);
});

test('the first ping follows the acknowledgement of Responding', async () => {
  const { server, location, pings, changeStatus } = await createSharingContext();
  server.loseNextResponse('post', /status$/);
  await changeStatus('responding');
  await location.emitPosition();
  expect(pings).toEqual([]);

  await advanceTime(SECOND_MS);

  expect(pings).toHaveLength(1);
});

test('a cached position from before the response is not sent', async () => {
  const { location, pings, changeStatus } = await createSharingContext();
  await changeStatus('responding');

  await location.emitPosition({ measuredAt: Date.now() - 10 * MINUTE_MS });

  expect(pings).toEqual([]);
});

test('reconnection sends only the latest position, with its age', async () => {
  const { phone, location, pings, changeStatus } = await createSharingContext();
  await changeStatus('responding');
  phone.setConnected(false);
  for (const lat of [44.1, 44.2, 44.3]) await location.emitPosition({ lat });
  await advanceTime(3 * MINUTE_MS);

  phone.setConnected(true);
  await advanceTime(MINUTE_MS);

  expect(pings).toMatchObject([{ lat: 44.3, ageMs: 3 * MINUTE_MS }]);
});

test('clearing one of two incidents keeps sharing with the other', async () => {
  const { admin, location, pings, changeStatus } = await createSharingContext();
  const second = await openIncident(admin);
  await changeStatus('responding');
  await changeStatus('responding', second);

  await changeStatus('cleared');
  await location.emitPosition();

  expect(pings).toMatchObject([{ url: `/incidents/${second.id}/pings` }]);
});

test.each(
  Object.entries({
    'On Scene': ({ changeStatus }) => changeStatus('on_scene'),
    'Cleared while offline': ({ phone, changeStatus }) => {
      phone.setConnected(false);
      return changeStatus('cleared');
    },
    'sign-out': async ({ phone }) => (await phone.loadServices()).session.signOut(),
    '60 minutes': () => advanceTime(60 * MINUTE_MS),
    '60 minutes with timers suspended': ({ phone, location }) => {
      phone.setConnected(false);
      advanceClock(60 * MINUTE_MS);
      return location.emitPosition();
    },
    'a ping after a force-clear': async ({ admin, incident, location }) => {
      await closeIncident(admin.client, incident.id, true);
      await location.emitPosition();
    },
    'a poll after a force-clear': async ({ admin, incident, department }) => {
      await closeIncident(admin.client, incident.id, true);
      await department.queryClient.prefetchQuery({
        queryKey: incidentKeys.inProgress,
        queryFn: () => fetchIncidentsInProgress(department.client),
      });
    },
    deactivation: ({ server, location }) => {
      server.router.addRoute('post', '/incidents/{id}/pings', () =>
        throwProblem(403, 'member_deactivated'),
      );
      return location.emitPosition();
    },
  }),
)('%s releases the location subscription', async (_name, endSharing) => {
  const context = await createSharingContext();
  await context.changeStatus('responding');
  expect(context.location.isSubscribed).toBe(true);

  await endSharing(context);
  await advanceTime(0);

  expect(context.location.isSubscribed).toBe(false);
});

test('a rejected Responding leaves no subscription', async () => {
  const { admin, incident, location, changeStatus } = await createSharingContext();
  await closeIncident(admin.client, incident.id, false);

  await changeStatus('responding');

  expect(location.isSubscribed).toBe(false);
});

test('a location update retries the queue while timers are suspended', async () => {
  const { server, location, pings, changeStatus } = await createSharingContext();
  server.loseNextResponse('post', /status$/);
  await changeStatus('responding');

  advanceClock(5 * SECOND_MS);
  await location.emitPosition();
  await advanceTime(0);

  expect(pings).toHaveLength(1);
});

test('sharing resumes after a restart, without a second prompt', async () => {
  const { location, pings, changeStatus, relaunchApp } = await createSharingContext();
  await changeStatus('responding');
  await location.stopUpdates();

  await relaunchApp();
  await location.emitPosition();

  expect(pings).toHaveLength(1);
  expect(location.requestAccess).toHaveBeenCalledTimes(1);
});

test('a restart after 60 minutes releases the subscription of the earlier process', async () => {
  const { location, changeStatus, relaunchApp } = await createSharingContext();
  await changeStatus('responding');
  advanceClock(60 * MINUTE_MS);

  await relaunchApp();

  expect(location.isSubscribed).toBe(false);
});

test('a failed start is retried when the app returns to the foreground', async () => {
  const { location, changeStatus } = await createSharingContext();
  location.startUpdates.mockRejectedValueOnce(new Error('the app is in the background'));
  await changeStatus('responding');
  expect(location.isSubscribed).toBe(false);

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await advanceTime(0);

  expect(location.isSubscribed).toBe(true);
});
