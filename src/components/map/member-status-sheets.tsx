import { View } from 'react-native';

import type { IncidentDetail } from '@/api/schema';
import { StatusButtons } from '@/components/incidents/status-buttons';
import { SingleMemberPicker } from '@/components/members/member-picker';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { MemberStatusEntry } from '@/hooks/map/use-member-status-entry';
import { listCurrentStatuses } from '@/lib/transitions';
import { t } from '@/translations';

interface MemberStatusSheetsProps {
  incident: IncidentDetail;
  entry: MemberStatusEntry;
}

/** Lets a dispatcher enter the status of a member who reports by radio. */
export function MemberStatusSheets({ incident, entry }: MemberStatusSheetsProps) {
  const { picker, member, selectMember, setMemberStatus } = entry;
  const current = listCurrentStatuses(incident.timeline).find(
    ({ memberId }) => memberId === member?.id,
  );

  return (
    <>
      <SingleMemberPicker
        title={t('map.memberStatus.pickerTitle')}
        onSelect={selectMember}
        {...picker.props}
      />
      {member && (
        <Sheet isOpen title={member.name} onClose={() => selectMember(null)}>
          <View className="gap-4 px-4">
            <Text className="text-muted">
              {t('map.memberStatus.message', { number: incident.number })}
            </Text>
            <StatusButtons
              currentState={current?.state ?? null}
              onChange={(state) => setMemberStatus(incident, state)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
