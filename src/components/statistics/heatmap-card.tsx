import { useState } from 'react';
import { View } from 'react-native';

import { FilterMenu } from '@/components/common/filter-bar';
import { Section } from '@/components/common/section';
import { findPeakCell, type HeatmapSelection, sumHeatmapCounts } from '@/lib/charts';
import { formatHourRange, formatIncidentCount, formatWeekday } from '@/lib/statistics';
import { t } from '@/translations';

import type { StatisticsCardProps } from './card-props';
import { CountButton } from './count-button';
import { HeatmapChart } from './heatmap-chart';

interface Axis {
  name: keyof HeatmapSelection;
  length: number;
  formatIndex: (index: number) => string;
}

const AXES: Axis[] = [
  { name: 'weekday', length: 7, formatIndex: formatWeekday },
  { name: 'hour', length: 24, formatIndex: formatHourRange },
];

/** The cells are smaller than a touch target, so two menus make the same selection. */
export function HeatmapCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const counts = statistics.byWeekdayAndHour;
  const [selection, setSelection] = useState(() => findPeakCell(counts));

  function describeAxis({ name, formatIndex }: Axis) {
    const index = selection[name];
    return index === undefined ? t(`statistics.heatmap.all.${name}`) : formatIndex(index);
  }

  function renderMenu({ name, length, formatIndex }: Axis) {
    const options = Array.from({ length }, (_, index) => ({
      value: String(index),
      label: formatIndex(index),
      description: formatIncidentCount(sumHeatmapCounts(counts, { ...selection, [name]: index })),
    }));
    return (
      <FilterMenu
        key={name}
        label={t(`statistics.heatmap.${name}`)}
        options={options}
        value={selection[name]?.toString() ?? null}
        onChange={(value) =>
          setSelection({ ...selection, [name]: value === null ? undefined : Number(value) })
        }
      />
    );
  }

  return (
    <Section title={t('statistics.heatmap.title')}>
      <HeatmapChart counts={counts} selection={selection} onSelect={setSelection} />
      <View className="-my-2 flex-row flex-wrap gap-x-2">{AXES.map(renderMenu)}</View>
      <CountButton
        label={AXES.map(describeAxis).join(', ')}
        count={sumHeatmapCounts(counts, selection)}
        onPress={() => onOpenIncidents(selection)}
      />
    </Section>
  );
}
