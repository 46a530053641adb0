import type { UserRow } from '../../../server/account/user-store';
import type { EmailLinkRow } from '../../../server/auth/email-link-store';
import type { SessionRow } from '../../../server/auth/session-store';
import type { PurchaseRow } from '../../../server/billing/purchase-store';
import type { FileRow } from '../../../server/files/file-store';
import type { StoredRecord } from '../../../server/sync/merge';
import type { BatchRow } from '../../../server/sync/record-store';

interface RowByTable {
  databaseState: string;
  users: UserRow;
  syncVersions: number;
  emailLinks: EmailLinkRow;
  sessions: SessionRow;
  purchases: PurchaseRow;
  customerPurchaseIds: string[];
  records: { userId: string; stored: StoredRecord; sizeBytes: number };
  batches: BatchRow;
  files: FileRow & { chunks: Buffer[] };
}

/** Rows are replaced and never mutated, so copying the maps makes a snapshot. */
export type MemoryState = Map<string, Map<string, unknown>>;

interface Table<Row> {
  get(key: string): Row | undefined;
  filter(predicate: (row: Row) => boolean): Row[];
  set(key: string, row: Row): void;
  update(key: string, fields: Partial<Row>): void;
  delete(key: string): void;
  deleteWhere(predicate: (row: Row) => boolean): void;
}

export type OpenTable = <Name extends keyof RowByTable>(name: Name) => Table<RowByTable[Name]>;

/** Each write through the returned function's tables appends its inverse to `undoLog`. */
export function createTableOpener(state: MemoryState, undoLog?: (() => void)[]): OpenTable {
  return <Row>(name: string): Table<Row> => {
    const rows = (state.get(name) ?? new Map()) as Map<string, Row>;
    state.set(name, rows);

    function storeRow(key: string, row: Row | undefined): void {
      if (row === undefined) rows.delete(key);
      else rows.set(key, row);
    }

    function writeRow(key: string, row?: Row): void {
      const previousRow = rows.get(key);
      undoLog?.push(() => storeRow(key, previousRow));
      storeRow(key, row);
    }

    return {
      get: (key) => rows.get(key),
      filter: (predicate) => [...rows.values()].filter(predicate),
      set: writeRow,
      update(key, fields) {
        const row = rows.get(key);
        if (row) writeRow(key, { ...row, ...fields });
      },
      delete: (key) => writeRow(key),
      deleteWhere(predicate) {
        for (const [key, row] of rows) if (predicate(row)) writeRow(key);
      },
    };
  };
}
