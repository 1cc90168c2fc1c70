import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import {
  createEquipmentItem,
  fetchEquipmentItems,
  fetchOpenDefects,
  removeEquipmentItem,
  resolveDefect,
  updateEquipmentItem,
} from '@/api/equipment';
import type { EquipmentItem } from '@/api/schema';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { useApparatusWrites } from '@/hooks/apparatus/use-apparatus-writes';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { listPrefetchedApparatus } from '@/lib/apparatus';
import type { EquipmentItemFields } from '@/lib/apparatus-forms';
import { applyChecksToItems } from '@/lib/equipment-checks';
import { ignoreNotFound } from '@/lib/errors';
import { DAY_MS } from '@/lib/instants';
import { apparatusKeys } from '@/services/apparatus/apparatus-cache';

function buildEquipmentQuery(client: ApiClient, apparatusId: string) {
  return queryOptions({
    queryKey: apparatusKeys.equipment(apparatusId),
    queryFn: () => fetchEquipmentItems(client, apparatusId),
  });
}

export function useEquipmentItems(apparatusId: string) {
  const { client } = useDepartmentServices();
  const pendingChecks = usePendingPayloads('equipmentCheck');
  return useQuery({
    ...buildEquipmentQuery(client, apparatusId),
    ...usePolling(),
    select: useCallback(
      (items: EquipmentItem[]) => applyChecksToItems(items, pendingChecks),
      [pendingChecks],
    ),
  });
}

/** Loads the fleet and its equipment lists in advance, so that a check can start offline. */
export function useFleetPrefetch(): void {
  const { client, queryClient } = useDepartmentServices();
  const { stationId } = useMembership().member;
  const { data: fleet, dataUpdatedAt } = useFleet();

  // `dataUpdatedAt` repeats a failed prefetch after the next successful request for the fleet.
  useEffect(() => {
    for (const { id } of listPrefetchedApparatus(fleet ?? [], stationId)) {
      void queryClient.prefetchQuery({ ...buildEquipmentQuery(client, id), staleTime: DAY_MS });
    }
  }, [client, queryClient, fleet, dataUpdatedAt, stationId]);
}

export function useOpenDefects(apparatusId: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: apparatusKeys.defects(apparatusId),
    queryFn: () => fetchOpenDefects(client, apparatusId),
    ...usePolling(),
  });
}

export function useEquipmentActions(apparatusId: string) {
  const { client } = useDepartmentServices();
  const { runWrite, saveRecord } = useApparatusWrites(apparatusId);
  return {
    saveItem: (id: string, fields: EquipmentItemFields, original?: EquipmentItem) =>
      saveRecord({
        id,
        fields,
        original,
        createRecord: () => createEquipmentItem(client, apparatusId, { id, ...fields }),
        updateRecord: (changes) => updateEquipmentItem(client, apparatusId, id, changes),
      }),
    removeItem: (id: string) =>
      runWrite(ignoreNotFound(removeEquipmentItem(client, apparatusId, id))),
    resolveDefect: (id: string) => runWrite(resolveDefect(client, apparatusId, id)),
  };
}
