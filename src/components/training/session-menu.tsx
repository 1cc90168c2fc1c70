import type { TrainingSessionDetail } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { RecordMenu } from '@/components/common/record-menu';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function SessionMenu({ session }: { session: TrainingSessionDetail }) {
  const { deleteSession } = useTrainingActions();

  async function confirmDeletion() {
    await deleteSession(session.id);
    showToast(t('training.delete.done'));
    navigateBack();
  }

  return (
    <RecordMenu
      title={session.topic}
      editLabel={t('training.sessions.edit')}
      editHref={`/training/${session.id}/edit`}
      deleteLabel={t('training.delete.action')}
      deleteTitle={t('training.delete.title')}
      deleteMessage={t('training.delete.message', {
        count: session.attendeeIds.length,
        duration: t('training.hourCount', { count: session.hours }),
        topic: session.topic,
      })}
      onDelete={confirmDeletion}
    />
  );
}
