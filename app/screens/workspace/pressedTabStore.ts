import { createStore } from 'zustand/vanilla';
import { createRuntimeSingleton } from '../../runtime/runtime';

/** The tab that was last pressed down. Its page starts to render before the press is released. */
export const getPressedTabStore = createRuntimeSingleton(() =>
  createStore<{ tabId?: string }>(() => ({})),
);
