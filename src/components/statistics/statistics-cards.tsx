import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatPeriod } from '@/lib/charts';
import { describeChange, formatIncidentCount, formatNumber } from '@/lib/statistics';
import { t } from '@/translations';

import type { StatisticsCardProps } from './card-props';
import { HeatmapCard } from './heatmap-card';
import { buildDurationMetric, MetricRow, MetricTile } from './metrics';
import { PeriodCard } from './period-card';
import { ApparatusUseCard, AttendanceCard } from './ranking-cards';
import { ResponseGoalCard } from './response-goal-card';
import { TimesCard } from './times-card';
import { InspectionsCard, LossesCard, TrainingCard, TypesCard } from './total-cards';

export function StatisticsCards(props: StatisticsCardProps) {
  const { incidentCount, losses, training, inspections } = props.statistics;
  return (
    <>
      {incidentCount === 0 ? (
        <Card>
          <EmptyState
            icon={ChartColumn}
            title={t('statistics.empty.title')}
            message={t('statistics.empty.message')}
          />
        </Card>
      ) : (
        <>
          <SummaryTiles {...props} />
          <PeriodCard {...props} />
          <TypesCard {...props} />
          <ResponseGoalCard {...props} />
          <TimesCard statistics={props.statistics} />
          <HeatmapCard {...props} />
          <AttendanceCard {...props} />
          <ApparatusUseCard {...props} />
          <LossesCard losses={losses} />
        </>
      )}
      <TrainingCard training={training} />
      <InspectionsCard inspections={inspections} />
    </>
  );
}

function SummaryTiles({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const { incidentCount, changePercent, previousYear, responseTime } = statistics;
  const baseline =
    previousYear &&
    t('statistics.change.baseline', {
      incidents: formatIncidentCount(previousYear.incidentCount),
      dates: formatPeriod(previousYear),
    });
  const missing = t('statistics.times.missingCount', { count: responseTime.missingCount });

  return (
    <>
      <MetricRow>
        <MetricTile
          label={describeChange(incidentCount, changePercent)}
          value={formatNumber(incidentCount)}
          onPress={() => onOpenIncidents({})}
        />
        <MetricTile
          {...buildDurationMetric(t('statistics.tiles.median'), responseTime.medianSeconds)}
        />
        <MetricTile {...buildDurationMetric(t('statistics.tiles.p90'), responseTime.p90Seconds)} />
      </MetricRow>
      <View className="-mt-1 flex-row flex-wrap justify-between gap-x-4 px-1">
        {baseline ? (
          <Text variant="caption" className="shrink">
            {baseline}
          </Text>
        ) : null}
        <Text variant="caption">{missing}</Text>
      </View>
    </>
  );
}
