import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { OccupancyDetail, PrePlanContent } from '@/api/schema';
import { useClientId } from '@/hooks/common/use-client-id';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { hasErrorCode } from '@/lib/errors';
import {
  buildPrePlanFormValues,
  mergePrePlanEdits,
  type PrePlanField,
  prePlanFormSchema,
  type PrePlanFormValues,
} from '@/lib/pre-plan-form';

/** Holds the pre-plan form. `onConflict` runs when a save finds that another editor saved first. */
export function usePrePlanEditor(occupancy: OccupancyDetail, onConflict: () => void) {
  const { mediaUploads } = useDepartmentServices();
  const { createPrePlan, updatePrePlan, reloadOccupancy } = useOccupancyActions();
  const newId = useClientId();
  const [base, setBase] = useState(occupancy.prePlan);
  const [conflictingFields, setConflictingFields] = useState<PrePlanField[] | null>(null);
  const form = useForm<PrePlanFormValues, unknown, PrePlanContent>({
    resolver: zodResolver(prePlanFormSchema),
    // From the first reload on, `reloadPrePlan` sets the values.
    values: conflictingFields ? undefined : buildPrePlanFormValues(base),
  });
  // Once the form has edits, only a reload advances `base`. A refetch would hide the conflict.
  const isPristine = !form.formState.isDirty && !conflictingFields;
  if (isPristine && base !== occupancy.prePlan) setBase(occupancy.prePlan);

  return {
    form,
    base,
    /** Null until the first reload. */
    conflictingFields,

    async savePrePlan(content: PrePlanContent) {
      await mediaUploads.waitForUploads([content.floorPlanKey]);
      try {
        await (base
          ? updatePrePlan(occupancy, base, content)
          : createPrePlan(occupancy, newId, content));
      } catch (error) {
        if (hasErrorCode(error, 'version_conflict') || hasErrorCode(error, 'not_found'))
          onConflict();
        throw error;
      }
    },

    async reloadPrePlan() {
      const { prePlan: latest } = await reloadOccupancy(occupancy.id);
      const merged = mergePrePlanEdits(base, form.getValues(), latest);
      form.reset(buildPrePlanFormValues(latest));
      form.reset(merged.values, { keepDefaultValues: true });
      setBase(latest);
      setConflictingFields(merged.conflictingFields);
    },
  };
}
