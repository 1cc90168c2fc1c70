import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';

import type { IncidentDetail } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission } from '@/hooks/departments/use-department';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CloseIncidentSheet } from './close-incident-sheet';

/** The dispatcher's actions on an incident, each with its confirmation. */
export const IncidentMenu = memo(function IncidentMenu({ incident }: { incident: IncidentDetail }) {
  const canVoid = usePermission('void_incidents');
  const { reopenIncident, voidIncident } = useIncidentActions();
  const closeSheet = useDisclosure();
  const reopenSheet = useDisclosure();
  const voidSheet = useDisclosure();

  const { id, number } = incident;
  const isClosed = incident.status === 'closed';
  const isReported = incident.reportStatus === 'approved';

  return (
    <>
      <ActionMenu
        title={t('incidents.titleWithNumber', { number })}
        actions={[
          {
            label: t('incidents.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/incidents/${id}/edit`),
          },
          {
            label: t('occupancies.link.action'),
            icon: Building,
            onPress: () => router.navigate(`/incidents/${id}/occupancy`),
          },
          {
            label: t('incidents.close.action'),
            icon: CircleCheck,
            onPress: closeSheet.open,
            isHidden: isClosed,
          },
          {
            label: t('incidents.reopen.action'),
            icon: RotateCcw,
            onPress: reopenSheet.open,
            isHidden: !isClosed || isReported,
          },
          {
            label: t('incidents.void.action'),
            icon: Ban,
            onPress: voidSheet.open,
            isDestructive: true,
            isHidden: !canVoid || isReported,
          },
        ]}
      />
      <CloseIncidentSheet incident={incident} {...closeSheet.props} />
      <ConfirmSheet
        title={t('incidents.reopen.title', { number })}
        message={t('incidents.reopen.message')}
        confirmLabel={t('incidents.reopen.action')}
        onConfirm={() => reopenIncident(id).then(() => showToast(t('incidents.reopen.done')))}
        {...reopenSheet.props}
      />
      <ConfirmSheet
        isDestructive
        title={t('incidents.void.title', { number })}
        message={t('incidents.void.message')}
        confirmLabel={t('incidents.void.action')}
        onConfirm={() => voidIncident(id).then(() => showToast(t('incidents.void.done')))}
        {...voidSheet.props}
      />
    </>
  );
});
