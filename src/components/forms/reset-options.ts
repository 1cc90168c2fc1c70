import type { FieldValues, KeepStateOptions, UseFormReset } from 'react-hook-form';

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

/** A plain `reset()` inherits `REFETCH_RESET_OPTIONS`, and so keeps the edited fields. */
export function discardEdits<Values extends FieldValues>(form: { reset: UseFormReset<Values> }) {
  form.reset(undefined, { keepDirtyValues: false });
}
