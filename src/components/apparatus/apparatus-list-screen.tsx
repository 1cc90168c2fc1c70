import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import type { Apparatus } from '@/api/schema';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar, FilterChips } from '@/components/common/filter-bar';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { ImportLink } from '@/components/imports/import-link';
import { StationFilter } from '@/components/stations/station-filter';
import { Button } from '@/components/ui/button';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { useNow } from '@/hooks/common/use-now';
import { usePolling } from '@/hooks/common/use-polling';
import { usePermission } from '@/hooks/departments/use-department';
import { useStationFilterState } from '@/hooks/stations/use-station-filter';
import {
  APPARATUS_FILTERS,
  type ApparatusFilter,
  filterFleet,
  getApparatusSearchText,
  isActiveApparatus,
} from '@/lib/apparatus';
import { filterBySearch } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusCard } from './apparatus-card';

function getFilterLabel(filter: ApparatusFilter): string {
  if (filter === 'all') return t('common.all');
  return t(filter === 'check_due' ? 'apparatus.checkDue' : `apparatus.statuses.${filter}`);
}

function buildFilterOptions(fleet: Apparatus[]) {
  return APPARATUS_FILTERS.map((value) => ({
    value,
    label: t('apparatus.filterLabel', {
      label: getFilterLabel(value),
      count: filterFleet(fleet, value).length,
    }),
  }));
}

function buildFilterQuery(filter: ApparatusFilter) {
  if (filter === 'all') return {};
  return filter === 'check_due' ? { isCheckDue: true } : { status: filter };
}

export function ApparatusListScreen() {
  const { data, error, refetch } = useFleet(usePolling());
  const canManage = usePermission('manage_apparatus');
  const now = useNow();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ApparatusFilter>('all');
  const [stationId, setStationId] = useStationFilterState();

  const fleet = data ?? [];
  const hasApparatus = fleet.length > 0;
  const matches = filterBySearch(fleet, search, getApparatusSearchText).filter(
    (apparatus) => stationId === null || apparatus.stationId === stationId,
  );
  const summary = t('apparatus.inServiceCount', {
    count: filterFleet(fleet, 'in_service').length,
    total: fleet.filter(isActiveApparatus).length,
  });
  const addAction = { label: t('apparatus.add'), onPress: () => router.navigate('/apparatus/new') };

  function clearFilters() {
    setSearch('');
    setFilter('all');
    setStationId(null);
  }

  return (
    <Screen
      title={t('apparatus.title')}
      subtitle={hasApparatus ? summary : undefined}
      actions={
        hasApparatus && (
          <ExportButton
            list="apparatus"
            filters={{ search, stationId, ...buildFilterQuery(filter) }}
          />
        )
      }
    >
      <PagedList
        layout="cards"
        query={{ data: data && filterFleet(matches, filter), error, refetch }}
        renderItem={(apparatus) => <ApparatusCard apparatus={apparatus} now={now} />}
        header={
          hasApparatus && (
            <ContentColumn className="gap-3 pt-3">
              <SearchField label={t('apparatus.search')} value={search} onChange={setSearch} />
              <FilterBar>
                <StationFilter value={stationId} onChange={setStationId} />
                <FilterChips
                  options={buildFilterOptions(matches)}
                  value={filter}
                  onChange={setFilter}
                />
              </FilterBar>
            </ContentColumn>
          )
        }
        emptyState={
          hasApparatus ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('apparatus.emptyTitle')}
              message={t('apparatus.emptyMessage')}
            >
              {canManage && <Button icon={Plus} {...addAction} />}
              <ImportLink entityType="apparatus" />
            </EmptyState>
          )
        }
      />
      {canManage && hasApparatus && <Fab {...addAction} />}
    </Screen>
  );
}
