import { registerDevMenuItems } from 'expo-dev-client';

/** Adds an entry to the menu that a development build shows when the phone is shaken. */
export function registerDevMenuItem(name: string, callback: () => void): void {
  void registerDevMenuItems([{ name, callback, shouldCollapse: true }]);
}
