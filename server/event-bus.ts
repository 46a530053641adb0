import type { VersionEvent } from '../contract/sync-protocol';

export type AccountEvent =
  | ({ type: 'recordsChanged'; userId: string } & VersionEvent)
  /** A session was revoked or the plan changed. */
  | { type: 'accessChanged'; userId: string }
  /** The connection between processes was interrupted. */
  | { type: 'eventsMissed' };

/** Delivers each event to the listeners of every server process, at most once. */
export interface EventBus {
  publish(event: AccountEvent): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: AccountEvent) => void): () => void;
}

/** Returns a bus that reaches the listeners of this process only. */
export function createLocalEventBus(): EventBus {
  const listeners = new Set<(event: AccountEvent) => void>();
  return {
    publish: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
