import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateRangeFields } from '@/components/search/date-range-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useToday } from '@/hooks/departments/use-department';
import { addDaysToDate } from '@/lib/dates';
import {
  changeRangeKind,
  formatCalendarRange,
  RANGE_KINDS,
  type RangeSelection,
  selectCalendarRange,
} from '@/lib/statistics-ranges';
import { t } from '@/translations';

import { Stepper } from './stepper';

const KIND_OPTIONS = RANGE_KINDS.map((value) => ({
  value,
  label: t(`statistics.ranges.${value}`),
}));

interface RangeControlsProps {
  range: RangeSelection;
  onChange: (range: RangeSelection) => void;
  /** More filters, shown beside the stepper. */
  children: ReactNode;
}

export function RangeControls({ range, onChange, children }: RangeControlsProps) {
  const today = useToday();
  const { kind, from, to } = range;

  return (
    <View className="gap-2">
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => onChange(changeRangeKind(range, newKind, today))}
      />
      {kind === 'custom' && (
        <DateRangeFields range={range} onChange={(change) => onChange({ ...range, ...change })} />
      )}
      <View className="-mb-1 flex-row flex-wrap items-center justify-between">
        {kind !== 'custom' && (
          <Stepper
            className="-ml-3 max-w-full"
            label={formatCalendarRange(kind, from)}
            previous={{
              label: t(`statistics.previous.${kind}`),
              onPress: () => onChange(selectCalendarRange(kind, addDaysToDate(from, -1))),
            }}
            next={{
              label: t(`statistics.next.${kind}`),
              isDisabled: to >= today,
              onPress: () => onChange(selectCalendarRange(kind, addDaysToDate(to, 1))),
            }}
          />
        )}
        {children}
      </View>
    </View>
  );
}
