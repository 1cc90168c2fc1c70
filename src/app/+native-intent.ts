import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * expo-router calls this with each link. On Android it waits only 150 ms for the link that launched
 * the app, and passes the root path after that, so the link is read synchronously instead.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const url = (initial && getLinkingURL()) || path;
  // The process can outlive its activity, and the next activity must not open this link again.
  clearInitialURL();
  return url;
}
