import { createStore } from 'zustand/vanilla';

import { i18n } from './i18n';

export interface Toast {
  text: string;
  /** A failure is repeated inside an open sheet, which would otherwise cover it. */
  failure?: boolean;
  action?: { label: string; onPress: () => void };
}

export const TOAST_MS = 5000;

/** The one message on show; a new one takes its place. */
export const toasts = createStore<{ toast: Toast | null; serial: number }>(() => ({
  toast: null,
  serial: 0,
}));

export const showToast = (toast: Toast): void =>
  toasts.setState(({ serial }) => ({ toast, serial: serial + 1 }));

export const sayNotSaved = (): void =>
  showToast({ text: i18n.t('common.errors.notSaved'), failure: true });

export const hideToast = (): void => toasts.setState({ toast: null });
