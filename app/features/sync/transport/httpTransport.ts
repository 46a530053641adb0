import type { AppRuntime } from '../../../runtime/runtime';
import type { ApiRequest } from '../../api/apiClient';
import { sendAuthenticatedRequest } from '../../auth/session';
import type { SyncTransport } from '../engine/types';
import { connectEventSocket } from './eventSocket';
import { downloadAttachment, uploadAttachment } from './fileRequests';

const INITIAL_TIMEOUT_MS = 10_000;
const MAX_TIMEOUT_MS = 300_000;

export function createHttpTransport(runtime: AppRuntime): SyncTransport {
  let timeoutMs = INITIAL_TIMEOUT_MS;

  /** Allows twice the previous request's duration, so that 1 MB gets through a slow connection. */
  async function sendSyncRequest<T>(request: ApiRequest): Promise<T> {
    const startedAt = performance.now();
    try {
      return await sendAuthenticatedRequest<T>(runtime, { ...request, timeoutMs });
    } finally {
      const durationMs = performance.now() - startedAt;
      timeoutMs = Math.min(
        Math.max(2 * durationMs, INITIAL_TIMEOUT_MS),
        2 * timeoutMs,
        MAX_TIMEOUT_MS,
      );
    }
  }

  return {
    push: (body, signal) => sendSyncRequest({ method: 'POST', path: '/sync/push', body, signal }),
    pull({ since, databaseGeneration, skipCount }, signal) {
      const query = new URLSearchParams({
        since: String(since),
        ...(databaseGeneration && { databaseGeneration }),
        ...(skipCount && { skipCount: 'true' }),
      });
      return sendSyncRequest({ method: 'GET', path: `/sync/pull?${query}`, signal });
    },
    connectEvents: (handlers) => connectEventSocket(runtime, handlers),
    uploadFile: (attachment, options) => uploadAttachment(runtime, attachment, options),
    downloadFile: (attachment, options) => downloadAttachment(runtime, attachment, options),
  };
}
