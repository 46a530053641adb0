import { createStore } from 'zustand/vanilla';
import type { DesktopShell, DesktopStatus } from './types';
import { detectInstallMethod } from './web/installMethod';
import { activateWaitingWorker, registerServiceWorker } from './web/serviceWorker';

interface InstallPromptEvent extends Event {
  prompt(): Promise<unknown>;
}

const STARTUP_THEME_KEY = 'softreturn:theme';

async function requestPersistentStorage(): Promise<void> {
  await navigator.storage?.persist?.();
}

/** Call it while the entry module runs: Chromium fires `beforeinstallprompt` once, soon after load. */
export function createDesktopShell(): DesktopShell {
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  const status = createStore<DesktopStatus>(() => ({
    installMethod: isInstalled ? null : detectInstallMethod(navigator),
    isUpdateReady: false,
  }));
  let installPrompt: InstallPromptEvent | undefined;

  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installPrompt = event as InstallPromptEvent;
    status.setState({ installMethod: 'prompt' });
  });
  window.addEventListener('appinstalled', () => {
    status.setState({ installMethod: null });
    // Chromium grants it to an installed app even when it refused before.
    void requestPersistentStorage();
  });

  return {
    status,
    async showInstallPrompt() {
      // An event prompts once. After a dismissal the browser fires a new one.
      status.setState({ installMethod: detectInstallMethod(navigator) });
      await installPrompt?.prompt();
    },
    registerServiceWorker: (signal) =>
      registerServiceWorker(signal, () => status.setState({ isUpdateReady: true })),
    activateUpdate: activateWaitingWorker,
    reloadPage: () => location.reload(),
    requestPersistentStorage,
    storeStartupTheme: (theme) => localStorage.setItem(STARTUP_THEME_KEY, theme),
  };
}
