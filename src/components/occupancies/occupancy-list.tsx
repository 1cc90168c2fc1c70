import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { OccupancyCounts } from '@/api/schema';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar, FilterChips } from '@/components/common/filter-bar';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { ImportLink } from '@/components/imports/import-link';
import { InspectionDraftNotice } from '@/components/inspections/inspection-notices';
import { StationFilter } from '@/components/stations/station-filter';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePermission, useToday } from '@/hooks/departments/use-department';
import { useUnfinishedInspections } from '@/hooks/inspections/use-inspection-drafts';
import {
  useOccupancyCounts,
  useOccupancyList,
  useOccupancySearch,
} from '@/hooks/occupancies/use-occupancies';
import { useSearchText } from '@/hooks/search/use-search-text';
import type { OccupancySummary } from '@/lib/occupancies';
import { t } from '@/translations';

import { OccupancyRow } from './occupancy-row';

type ListFilter = 'all' | 'followUpDue' | 'noPrePlan' | 'removed';

function buildFilterOptions(counts: OccupancyCounts | undefined, canManage: boolean) {
  function buildOption(value: ListFilter, count?: number) {
    const label = t(`occupancies.filters.${value}`);
    return { value, label: count ? t('occupancies.filters.withCount', { label, count }) : label };
  }
  return [
    buildOption('all', counts?.totalCount),
    buildOption('followUpDue', counts?.followUpDueCount),
    buildOption('noPrePlan', counts?.noPrePlanCount),
    ...(canManage ? [buildOption('removed')] : []),
  ];
}

interface OccupancyListProps {
  stationId: string | null;
  onStationChange: (stationId: string | null) => void;
}

export function OccupancyList({ stationId, onStationChange }: OccupancyListProps) {
  const canManage = usePermission('manage_occupancies');
  const today = useToday();
  const drafts = useUnfinishedInspections();
  const { search, searchFieldProps, clearSearch } = useSearchText();
  const [filter, setFilter] = useState<ListFilter>('all');
  const counts = useOccupancyCounts(stationId ?? undefined);
  const filters = {
    search,
    stationId: stationId ?? undefined,
    ...(filter !== 'all' && { [filter]: true }),
  };
  const { query, isLocal } = useOccupancySearch(filters);
  const isFiltered = search !== undefined || filter !== 'all' || stationId !== null;
  const isEmpty = !isFiltered && query.data?.length === 0;
  const removedQuery = useOccupancyList({ removed: true }, { enabled: isEmpty && canManage });
  const hasControls = !isEmpty || Boolean(removedQuery.data?.length);
  const addButtonProps = {
    label: t('occupancies.add'),
    onPress: () => router.navigate('/occupancies/new'),
  };

  function clearFilters() {
    clearSearch();
    setFilter('all');
    onStationChange(null);
  }

  return (
    <>
      {hasControls && (
        <ContentColumn className="gap-3 pb-1 pt-3">
          <SearchField
            label={t('occupancies.search')}
            {...searchFieldProps}
            accessory={!isEmpty && <ExportButton list="occupancies" filters={filters} />}
          />
          <FilterBar>
            <FilterChips
              // The counts do not depend on `search`.
              options={buildFilterOptions(search ? undefined : counts.data, canManage)}
              value={filter}
              onChange={setFilter}
            />
            <StationFilter value={stationId} onChange={onStationChange} />
          </FilterBar>
          {isLocal && <Text variant="secondary">{t('occupancies.localResults')}</Text>}
        </ContentColumn>
      )}
      <PagedList<OccupancySummary>
        // A new key starts other results at their first row.
        key={`${filter}/${stationId}/${search}`}
        query={{ ...query, refetch: () => Promise.all([query.refetch(), counts.refetch()]) }}
        header={
          !isFiltered &&
          drafts.map((draft) => (
            <ContentColumn key={draft.record.id} className="pt-2">
              <InspectionDraftNotice draft={draft} />
            </ContentColumn>
          ))
        }
        renderItem={(occupancy) => (
          <OccupancyRow
            occupancy={occupancy}
            today={today}
            tab={filter === 'followUpDue' ? 'inspections' : 'prePlan'}
          />
        )}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={Building}
              title={t('occupancies.empty.title')}
              message={t('occupancies.empty.message')}
            >
              {canManage && <Button icon={Plus} {...addButtonProps} />}
              <ImportLink entityType="occupancy" />
            </EmptyState>
          )
        }
      />
      {canManage && Boolean(query.data?.length) && <Fab {...addButtonProps} />}
    </>
  );
}
