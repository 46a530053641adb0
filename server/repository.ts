import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { UserStore } from './account/user-store';
import type { EmailLinkStore } from './auth/email-link-store';
import type { SessionStore } from './auth/session-store';
import type { PurchaseStore } from './billing/purchase-store';
import type { EventBus } from './event-bus';
import type { FileStore } from './files/file-store';
import type { RecordStore } from './sync/record-store';

export interface Stores {
  users: UserStore;
  emailLinks: EmailLinkStore;
  sessions: SessionStore;
  purchases: PurchaseStore;
  records: RecordStore;
  files: FileStore;
}

/** All state that server processes share. Its methods fail with `service_unavailable` in an outage. */
export interface Repository extends Stores {
  events: EventBus;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<T>(operation: (stores: Stores) => Promise<T>): Promise<T>;
  createRateLimiter(options: {
    keyPrefix: string;
    points: number;
    duration: number;
  }): RateLimiterAbstract;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
