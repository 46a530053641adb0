import websocket, { type WebSocket } from '@fastify/websocket';

import type { ErrorCode } from '../../contract/api-constants';
import { eventsAuthSchema } from '../../contract/sync';
import { EVENTS_CLOSE_CODES, EVENTS_HEARTBEAT_MS } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import { authorizeSync } from '../auth/authentication';
import type { ServerPlugin } from '../context';
import {
  revalidateSubscribers,
  sendVersion,
  SubscriberRegistry,
  type Subscriber,
} from './subscribers';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 2048;
/** Standard WebSocket close codes. */
const SERVICE_RESTART = 1012;
const TRY_AGAIN_LATER = 1013;
const CLOSE_CODE_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  unauthorized: EVENTS_CLOSE_CODES.unauthorized,
  plan_required: EVENTS_CLOSE_CODES.planRequired,
};

function parseAccessToken(message: string): string {
  try {
    return eventsAuthSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    throw new ApiError('unauthorized', 'The first message has no accessToken');
  }
}

export const eventRoute: ServerPlugin = async (server, context) => {
  const registry = new SubscriberRegistry();
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  await server.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      // An unreachable peer would delay the shutdown by the closing handshake's timeout.
      for (const socket of server.websocketServer.clients) {
        socket.close(SERVICE_RESTART);
        socket.terminate();
      }
      server.websocketServer.close();
    },
  });

  /** In a database outage the sockets stay open and get their last known version. */
  function startRevalidation(subscribers: Subscriber[]): void {
    revalidateSubscribers(context, subscribers).catch((error: unknown) => {
      server.log.warn({ err: error }, 'Socket revalidation failed');
      for (const subscriber of subscribers)
        sendVersion(subscriber, { version: subscriber.version });
    });
  }

  async function addSubscriber(socket: WebSocket, message: string): Promise<void> {
    const { session, syncVersion } = await authorizeSync(
      context,
      parseAccessToken(message),
      'syncRequestsPerUser',
    );
    if (socket.readyState !== socket.OPEN) return;
    const subscriber = {
      socket,
      sessionId: session.id,
      userId: session.userId,
      accessTokenExpiresAt: session.accessTokenExpiresAt,
      version: syncVersion,
    };
    registry.add(subscriber);
    // Reads the account again, because an event may have passed before the registration.
    startRevalidation([subscriber]);
  }

  function sendHeartbeats(): void {
    const subscribers = registry.listAll();
    for (const { socket } of subscribers) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
    startRevalidation(subscribers);
  }

  const heartbeatTimer = setInterval(sendHeartbeats, EVENTS_HEARTBEAT_MS);
  const unsubscribe = context.repository.events.subscribe((event) => {
    if (event.type === 'eventsMissed') return startRevalidation(registry.listAll());
    const subscribers = registry.listByUser(event.userId);
    if (event.type === 'accessChanged') return startRevalidation(subscribers);
    for (const subscriber of subscribers) sendVersion(subscriber, event);
  });
  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    unsubscribe();
  });

  server.get('/sync/events', { websocket: true }, (socket) => {
    const timer = setTimeout(() => socket.close(TRY_AGAIN_LATER), AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    socket.once('message', (message) => {
      clearTimeout(timer);
      addSubscriber(socket, String(message)).catch((error: ApiError) =>
        socket.close(CLOSE_CODE_BY_ERROR[error.code] ?? TRY_AGAIN_LATER),
      );
    });
  });
};
