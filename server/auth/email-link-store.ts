import type { Timestamp } from '../../contract/records';

/** A `deletionGrant` is issued for a redeemed `deletion` link, and is never emailed. */
export type LinkPurpose = 'signIn' | 'deletion' | 'deletionGrant';

export interface EmailLinkRow {
  tokenHash: string;
  codeHash: string;
  purpose: LinkPurpose;
  email: string;
  /** The hash of the requesting device's verifier. */
  challenge: string;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

export interface EmailLinkStore {
  insert(link: EmailLinkRow): Promise<void>;
  findByTokenHash(tokenHash: string): Promise<EmailLinkRow | undefined>;
  /** Locks the rows until the transaction ends. */
  lockByChallenge(purpose: LinkPurpose, challenge: string): Promise<EmailLinkRow[]>;
  countFailedAttempt(tokenHashes: string[]): Promise<void>;
  delete(tokenHashes: string[]): Promise<void>;
  deleteByEmail(email: string): Promise<void>;
  deleteExpired(now: Timestamp): Promise<void>;
}
