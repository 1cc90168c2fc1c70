import { createStore } from 'zustand';

/** `width` is 0 while no fixed sidebar is visible. */
export const sidebarStore = createStore(() => ({ width: 0 }));
