import type { Generated, Kysely } from 'kysely';

import type { Entity, Timestamp } from '../../contract/records';
import type { UserRow } from '../account/user-store';
import type { EmailLinkRow } from '../auth/email-link-store';
import type { SessionRow } from '../auth/session-store';
import type { PurchaseRow } from '../billing/purchase-store';
import type { FileRow } from '../files/file-store';
import type { BatchRow } from '../sync/record-store';

interface RecordTable {
  userId: string;
  id: string;
  entity: Entity;
  parentId: string | null;
  syncVersion: number;
  deletedAt: Timestamp | null;
  isTombstone: boolean;
  /** The `PulledRecord` as JSON. */
  payload: string;
  /** `fieldTimestamps` and `upsertVersions` as JSON. */
  mergeState: string;
}

/** Kysely's CamelCasePlugin maps these names to the snake_case names of the migrations. */
export type Database = Kysely<{
  databaseState: { generation: string };
  /** `recordBytes` is the total size of the account's `payload` values. */
  users: UserRow & { syncVersion: Generated<number>; recordBytes: Generated<number> };
  emailLinks: EmailLinkRow;
  sessions: SessionRow;
  purchases: PurchaseRow;
  customerPurchases: { customerId: string; purchaseId: string };
  records: RecordTable;
  batches: BatchRow;
  files: FileRow;
  fileChunks: { userId: string; uploadId: string; chunkIndex: number; data: Buffer };
}>;
