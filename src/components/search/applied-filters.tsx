import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useMember } from '@/hooks/members/use-member';
import { useStations } from '@/hooks/stations/use-stations';
import { describeDateBounds, isFilterEmpty, type SearchFilter } from '@/lib/incident-search';
import { formatHourRange, formatWeekday } from '@/lib/statistics';
import { t } from '@/translations';

export interface SearchFilterProps {
  filter: SearchFilter;
  /** Receives only the fields that changed. */
  onChange: (change: SearchFilter) => void;
}

/** One chip for each filter in use. A press removes that filter. */
export function AppliedFilters({ filter, onChange }: SearchFilterProps) {
  const { type, status, stationId, weekday, hour, responseTime, isImported } = filter;
  const station = useStations().data?.find(({ id }) => id === stationId);
  if (isFilterEmpty(filter)) return null;

  const datesLabel = describeDateBounds(filter);
  const labels = {
    type: type && t(`incidents.types.${type}`),
    status: status && t(`incidents.statuses.${status}`),
    stationId: stationId && (station?.name ?? t('stations.station')),
    weekday: weekday !== undefined && formatWeekday(weekday),
    hour: hour !== undefined && formatHourRange(hour),
    responseTime: responseTime && t(`search.responseTimes.${responseTime}`),
    isImported:
      isImported !== undefined && t(isImported ? 'search.imported' : 'search.notImported'),
  } satisfies Partial<Record<keyof SearchFilter, unknown>>;

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {datesLabel ? (
        <RemovableChip
          label={datesLabel}
          onRemove={() => onChange({ from: undefined, to: undefined })}
        />
      ) : null}
      {Object.entries(labels).map(([name, label]) =>
        label ? (
          <RemovableChip
            key={name}
            label={label}
            onRemove={() => onChange({ [name]: undefined })}
          />
        ) : null,
      )}
      {filter.memberId ? (
        <MemberChip id={filter.memberId} onRemove={() => onChange({ memberId: undefined })} />
      ) : null}
      {filter.apparatusId ? (
        <ApparatusChip
          id={filter.apparatusId}
          onRemove={() => onChange({ apparatusId: undefined })}
        />
      ) : null}
    </View>
  );
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return <Chip isSelected role="checkbox" label={label} trailingIcon={X} onPress={onRemove} />;
}

interface RecordChipProps {
  id: string;
  onRemove: () => void;
}

function MemberChip({ id, onRemove }: RecordChipProps) {
  const { data: member } = useMember(id);
  return <RemovableChip label={member?.name ?? t('members.member')} onRemove={onRemove} />;
}

function ApparatusChip({ id, onRemove }: RecordChipProps) {
  const { data: apparatus } = useApparatus(id);
  return <RemovableChip label={apparatus?.unitNumber ?? t('search.unit')} onRemove={onRemove} />;
}
