import { type ReactNode, useState } from 'react';

import type { Member } from '@/api/schema';
import { QueryContent } from '@/components/common/query-content';
import { SearchableList } from '@/components/common/searchable-list';
import { SelectableRow } from '@/components/common/selectable-row';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { useReloadedRoster } from '@/hooks/members/use-roster';
import { toggleId } from '@/lib/selection';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface MultiMemberPickerProps extends SheetControlProps {
  title: string;
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  toolbar?: ReactNode;
}

/** Picks any number of members. The selection holds across searches. */
export function MultiMemberPicker({
  selectedIds,
  onChange,
  toolbar,
  ...sheetProps
}: MultiMemberPickerProps) {
  return (
    <Sheet
      isTall
      headerAction={
        <Button
          label={t('members.picker.done', { count: selectedIds.length })}
          onPress={sheetProps.onClose}
        />
      }
      {...sheetProps}
    >
      <MemberOptions
        role="checkbox"
        selectedIds={selectedIds}
        onPress={({ id }) => onChange(toggleId(selectedIds, id))}
        toolbar={toolbar}
      />
    </Sheet>
  );
}

interface SingleMemberPickerProps extends SheetControlProps {
  title: string;
  selectedId?: string | null;
  /** Leaves out the members for whom it returns false. */
  isEligible?: (member: Member) => boolean;
  includesDeactivated?: boolean;
  onSelect: (member: Member) => void;
}

export function SingleMemberPicker({
  selectedId,
  isEligible,
  includesDeactivated,
  onSelect,
  ...sheetProps
}: SingleMemberPickerProps) {
  function selectMember(member: Member) {
    sheetProps.onClose();
    onSelect(member);
  }

  return (
    <Sheet isTall {...sheetProps}>
      <MemberOptions
        role="radio"
        selectedIds={selectedId ? [selectedId] : []}
        isEligible={isEligible}
        includesDeactivated={includesDeactivated}
        onPress={selectMember}
      />
    </Sheet>
  );
}

interface MemberOptionsProps {
  role: 'checkbox' | 'radio';
  selectedIds: string[];
  isEligible?: (member: Member) => boolean;
  includesDeactivated?: boolean;
  onPress: (member: Member) => void;
  toolbar?: ReactNode;
}

function MemberOptions({
  role,
  selectedIds,
  isEligible = () => true,
  includesDeactivated = false,
  onPress,
  toolbar,
}: MemberOptionsProps) {
  const roster = useReloadedRoster();
  // Those selected on opening come first, active or not. A row does not move when it is pressed.
  const [initialIds] = useState(() => new Set(selectedIds));
  const orderMembers = (members: Member[]) => [
    ...members.filter(({ id }) => initialIds.has(id)),
    ...members.filter(({ id, active }) => (active || includesDeactivated) && !initialIds.has(id)),
  ];

  return (
    <QueryContent isCompact query={roster}>
      {(members) => (
        <SearchableList
          items={orderMembers(members.filter(isEligible))}
          toolbar={toolbar}
          getKey={(member) => member.id}
          getSearchText={(member) => `${member.name} ${member.rank}`}
          renderItem={(member) => (
            <SelectableRow
              role={role}
              isSelected={selectedIds.includes(member.id)}
              title={member.name}
              subtitle={joinDetails(
                member.rank || t(`members.roles.${member.role}`),
                !member.active && t('members.deactivated'),
              )}
              leading={<Avatar name={member.name} />}
              onPress={() => onPress(member)}
            />
          )}
        />
      )}
    </QueryContent>
  );
}
