import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';

export interface Toast {
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  toastStore.setState({ toast });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}

/** Hides `toast`, unless another one has replaced it. */
export function expireToast(toast: Toast): void {
  if (toastStore.getState().toast === toast) hideToast();
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast({ message, action: { label: t('common.undo'), onPress: onUndo } });
}

/** Runs the action of the visible toast, if it has one. */
export function runToastAction(): void {
  const action = toastStore.getState().toast?.action;
  hideToast();
  action?.onPress();
}
