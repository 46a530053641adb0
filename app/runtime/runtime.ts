import type { Timestamp } from '../../contract/records';
import type { Database } from '../data/database';
import type { KeyValueStorage } from '../data/storage';
import type { Billing } from '../features/billing/billing';
import type { DesktopShell } from '../platform/desktop/types';

/** What differs between the production entry point and a development one. */
export interface AppServices {
  /** The server's origin; null when the build has none. */
  apiBaseUrl: string | null;
  /** Namespaces everything that the app stores on the device. */
  storageName: string;
  storage: KeyValueStorage;
  createBilling(runtime: AppRuntime): Billing;
  getCurrentTime(): Timestamp;
  /** Present only in the production web build. */
  desktopShell?: DesktopShell;
}

/** One run of the app over an open database. */
export interface AppRuntime {
  services: AppServices;
  database: Database;
  /** Aborted when the run ends. Timers, sockets and listeners stop with it. */
  signal: AbortSignal;
}

/** Returns a getter that creates one instance per runtime, on first use. */
export function createRuntimeSingleton<T extends object>(
  createInstance: (runtime: AppRuntime) => T,
): (runtime: AppRuntime) => T {
  const instances = new WeakMap<AppRuntime, T>();
  return (runtime) => {
    let instance = instances.get(runtime);
    if (!instance) instances.set(runtime, (instance = createInstance(runtime)));
    return instance;
  };
}

/** Calls `callback` every `intervalMs` until the runtime ends. */
export function setRuntimeInterval(
  { signal }: AppRuntime,
  callback: () => void,
  intervalMs: number,
): void {
  if (signal.aborted) return;
  const timer = setInterval(callback, intervalMs);
  signal.addEventListener('abort', () => clearInterval(timer));
}
