import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { DatePickerProps } from '@/adapters/date-picker';

const INPUT_TYPES = { date: 'date', datetime: 'datetime-local' };
const INPUT_FORMATS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, initialValue, timeZone, colorScheme, onConfirm, renderSheet } = props;
  const zoneOptions = { in: tz(timeZone) };
  const [value, setValue] = useState(initialValue);

  function parseInput(text: string) {
    if (text) setValue(new Date(parseISO(text, zoneOptions).getTime()));
  }

  return renderSheet(
    <input
      aria-label="Date picker"
      type={INPUT_TYPES[mode]}
      defaultValue={format(initialValue, INPUT_FORMATS[mode], zoneOptions)}
      onChange={(event) => parseInput(event.target.value)}
      style={{ colorScheme }}
      className="h-14 rounded-lg border border-input-border bg-surface px-3 font-normal text-lg text-foreground"
    />,
    () => onConfirm(value),
  );
}
