import { EVENTS_HEARTBEAT_MS, type VersionEvent } from '../../../../contract/sync-protocol';
import type { SyncContext } from './types';

const POLL_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_MS = EVENTS_HEARTBEAT_MS + 10_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdateHandlers {
  onConnect(): void;
  onVersion(event: VersionEvent): void;
  /** Called every 5 s while there is no connection. */
  onPoll(): void;
}

/** Keeps the event socket open, reconnecting with backoff, until the returned function is called. */
export function startLiveUpdates(
  { transport, startTimer }: SyncContext,
  handlers: LiveUpdateHandlers,
): () => void {
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let cancelPoll: (() => void) | null = null;
  /** Cancels the heartbeat timeout of an open socket, or the reconnect delay of a closed one. */
  let cancelSocketTimer: () => void;
  let closeSocket: () => void;

  function schedulePoll(): void {
    cancelPoll = startTimer(() => {
      schedulePoll();
      handlers.onPoll();
    }, POLL_INTERVAL_MS);
  }

  function scheduleReconnect(): void {
    closeSocket();
    cancelSocketTimer = startTimer(connectSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    if (!cancelPoll) schedulePoll();
  }

  function handleVersion(event: VersionEvent): void {
    cancelSocketTimer();
    cancelSocketTimer = startTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    if (cancelPoll) {
      cancelPoll();
      cancelPoll = null;
      handlers.onConnect();
    } else {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      handlers.onVersion(event);
    }
  }

  function connectSocket(): void {
    let isOpen = true;
    cancelSocketTimer = startTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    const disconnect = transport.connectEvents({
      onVersion: (event) => isOpen && handleVersion(event),
      onClose: () => isOpen && scheduleReconnect(),
    });
    closeSocket = () => {
      isOpen = false;
      cancelSocketTimer();
      disconnect();
    };
  }

  schedulePoll();
  connectSocket();
  return () => {
    closeSocket();
    cancelPoll?.();
  };
}
