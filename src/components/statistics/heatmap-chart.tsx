import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import {
  getHeatmapOpacity,
  HEATMAP_OPACITIES,
  type HeatmapCounts,
  type HeatmapSelection,
  sumHeatmapCounts,
} from '@/lib/charts';
import { formatHour, formatIncidentCount, formatNumber, formatWeekday } from '@/lib/statistics';
import { t } from '@/translations';

import { AxisLabel } from './axis-label';

const LABELED_HOURS = [0, 6, 12, 18];

interface HeatmapChartProps {
  counts: HeatmapCounts;
  selection: HeatmapSelection;
  onSelect: (selection: HeatmapSelection) => void;
}

/** Omits the hours that have no incidents. */
function describeRow(weekday: number, total: number, hourCounts: number[]): string {
  const hours = hourCounts.flatMap((count, hour) =>
    count > 0 ? `${formatHour(hour)}, ${formatIncidentCount(count)}` : [],
  );
  return [`${formatWeekday(weekday)}: ${formatIncidentCount(total)}`, ...hours].join('. ');
}

export function HeatmapChart({ counts, selection, onSelect }: HeatmapChartProps) {
  const maxCount = Math.max(...counts.flat());
  const hasSelection = selection.weekday !== undefined || selection.hour !== undefined;
  const isSelected = (weekday: number, hour: number) =>
    hasSelection && (selection.weekday ?? weekday) === weekday && (selection.hour ?? hour) === hour;

  function renderRow(hourCounts: number[], weekday: number) {
    const total = sumHeatmapCounts(counts, { weekday });
    return (
      <View
        key={weekday}
        accessible
        role="group"
        aria-label={describeRow(weekday, total, hourCounts)}
      >
        <View aria-hidden className="flex-row items-center">
          <AxisLabel className="w-9">{formatWeekday(weekday, 'shortWeekdayName')}</AxisLabel>
          {hourCounts.map((count, hour) => (
            <Pressable
              key={hour}
              tabIndex={-1}
              onPress={() => onSelect({ weekday, hour })}
              className="h-6 flex-1 p-px"
            >
              <Swatch opacity={getHeatmapOpacity(count, maxCount)} />
              {isSelected(weekday, hour) && (
                <View className="absolute inset-0 rounded-[3px] border-2 border-foreground" />
              )}
            </Pressable>
          ))}
          <Pressable
            tabIndex={-1}
            onPress={() => onSelect({ weekday })}
            className="h-6 w-11 items-end justify-center"
          >
            <AxisLabel className="font-semibold text-foreground">{formatNumber(total)}</AxisLabel>
          </Pressable>
        </View>
      </View>
    );
  }

  return (
    <View>
      {counts.map(renderRow)}
      <View aria-hidden className="flex-row pl-9 pr-11 pt-1">
        {LABELED_HOURS.map((hour) => (
          <AxisLabel key={hour} className="flex-1">
            {formatHour(hour)}
          </AxisLabel>
        ))}
      </View>
      <View aria-hidden className="flex-row items-center justify-end gap-1 pt-2">
        <AxisLabel>{t('statistics.heatmap.fewer')}</AxisLabel>
        {[0, ...HEATMAP_OPACITIES].map((opacity) => (
          <View key={opacity} className="h-3 w-3">
            <Swatch opacity={opacity} />
          </View>
        ))}
        <AxisLabel>{t('statistics.heatmap.more')}</AxisLabel>
      </View>
    </View>
  );
}

function Swatch({ opacity }: { opacity: number }) {
  if (opacity === 0) return <View className="flex-1 rounded-[2px] bg-background" />;
  return <View className="flex-1 rounded-[2px] bg-primary" style={{ opacity }} />;
}
