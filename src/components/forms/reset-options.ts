import type { KeepStateOptions } from 'react-hook-form';

/**
 * The `resetOptions` of a form whose `values` can be refetched while it is open. Only the unedited
 * fields change. A save also causes a refetch, which must not clear that save's outcome.
 */
export const REFETCH_RESET_OPTIONS: KeepStateOptions = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
  keepIsSubmitSuccessful: true,
};
