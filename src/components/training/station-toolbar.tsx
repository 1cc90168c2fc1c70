import { View } from 'react-native';

import { FilterBar } from '@/components/common/filter-bar';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useRoster } from '@/hooks/members/use-roster';
import { useStations } from '@/hooks/stations/use-stations';
import { isGroupSelected, toggleGroupSelection } from '@/lib/training';
import { t } from '@/translations';

interface StationToolbarProps {
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}

/** Chips that select or deselect the active members of a station, or of the whole department. */
export function StationToolbar({ selectedIds, onChange }: StationToolbarProps) {
  const { data: roster = [] } = useRoster();
  const { data: stations = [] } = useStations();
  const activeMembers = roster.filter(({ active }) => active);
  const groups = [
    { id: 'everyone', name: t('training.form.everyone'), members: activeMembers },
    ...stations.map(({ id, name }) => ({
      id,
      name,
      members: activeMembers.filter(({ stationId }) => stationId === id),
    })),
  ].filter(({ members }) => members.length > 0);

  return (
    <View className="gap-2">
      {groups.length > 1 && <Text variant="label">{t('training.form.selectStation')}</Text>}
      <FilterBar>
        {groups.map(({ id, name, members }) => {
          const memberIds = members.map((member) => member.id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected={isGroupSelected(selectedIds, memberIds)}
              onPress={() => onChange(toggleGroupSelection(selectedIds, memberIds))}
            />
          );
        })}
      </FilterBar>
    </View>
  );
}
