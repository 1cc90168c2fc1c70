import type { QueryClient } from '@tanstack/react-query';

import { createEquipmentCheck } from '@/api/equipment';
import type { Apparatus, EquipmentCheck, EquipmentCheckDetail, EquipmentItem } from '@/api/schema';
import { applyChecksToFleet, applyChecksToItems, prependChecks } from '@/lib/equipment-checks';
import { apparatusKeys, invalidateApparatus } from '@/services/apparatus/apparatus-cache';
import { mapPages } from '@/services/cached-rows';
import type { DepartmentServices } from '@/services/department';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import { getMutationAgeMs } from '@/services/sync/sync-queue';
import { t } from '@/translations';

/** Queues the check before it deletes the draft, so that one of the two is always stored. */
export function enqueueEquipmentCheck(
  department: DepartmentServices,
  check: EquipmentCheckDetail,
  unitNumber: string,
): void {
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'equipmentCheck',
    label: t('apparatus.check.mutationLabel', { unitNumber }),
    payload: check,
  });
  department.equipmentCheckDrafts.deleteDraft(check.apparatusId);
}

/** Keeps the check on screen between its removal from the queue and the next responses. */
function cacheEquipmentCheck(queryClient: QueryClient, check: EquipmentCheckDetail) {
  const { apparatusId } = check;
  queryClient.setQueryData(apparatusKeys.check(apparatusId, check.id), check);
  queryClient.setQueryData<Apparatus[]>(
    apparatusKeys.fleet,
    (fleet) => fleet && applyChecksToFleet(fleet, [check]),
  );
  queryClient.setQueryData<EquipmentItem[]>(
    apparatusKeys.equipment(apparatusId),
    (items) => items && applyChecksToItems(items, [check]),
  );
  queryClient.setQueryData(
    apparatusKeys.checks(apparatusId),
    mapPages<EquipmentCheck>((rows, pageIndex) =>
      pageIndex === 0 ? prependChecks(rows, [check]) : rows,
    ),
  );
  void invalidateApparatus(queryClient, apparatusId);
}

export const equipmentCheckHandler: MutationHandler<'equipmentCheck'> = {
  async send(mutation, { client, queryClient }) {
    const { id, apparatusId, items, notes, odometer } = mutation.payload;
    const check = await createEquipmentCheck(client, apparatusId, {
      id,
      notes,
      odometer,
      items: items.map(({ itemId, result, note }) => ({ itemId, result, note })),
      ageMs: getMutationAgeMs(mutation),
    });
    cacheEquipmentCheck(queryClient, check);
  },
};
