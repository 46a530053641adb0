import type { Timestamp } from '../../contract/records';
import type { UserRow } from '../account/user-store';
import type { PurchaseState } from '../billing/purchase-store';

export interface SessionRow {
  /** The hash of the refresh token's constant prefix. */
  id: string;
  userId: string;
  /** The installation that signed in; a subscription that it buys later serves this account. */
  customerId: string;
  /** The HMAC key from which each token pair is derived. */
  rotationKey: string;
  accessTokenHash: string;
  accessTokenExpiresAt: Timestamp;
  refreshTokenHash: string;
  previousRefreshTokenHash: string | null;
  expiresAt: Timestamp;
}

export interface SessionDetails {
  session: Pick<SessionRow, 'id' | 'userId' | 'accessTokenExpiresAt' | 'expiresAt'>;
  user: UserRow;
  /** The purchases that serve the account. */
  purchases: PurchaseState[];
  /** The version of the account's most recently written record. */
  syncVersion: number;
  /** The size of the account's records and files. */
  usedBytes: number;
  databaseGeneration: string;
}

export interface SessionStore {
  /** Inserts the session, or replaces the one with the same id. */
  save(session: SessionRow): Promise<void>;
  /** Locks the row until the transaction ends. */
  lock(id: string): Promise<SessionRow | undefined>;
  findDetailsByAccessToken(accessTokenHash: string): Promise<SessionDetails | undefined>;
  listDetails(ids: string[]): Promise<SessionDetails[]>;
  /** Returns the customer's most recently refreshed session. */
  findByCustomer(customerId: string): Promise<SessionRow | undefined>;
  /** Returns the deleted row. */
  delete(id: string): Promise<SessionRow | undefined>;
  deleteOthers(session: Pick<SessionRow, 'id' | 'userId'>): Promise<void>;
  deleteExpired(now: Timestamp): Promise<void>;
}
