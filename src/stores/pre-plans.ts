import { createStore } from 'zustand';

import { createScopedStorage, type KeyValueStorage } from '@/adapters/storage';
import type { PrePlan } from '@/api/schema';

import { createPersistedStore } from './persisted-store';

export interface PrePlanSyncState {
  /** The position in the server's change feed that the stored pre-plans reflect. */
  cursor: number;
  /** The start time of the last request that reached the end of the feed. */
  refreshedAt: number | null;
  /** The station whose pre-plans have priority. */
  stationId: string | null;
  text: { sizeBytes: number; isTruncated: boolean };
  floorPlans: { sizeBytes: number; isTruncated: boolean; missingCount: number };
  floorPlanSizesByKey: Partial<Record<string, number>>;
}

export const INITIAL_PRE_PLAN_SYNC_STATE: PrePlanSyncState = {
  cursor: 0,
  refreshedAt: null,
  stationId: null,
  text: { sizeBytes: 0, isTruncated: false },
  floorPlans: { sizeBytes: 0, isTruncated: false, missingCount: 0 },
  floorPlanSizesByKey: {},
};

export function createPrePlanSyncStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    name: 'pre-plan-sync',
    version: 1,
    initialState: INITIAL_PRE_PLAN_SYNC_STATE,
  });
}

/** Each pre-plan has its own storage key, so that one change does not rewrite thousands. */
export function createPrePlanRecords(parentStorage: KeyValueStorage) {
  const storage = createScopedStorage(parentStorage, 'pre-plans');
  const store = createStore(() => ({
    prePlans: storage.listKeys().map((key) => JSON.parse(storage.getItem(key)!) as PrePlan),
  }));

  return {
    store,
    replacePrePlans(prePlans: PrePlan[]) {
      const previous = new Set(store.getState().prePlans);
      const retainedIds = new Set(prePlans.map(({ occupancyId }) => occupancyId));
      for (const { occupancyId } of previous) {
        if (!retainedIds.has(occupancyId)) storage.removeItem(occupancyId);
      }
      for (const prePlan of prePlans) {
        if (!previous.has(prePlan)) storage.setItem(prePlan.occupancyId, JSON.stringify(prePlan));
      }
      store.setState({ prePlans });
    },
  };
}
