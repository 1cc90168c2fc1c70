import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { AssignedApparatus, Incident } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { ListRow } from '@/components/common/list-row';
import { PendingMarker } from '@/components/sync/pending-marker';
import { IconButton } from '@/components/ui/icon-button';
import { useApparatusTimes } from '@/hooks/apparatus/use-apparatus-times';
import { useAssignmentActions } from '@/hooks/apparatus/use-assignment-actions';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useNow } from '@/hooks/common/use-now';
import { listRecordableFields } from '@/lib/apparatus-assignments';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusIcon } from './apparatus-icon';
import { AssignmentTimes } from './assignment-times';

interface AssignmentRowProps {
  incident: Incident;
  assignment: AssignedApparatus;
  isEditable: boolean;
}

export function AssignmentRow({ incident, assignment, isEditable }: AssignmentRowProps) {
  const { id, unitNumber, kind, removedAt } = assignment;
  const { unassignApparatus } = useAssignmentActions(incident.id);
  const recorder = useApparatusTimes(incident, assignment);
  const unassignSheet = useDisclosure();
  const now = useNow();
  const openTimesForm = () => router.navigate(`/apparatus/${id}/times/${incident.id}`);

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            title={unitNumber}
            subtitle={joinDetails(kind, removedAt && t('apparatus.removed'))}
            leading={<ApparatusIcon kind={kind} />}
            onPress={() => router.navigate(`/apparatus/${id}`)}
          />
        </View>
        {isEditable && (
          <>
            <IconButton
              icon={Pencil}
              color="muted"
              label={t('apparatus.times.edit', { unitNumber })}
              onPress={openTimesForm}
            />
            <IconButton
              icon={X}
              color="muted"
              label={t('apparatus.unassign.action', { unitNumber })}
              onPress={unassignSheet.open}
            />
          </>
        )}
      </View>
      <View className="gap-2 px-4 pb-4">
        <AssignmentTimes
          unitNumber={unitNumber}
          times={assignment}
          pendingFields={recorder.pendingFields}
          recordableFields={isEditable ? listRecordableFields(incident, assignment, now) : []}
          onRecord={recorder.recordTime}
          onEdit={isEditable ? openTimesForm : undefined}
        />
        <PendingMarker matches={recorder.isTimeMutation} />
      </View>
      <ConfirmSheet
        isDestructive
        title={t('apparatus.unassign.title', { unitNumber })}
        message={t('apparatus.unassign.message')}
        confirmLabel={t('apparatus.unassign.confirm')}
        onConfirm={() => unassignApparatus(id)}
        {...unassignSheet.props}
      />
    </View>
  );
}
