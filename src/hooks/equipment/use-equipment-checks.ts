import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { fetchEquipmentCheck, fetchEquipmentChecks } from '@/api/equipment';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import { prependChecks } from '@/lib/equipment-checks';
import { apparatusKeys } from '@/services/apparatus/apparatus-cache';
import { isMutationOfKind } from '@/stores/sync-queue';

/** Includes rejected checks, so that their results stay readable. */
function useQueuedChecks(apparatusId: string) {
  return useSyncQueue((mutations) =>
    mutations
      .filter((mutation) => isMutationOfKind(mutation, 'equipmentCheck'))
      .map(({ payload }) => payload)
      .filter((check) => check.apparatusId === apparatusId),
  );
}

/** Queries the check history, newest first, with the queued checks at its start. */
export function useEquipmentChecks(apparatusId: string) {
  const { client } = useDepartmentServices();
  const queuedChecks = useQueuedChecks(apparatusId);
  const query = usePagedQuery({
    queryKey: apparatusKeys.checks(apparatusId),
    fetchPage: (page) => fetchEquipmentChecks(client, apparatusId, page),
  });
  const data = queuedChecks.length > 0 ? prependChecks(query.data ?? [], queuedChecks) : query.data;
  return { ...query, data };
}

export function useEquipmentCheck(apparatusId: string, checkId: string) {
  const { client } = useDepartmentServices();
  const queuedCheck = useQueuedChecks(apparatusId).find(({ id }) => id === checkId);
  const { data, error, refetch } = useQuery({
    queryKey: apparatusKeys.check(apparatusId, checkId),
    queryFn: () => fetchEquipmentCheck(client, apparatusId, checkId),
    enabled: !queuedCheck,
  });
  // A manual refetch of a queued check gets 404, which must not hide its only copy.
  return { data: queuedCheck ?? data, error: queuedCheck ? null : error, refetch };
}

export function useEquipmentCheckDraft(apparatusId: string) {
  const { equipmentCheckDrafts } = useDepartmentServices();
  return useStore(equipmentCheckDrafts.store, ({ byApparatusId }) => byApparatusId[apparatusId]);
}
