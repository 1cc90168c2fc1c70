import type { TrainingSessionDetail } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { useTrainingSession } from '@/hooks/training/use-training';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { hasChanges } from '@/lib/changed-fields';
import { mergeIdEdits } from '@/lib/selection';
import {
  buildSessionChanges,
  buildSessionValues,
  type SessionFormOutput,
} from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { SessionForm } from './session-form';

export function EditSessionScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const { fetchSession, updateSession } = useTrainingActions();

  async function saveChanges(original: TrainingSessionDetail, values: SessionFormOutput) {
    const changes = buildSessionChanges(original, values);
    if (changes.attendeeIds) {
      // PATCH replaces the whole list, which another member may have changed since `original`.
      const latest = await fetchSession(id);
      changes.attendeeIds = mergeIdEdits(
        original.attendeeIds,
        values.attendeeIds,
        latest.attendeeIds,
      );
    }
    if (hasChanges(changes)) await updateSession(id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <QueryFormScreen title={t('training.sessions.edit')} query={useTrainingSession(id)}>
      {(session) => (
        <SessionForm
          title={t('training.sessions.edit')}
          submitLabel={t('common.saveChanges')}
          baseValues={buildSessionValues(session)}
          onSubmit={(values, attendeeIds) => saveChanges({ ...session, attendeeIds }, values)}
        />
      )}
    </QueryFormScreen>
  );
}
