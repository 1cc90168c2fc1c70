import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import { DatePickerSheet } from '@/components/common/date-picker-sheet';
import { FilterBar, FilterMenu } from '@/components/common/filter-bar';
import { SingleMemberPicker } from '@/components/members/member-picker';
import { Chip } from '@/components/ui/chip';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission, useToday } from '@/hooks/departments/use-department';
import { useRoster } from '@/hooks/members/use-roster';
import { useStationOptions } from '@/hooks/stations/use-stations';
import { type ActivityFilter, setDateBound } from '@/lib/activity';
import { formatShortDate } from '@/lib/dates';
import { t } from '@/translations';

import { ENTITY_TYPE_OPTIONS } from './entity-types';

interface FilterProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

export function ActivityFilters(props: FilterProps) {
  const { filter, onChange } = props;
  const canReadInvites = usePermission('manage_members');
  const hasStations = useStationOptions().length > 0;
  const typeOptions = ENTITY_TYPE_OPTIONS.filter(
    ({ value }) => (value !== 'invite' || canReadInvites) && (value !== 'station' || hasStations),
  );

  return (
    <FilterBar>
      <MemberChip {...props} />
      <FilterMenu
        label={t('activity.filters.type')}
        options={typeOptions}
        value={filter.entityType}
        onChange={(entityType) => onChange({ ...filter, entityType })}
      />
      <DateChip bound="from" {...props} />
      <DateChip bound="to" {...props} />
    </FilterBar>
  );
}

function MemberChip({ filter, onChange }: FilterProps) {
  const picker = useDisclosure();
  const member = useRoster().data?.find(({ id }) => id === filter.memberId);
  return (
    <>
      <PickerChip
        label={member?.name ?? t('members.member')}
        isSet={filter.memberId !== null}
        onOpen={picker.open}
        onClear={() => onChange({ ...filter, memberId: null })}
      />
      <SingleMemberPicker
        includesDeactivated
        title={t('members.member')}
        onSelect={({ id }) => onChange({ ...filter, memberId: id })}
        {...picker.props}
      />
    </>
  );
}

function DateChip({ bound, filter, onChange }: FilterProps & { bound: 'from' | 'to' }) {
  const picker = useDisclosure();
  const today = useToday();
  const date = filter[bound];
  const title = t(`activity.filters.${bound}`);
  const setDate = (value: string | null) => onChange(setDateBound(filter, bound, value));
  return (
    <>
      <PickerChip
        label={
          date ? t(`activity.filters.${bound}Date`, { date: formatShortDate(date, today) }) : title
        }
        isSet={date !== null}
        onOpen={picker.open}
        onClear={() => setDate(null)}
      />
      <DatePickerSheet
        mode="date"
        title={title}
        value={filter.from ?? filter.to}
        onChange={setDate}
        {...picker.props}
      />
    </>
  );
}

interface PickerChipProps {
  label: string;
  isSet: boolean;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens its picker while it has no value, and clears the value once it has one. */
function PickerChip({ label, isSet, onOpen, onClear }: PickerChipProps) {
  return (
    <Chip
      role={isSet ? 'checkbox' : 'button'}
      label={label}
      isSelected={isSet}
      trailingIcon={isSet ? X : ChevronDown}
      onPress={isSet ? onClear : onOpen}
    />
  );
}
