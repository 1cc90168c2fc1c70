import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type FieldValues, useController } from 'react-hook-form';

import { DatePickerSheet } from '@/components/common/date-picker-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useTimeZone, useToday } from '@/hooks/departments/use-department';
import { formatDate, formatShortDate } from '@/lib/dates';
import { formatTime, toZonedDate, truncateToMinute } from '@/lib/instants';

import { type BoundFieldProps, Field } from './field';
import { PickerButton } from './picker-button';

interface DateFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string | null
> {
  placeholder?: string;
  isOptional?: boolean;
}

/** A `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  placeholder,
  isOptional,
}: DateFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const picker = useDisclosure();

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        text={value ? formatDate(value) : undefined}
        placeholder={placeholder}
        icon={CalendarDays}
        isInvalid={fieldState.invalid}
        onPress={picker.open}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <DatePickerSheet
        mode="date"
        title={label}
        value={value}
        onChange={onChange}
        {...picker.props}
      />
    </Field>
  );
}

/** An RFC 3339 instant. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...inputProps
}: DateFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <DateTimeInput
        value={value}
        onChange={onChange}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

interface DateTimeInputProps {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  /** Where the picker starts while `value` is null. Defaults to the current time. */
  suggestedValue?: string | null;
  placeholder?: string;
  isOptional?: boolean;
  isInvalid?: boolean;
}

export function DateTimeInput({
  label,
  value,
  onChange,
  suggestedValue = null,
  isOptional,
  ...buttonProps
}: DateTimeInputProps) {
  const picker = useDisclosure();
  const timeZone = useTimeZone();
  const today = useToday();

  function changeValue(picked: string) {
    // Confirming the same minute keeps the seconds of a recorded time.
    if (value === null || picked !== truncateToMinute(value)) onChange(picked);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? formatTime(value, timeZone) : undefined}
        detail={value ? formatShortDate(toZonedDate(value, timeZone), today) : undefined}
        icon={Clock}
        onPress={picker.open}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...buttonProps}
      />
      <DatePickerSheet
        mode="datetime"
        title={label}
        value={value ?? suggestedValue}
        onChange={changeValue}
        {...picker.props}
      />
    </>
  );
}
