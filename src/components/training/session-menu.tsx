import type { TrainingSessionDetail } from '@/api/schema';
import { RecordMenu } from '@/components/common/record-menu';
import { useToday } from '@/hooks/departments/use-department';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { t } from '@/translations';

export function SessionMenu({ session }: { session: TrainingSessionDetail }) {
  const { deleteSession } = useTrainingActions();
  const isPlanned = session.date > useToday();

  return (
    <RecordMenu
      title={session.topic}
      editLabel={t('training.sessions.edit')}
      editHref={`/training/${session.id}/edit`}
      deletion={{
        label: t('training.delete.action'),
        title: t('training.delete.title'),
        message: t('training.delete.message', {
          // No attendee has been credited with the hours of a planned session.
          count: isPlanned ? 0 : session.attendeeIds.length,
          duration: t('training.hourCount', { count: session.hours }),
          topic: session.topic,
        }),
        successMessage: t('training.delete.done'),
        onDelete: () => deleteSession(session.id),
      }}
    />
  );
}
