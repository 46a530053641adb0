import type { Timestamp } from '../../../contract/records';
import type { PendingOp } from './queue/pendingOps';

export type TransferFailure = 'quota_exceeded' | 'refused' | 'interrupted';

/** `progress` is between 0 and 1. */
export type TransferStatus = { progress: number } | { failure: TransferFailure };

export interface SyncStatus {
  status: 'off' | 'idle' | 'syncing' | 'offline' | 'error';
  /** The number of distinct records whose change or file the server has yet to receive. */
  pendingCount: number;
  /** One per record that the server rejected. */
  failedOps: readonly PendingOp[];
  lastSyncedAt: Timestamp | null;
  /** Between 0 and 1 during a first sync or one that takes several requests; otherwise null. */
  progress: number | null;
  /** Running and failed transfers by attachment id. */
  transfers: Readonly<Record<string, TransferStatus & { noteId: string }>>;
  /** Other accounts whose tabs the user has been asked to upload. */
  answeredOwnerIds: readonly string[];
}

export const SYNC_OFF: SyncStatus = {
  status: 'off',
  pendingCount: 0,
  failedOps: [],
  lastSyncedAt: null,
  progress: null,
  transfers: {},
  answeredOwnerIds: [],
};

export interface SyncFailure {
  entityId: string;
  /** Null for a tab. */
  noteId: string | null;
  reason: 'rejected' | TransferFailure;
}

export function listFailures({
  failedOps,
  transfers,
}: Pick<SyncStatus, 'failedOps' | 'transfers'>): SyncFailure[] {
  return [
    ...failedOps.map(({ entityId, noteId, failureCode }): SyncFailure => ({
      entityId,
      noteId,
      reason: failureCode === 'quota_exceeded' ? failureCode : 'rejected',
    })),
    ...Object.entries(transfers).flatMap(([entityId, transfer]) =>
      'failure' in transfer ? { entityId, noteId: transfer.noteId, reason: transfer.failure } : [],
    ),
  ];
}
