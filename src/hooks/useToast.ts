import { createContext } from 'react';

import { formatError } from '@/api/errors';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Replaces the visible toast. Null removes it. */
type ShowToast = (toast: Toast | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);
export const VisibleToastContext = createContext<Toast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Returns a function that tells the user about a failure. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: formatError(error) });
}
