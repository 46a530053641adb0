import type { Timestamp } from '../../contract/records';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string | null;
  /** The only trial on which the account may sync; null until one has been linked. */
  trialId: string | null;
  createdAt: Timestamp;
}

export interface UserStore {
  findByEmail(email: string): Promise<UserRow | undefined>;
  /** Locks the row until the transaction ends. */
  lock(id: string): Promise<UserRow | undefined>;
  /** Inserts `user` unless its address has an account, and returns the address's row, locked. */
  findOrCreate(user: UserRow): Promise<UserRow>;
  update(id: string, fields: Partial<Pick<UserRow, 'passwordHash' | 'trialId'>>): Promise<void>;
  /** Also deletes the account's sessions, records and files, and releases its purchases. */
  delete(id: string): Promise<void>;
}
