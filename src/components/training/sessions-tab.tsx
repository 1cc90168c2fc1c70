import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { TrainingCategory } from '@/api/schema';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar, FilterChips } from '@/components/common/filter-bar';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { Button } from '@/components/ui/button';
import { usePermission } from '@/hooks/departments/use-department';
import { useSearchText } from '@/hooks/search/use-search-text';
import { useTrainingSessions } from '@/hooks/training/use-training';
import { t } from '@/translations';

import { CATEGORY_OPTIONS } from './categories';
import { SessionRow } from './session-row';

const FILTER_OPTIONS = [{ value: 'all' as const, label: t('common.all') }, ...CATEGORY_OPTIONS];

const CREATE_ACTION = {
  icon: Plus,
  label: t('training.sessions.new'),
  onPress: () => router.navigate('/training/new'),
};

export function SessionsTab() {
  const canManage = usePermission('manage_training');
  const { search, searchFieldProps, clearSearch } = useSearchText();
  const [filter, setFilter] = useState<TrainingCategory | 'all'>('all');
  const category = filter === 'all' ? undefined : filter;
  const query = useTrainingSessions({ search, category });
  const hasNoSessions = !search && !category && query.data?.length === 0;

  function clearFilters() {
    clearSearch();
    setFilter('all');
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={(session) => <SessionRow session={session} />}
        header={
          !hasNoSessions && (
            <ContentColumn className="gap-3 pt-3">
              <SearchField
                label={t('training.sessions.search')}
                {...searchFieldProps}
                accessory={<ExportButton list="training" filters={{ search, category }} />}
              />
              <FilterBar>
                <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
              </FilterBar>
            </ContentColumn>
          )
        }
        emptyState={
          hasNoSessions ? (
            <EmptyState
              icon={GraduationCap}
              title={t('training.sessions.empty.title')}
              message={t(`training.sessions.empty.${canManage ? 'message' : 'ownMessage'}`)}
            >
              {canManage && <Button {...CREATE_ACTION} />}
            </EmptyState>
          ) : (
            <NoResults onClear={clearFilters} />
          )
        }
      />
      {canManage && Boolean(query.data?.length) && <Fab {...CREATE_ACTION} />}
    </>
  );
}
