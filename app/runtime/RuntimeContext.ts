import { createContext, useContext, useSyncExternalStore } from 'react';
import type { DatabaseState } from '../data/state';
import type { AppRuntime } from './runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `selector` must return a stable value; wrap one that builds an array or object in `useShallow`. */
export function useDatabaseState<T>(selector: (state: DatabaseState) => T): T {
  const { database } = useRuntime();
  return useSyncExternalStore(database.subscribe, () => selector(database.getState()));
}
