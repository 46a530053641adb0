import type { DesktopShell } from './types';

/** A phone's store installs and updates the app. */
export function createDesktopShell(): DesktopShell | undefined {
  return undefined;
}
