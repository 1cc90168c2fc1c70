import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { FilterBar, FilterMenu } from '@/components/common/filter-bar';
import { StationFilter } from '@/components/stations/station-filter';
import { Chip } from '@/components/ui/chip';
import { isRangeReversed } from '@/lib/dates';
import { INCIDENT_STATUSES } from '@/lib/incident-search';
import { INCIDENT_TYPE_OPTIONS } from '@/lib/incidents';
import { t } from '@/translations';

import { AppliedFilters, type SearchFilterProps } from './applied-filters';
import { DateRangeFields } from './date-range-fields';

const STATUS_OPTIONS = INCIDENT_STATUSES.map((value) => ({
  value,
  label: t(`incidents.statuses.${value}`),
}));

/** A menu that has a value leaves the scrolling bar for `AppliedFilters`, where it stays in view. */
export function SearchFilters({ filter, onChange }: SearchFilterProps) {
  const [isDatesExpanded, setIsDatesExpanded] = useState(false);
  const hasDateFields = isDatesExpanded || isRangeReversed(filter);

  return (
    <>
      <FilterBar>
        <Chip
          role="button"
          label={t('search.dates.title')}
          isSelected={false}
          trailingIcon={hasDateFields ? ChevronUp : ChevronDown}
          onPress={() => setIsDatesExpanded(!isDatesExpanded)}
        />
        {!filter.type && (
          <FilterMenu
            label={t('search.type')}
            options={INCIDENT_TYPE_OPTIONS}
            value={null}
            onChange={(type) => onChange({ type: type ?? undefined })}
          />
        )}
        {!filter.status && (
          <FilterMenu
            label={t('search.status')}
            options={STATUS_OPTIONS}
            value={null}
            onChange={(status) => onChange({ status: status ?? undefined })}
          />
        )}
        {!filter.stationId && (
          <StationFilter value={null} onChange={(id) => onChange({ stationId: id ?? undefined })} />
        )}
      </FilterBar>
      {hasDateFields && <DateRangeFields range={filter} onChange={onChange} />}
      <AppliedFilters filter={filter} onChange={onChange} />
    </>
  );
}
