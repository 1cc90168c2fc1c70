import { zodResolver } from '@hookform/resolvers/zod';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Apparatus, EquipmentItem } from '@/api/schema';
import { useClientId } from '@/hooks/common/use-client-id';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import {
  buildCheckResults,
  type CheckEntries,
  type CheckEntry,
  checkFormSchema,
} from '@/lib/equipment-checks';
import { enqueueEquipmentCheck } from '@/services/equipment/equipment-checks';

import { useEquipmentCheckDraft } from './use-equipment-checks';

/** The state of a check in progress. Every edit is written to the stored draft. */
export function useEquipmentCheckForm(apparatus: Apparatus, items: EquipmentItem[]) {
  const department = useDepartmentServices();
  const drafts = department.equipmentCheckDrafts;
  const { member } = useMembership();
  const checkId = useClientId();
  const draft = useEquipmentCheckDraft(apparatus.id);
  // The draft is deleted on submission, while the screen is still visible.
  const [submittedEntries, setSubmittedEntries] = useState<CheckEntries>();
  const entries = submittedEntries ?? draft?.entries ?? {};
  const unmarkedItems = items.filter(({ id }) => !entries[id]);

  const form = useForm({
    resolver: zodResolver(checkFormSchema),
    defaultValues: { odometer: draft?.odometer ?? '', notes: draft?.notes ?? '' },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') drafts.setFields(apparatus.id, values);
        },
      }),
    [form, drafts, apparatus.id],
  );

  const setEntry = useCallback(
    (itemId: string, entry: CheckEntry) => drafts.mergeEntries(apparatus.id, { [itemId]: entry }),
    [drafts, apparatus.id],
  );

  return {
    form,
    entries,
    setEntry,
    startedAt: draft?.startedAt,
    unmarkedCount: unmarkedItems.length,
    isSubmitted: submittedEntries !== undefined,

    markRemainingOk() {
      const entry: CheckEntry = { result: 'ok', note: '' };
      drafts.mergeEntries(
        apparatus.id,
        Object.fromEntries(unmarkedItems.map(({ id }) => [id, entry])),
      );
      void impactAsync(ImpactFeedbackStyle.Heavy);
    },

    /** Requires a form that has passed validation. */
    submitCheck() {
      const check = {
        id: checkId,
        apparatusId: apparatus.id,
        checkedAt: new Date().toISOString(),
        checkedBy: member.id,
        checkedByName: member.name,
        ...checkFormSchema.parse(form.getValues()),
        ...buildCheckResults(items, entries),
      };
      setSubmittedEntries(entries);
      enqueueEquipmentCheck(department, check, apparatus.unitNumber);
    },

    discardCheck: () => drafts.deleteDraft(apparatus.id),
  };
}
