import type { SyncTransport } from '../../../../app/features/sync/engine/types';
import {
  EVENTS_HEARTBEAT_MS,
  type PushOp,
  type PushRequest,
  type VersionEvent,
} from '../../../../contract/sync-protocol';
import { createHttpError, type Account } from './server';
import type { World } from './world';

const REQUEST_TIMEOUT_MS = 10_000;

/** One device's connection. Tests change its fields to inject faults. */
export function createNetwork({ scheduler, random }: World, files: Map<string, string>) {
  const corruptionByOp = new Map<string, boolean>();
  const network = {
    isOnline: true,
    /** The probability of each of: a lost request, a lost response, a late duplicate, a 5xx. */
    faultRate: 0,
    getLatencyMs: () => 10,
    /** Sends versions without their records, as the server does for a large change. */
    shouldOmitChanges: false,
    /** Makes the server see an invalid op. */
    shouldCorruptOp: (_op: PushOp) => false,
    /** Both can throw, or delay the message by returning a promise. */
    beforeRequest: (_route: string): unknown => undefined,
    beforeResponse: (_route: string): unknown => undefined,
    pushRequests: [] as PushRequest[],
    createTransport,
  };
  const hasFault = () => random.getBoolean(network.faultRate);
  const copyAsJson = <T>(value: T): T => JSON.parse(JSON.stringify(value ?? null));

  async function sendRequest<T>(route: string, handleRequest: () => Promise<T>) {
    await network.beforeRequest(route);
    await scheduler.sleep(network.getLatencyMs());
    if (!network.isOnline) throw createHttpError(0);
    if (hasFault()) {
      scheduler.startTimer(() => void handleRequest().catch(() => {}), random.getInteger(30_000));
    }
    if (hasFault()) throw createHttpError(random.pickItem([0, 408, 429, 503])!);
    const response = copyAsJson(await handleRequest());
    if (hasFault()) {
      await scheduler.sleep(random.getInteger(REQUEST_TIMEOUT_MS));
      throw createHttpError(0);
    }
    await network.beforeResponse(route);
    await scheduler.sleep(network.getLatencyMs());
    return response;
  }

  /** A resent batch is corrupted in the same way, since the server compares its content. */
  function corruptOps(request: PushRequest) {
    const ops = request.ops.map((op) => {
      const key = `${request.batchSequence}:${op.id}`;
      if (!corruptionByOp.has(key)) corruptionByOp.set(key, network.shouldCorruptOp(op));
      return corruptionByOp.get(key) ? { ...op, id: 'invalid' } : op;
    });
    return copyAsJson({ ...request, ops });
  }

  function createTransport(account: Account): SyncTransport {
    return {
      push(request) {
        network.pushRequests.push(request);
        const received = corruptOps(request);
        return sendRequest('push', () => account.push(received));
      },
      pull: (query) => sendRequest('pull', () => account.pull(query)),
      async uploadFile({ id, sizeBytes }, { onProgress }) {
        const content = files.get(id)!;
        onProgress(sizeBytes / 2);
        await sendRequest('upload', () => account.putFile(id, content));
      },
      async downloadFile({ id }) {
        files.set(id, await sendRequest('download', () => account.getFile(id)));
      },
      connectEvents({ onVersion, onClose }) {
        let cancelHeartbeat = () => {};
        function sendVersion({ changes }: Partial<VersionEvent> = {}) {
          cancelHeartbeat();
          cancelHeartbeat = scheduler.startTimer(sendVersion, EVENTS_HEARTBEAT_MS);
          const version = account.getData().latestVersion;
          const event = network.shouldOmitChanges ? { version } : { version, changes };
          sendRequest('events', async () => event).then(onVersion, onClose);
        }
        const unsubscribe = account.subscribe(sendVersion);
        sendVersion();
        return () => {
          unsubscribe();
          cancelHeartbeat();
        };
      },
    };
  }

  return network;
}
