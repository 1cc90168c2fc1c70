import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { AssignedApparatus } from '@/api/schema';
import { alignPickedTime, type ResponseTimes, type TimeField } from '@/lib/response-times';

import { useApparatusActions } from './use-apparatus-actions';

/** Records the times of one assignment. After a failure, a retry sends the original instants. */
export function useApparatusTimes(incidentId: string, assignment: AssignedApparatus) {
  const { assignApparatus } = useApparatusActions();
  const { mutate, reset, variables, error, isSuccess } = useMutation({
    mutationFn: (changes: Partial<ResponseTimes>) =>
      assignApparatus(incidentId, assignment.id, changes),
  });
  // A time that the server has since stored, from this phone or another, takes precedence.
  const unsavedTimes: Partial<ResponseTimes> = Object.fromEntries(
    Object.entries(isSuccess ? {} : (variables ?? {})).filter(
      ([field]) => assignment[field as TimeField] === null,
    ),
  );
  const times: ResponseTimes = { ...assignment, ...unsavedTimes };

  return {
    times,
    unsavedTimes,
    error: Object.keys(unsavedTimes).length > 0 ? error : null,

    recordTime(field: TimeField) {
      mutate({ ...unsavedTimes, [field]: alignPickedTime(times, field, new Date().toISOString()) });
      void impactAsync(ImpactFeedbackStyle.Heavy);
    },

    retrySave: () => mutate(unsavedTimes),
    discardUnsavedTimes: reset,
  };
}
