import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';

import type { Incident } from '@/api/schema';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { GroupHeading } from '@/components/common/section';
import { ExportButton } from '@/components/exports/export-button';
import { IncidentCard } from '@/components/incidents/incident-card';
import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useTimeZone, useToday } from '@/hooks/departments/use-department';
import { useIncidentSearch } from '@/hooks/search/use-incident-search';
import { type AgendaRow, buildAgendaRows } from '@/lib/calendar';
import { formatDayHeading, isRangeReversed } from '@/lib/dates';
import { isFilterEmpty, type SearchFilter } from '@/lib/incident-search';
import { toZonedDate } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ReversedRangeState } from './date-range-fields';
import { SearchFilters } from './search-filters';

function buildResultRows(incidents: Incident[], timeZone: string): AgendaRow[] {
  const [newest] = incidents;
  return newest ? buildAgendaRows(incidents, toZonedDate(newest.openedAt, timeZone), timeZone) : [];
}

export function SearchScreen({ initialFilter }: { initialFilter: SearchFilter }) {
  const timeZone = useTimeZone();
  const today = useToday();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const search = useDebouncedValue(text.trim());
  const query = useIncidentSearch(search, filter);
  const rows = useMemo(
    () => query.data && buildResultRows(query.data, timeZone),
    [query.data, timeZone],
  );
  const countKey = query.hasNextPage ? 'search.resultCountAtLeast' : 'incidents.count';

  function renderRow(row: AgendaRow) {
    if (row.kind === 'heading') return <GroupHeading title={formatDayHeading(row.date, today)} />;
    const { externalNumber, notes } = row.incident;
    return (
      <IncidentCard incident={row.incident} detail={search && joinDetails(externalNumber, notes)} />
    );
  }

  function renderEmptyState() {
    if (isRangeReversed(filter)) return <ReversedRangeState />;
    if (search === '' && isFilterEmpty(filter)) {
      return (
        <EmptyState
          icon={Search}
          title={t('search.empty.title')}
          message={t('search.empty.message')}
        />
      );
    }
    return <NoResults onClear={isFilterEmpty(filter) ? undefined : () => setFilter({})} />;
  }

  return (
    <Screen
      title={t('search.title')}
      subtitle={query.data && t(countKey, { count: query.data.length })}
      actions={
        !isRangeReversed(filter) && (
          <ExportButton list="incidents" filters={{ search, ...filter }} />
        )
      }
    >
      <PagedList
        layout="cards"
        query={
          isRangeReversed(filter) ? { ...query, data: [], error: null } : { ...query, data: rows }
        }
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        emptyState={renderEmptyState()}
        header={
          <ContentColumn className="gap-3 pt-3">
            <SearchField
              label={t('search.fieldLabel')}
              value={text}
              onChange={setText}
              autoFocus={isFilterEmpty(initialFilter)}
            />
            <SearchFilters
              filter={filter}
              onChange={(change) => setFilter((current) => ({ ...current, ...change }))}
            />
          </ContentColumn>
        }
      />
    </Screen>
  );
}
