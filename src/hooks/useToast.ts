import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(toast: ToastOptions | null) => void>(() => undefined);

/** Returns `showToast`. Null dismisses the current toast. */
export function useToast(): (toast: ToastOptions | null) => void {
  return useContext(ToastContext);
}
