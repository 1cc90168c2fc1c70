import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type FieldValues, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from '@/components/forms/field';
import { PickerButton } from '@/components/forms/picker-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useRoster } from '@/hooks/members/use-roster';
import { t } from '@/translations';

import { SingleMemberPicker } from './member-picker';

interface MemberFieldProps<Values extends FieldValues> extends BoundFieldProps<Values, string> {
  /** Shown while the roster lacks the selected member. */
  fallbackName?: string;
}

/** Holds the id of one member. */
export function MemberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  fallbackName,
}: MemberFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { data: roster } = useRoster();
  const picker = useDisclosure();
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        text={roster?.find(({ id }) => id === value)?.name ?? fallbackName}
        placeholder={t('forms.choose')}
        icon={ChevronDown}
        isInvalid={fieldState.invalid}
        onPress={picker.open}
      />
      <SingleMemberPicker
        title={label}
        selectedId={value}
        onSelect={({ id }) => onChange(id)}
        {...picker.props}
      />
    </Field>
  );
}
