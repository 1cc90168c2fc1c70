import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Apparatus } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { QueryContent } from '@/components/common/query-content';
import { SearchableList } from '@/components/common/searchable-list';
import { Badge } from '@/components/ui/badge';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { getApparatusSearchText } from '@/lib/apparatus';
import { toggleId } from '@/lib/selection';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusIcon, ApparatusStatusBadge } from './apparatus-badges';

interface ApparatusOptionsProps {
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  isListed?: (apparatus: Apparatus) => boolean;
  toolbar?: ReactNode;
}

interface ApparatusPickerProps extends SheetControlProps, ApparatusOptionsProps {
  title: string;
  headerAction: ReactNode;
}

/** Picks any number of apparatus. The selection holds across searches. */
export function ApparatusPicker({
  title,
  headerAction,
  isOpen,
  onClose,
  ...optionsProps
}: ApparatusPickerProps) {
  return (
    <Sheet isTall title={title} headerAction={headerAction} isOpen={isOpen} onClose={onClose}>
      <ApparatusOptions {...optionsProps} />
    </Sheet>
  );
}

function ApparatusOptions({
  selectedIds,
  onChange,
  isListed = () => true,
  toolbar,
}: ApparatusOptionsProps) {
  function renderOption(apparatus: Apparatus) {
    const isSelected = selectedIds.includes(apparatus.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={apparatus.unitNumber}
        subtitle={joinDetails(apparatus.kind, apparatus.stationName)}
        leading={<ApparatusIcon kind={apparatus.kind} />}
        trailing={<SelectionMark shape="checkbox" isSelected={isSelected} />}
        onPress={() => onChange(toggleId(selectedIds, apparatus.id))}
      >
        <AvailabilityBadges apparatus={apparatus} />
      </ListRow>
    );
  }

  return (
    <QueryContent isCompact query={useFleet()}>
      {(fleet) =>
        fleet.some(isListed) ? (
          <SearchableList
            items={fleet.filter(isListed)}
            toolbar={toolbar}
            getKey={({ id }) => id}
            getSearchText={getApparatusSearchText}
            renderItem={renderOption}
          />
        ) : (
          <EmptyState
            icon={Truck}
            title={t('apparatus.picker.emptyTitle')}
            message={t('apparatus.picker.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}

function AvailabilityBadges({ apparatus }: { apparatus: Apparatus }) {
  const { status, currentIncidents } = apparatus;
  if (status === 'in_service' && currentIncidents.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {status !== 'in_service' && <ApparatusStatusBadge apparatus={apparatus} />}
      {currentIncidents.map(({ id, number }) => (
        <Badge key={id} tone="warning" label={t('apparatus.onIncident', { number })} />
      ))}
    </View>
  );
}
