import { createStore } from 'zustand';

export const sheetStore = createStore(() => ({ openCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  sheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => sheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
