import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { TrainingSessionDetail } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { navigateBack } from '@/components/common/navigation';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function SessionMenu({ session }: { session: TrainingSessionDetail }) {
  const { deleteSession } = useTrainingActions();
  const deleteSheet = useDisclosure();

  async function confirmDeletion() {
    await deleteSession(session.id);
    showToast(t('training.delete.done'));
    navigateBack();
  }

  return (
    <>
      <ActionMenu
        title={session.topic}
        actions={[
          {
            label: t('training.sessions.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/training/${session.id}/edit`),
          },
          {
            label: t('training.delete.action'),
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('training.delete.title')}
        message={t('training.delete.message', {
          count: session.attendeeIds.length,
          duration: t('training.hourCount', { count: session.hours }),
          topic: session.topic,
        })}
        confirmLabel={t('training.delete.action')}
        onConfirm={confirmDeletion}
        {...deleteSheet.props}
      />
    </>
  );
}
