import { createStore } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  toastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
