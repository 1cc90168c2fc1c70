import CircleCheck from 'lucide-react-native/icons/circle-check';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { View } from 'react-native';

import type { IncidentDetail } from '@/api/schema';
import { MemberStatusSheets } from '@/components/map/member-status-sheets';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useMemberStatusEntry } from '@/hooks/map/use-member-status-entry';
import { t } from '@/translations';

import { CloseIncidentSheet } from './close-incident-sheet';

/** What a dispatcher does on every incident in progress. */
export function DispatcherActions({ incident }: { incident: IncidentDetail }) {
  const statusEntry = useMemberStatusEntry();
  const closeSheet = useDisclosure();
  const haveAllCleared = incident.totalResponded > 0 && incident.responderCount === 0;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        className="grow basis-64"
        icon={RadioTower}
        label={t('map.memberStatus.action')}
        onPress={statusEntry.picker.open}
      />
      <Button
        variant={haveAllCleared ? 'primary' : 'outline'}
        className="grow basis-64"
        icon={CircleCheck}
        label={t('incidents.close.action')}
        onPress={closeSheet.open}
      />
      <MemberStatusSheets incident={incident} entry={statusEntry} />
      <CloseIncidentSheet incident={incident} {...closeSheet.props} />
    </View>
  );
}
