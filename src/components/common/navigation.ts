import { router } from 'expo-router';
import { createContext } from 'react';

/** Opens the drawer. It is null where the drawer is a fixed sidebar, and outside a department. */
export const OpenDrawerContext = createContext<(() => void) | null>(null);

/** A screen that a link opened has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
