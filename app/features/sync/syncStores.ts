import { createStore, useStore } from 'zustand';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getSessionStore } from '../auth/sessionStore';
import type { SyncEngine } from './engine/syncEngine';
import { attachSyncQueues } from './queue/syncQueues';
import { SYNC_OFF, type SyncStatus } from './syncStatus';

/** The first call must precede the runtime's first commit. */
export const getSyncQueues = createRuntimeSingleton((runtime) =>
  attachSyncQueues(runtime.database, () => getSessionStore(runtime).getState().user?.id),
);

export const getSyncStatusStore = createRuntimeSingleton(() => createStore(() => SYNC_OFF));

/** `engine` is null while sync is off or its code is loading. */
export const getSyncHandle = createRuntimeSingleton((): { engine: SyncEngine | null } => ({
  engine: null,
}));

export function useSyncStatus<T>(selector: (status: SyncStatus) => T): T {
  return useStore(getSyncStatusStore(useRuntime()), selector);
}

/** Call it after signing out of an account that was deleted. */
export function removeSyncQueue(runtime: AppRuntime, userId: string): Promise<void> {
  return getSyncQueues(runtime).removeQueue(userId);
}
