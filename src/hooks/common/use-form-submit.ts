import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { ErrorCode, FieldError } from '@/api/schema';
import { ApiError, describeError, describeFieldErrorCode } from '@/lib/errors';
import { startDoubleTapGuard } from '@/stores/double-tap-guard';

interface SubmitOptions<Input extends FieldValues> {
  /** The field under which an error that names no field is shown. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Input>>>;
  /** Returns more specific text than the default for the error's code. */
  describeFieldError?: (error: FieldError) => string | undefined;
}

/**
 * Returns a press handler that validates the form and runs `submit`. A failure appears under its
 * field, or as the form's root error. Presses during a submission are ignored.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submit: (values: Output) => unknown,
  { fieldsByErrorCode, describeFieldError }: SubmitOptions<Input> = {},
) {
  const isSubmittingRef = useRef(false);

  function listFieldMessages(error: ApiError) {
    const field = fieldsByErrorCode?.[error.code];
    if (field) return [{ field, message: describeError(error) }];
    return error.fieldErrors
      .filter((fieldError) => fieldError.field in form.getValues())
      .map((fieldError) => ({
        field: fieldError.field as Path<Input>,
        message: describeFieldError?.(fieldError) ?? describeFieldErrorCode(fieldError.code),
      }));
  }

  function showError(error: unknown) {
    const messages = error instanceof ApiError ? listFieldMessages(error) : [];
    messages.forEach(({ field, message }, index) =>
      form.setError(field, { message }, { shouldFocus: index === 0 }),
    );
    if (messages.length === 0) form.setError('root', { message: describeError(error) });
  }

  return async () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form
      .handleSubmit(async (values) => {
        await submit(values);
        // A form can be replaced in place, by its result or by a blank one.
        startDoubleTapGuard();
      })()
      .catch(showError);
    isSubmittingRef.current = false;
  };
}
