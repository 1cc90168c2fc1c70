import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useTimeZone } from '@/hooks/departments/use-department';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { formatTime } from '@/lib/instants';
import { type ResponseTimes, TIME_FIELDS, type TimeField } from '@/lib/response-times';
import { t } from '@/translations';

// The cells wrap in pairs, so a narrow screen shows two rows of two.
const FIELD_PAIRS = [TIME_FIELDS.slice(0, 2), TIME_FIELDS.slice(2)];

interface AssignmentTimesProps {
  unitNumber: string;
  times: ResponseTimes;
  pendingFields: TimeField[];
  /** A press on one of these calls `onRecord`. A press on any other field calls `onEdit`. */
  recordableFields: TimeField[];
  onRecord: (field: TimeField) => void;
  onEdit?: () => void;
}

export function AssignmentTimes({
  unitNumber,
  times,
  pendingFields,
  recordableFields,
  onRecord,
  onEdit,
}: AssignmentTimesProps) {
  const timeZone = useTimeZone();
  const Cell = onEdit ? Pressable : View;
  const [recordCount, setRecordCount] = useState(0);
  const settledRecordCount = useDebouncedValue(recordCount, DOUBLE_TAP_TIMEOUT_MS);

  function recordTime(field: TimeField) {
    setRecordCount(recordCount + 1);
    onRecord(field);
  }

  // The first press of a double tap records the time, so the second would otherwise call `onEdit`.
  function editTimes() {
    if (settledRecordCount === recordCount) onEdit?.();
  }

  function renderCell(field: TimeField) {
    const label = t(`incidents.times.${field}`);
    const time = times[field] && formatTime(times[field], timeZone);
    const isRecordable = recordableFields.includes(field);
    const isNext = field === recordableFields[0];
    const value = isRecordable ? t('common.now') : time;
    return (
      <Cell
        accessible
        key={field}
        aria-label={t('apparatus.times.cell', {
          unitNumber,
          label,
          value: value ?? t('forms.notSet'),
        })}
        onPress={isRecordable ? () => recordTime(field) : onEdit && editTimes}
        className={cn(
          'min-h-14 flex-1 items-center justify-center rounded-lg border border-transparent bg-background py-1',
          isRecordable && 'border-input-border bg-surface',
          isNext && 'border-primary-fill bg-primary-fill',
          pendingFields.includes(field) && 'border-dashed border-muted',
        )}
      >
        <Text
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={cn(isNext && 'text-on-fill')}
        >
          {label}
        </Text>
        <Text
          variant="strong"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={cn(isRecordable && 'text-primary', isNext && 'text-on-fill')}
        >
          {value ?? t('apparatus.times.blank')}
        </Text>
      </Cell>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {FIELD_PAIRS.map((fields) => (
        <View key={fields[0]} className="min-w-36 grow basis-2/5 flex-row gap-1.5">
          {fields.map(renderCell)}
        </View>
      ))}
    </View>
  );
}
