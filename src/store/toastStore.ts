import { create } from 'zustand';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  /** Shorthand for an `action` labeled "Undo". */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Omit<ToastOptions, 'onUndo'> | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Shows a toast, replacing the current one. */
export function showToast({ message, tone, onUndo, action }: ToastOptions): void {
  useToastStore.setState({
    toast: { message, tone, action: onUndo ? { label: 'Undo', onPress: onUndo } : action },
  });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
