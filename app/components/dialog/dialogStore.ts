import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

interface DialogOptions<T> {
  title: string;
  message?: string;
  /** False ignores Escape, Android Back and the scrim. */
  isDismissible?: boolean;
  /** A menu belongs to the screen that opened it; see `closeMenus`. */
  isMenu?: boolean;
  /** Renders the scrolling content below the message. Hooks belong in a component that it returns. */
  renderContent?: (close: (result?: T) => void) => ReactNode;
  /** Renders the buttons, which stay visible while the content scrolls. */
  renderFooter?: (close: (result?: T) => void) => ReactNode;
}

export interface DialogEntry extends DialogOptions<unknown> {
  id: number;
  close: () => void;
}

interface DialogState {
  dialogs: DialogEntry[];
  /** The host calls these after it has removed the closed dialogs and focus has been restored. */
  pendingResolvers: (() => void)[];
}

export const dialogStore = createStore<DialogState>(() => ({ dialogs: [], pendingResolvers: [] }));

let nextDialogId = 0;

/** Shows a dialog above any open one. Resolves with the value passed to `close`, or undefined. */
export function openDialog<T = void>(options: DialogOptions<T>): Promise<T | undefined> {
  const id = nextDialogId++;
  return new Promise((resolve) => {
    const close = (result?: T): void =>
      dialogStore.setState(({ dialogs, pendingResolvers }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
        pendingResolvers: [...pendingResolvers, () => resolve(result)],
      }));
    dialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...options, id, close }] }));
  });
}

export function closeMenus(): void {
  for (const dialog of dialogStore.getState().dialogs) if (dialog.isMenu) dialog.close();
}

export function isDialogOpen(): boolean {
  return dialogStore.getState().dialogs.length > 0;
}
