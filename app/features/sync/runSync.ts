import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { t } from '../../i18n';
import { DEVICE_KIND } from '../../platform/deviceKind';
import { createInputPauseWaiter } from '../../platform/inputPause';
import { readSecret, writeSecret } from '../../platform/secrets';
import type { AppRuntime } from '../../runtime/runtime';
import { copyAttachmentFile, getAttachmentFiles } from '../attachments/attachmentFiles';
import { isUnmodifiedDefaultTab } from '../tabs/defaultTab';
import { activateTab, getActiveTabId } from '../view-state/viewState';
import { confirmForeignTabs, hasUnansweredTabs } from './confirmForeignTabs';
import { startSyncEngine } from './engine/syncEngine';
import { getShownNoteId, showRecoveryNotice, startRemoteChangeNotices } from './notices';
import { getSyncHandle, getSyncQueues, getSyncStatusStore } from './syncStores';
import { createHttpTransport } from './transport/httpTransport';

/** Connects an engine for `userId` to the app until `signal` aborts. */
export function runSync(runtime: AppRuntime, userId: string, signal: AbortSignal): void {
  const { database, services } = runtime;
  const status = getSyncStatusStore(runtime);
  const files = getAttachmentFiles(runtime);
  const engine = startSyncEngine({
    userId,
    database,
    status,
    queues: getSyncQueues(runtime),
    transport: createHttpTransport(runtime),
    deviceIdStore: {
      read: () => readSecret(services.storageName, 'deviceId'),
      write: (deviceId) => writeSecret(services.storageName, 'deviceId', deviceId),
    },
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    waitForInputPause: createInputPauseWaiter(signal),
    async copyFile(sourceUri, targetUri) {
      try {
        await copyAttachmentFile(runtime, sourceUri, targetUri);
        return true;
      } catch (error) {
        if ((await files.listFiles()).includes(sourceUri)) throw error;
        return false;
      }
    },
    listFiles: files.listFiles,
    deviceLabel: t(`sync.deviceLabel.${DEVICE_KIND}`),
    isUnmodifiedDefaultTab: (tab) => isUnmodifiedDefaultTab(database.getState(), tab),
    getOpenNoteId: () => getShownNoteId(runtime),
    onNoteRecovered: (noteId) => showRecoveryNotice(runtime, noteId),
    onTabReplaced(previousTabId, tabId) {
      if (previousTabId === getActiveTabId(runtime)) activateTab(runtime, tabId);
    },
  });
  getSyncHandle(runtime).engine = engine;

  // The question waits for a complete pull, so that duplicate names can get their suffix.
  const stopWaitingForPull = status.subscribe((state) => {
    if (state.status !== 'idle') return;
    stopWaitingForPull();
    if (hasUnansweredTabs(runtime, userId)) void confirmForeignTabs(runtime);
  });
  const stopNotices = startRemoteChangeNotices(runtime);
  let networkState: string | undefined;
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') engine.setForeground(state === 'active');
    }),
    // A socket does not survive a change of network, and may not notice it.
    addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android also reports each change of signal strength.
      const state = [type, isConnected, isInternetReachable].join();
      if (state === networkState) return;
      networkState = state;
      engine.setForeground(AppState.currentState !== 'background');
      engine.syncNow();
    }),
  ];

  signal.addEventListener('abort', () => {
    for (const subscription of subscriptions) subscription.remove();
    stopWaitingForPull();
    stopNotices();
    getSyncHandle(runtime).engine = null;
    engine.stop();
  });
}
