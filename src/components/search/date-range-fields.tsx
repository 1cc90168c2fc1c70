import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';

import { DatePickerSheet } from '@/components/common/date-picker-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { Field } from '@/components/forms/field';
import { PickerButton } from '@/components/forms/picker-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { type DateRange, formatDate, isRangeReversed } from '@/lib/dates';
import { t } from '@/translations';

interface DateRangeFieldsProps {
  range: Partial<DateRange>;
  /** Receives only the bound that changed. */
  onChange: (change: Partial<DateRange>) => void;
}

export function DateRangeFields(props: DateRangeFieldsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateBoundField bound="from" {...props} />
      <DateBoundField bound="to" {...props} />
    </View>
  );
}

function DateBoundField({
  bound,
  range,
  onChange,
}: DateRangeFieldsProps & { bound: keyof DateRange }) {
  const picker = useDisclosure();
  const date = range[bound];
  const label = t(`search.dates.${bound}`);
  const isInvalid = bound === 'to' && isRangeReversed(range);

  return (
    <Field
      label={label}
      error={isInvalid ? t('search.dates.reversed') : undefined}
      className="grow basis-40"
    >
      <PickerButton
        label={label}
        text={date && formatDate(date)}
        placeholder={t('search.dates.any')}
        icon={CalendarDays}
        isInvalid={isInvalid}
        onPress={picker.open}
      />
      <DatePickerSheet
        mode="date"
        title={label}
        value={date ?? range.from ?? range.to ?? null}
        onChange={(value) => onChange({ [bound]: value })}
        {...picker.props}
      />
    </Field>
  );
}

/** Replaces the results while `DateRangeFields` shows its error. */
export function ReversedRangeState() {
  return (
    <EmptyState
      icon={CalendarDays}
      tone="neutral"
      title={t('search.dates.reversedTitle')}
      message={t('search.dates.reversedMessage')}
    />
  );
}
