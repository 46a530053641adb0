import { AppState } from 'react-native';
import type { Database } from '../data/database';
import type { Journal } from '../data/storage';

/** Exclusive access to one storage for the lifetime of a window. */
export interface WindowSession {
  journal?: Journal;
  /** Lets another window start when this one could not open the database. */
  releaseStorage?(): void;
  /**
   * Saves input whenever the app leaves the foreground. When another window takes over, it closes
   * `database` and calls `onEnded`. Returns the function that detaches.
   */
  attachDatabase(database: Database, onEnded: () => void): () => void;
}

/**
 * Resolves once no other window uses the storage, calling `onBlocked` if that takes long.
 * A phone has one window.
 */
export async function acquireWindowSession(
  _storageName: string,
  _onBlocked: () => void,
): Promise<WindowSession> {
  return {
    attachDatabase(database) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') database.flushInput();
        void database.waitForWrites();
      });
      return () => subscription.remove();
    },
  };
}

/** Starts the app again after a failed startup. */
export function restartApp(remountApp: () => void): void {
  remountApp();
}
