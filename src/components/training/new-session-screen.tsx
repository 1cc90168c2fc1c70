import { router } from 'expo-router';
import { useState } from 'react';

import { useLeaveScreen } from '@/components/common/navigation';
import { useClientId } from '@/hooks/common/use-client-id';
import { useMembership, useToday } from '@/hooks/departments/use-department';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { hasChanges } from '@/lib/changed-fields';
import {
  buildNewSessionValues,
  buildSessionChanges,
  type SessionFormOutput,
} from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { SessionForm } from './session-form';

export function NewSessionScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const [initialDate] = useState(useToday());
  const { member } = useMembership();
  const { createSession, updateSession } = useTrainingActions();

  async function saveSession(values: SessionFormOutput) {
    // After a lost response, the server has the first attempt's values and the form may have others.
    const changes = buildSessionChanges(await createSession({ id, ...values }), values);
    if (hasChanges(changes)) await updateSession(id, changes);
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
