import { createStore } from 'zustand';

import { startDoubleTapGuard } from './double-tap-guard';

export const sheetStore = createStore(() => ({ openCount: 0 }));

function adjustOpenCount(delta: number) {
  sheetStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
  // A sheet's buttons take presses while it slides.
  startDoubleTapGuard();
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  adjustOpenCount(1);
  return () => adjustOpenCount(-1);
}
