import type { StoreApi } from 'zustand/vanilla';

/** `prompt` is the browser's own dialog; each other method is a menu that the user has to open. */
export type InstallMethod =
  'prompt' | 'chromiumMenu' | 'safariDock' | 'homeScreen' | 'otherBrowser';

export interface DesktopStatus {
  /** Null in the installed app, and where there is nothing to install. */
  installMethod: InstallMethod | null;
  /** True once a newer build is downloaded and waits. */
  isUpdateReady: boolean;
}

/** The browser features that make the production web build an installable, offline app. */
export interface DesktopShell {
  status: StoreApi<DesktopStatus>;
  /** Needs a user gesture and the `prompt` install method. */
  showInstallPrompt(): Promise<void>;
  /** Caches the app for offline use, and checks for newer builds until `signal` aborts. */
  registerServiceWorker(signal: AbortSignal): Promise<void>;
  /** Resolves once the next page load gets the newer build. */
  activateUpdate(): Promise<void>;
  reloadPage(): void;
  /** Asks the browser not to evict the app's storage when the disk runs low. */
  requestPersistentStorage(): Promise<void>;
  /** Stores the theme where public/restore-theme.js reads it before the first paint. */
  storeStartupTheme(theme: 'system' | 'light' | 'dark'): void;
}
