import { ERROR_STATUS } from '../../../../contract/api-constants';
import { EVENTS_CLOSE_CODES, type VersionEvent } from '../../../../contract/sync-protocol';
import type { AppRuntime } from '../../../runtime/runtime';
import { ApiError } from '../../api/apiClient';
import { withAccessToken } from '../../auth/session';
import type { EventHandlers } from '../engine/types';

const MAX_JITTER_MS = 1_000;
const ERROR_BY_CLOSE_CODE: Record<number, 'unauthorized' | 'plan_required'> = {
  [EVENTS_CLOSE_CODES.unauthorized]: 'unauthorized',
  [EVENTS_CLOSE_CODES.planRequired]: 'plan_required',
};

/** A refusal is handled like a request's: one refresh of the token, then a sign-out. */
export function connectEventSocket(runtime: AppRuntime, handlers: EventHandlers): () => void {
  const url = `${runtime.services.apiBaseUrl}/sync/events`.replace(/^http/, 'ws');
  let socket: WebSocket | undefined;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function listenForVersions(accessToken: string): Promise<void> {
    return new Promise((resolve, reject) => {
      if (isClosed) return resolve();
      socket = new WebSocket(url);
      socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
      socket.onmessage = ({ data }) => handlers.onVersion(JSON.parse(data) as VersionEvent);
      socket.onclose = ({ code }) => {
        const errorCode = ERROR_BY_CLOSE_CODE[code];
        if (!errorCode) return resolve();
        reject(
          new ApiError(ERROR_STATUS[errorCode], errorCode, `The socket closed with code ${code}`),
        );
      };
    });
  }

  /** The random delay spreads the reconnections that follow a server restart. */
  function reportClose(): void {
    if (!isClosed) closeTimer = setTimeout(handlers.onClose, Math.random() * MAX_JITTER_MS);
  }

  withAccessToken(runtime, listenForVersions).then(reportClose, reportClose);
  return () => {
    isClosed = true;
    clearTimeout(closeTimer);
    socket?.close();
  };
}
