import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { createLocalEventBus, type AccountEvent, type EventBus } from '../event-bus';
import { createClientConfig, type ConnectionPool } from './connection';

const CHANNEL = 'account_events';
const RECONNECT_DELAY_MS = 1000;

interface Notification {
  senderId: string;
  event: AccountEvent;
}

/**
 * Delivers an event in this process at once, and to the others through LISTEN/NOTIFY. Events are
 * published after their transaction, because a NOTIFY inside one serializes all commits.
 */
export async function openPostgresEventBus(
  databaseUrl: string,
  pool: ConnectionPool,
): Promise<EventBus & { close(): Promise<void> }> {
  const localBus = createLocalEventBus();
  const senderId = randomUUID();
  let activeClient: Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  async function startListening(): Promise<void> {
    const client = new Client(createClientConfig(databaseUrl));
    activeClient = client;
    function scheduleReconnect(): void {
      if (activeClient !== client) return;
      activeClient = undefined;
      void client.end();
      reconnectTimer = setTimeout(startListening, RECONNECT_DELAY_MS);
    }
    client.on('error', scheduleReconnect).on('notification', ({ payload }) => {
      const notification = JSON.parse(payload as string) as Notification;
      if (notification.senderId !== senderId) localBus.publish(notification.event);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      localBus.publish({ type: 'eventsMissed' });
    } catch {
      scheduleReconnect();
    }
  }
  await startListening();

  return {
    subscribe: localBus.subscribe,
    publish(event) {
      localBus.publish(event);
      const payload = JSON.stringify({ senderId, event } satisfies Notification);
      pool
        .query({ name: 'notify', text: `select pg_notify('${CHANNEL}', $1)`, values: [payload] })
        // Subscribers poll as well, so a lost notification only delays them.
        .catch(() => {});
    },
    async close() {
      const client = activeClient;
      activeClient = undefined;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
