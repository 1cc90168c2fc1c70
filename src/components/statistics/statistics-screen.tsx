import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { QueryContent } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { ReversedRangeState } from '@/components/search/date-range-fields';
import { openSearch } from '@/components/search/navigation';
import { StationFilter } from '@/components/stations/station-filter';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useToday } from '@/hooks/departments/use-department';
import { useStationFilterState } from '@/hooks/stations/use-station-filter';
import { useStatistics } from '@/hooks/statistics/use-statistics';
import { formatDateRange, isRangeReversed } from '@/lib/dates';
import { selectCalendarRange } from '@/lib/statistics-ranges';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { RangeControls } from './range-controls';
import { ShareSheet } from './share-sheet';
import { StatisticsCards } from './statistics-cards';

export function StatisticsScreen() {
  const today = useToday();
  const shareSheet = useDisclosure();
  const [range, setRange] = useState(() => selectCalendarRange('year', today));
  const [stationId, setStationId] = useStationFilterState();
  const scope = { from: range.from, to: range.to, stationId: stationId ?? undefined };
  const query = useStatistics(scope);
  const isValid = !isRangeReversed(range);
  const description = joinDetails(isValid && formatDateRange(range), query.data?.stationName);

  return (
    <Screen
      title={t('statistics.title')}
      subtitle={description}
      actions={
        <IconButton
          icon={Share}
          label={t('statistics.share.title')}
          isDisabled={!isValid}
          onPress={shareSheet.open}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <RangeControls range={range} onChange={setRange}>
          <StationFilter value={stationId} onChange={setStationId} />
        </RangeControls>
        {isValid ? (
          <QueryContent query={query}>
            {(statistics) => (
              <StatisticsCards
                // A new scope resets the selection in each chart.
                key={JSON.stringify(scope)}
                statistics={statistics}
                onOpenIncidents={(filter) => openSearch({ ...scope, ...filter })}
              />
            )}
          </QueryContent>
        ) : (
          <ReversedRangeState />
        )}
      </ScrollContent>
      <ShareSheet scope={scope} description={description} {...shareSheet.props} />
    </Screen>
  );
}
