import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState } from 'react';
import { View } from 'react-native';

import type { DateRangeCount } from '@/api/schema';
import { Section } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/departments/use-department';
import { formatPeriod, formatYears } from '@/lib/charts';
import { type DateRange, isDateInRange } from '@/lib/dates';
import { t } from '@/translations';

import type { StatisticsCardProps } from './card-props';
import { CountButton } from './count-button';
import { PeriodChart, SERIES_CLASSES } from './period-chart';
import { Stepper } from './stepper';

/** Marks the current period, because the one that it is compared with is complete. */
function describeYears(range: DateRange, today: string): string {
  const years = formatYears(range);
  return isDateInRange(today, range) ? t('statistics.periods.unfinished', { years }) : years;
}

export function PeriodCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const { periods, interval } = statistics;
  const today = useToday();
  const [pickedIndex, setPickedIndex] = useState(() =>
    periods.map(({ incidentCount }) => incidentCount > 0).lastIndexOf(true),
  );
  const lastIndex = periods.length - 1;
  const selectedIndex = Math.min(pickedIndex, lastIndex);
  const selected = periods[selectedIndex];
  if (!selected) return null;

  const renderCount = ({ from, to, incidentCount }: DateRangeCount) => (
    <CountButton
      label={describeYears({ from, to }, today)}
      count={incidentCount}
      onPress={() => onOpenIncidents({ from, to })}
    />
  );

  return (
    <Section
      title={t(`statistics.periods.${interval}`)}
      accessory={
        <View aria-hidden className="flex-row gap-3">
          <LegendItem label={formatYears(statistics)} className={SERIES_CLASSES.current} />
          <LegendItem label={formatYears(statistics, -1)} className={SERIES_CLASSES.previous} />
        </View>
      }
    >
      <PeriodChart
        periods={periods}
        interval={interval}
        selectedIndex={selectedIndex}
        onSelect={setPickedIndex}
      />
      <Stepper
        className="-mx-2 -my-3"
        label={formatPeriod(selected)}
        previous={{
          label: t('statistics.periods.previous'),
          isDisabled: selectedIndex === 0,
          onPress: () => setPickedIndex(selectedIndex - 1),
        }}
        next={{
          label: t('statistics.periods.next'),
          isDisabled: selectedIndex === lastIndex,
          onPress: () => setPickedIndex(selectedIndex + 1),
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        {selected.previousYear && renderCount(selected.previousYear)}
        {renderCount(selected)}
      </View>
    </Section>
  );
}

function LegendItem({ label, className }: { label: string; className: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <View className={cn('h-2 w-2 rounded-full', className)} />
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
