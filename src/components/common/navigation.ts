import { router, useNavigation } from 'expo-router';
import { createContext } from 'react';

import { startDoubleTapGuard } from '@/stores/double-tap-guard';

/** Opens the drawer. It is null where the drawer is a fixed sidebar, and outside a department. */
export const OpenDrawerContext = createContext<(() => void) | null>(null);

/** A screen that a link opened has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The second press of a double tap on Save would hit the next screen's button or the tab bar. */
export function navigateAfterSave(navigate: () => void = navigateBack): void {
  startDoubleTapGuard();
  navigate();
}

/**
 * Returns a function that leaves this screen after a request. The router acts on the top screen,
 * which may by then be another, such as a new incident, so `navigate` waits for this one's focus.
 */
export function useLeaveScreen() {
  const navigation = useNavigation();

  return (navigate?: () => void): void => {
    if (navigation.isFocused()) return navigateAfterSave(navigate);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      navigateAfterSave(navigate);
    });
  };
}
