import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type Control, useController } from 'react-hook-form';

import { Field } from '@/components/forms/field';
import { PickerButton } from '@/components/forms/picker-button';
import { SingleMemberPicker } from '@/components/members/member-picker';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useRoster } from '@/hooks/members/use-roster';
import type { CertificationFormValues } from '@/lib/certification-form';
import { t } from '@/translations';

export function HolderField({ control }: { control: Control<CertificationFormValues, unknown> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'memberId' });
  const { data: roster } = useRoster();
  const picker = useDisclosure();
  const label = t('certifications.fields.holder');

  return (
    <Field label={label} error={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        text={roster?.find(({ id }) => id === value)?.name}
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
