import { router } from 'expo-router';

import { Notice } from '@/components/common/notice';
import { openSearch } from '@/components/search/navigation';
import { useToday } from '@/hooks/departments/use-department';
import { useStatisticsOverview } from '@/hooks/statistics/use-statistics';
import { ApiError, describeError } from '@/lib/errors';
import { formatNumber } from '@/lib/statistics';
import { selectCalendarRange } from '@/lib/statistics-ranges';
import { t } from '@/translations';

import { buildDurationMetric, MetricRow, MetricTile } from './metrics';

/** The Department tab's summary. While loading, the tiles show dashes, so no row below moves. */
export function OverviewTiles() {
  const { data, error, refetch } = useStatisticsOverview();
  const { from, to } = selectCalendarRange('year', useToday());
  const noValue = t('statistics.noValue');
  if (!data && error instanceof ApiError) {
    return <Notice tone="danger" title={describeError(error)} onPress={() => refetch()} />;
  }

  return (
    <MetricRow>
      <MetricTile
        label={t('statistics.tiles.incidentsThisYear')}
        value={data ? formatNumber(data.incidentCount) : noValue}
        onPress={() => openSearch({ from, to })}
      />
      <MetricTile
        {...buildDurationMetric(
          t('statistics.tiles.median'),
          data?.responseTime.medianSeconds ?? null,
        )}
        onPress={() => router.navigate('/statistics')}
      />
      <MetricTile
        label={t('statistics.tiles.inService')}
        value={data?.apparatusCount ? formatNumber(data.inServiceApparatusCount) : noValue}
        unit={
          data?.apparatusCount
            ? t('statistics.tiles.ofTotal', { total: data.apparatusCount })
            : undefined
        }
        onPress={() => router.navigate('/apparatus')}
      />
    </MetricRow>
  );
}
