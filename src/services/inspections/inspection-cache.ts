import type { QueryClient } from '@tanstack/react-query';

import type { Inspection } from '@/api/schema';
import { applyPendingInspections } from '@/lib/inspections';
import { mapPages } from '@/services/cached-rows';
import { occupancyKeys } from '@/services/occupancies/occupancy-cache';

export const inspectionKeys = {
  all: ['inspections'],
  lists: ['inspections', 'list'],
  history: (occupancyId: string) => ['inspections', 'list', 'history', occupancyId],
  allFollowUps: ['inspections', 'list', 'follow-ups'],
  followUps: (stationId?: string) => ['inspections', 'list', 'follow-ups', { stationId }],
  detail: (id: string | null) => ['inspections', 'detail', id],
};

/** Edits the cached lists, which stay correct if the app goes offline before they are refetched. */
function updateCachedLists(
  queryClient: QueryClient,
  occupancyId: string,
  updateItems: (items: Inspection[]) => Inspection[],
) {
  // An inspection does not name its station, so a station's list gains no rows.
  queryClient.setQueriesData(
    { queryKey: inspectionKeys.allFollowUps },
    mapPages<Inspection>((items) =>
      updateItems(items).filter(({ id }) => items.some((other) => other.id === id)),
    ),
  );
  for (const queryKey of [inspectionKeys.history(occupancyId), inspectionKeys.followUps()]) {
    queryClient.setQueryData(queryKey, mapPages(updateItems));
  }
  void queryClient.invalidateQueries({ queryKey: inspectionKeys.all });
  void queryClient.invalidateQueries({ queryKey: occupancyKeys.all });
}

export function cacheInspection(queryClient: QueryClient, inspection: Inspection): void {
  void queryClient.cancelQueries({ queryKey: inspectionKeys.all });
  queryClient.setQueryData(inspectionKeys.detail(inspection.id), inspection);
  queryClient.setQueryData<Inspection>(
    inspectionKeys.detail(inspection.previousInspectionId),
    (previous) => previous && applyPendingInspections([previous], [inspection])[0],
  );
  // The hooks that read these lists deduplicate, filter and sort their rows.
  updateCachedLists(queryClient, inspection.occupancyId, (items) =>
    applyPendingInspections(items, [inspection]),
  );
}

export function evictInspection(queryClient: QueryClient, inspection: Inspection): void {
  void queryClient.cancelQueries({ queryKey: inspectionKeys.all });
  updateCachedLists(queryClient, inspection.occupancyId, (items) =>
    items.filter(({ id }) => id !== inspection.id),
  );
}
