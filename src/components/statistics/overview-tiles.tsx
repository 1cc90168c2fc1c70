import { router } from 'expo-router';

import { openSearch } from '@/components/search/navigation';
import { useToday } from '@/hooks/departments/use-department';
import { useStatisticsOverview } from '@/hooks/statistics/use-statistics';
import { formatNumber } from '@/lib/statistics';
import { selectCalendarRange } from '@/lib/statistics-ranges';
import { t } from '@/translations';

import { buildDurationMetric, MetricRow, MetricTile } from './metrics';

/** The Department tab's summary. Without data the tiles show dashes, so the rows below never move. */
export function OverviewTiles() {
  const { data } = useStatisticsOverview();
  const { from, to } = selectCalendarRange('year', useToday());
  const noValue = t('statistics.noValue');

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
        value={
          data?.apparatusCount
            ? t('statistics.tiles.fraction', {
                part: data.inServiceApparatusCount,
                total: data.apparatusCount,
              })
            : noValue
        }
        onPress={() => router.navigate('/apparatus')}
      />
    </MetricRow>
  );
}
