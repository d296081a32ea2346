import { createContext, use } from 'react';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Confirms a finished action with a brief message that screen readers announce. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
