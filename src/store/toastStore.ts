import { create } from 'zustand';

interface ToastOptions {
  kind?: 'done' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function showError(message: string): void {
  showToast(message, { kind: 'error' });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
