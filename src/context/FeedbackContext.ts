import { createContext } from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;
export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ConfirmContext = createContext<Confirm | null>(null);
export const ToastContext = createContext<ShowToast | null>(null);
/** The message of the error toast that is showing, for an overlay that covers the toast itself. */
export const ErrorToastContext = createContext<string | null>(null);
