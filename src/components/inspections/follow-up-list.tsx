import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';

import { EmptyState, NoResults } from '@/components/common/empty-state';
import { FilterBar } from '@/components/common/filter-bar';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { ExportButton } from '@/components/exports/export-button';
import { StationFilter } from '@/components/stations/station-filter';
import { BadgeRow } from '@/components/ui/badge';
import { useToday } from '@/hooks/departments/use-department';
import type { useFollowUps } from '@/hooks/inspections/use-inspections';
import { describeViolationCount } from '@/lib/inspections';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { FollowUpBadge, InspectionPendingMarker, InspectionResultBadge } from './inspection-badges';

interface FollowUpListProps {
  query: ReturnType<typeof useFollowUps>;
  stationId: string | null;
  onStationChange: (stationId: string | null) => void;
}

export function FollowUpList({ query, stationId, onStationChange }: FollowUpListProps) {
  const today = useToday();
  return (
    <PagedList
      query={query}
      header={
        <ContentColumn className="flex-row items-center pt-3">
          <View className="flex-1">
            <FilterBar>
              <StationFilter value={stationId} onChange={onStationChange} />
            </FilterBar>
          </View>
          {Boolean(query.data?.length) && (
            <ExportButton list="follow-ups" filters={{ stationId }} />
          )}
        </ContentColumn>
      }
      renderItem={(inspection) => (
        <ListRow
          hasChevron
          title={inspection.occupancyAddress}
          subtitle={joinDetails(inspection.occupancyName, describeViolationCount(inspection))}
          onPress={() => router.navigate(`/inspections/${inspection.id}`)}
        >
          <BadgeRow>
            <FollowUpBadge date={inspection.followUpDate} today={today} />
            <InspectionResultBadge result={inspection.result} />
          </BadgeRow>
          <InspectionPendingMarker id={inspection.id} />
        </ListRow>
      )}
      emptyState={
        stationId ? (
          <NoResults hasSearchField={false} onClear={() => onStationChange(null)} />
        ) : (
          <EmptyState
            icon={CalendarClock}
            title={t('inspections.followUp.emptyTitle')}
            message={t('inspections.followUp.emptyMessage')}
          />
        )
      }
    />
  );
}
