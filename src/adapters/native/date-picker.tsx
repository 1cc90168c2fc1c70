import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';
import { resolveSupportedTimeZone } from '@/lib/time-zones';
import { resolveRepeatedTime } from '@/lib/utc-offsets';

/** iOS has no 24-hour option; the picker follows its locale. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

function IosDatePicker(props: DatePickerProps) {
  const { mode, initialValue, timeZone, colorScheme, onConfirm, renderSheet } = props;
  const [value, setValue] = useState(initialValue);

  return renderSheet(
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={value}
      timeZoneName={timeZone}
      themeVariant={colorScheme}
      locale={mode === 'datetime' ? LOCALE_WITH_24_HOUR_CLOCK : undefined}
      onValueChange={(_event, date) => setValue(date)}
      style={{ alignSelf: 'center' }}
    />,
    () => onConfirm(value),
  );
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDatePicker({ mode, initialValue, timeZone, onConfirm, onCancel }: DatePickerProps) {
  function openDialog(dialogMode: 'date' | 'time', value: Date, onSelect: (date: Date) => void) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss: onCancel,
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    // The dialog builds its result from the wall-clock time, without the offset of `initialValue`.
    const confirmTime = (time: Date) =>
      onConfirm(resolveRepeatedTime(time, initialValue, timeZone));
    const openTimeDialog = (date: Date) => openDialog('time', date, confirmTime);
    openDialog('date', initialValue, mode === 'datetime' ? openTimeDialog : onConfirm);
  });
  useEffect(() => openFirstDialog(), []);

  return null;
}

const PlatformDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

/** Given a zone name that the system lacks, either picker falls back to the phone's own zone. */
export function NativeDatePicker(props: DatePickerProps) {
  return <PlatformDatePicker {...props} timeZone={resolveSupportedTimeZone(props.timeZone)} />;
}
