import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type FieldValues, useController } from 'react-hook-form';

import { OptionSheet } from '@/components/common/option-sheet';
import type { Option } from '@/components/ui/option';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { t } from '@/translations';

import { type BoundFieldProps, Field } from './field';
import { PickerButton } from './picker-button';

interface SelectFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string | null
> {
  options: readonly Option[];
  /** Adds an option that selects null. */
  nullLabel?: string;
}

/** Picks one of many options in a sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  nullLabel,
}: SelectFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const sheet = useDisclosure();

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={nullLabel ?? t('forms.choose')}
        icon={ChevronDown}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        options={options}
        nullLabel={nullLabel}
        value={value}
        onChange={onChange}
        {...sheet.props}
      />
    </Field>
  );
}
