import type { TrainingSessionDetail } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useTrainingSession } from '@/hooks/training/use-training';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { hasChanges } from '@/lib/changed-fields';
import {
  buildSessionChanges,
  buildSessionValues,
  type SessionFormOutput,
} from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { SessionForm } from './session-form';

export function EditSessionScreen({ id }: { id: string }) {
  const { updateSession } = useTrainingActions();

  async function saveChanges(original: TrainingSessionDetail, values: SessionFormOutput) {
    const changes = buildSessionChanges(original, values);
    if (hasChanges(changes)) await updateSession(id, changes);
    showToast(t('common.saved'));
    navigateBack();
  }

  return (
    <QueryScreen title={t('training.sessions.edit')} query={useTrainingSession(id)}>
      {(session) => (
        <SessionForm
          title={t('training.sessions.edit')}
          submitLabel={t('common.saveChanges')}
          baseValues={buildSessionValues(session)}
          onSubmit={(values) => saveChanges(session, values)}
        />
      )}
    </QueryScreen>
  );
}
