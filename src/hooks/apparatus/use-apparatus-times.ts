import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { AssignedApparatus } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import {
  alignPickedTime,
  type ResponseTimes,
  TIME_FIELDS,
  type TimeField,
} from '@/lib/response-times';

import { useAssignmentActions } from './use-assignment-actions';

type TimeChanges = Partial<ResponseTimes>;

/** Records the times of one assignment. After a failure, a retry sends the original instants. */
export function useApparatusTimes(incidentId: string, assignment: AssignedApparatus) {
  const mutationCache = useDepartmentServices().queryClient.getMutationCache();
  const { assignApparatus } = useAssignmentActions(incidentId);
  const mutationKey = ['apparatus-times', incidentId, assignment.id, assignment.assignedAt];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (changes: TimeChanges) => assignApparatus(assignment.id, changes),
    // A failed attempt must still be there after a visit to another tab or screen.
    gcTime: Infinity,
  });
  const attempt = useMutationState<MutationState<void, Error, TimeChanges>>({
    filters: { mutationKey },
  }).at(-1);
  const attemptedTimes = attempt?.status === 'success' ? undefined : attempt?.variables;

  // A time that the server has since stored, from this phone or another, takes precedence.
  const unsavedFields = TIME_FIELDS.filter(
    (field) => attemptedTimes?.[field] && !assignment[field],
  );
  const unsavedTimes: TimeChanges = Object.fromEntries(
    unsavedFields.map((field) => [field, attemptedTimes?.[field]]),
  );
  const times: ResponseTimes = { ...assignment, ...unsavedTimes };

  return {
    times,
    unsavedTimes,
    error: unsavedFields.length > 0 ? attempt?.error : null,

    recordTime(field: TimeField) {
      mutate({ ...unsavedTimes, [field]: alignPickedTime(times, field, new Date().toISOString()) });
      void impactAsync(ImpactFeedbackStyle.Heavy);
    },

    retrySave: () => mutate(unsavedTimes),

    discardUnsavedTimes() {
      mutationCache.findAll({ mutationKey }).forEach((mutation) => mutationCache.remove(mutation));
    },
  };
}
