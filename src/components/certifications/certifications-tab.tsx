import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { CertificationCounts } from '@/api/schema';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar, FilterChips } from '@/components/common/filter-bar';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { ImportLink } from '@/components/imports/import-link';
import { Button } from '@/components/ui/button';
import {
  useCertificationCounts,
  useCertifications,
} from '@/hooks/certifications/use-certifications';
import { usePermission } from '@/hooks/departments/use-department';
import { useSearchText } from '@/hooks/search/use-search-text';
import { EXPIRY_WARNING_DAYS } from '@/lib/certifications';
import { t } from '@/translations';

import { CertificationRow } from './certification-row';

const FILTERS = [
  { value: 'all', countName: 'totalCount' },
  { value: 'expiring', countName: 'expiringCount' },
  { value: 'expired', countName: 'expiredCount' },
] as const;

type Filter = (typeof FILTERS)[number]['value'];

const CREATE_ACTION = {
  icon: Plus,
  label: t('certifications.add'),
  onPress: () => router.navigate('/certifications/new'),
};

function buildFilterOptions(counts: CertificationCounts | undefined) {
  return FILTERS.map(({ value, countName }) => {
    const label = t(`certifications.filters.${value}`);
    return {
      value,
      label: counts
        ? t('certifications.filters.withCount', { label, total: counts[countName] })
        : label,
    };
  });
}

export function CertificationsTab() {
  const canManage = usePermission('manage_training');
  const { search, searchFieldProps, clearSearch } = useSearchText();
  const [filter, setFilter] = useState<Filter>('all');
  const expiry = filter === 'all' ? undefined : filter;
  const query = useCertifications({ search, expiry });
  const counts = useCertificationCounts(search);
  const hasNoCertifications = !search && !expiry && query.data?.length === 0;
  const emptyReason = expiry ?? (canManage ? 'all' : 'own');

  function clearFilters() {
    clearSearch();
    setFilter('all');
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), counts.refetch()]) }}
        renderItem={(certification) => (
          <CertificationRow certification={certification} isHolderHidden={!canManage} />
        )}
        header={
          !hasNoCertifications && (
            <ContentColumn className="gap-3 pt-3">
              {canManage && (
                <SearchField
                  label={t('certifications.search')}
                  {...searchFieldProps}
                  accessory={<ExportButton list="certifications" filters={{ search, expiry }} />}
                />
              )}
              <FilterBar>
                <FilterChips
                  options={buildFilterOptions(counts.data)}
                  value={filter}
                  onChange={setFilter}
                />
              </FilterBar>
            </ContentColumn>
          )
        }
        emptyState={
          search ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={expiry ? CircleCheck : Award}
              tone={expiry ? 'success' : 'primary'}
              title={t(`certifications.empty.${emptyReason}.title`)}
              message={t(`certifications.empty.${emptyReason}.message`, {
                dayCount: EXPIRY_WARNING_DAYS,
              })}
            >
              {emptyReason === 'all' && (
                <>
                  <Button {...CREATE_ACTION} />
                  <ImportLink entityType="certification" />
                </>
              )}
            </EmptyState>
          )
        }
      />
      {canManage && Boolean(query.data?.length) && <Fab {...CREATE_ACTION} />}
    </>
  );
}
