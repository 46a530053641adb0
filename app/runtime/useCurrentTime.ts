import { createStore, useStore } from 'zustand';
import { createRuntimeSingleton, setRuntimeInterval } from './runtime';
import { useRuntime } from './RuntimeContext';

const TICK_INTERVAL_MS = 20_000;

const getClockStore = createRuntimeSingleton((runtime) => {
  const store = createStore(() => runtime.services.getCurrentTime());
  setRuntimeInterval(
    runtime,
    () => store.setState(runtime.services.getCurrentTime()),
    TICK_INTERVAL_MS,
  );
  return store;
});

/** Re-renders when the value that `selector` derives from a coarse clock changes. */
export function useCurrentTime<T>(selector: (now: number) => T): T {
  return useStore(getClockStore(useRuntime()), selector);
}
