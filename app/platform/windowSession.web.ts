import type { Database } from '../data/database';
import type { Journal } from '../data/storage';
import type { WindowSession } from './windowSession';

const BLOCKED_NOTICE_DELAY_MS = 3000;

function createJournal(key: string): Journal {
  return {
    read: () => localStorage.getItem(key),
    write: (serialized) => localStorage.setItem(key, serialized),
    clear: () => localStorage.removeItem(key),
  };
}

/** Returns false when the unwritten changes exceed the quota of `localStorage`. */
function trySaveJournal(database: Database): boolean {
  try {
    database.saveJournal();
    return true;
  } catch {
    return false;
  }
}

export async function acquireWindowSession(
  storageName: string,
  onBlocked: () => void,
): Promise<WindowSession> {
  const channel = new BroadcastChannel(storageName);
  const takeoverRequested = new Promise((resolve) => channel.addEventListener('message', resolve));
  const blockedTimer = setTimeout(onBlocked, BLOCKED_NOTICE_DELAY_MS);
  const releaseLock = await new Promise<() => void>((resolve, reject) => {
    navigator.locks.request(storageName, () => new Promise<void>(resolve)).catch(reject);
    channel.postMessage('takeover');
  }).finally(() => clearTimeout(blockedTimer));

  return {
    journal: createJournal(`${storageName}:journal`),
    releaseStorage: releaseLock,
    attachDatabase(database, onEnded) {
      const listeners = new AbortController();
      const options = { signal: listeners.signal };
      const saveUnwrittenChanges = (event: Event): void => {
        // On beforeunload this asks the user to stay, only when closing would lose text.
        if (!trySaveJournal(database)) event.preventDefault();
      };
      document.addEventListener('visibilitychange', saveUnwrittenChanges, options);
      window.addEventListener('pagehide', saveUnwrittenChanges, options);
      window.addEventListener('beforeunload', saveUnwrittenChanges, options);

      void takeoverRequested.then(async () => {
        do {
          await database.waitForWrites();
          database.flushInput();
        } while (database.status.getState().hasUnwrittenChanges);
        database.close();
        listeners.abort();
        onEnded();
        releaseLock();
      });
      return () => listeners.abort();
    },
  };
}

/** A reload discards all in-memory state, which another window may have outdated. */
export function restartApp(): void {
  location.reload();
}
