import { fetchPrePlanChanges } from '@/api/pre-plans';
import type { PrePlan, PrePlanChanges } from '@/api/schema';
import { deduplicateCalls } from '@/lib/deduplicate-calls';
import { hasErrorCode, NetworkError } from '@/lib/errors';
import { sortByStoragePriority, takeWithinLimit } from '@/lib/pre-plans';
import type { DepartmentScope } from '@/services/department';
import type { createMediaDownloads } from '@/services/media/media-downloads';
import {
  createPrePlanRecords,
  createPrePlanSyncStore,
  INITIAL_PRE_PLAN_SYNC_STATE,
} from '@/stores/pre-plans';

/** Per department. Storing stops with the record or file that reaches a limit. */
const STORAGE_LIMITS = { textBytes: 4_000_000, floorPlanBytes: 250_000_000 };

/** Keeps a department's pre-plans and floor plans on the phone, ahead of need. */
export function createPrePlanStore(
  { client, storage }: Pick<DepartmentScope, 'client' | 'storage'>,
  mediaDownloads: ReturnType<typeof createMediaDownloads>,
  limits = STORAGE_LIMITS,
) {
  const records = createPrePlanRecords(storage);
  const syncStore = createPrePlanSyncStore(storage);
  const textSizes = new WeakMap<PrePlan, number>();
  let areFloorPlansCurrent = false;
  let isClosed = false;

  function getTextSize(prePlan: PrePlan): number {
    const size = textSizes.get(prePlan) ?? JSON.stringify(prePlan).length;
    textSizes.set(prePlan, size);
    return size;
  }

  function applyChanges({ items, removedOccupancyIds }: PrePlanChanges) {
    const changedIds = new Set([...removedOccupancyIds, ...items.map((item) => item.occupancyId)]);
    if (changedIds.size === 0) return;

    const { stationId, text } = syncStore.getState();
    const unchanged = records.store
      .getState()
      .prePlans.filter(({ occupancyId }) => !changedIds.has(occupancyId));
    const ordered = sortByStoragePriority([...unchanged, ...items], stationId);
    const { retained, sizeBytes, isTruncated } = takeWithinLimit(
      ordered,
      limits.textBytes,
      getTextSize,
    );
    records.replacePrePlans(retained);
    syncStore.setState({ text: { sizeBytes, isTruncated: isTruncated || text.isTruncated } });
    areFloorPlansCurrent = false;
  }

  /** The feed sends a change once, so only a replay recovers the pre-plans that were evicted. */
  function rewindIfTruncated() {
    const { text } = syncStore.getState();
    if (text.isTruncated) syncStore.setState({ cursor: 0, text: { ...text, isTruncated: false } });
  }

  function deleteRecords() {
    const { stationId } = syncStore.getState();
    syncStore.setState({ ...INITIAL_PRE_PLAN_SYNC_STATE, stationId });
    records.replacePrePlans([]);
    areFloorPlansCurrent = false;
  }

  /** Applies one page of the feed, and returns whether another must follow. */
  async function applyNextPage(): Promise<boolean> {
    const { cursor } = syncStore.getState();
    const requestedAt = Date.now();
    try {
      const changes = await fetchPrePlanChanges(client, cursor);
      if (isClosed || cursor !== syncStore.getState().cursor) return true;
      applyChanges(changes);
      // The cursor is stored last, so a killed app requests the page again.
      syncStore.setState({
        cursor: changes.cursor,
        ...(!changes.hasMore && { refreshedAt: requestedAt }),
      });
      return changes.hasMore;
    } catch (error) {
      if (isClosed || cursor === 0 || !hasErrorCode(error, 'validation_failed')) throw error;
      // The server was restored from a backup that is older than this copy.
      deleteRecords();
      return true;
    }
  }

  const refreshRecords = deduplicateCalls(async () => {
    if (syncStore.getState().text.sizeBytes < limits.textBytes / 2) rewindIfTruncated();
    let hasMore = true;
    while (hasMore && !isClosed) hasMore = await applyNextPage();
  });

  /** Deletes the files that are obsolete or beyond the limit, and records what remains. */
  async function pruneFloorPlans(keys: string[], sizesByKey: Partial<Record<string, number>>) {
    const { retained, ...usage } = takeWithinLimit(
      keys,
      limits.floorPlanBytes,
      (key) => sizesByKey[key] ?? 0,
    );
    const missingCount = retained.filter((key) => sizesByKey[key] === undefined).length;
    syncStore.setState({
      floorPlans: { ...usage, missingCount },
      floorPlanSizesByKey: Object.fromEntries(retained.map((key) => [key, sizesByKey[key]])),
    });
    await mediaDownloads.prunePinnedMedia(retained);
  }

  const refreshFloorPlans = deduplicateCalls(async () => {
    const { stationId, floorPlanSizesByKey } = syncStore.getState();
    const ordered = sortByStoragePriority(records.store.getState().prePlans, stationId);
    const keys = ordered.flatMap(({ floorPlanKey }) => floorPlanKey ?? []);
    const sizesByKey = { ...floorPlanSizesByKey };
    let totalBytes = 0;
    areFloorPlansCurrent = true;

    for (const key of keys) {
      if (isClosed || totalBytes >= limits.floorPlanBytes) break;
      try {
        const { sizeBytes } = await mediaDownloads.pinMedia(key);
        sizesByKey[key] = sizeBytes;
        totalBytes += sizeBytes;
      } catch (error) {
        sizesByKey[key] = undefined;
        areFloorPlansCurrent = false;
        if (error instanceof NetworkError) break;
      }
    }
    if (!isClosed) await pruneFloorPlans(keys, sizesByKey);
  });

  /** Rejects when the feed cannot be read. A failed floor plan is retried by the next call. */
  async function refreshPrePlans() {
    await refreshRecords();
    if (!areFloorPlansCurrent) await refreshFloorPlans();
  }

  return {
    recordStore: records.store,
    syncStore,
    refreshPrePlans,

    /** A failure needs no message, because Settings shows the age of the stored copy. */
    refreshInBackground: () => void refreshPrePlans().catch(() => {}),

    setPriorityStation(stationId: string | null) {
      if (isClosed || stationId === syncStore.getState().stationId) return;
      rewindIfTruncated();
      syncStore.setState({ stationId });
      areFloorPlansCurrent = false;
    },

    /** Deletes everything, and stores no response that arrives later. */
    async closeStore() {
      isClosed = true;
      deleteRecords();
      await mediaDownloads.prunePinnedMedia([]);
    },
  };
}
