import { createStore } from 'zustand';

export const doubleTapGuardStore = createStore(() => ({ startCount: 0 }));

/** Call it when a press moves or removes its button, so that a second press would hit another. */
export function startDoubleTapGuard(): void {
  doubleTapGuardStore.setState(({ startCount }) => ({ startCount: startCount + 1 }));
}
