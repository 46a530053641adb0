import { createStore } from 'zustand/vanilla';
import type { DesktopStatus } from '../../platform/desktop/types';
import { createRuntimeSingleton } from '../../runtime/runtime';

/** Without a desktop shell there is never anything to install or update. */
export const getDesktopStatus = createRuntimeSingleton(
  ({ services }) =>
    services.desktopShell?.status ??
    createStore<DesktopStatus>(() => ({ installMethod: null, isUpdateReady: false })),
);
