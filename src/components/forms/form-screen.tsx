import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { ErrorNotice } from '@/components/common/notice';
import { Screen, type ScreenProps } from '@/components/common/screen';
import { Button } from '@/components/ui/button';

import { FormLayout } from './form-layout';
import { UnsavedChangesGuard } from './unsaved-changes-guard';

interface SubmitProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  submitLabel: string;
  /** The handler from `useFormSubmit`. */
  onSubmit: () => void;
  isDestructive?: boolean;
}

/** The submit button, under the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
  isDestructive,
}: SubmitProps<Values>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message ? <ErrorNotice message={errors.root.message} /> : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isBusy={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}

/** A screen that is one form. Leaving it with unsaved input asks first. */
export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  navigation,
  actions,
  children,
  ...submitProps
}: ScreenProps & SubmitProps<Values>) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: submitProps.control,
  });
  return (
    <Screen title={title} subtitle={subtitle} navigation={navigation} actions={actions}>
      <FormLayout footer={<SubmitButton {...submitProps} />}>{children}</FormLayout>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty && !isSubmitSuccessful}
        isSaving={isSubmitting}
      />
    </Screen>
  );
}
