import { randomUUID } from 'node:crypto';

import { throwFieldError, throwProblem } from '@test/fake-server/responses';
import { buildOccupancyContent, buildPrePlan } from '@test/pre-plan-builders';
import { advanceTime, createTestDepartment } from '@test/render-app';

import type { PrePlan } from '@/api/schema';

import { createPrePlanStore } from '../pre-plan-store';

const FLOOR_PLAN_BYTES = 100;

function buildStationPrePlan(stationId: string): PrePlan {
  return buildPrePlan({
    hazards: 'Propane',
    occupancy: buildOccupancyContent({ stationId }),
    floorPlanKey: randomUUID(),
  });
}

/** Serves `feed` one entry per page. A string entry is the id of a removed occupancy. */
async function openStore(
  feed: (PrePlan | string)[],
  limits?: Parameters<typeof createPrePlanStore>[2],
) {
  const { server, admin, phone } = await createTestDepartment();
  const requestedCursors: number[] = [];
  server.router.addRoute('get', '/media/{key}', () => new ArrayBuffer(FLOOR_PLAN_BYTES));
  server.router.addRoute('get', '/pre-plans/changes', ({ query: { cursor = 0 } = {} }) => {
    requestedCursors.push(cursor);
    if (cursor > feed.length) throwFieldError('cursor', 'invalid_value');
    const entries = feed.slice(cursor, cursor + 1);
    return {
      items: entries.filter((entry) => typeof entry !== 'string'),
      removedOccupancyIds: entries.filter((entry) => typeof entry === 'string'),
      cursor: cursor + entries.length,
      hasMore: cursor + 1 < feed.length,
    };
  });
  const department = await phone.signInToDepartment(admin);
  const store = limits
    ? createPrePlanStore(department, department.mediaDownloads, limits)
    : department.prePlanStore;

  return {
    server,
    phone,
    store,
    requestedCursors,
    // A new instance has only what is in storage.
    listStoredPrePlans: () =>
      createPrePlanStore(department, department.mediaDownloads).recordStore.getState().prePlans,
    listPinnedKeys: () =>
      phone.files.listUris('documents').map((uri) => /([^/]+)\.jpg$/.exec(uri)?.[1]),
  };
}

test('a refresh requests only the changes after the stored cursor', async () => {
  const feed = [buildPrePlan(), buildPrePlan()];
  const { store, requestedCursors, listStoredPrePlans } = await openStore(feed);
  await store.refreshPrePlans();

  feed.push(buildPrePlan());
  await store.refreshPrePlans();

  expect(requestedCursors).toEqual([0, 1, 2]);
  expect(listStoredPrePlans()).toEqual(feed);
});

test('a removal deletes the pre-plan and its floor plan', async () => {
  const prePlan = buildStationPrePlan('a');
  const feed: (PrePlan | string)[] = [prePlan];
  const { store, listStoredPrePlans, listPinnedKeys } = await openStore(feed);
  await store.refreshPrePlans();
  expect(listPinnedKeys()).toEqual([prePlan.floorPlanKey]);

  feed.push(prePlan.occupancyId);
  await store.refreshPrePlans();

  expect([listStoredPrePlans(), listPinnedKeys()]).toEqual([[], []]);
});

test.each([
  { textBytes: 1, floorPlanBytes: Infinity },
  { textBytes: 1e6, floorPlanBytes: FLOOR_PLAN_BYTES },
])("within %j, storage follows the member's station", async (limits) => {
  const feed = ['a', 'b', 'c'].map(buildStationPrePlan);
  const { store, listPinnedKeys } = await openStore(feed, limits);
  store.setPriorityStation('b');
  await store.refreshPrePlans();
  expect(listPinnedKeys()).toEqual([feed[1]!.floorPlanKey]);

  store.setPriorityStation('c');
  await store.refreshPrePlans();

  expect(listPinnedKeys()).toEqual([feed[2]!.floorPlanKey]);
});

test('a failed floor plan blocks no other, and the next refresh retries it', async () => {
  const feed = ['a', 'b'].map(buildStationPrePlan);
  const { server, store, listPinnedKeys } = await openStore(feed);
  const sendMedia = jest
    .fn(() => new ArrayBuffer(FLOOR_PLAN_BYTES))
    .mockImplementationOnce(() => throwProblem(500, 'internal_error'));
  server.router.addRoute('get', '/media/{key}', sendMedia);
  await store.refreshPrePlans();
  expect(store.syncStore.getState().floorPlans).toMatchObject({
    missingCount: 1,
    sizeBytes: FLOOR_PLAN_BYTES,
  });

  await store.refreshPrePlans();

  expect(listPinnedKeys()).toHaveLength(2);
  expect(sendMedia).toHaveBeenCalledTimes(3);
});

test('a server that was restored from a backup replaces the stored copy', async () => {
  const feed = [buildPrePlan(), buildPrePlan()];
  const { store, listStoredPrePlans } = await openStore(feed);
  await store.refreshPrePlans();

  feed.pop();
  await store.refreshPrePlans();

  expect(listStoredPrePlans()).toEqual(feed);
});

test('sign-out deletes the pre-plans and the floor plans', async () => {
  const { phone, store, listPinnedKeys } = await openStore([buildStationPrePlan('a')]);
  await store.refreshPrePlans();

  await (await phone.loadServices()).session.signOut();
  await advanceTime();

  expect([...phone.storedItems.values()].join()).not.toContain('Propane');
  expect(listPinnedKeys()).toEqual([]);
});

test('a response that arrives after the store has closed is not stored', async () => {
  const { store, listStoredPrePlans } = await openStore([buildPrePlan()]);

  await Promise.all([store.refreshPrePlans(), store.closeStore()]);

  expect(listStoredPrePlans()).toEqual([]);
});
