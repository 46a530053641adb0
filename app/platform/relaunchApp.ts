import { reloadAppAsync } from 'expo';

/** Discards all in-memory state and starts again on the Workspace. */
export function relaunchApp(): Promise<void> {
  return reloadAppAsync();
}
