import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { t } from '@/translations';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface UnsavedChangesGuardProps {
  /** Stays true during a save, which can still fail. */
  hasUnsavedChanges: boolean;
  isSaving?: boolean;
  /** Replaces the question, where leaving loses something other than input. */
  text?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Intercepts the back button and the back gesture while a form has unsaved input. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving,
  text,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSaving && !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  // A form navigates back before it has rendered as saved.
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedChanges, navigation]);

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null && hasUnsavedChanges}
      onClose={() => setBlockedAction(null)}
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      {...text}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
