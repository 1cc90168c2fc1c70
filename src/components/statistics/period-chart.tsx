import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { PeriodCount, PeriodInterval } from '@/api/schema';
import { Pressable } from '@/components/ui/pressable';
import { buildAxisLabels, calculateAxisMax, describePeriods } from '@/lib/charts';
import { formatNumber } from '@/lib/statistics';

import { AxisLabel } from './axis-label';

export const SERIES_CLASSES = { current: 'bg-primary-fill', previous: 'bg-input-border' };

interface PeriodChartProps {
  periods: PeriodCount[];
  interval: PeriodInterval;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Draws each period beside the same period a year earlier. A press selects the whole column. */
export function PeriodChart({ periods, interval, selectedIndex, onSelect }: PeriodChartProps) {
  const labels = buildAxisLabels(periods, interval);
  const counts = periods.flatMap((period) => [
    period.incidentCount,
    period.previousYear?.incidentCount ?? 0,
  ]);
  const axisMax = calculateAxisMax(Math.max(...counts));
  const ticks = [axisMax, axisMax / 2, 0];

  const renderBar = (count: number, className: string) => (
    <View
      className={cn('w-[36%] max-w-5 rounded-t-[4px]', count > 0 && 'min-h-0.5', className)}
      style={{ height: `${(count / axisMax) * 100}%` }}
    />
  );

  return (
    <View accessible role="group" aria-label={describePeriods(periods)}>
      <View aria-hidden className="flex-row gap-2 pb-6 pt-2">
        <View className="-my-2 items-end justify-between">
          {ticks.map((tick) => (
            <AxisLabel key={tick}>{formatNumber(tick)}</AxisLabel>
          ))}
        </View>
        <View className="h-32 flex-1 flex-row">
          <View className="absolute inset-0 justify-between">
            {ticks.map((tick) => (
              <View key={tick} className="h-px bg-border" />
            ))}
          </View>
          {periods.map((period, index) => (
            <Pressable
              key={period.from}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              className={cn(
                'flex-1 items-center rounded-t-md',
                index === selectedIndex && 'bg-primary-tint',
              )}
            >
              <View className="h-full w-full flex-row items-end justify-center gap-px">
                {renderBar(period.previousYear?.incidentCount ?? 0, SERIES_CLASSES.previous)}
                {renderBar(period.incidentCount, SERIES_CLASSES.current)}
              </View>
              {labels[index] ? (
                <View className="w-20 items-center pt-1.5" style={{ pointerEvents: 'none' }}>
                  <AxisLabel>{labels[index]}</AxisLabel>
                </View>
              ) : null}
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
