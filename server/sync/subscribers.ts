import type { WebSocket } from '@fastify/websocket';

import { canSync } from '../../contract/entitlement';
import type { Timestamp } from '../../contract/records';
import {
  EVENTS_CLOSE_CODES,
  type SyncVersion,
  type VersionEvent,
} from '../../contract/sync-protocol';
import { computeEntitlement } from '../billing/purchases';
import type { ServerContext } from '../context';

export interface Subscriber {
  socket: WebSocket;
  sessionId: string;
  userId: string;
  /** Of the token that opened the socket, which must receive no records once that has expired. */
  accessTokenExpiresAt: Timestamp;
  /** The newest version that has been sent. */
  version: SyncVersion;
}

export class SubscriberRegistry {
  private readonly subscribersByUserId = new Map<string, Set<Subscriber>>();

  /** Keeps `subscriber` until its socket closes. */
  add(subscriber: Subscriber): void {
    const subscribers = this.subscribersByUserId.get(subscriber.userId) ?? new Set();
    this.subscribersByUserId.set(subscriber.userId, subscribers.add(subscriber));
    subscriber.socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) this.subscribersByUserId.delete(subscriber.userId);
    });
  }

  listByUser(userId: string): Subscriber[] {
    return [...(this.subscribersByUserId.get(userId) ?? [])];
  }

  listAll(): Subscriber[] {
    return [...this.subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]);
  }
}

/** Events from different processes can arrive out of order; the sent version never decreases. */
export function sendVersion(subscriber: Subscriber, { version, changes }: VersionEvent): void {
  const event: VersionEvent =
    version > subscriber.version ? { version, changes } : { version: subscriber.version };
  subscriber.version = event.version;
  subscriber.socket.send(JSON.stringify(event));
}

/** Closes each socket whose session, plan or token has ended; the others get the newest version. */
export async function revalidateSubscribers(
  { repository, clock }: ServerContext,
  subscribers: Subscriber[],
): Promise<void> {
  if (subscribers.length === 0) return;
  const rows = await repository.sessions.listDetails(subscribers.map(({ sessionId }) => sessionId));
  const detailsBySessionId = new Map(rows.map((details) => [details.session.id, details]));
  const now = clock.now();
  for (const subscriber of subscribers) {
    const details = detailsBySessionId.get(subscriber.sessionId);
    if (!details || details.session.expiresAt <= now) {
      subscriber.socket.close(EVENTS_CLOSE_CODES.unauthorized);
    } else if (!canSync(computeEntitlement(details.purchases, now))) {
      subscriber.socket.close(EVENTS_CLOSE_CODES.planRequired);
    } else if (subscriber.accessTokenExpiresAt <= now) {
      subscriber.socket.close(EVENTS_CLOSE_CODES.tokenExpired);
    } else {
      sendVersion(subscriber, { version: details.syncVersion });
    }
  }
}
