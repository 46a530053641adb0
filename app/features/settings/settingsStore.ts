import { useStore } from 'zustand';
import { createDeviceStore } from '../../data/deviceStore';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

export const TEXT_SCALES = { small: 0.875, medium: 1, large: 1.125, extraLarge: 1.25 };

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  textSize: keyof typeof TEXT_SCALES;
  isMonospace: boolean;
}

export const getSettingsStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore<Settings>(database, 'settings', {
    theme: 'system',
    textSize: 'medium',
    isMonospace: false,
  }),
);

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(getSettingsStore(useRuntime()), (settings) => settings[key]);
}
