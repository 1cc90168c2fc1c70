import { router } from 'expo-router';
import { useState } from 'react';

import { useLeaveScreen } from '@/components/common/navigation';
import { useClientId } from '@/hooks/common/use-client-id';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useMembership, useToday } from '@/hooks/departments/use-department';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { mergeIdEdits } from '@/lib/selection';
import { buildNewSessionValues, type SessionFormOutput } from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { SessionForm } from './session-form';

export function NewSessionScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const runCreate = useRepeatableCreate();
  const [initialDate] = useState(useToday());
  const { member } = useMembership();
  const { createSession, updateSession } = useTrainingActions();

  async function saveSession(values: SessionFormOutput) {
    await runCreate({
      id,
      fields: values,
      createRecord: () => createSession({ id, ...values }),
      updateRecord(changes, stored, earlierAttempts) {
        // PATCH replaces the whole list, which another member may have changed.
        const attendeeIds = earlierAttempts.reduce(
          (ids, attempt) => mergeIdEdits(attempt.attendeeIds, values.attendeeIds, ids),
          stored.attendeeIds,
        );
        return updateSession(id, changes.attendeeIds ? { ...changes, attendeeIds } : changes);
      },
    });
    showToast(t('training.form.created'));
    leaveScreen(() => router.replace(`/training/${id}`));
  }

  return (
    <SessionForm
      title={t('training.sessions.new')}
      submitLabel={t('training.form.submit')}
      baseValues={buildNewSessionValues(initialDate, member.name)}
      onSubmit={saveSession}
    />
  );
}
