import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import type { Apparatus } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { QueryContent } from '@/components/common/query-content';
import { SearchableList } from '@/components/common/searchable-list';
import { SelectableRow } from '@/components/common/selectable-row';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetScrollContent } from '@/components/ui/sheet-scroll-content';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { getApparatusSearchText } from '@/lib/apparatus';
import { toggleId } from '@/lib/selection';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusIcon } from './apparatus-icon';
import { ApparatusStatusBadge } from './apparatus-status-badge';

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
    return (
      <SelectableRow
        role="checkbox"
        isSelected={selectedIds.includes(apparatus.id)}
        title={apparatus.unitNumber}
        subtitle={joinDetails(apparatus.kind, apparatus.stationName)}
        leading={<ApparatusIcon kind={apparatus.kind} />}
        onPress={() => onChange(toggleId(selectedIds, apparatus.id))}
      >
        <AvailabilityBadges apparatus={apparatus} />
      </SelectableRow>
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
          <SheetScrollContent>
            <EmptyState
              icon={Truck}
              title={t('apparatus.picker.emptyTitle')}
              message={t('apparatus.picker.emptyMessage')}
            />
          </SheetScrollContent>
        )
      }
    </QueryContent>
  );
}

function AvailabilityBadges({ apparatus }: { apparatus: Apparatus }) {
  const { status, currentIncidents } = apparatus;
  if (status === 'in_service' && currentIncidents.length === 0) return null;
  return (
    <BadgeRow>
      {status !== 'in_service' && <ApparatusStatusBadge apparatus={apparatus} />}
      {currentIncidents.map(({ id, number }) => (
        <Badge key={id} tone="warning" label={t('apparatus.onIncident', { number })} />
      ))}
    </BadgeRow>
  );
}
