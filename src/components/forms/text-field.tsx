import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/input';

import { type BoundFieldProps, Field } from './field';

export interface TextFieldProps<Values extends FieldValues>
  extends BoundFieldProps<Values, string>, InputProps {
  /** For a field that its section's title already names. */
  isLabelHidden?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isLabelHidden,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
