import { createStore } from 'zustand';

/** `changeCount` increases whenever a sheet opens or closes, also when one replaces another. */
export const sheetStore = createStore(() => ({ openCount: 0, changeCount: 0 }));

function adjustOpenCount(delta: number) {
  sheetStore.setState(({ openCount, changeCount }) => ({
    openCount: openCount + delta,
    changeCount: changeCount + 1,
  }));
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  adjustOpenCount(1);
  return () => adjustOpenCount(-1);
}
