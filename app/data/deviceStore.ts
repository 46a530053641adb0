import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from './database';

/**
 * Creates a store whose state persists as the device value `name`. With `saveDelayMs`, changes are
 * written at most that often, and whenever the database flushes input.
 */
export function createDeviceStore<T extends object>(
  database: Database,
  name: string,
  defaults: T,
  saveDelayMs = 0,
): StoreApi<T> {
  const store = createStore<T>(() => ({ ...defaults, ...database.getDeviceValue<T>(name) }));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveState(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void database.commitChanges({ deviceValues: { [name]: store.getState() } });
  }

  store.subscribe(() => {
    if (saveDelayMs === 0) saveState();
    else saveTimer ??= setTimeout(saveState, saveDelayMs);
  });
  database.addInputFlusher(() => saveTimer !== undefined && saveState());
  return store;
}
