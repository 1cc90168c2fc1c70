import { useStore } from 'zustand';

import { sheetStore } from '@/stores/sheets';

export function useIsSheetOpen(): boolean {
  return useStore(sheetStore, ({ openCount }) => openCount > 0);
}
