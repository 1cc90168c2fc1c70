import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { t } from '@/translations';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Going back waits for the outcome of a save, which can be neither discarded nor relied on. */
  isSaving?: boolean;
  /** Replaces the question, where leaving loses something other than input. */
  text?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Intercepts the back button and the back gesture while a form has unsaved input. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving = false,
  text,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isGuarding = hasUnsavedChanges || isSaving;
  usePreventRemove(isGuarding, ({ data: { action } }) => {
    if (isSaving && !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  // The blocked action is the member's, or that of a form that went back before it rendered as saved.
  useEffect(() => {
    if (!blockedAction || isGuarding) return;
    // The router queues the form's own navigation. If that leaves the screen, this one must not.
    const timer = setTimeout(() => navigation.isFocused() && navigation.dispatch(blockedAction));
    return () => clearTimeout(timer);
  }, [blockedAction, isGuarding, navigation]);

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null && hasUnsavedChanges && !isSaving}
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
