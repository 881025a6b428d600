import {create} from 'zustand';

export interface ToastOptions {
  tone: 'success' | 'error' | 'info';
  message: string;
  title?: string;
  onPress?: () => void;
}

interface ToastState {
  visibleToast: ToastOptions | null;
  inset: number;
}

export const useToastStore = create<ToastState>(() => ({
  visibleToast: null,
  inset: 0,
}));

/** The height that the visible toast takes below the status bar, or 0 without one. */
export function useToastInset(): number {
  return useToastStore(({inset}) => inset);
}
