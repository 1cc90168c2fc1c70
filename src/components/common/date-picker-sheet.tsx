import { View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { useNow } from '@/hooks/common/use-now';
import { useServices } from '@/hooks/common/use-services';
import { useTheme } from '@/hooks/common/use-theme';
import { useTimeZone } from '@/hooks/departments/use-department';
import { toZonedDate, truncateToMinute } from '@/lib/instants';
import { fromPickerValue, toPickerValue } from '@/lib/utc-offsets';
import { t } from '@/translations';

interface DatePickerSheetProps extends SheetControlProps {
  title: string;
  /** With `date` the value is `YYYY-MM-DD`. With `datetime` it is an RFC 3339 instant. */
  mode: DatePickerProps['mode'];
  /** Null starts the picker at the current time. */
  value: string | null;
  onChange: (value: string) => void;
}

/** Opens the system's picker, in the department's time zone. */
export function DatePickerSheet(props: DatePickerSheetProps) {
  return props.isOpen ? <OpenDatePicker {...props} /> : null;
}

function OpenDatePicker({ title, mode, value, onChange, onClose }: DatePickerSheetProps) {
  const { DatePicker } = useServices().adapters;
  const { colorScheme } = useTheme();
  const timeZone = useTimeZone();
  const now = useNow();
  const isDateOnly = mode === 'date';
  // A calendar date has no zone, so the picker holds it as noon UTC.
  const initialInstant = isDateOnly
    ? `${value ?? toZonedDate(now, timeZone)}T12:00:00Z`
    : (value ?? now);
  const pickerZone = isDateOnly ? 'UTC' : timeZone;

  return (
    <DatePicker
      mode={mode}
      initialValue={toPickerValue(new Date(initialInstant), pickerZone)}
      timeZone={pickerZone}
      colorScheme={colorScheme}
      onCancel={onClose}
      onConfirm={(picked) => {
        const instant = fromPickerValue(picked, pickerZone).getTime();
        onChange(isDateOnly ? toZonedDate(instant, pickerZone) : truncateToMinute(instant));
        onClose();
      }}
      renderSheet={(picker, onDone) => (
        <Sheet isOpen title={title} onClose={onClose}>
          <View className="gap-4 px-4 pt-1">
            {picker}
            <Button label={t('common.done')} onPress={onDone} />
          </View>
        </Sheet>
      )}
    />
  );
}
