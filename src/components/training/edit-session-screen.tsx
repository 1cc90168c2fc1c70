import { useState } from 'react';

import type { TrainingSessionDetail } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useTrainingSession } from '@/hooks/training/use-training';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import {
  buildSessionChanges,
  buildSessionValues,
  type SessionFormOutput,
} from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { SessionForm } from './session-form';

export function EditSessionScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('training.sessions.edit')} query={useTrainingSession(id)}>
      {(session) => <EditSessionForm session={session} />}
    </QueryScreen>
  );
}

function EditSessionForm({ session }: { session: TrainingSessionDetail }) {
  const { updateSession } = useTrainingActions();
  // A refetch can change `session`, but the edits are relative to what the form started with.
  const [original] = useState(session);

  async function saveChanges(values: SessionFormOutput) {
    await updateSession(original.id, buildSessionChanges(original, values));
    showToast(t('common.saved'));
    navigateBack();
  }

  return (
    <SessionForm
      title={t('training.sessions.edit')}
      submitLabel={t('common.saveChanges')}
      defaultValues={buildSessionValues(original)}
      onSubmit={saveChanges}
    />
  );
}
