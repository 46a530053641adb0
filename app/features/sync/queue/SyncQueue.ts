import type { Timestamp } from '../../../../contract/records';
import type { SyncedRecord, SyncVersion } from '../../../../contract/sync-protocol';
import type { Changes, ValueChanges } from '../../../data/changes';
import type { Database } from '../../../data/database';
import { coalesceUpserts, OP_KINDS, type PendingOp } from './pendingOps';

interface SyncState {
  lastPulledAt: SyncVersion;
  /** `lastPulledAt` after the latest pull that left the device displaying the server's state. */
  baseVersion: SyncVersion;
  lastSyncedAt: Timestamp | null;
  databaseGeneration: string | null;
  batchSequence: number;
  /** Owned tabs whose notes have yet to be queued. No batch is frozen while there are any. */
  unqueuedTabIds: string[];
  /** Notes that were moved into one of `unqueuedTabIds` and must not be queued again. */
  queuedNoteIds: string[];
  /** The new id of each tab of another account that is being copied into this one. */
  copiedTabIds: Record<string, string>;
  /** Other accounts whose tabs the user has been asked to upload. */
  answeredOwnerIds: string[];
  /** Ops are stored one per entry, in slots below this count. */
  slotCount: number;
}

export type FrozenOp = PendingOp & { record?: SyncedRecord };

export interface Transfer {
  noteId: string;
  direction: 'upload' | 'download';
}

const INITIAL_STATE: SyncState = {
  lastPulledAt: 0,
  baseVersion: 0,
  lastSyncedAt: null,
  databaseGeneration: null,
  batchSequence: 0,
  unqueuedTabIds: [],
  queuedNoteIds: [],
  copiedTabIds: {},
  answeredOwnerIds: [],
  slotCount: 0,
};

export function getSyncStateName(userId: string): string {
  return `sync:${userId}`;
}

/**
 * One account's pending ops, frozen batch, file transfers and cursor. Methods change memory only;
 * `takeChanges` or `commit` adds the result to a transaction. Ops can be queued before `load`.
 */
export class SyncQueue {
  state: Readonly<SyncState>;
  /** The unanswered batch, numbered `state.batchSequence`. */
  batch: readonly FrozenOp[] | null = null;
  /** By attachment id. */
  transfers: Readonly<Record<string, Transfer>> = {};
  /**
   * A later base than `state.baseVersion` for the records that no queued op affected, so that a
   * failed op does not prevent deleting others. It is not stored.
   */
  partialBase: { version: SyncVersion; excludedIds: ReadonlySet<string> } | null = null;
  /** Increases whenever an op is queued. */
  revision = 0;
  private readonly name: string;
  private readonly slots = new Map<string, { index: number; op: PendingOp }>();
  private readonly storedSlotCount: number;
  private freeSlotIndexes: number[] = [];
  private changes: Required<ValueChanges> = { deviceValues: {}, entries: {} };
  private isLoaded = false;

  constructor(
    private readonly database: Database,
    readonly userId: string,
  ) {
    this.name = getSyncStateName(userId);
    this.state = database.getDeviceValue<SyncState>(this.name) ?? INITIAL_STATE;
    this.storedSlotCount = this.state.slotCount;
  }

  async load(): Promise<void> {
    if (this.isLoaded) return;
    const indexes = Array.from({ length: this.storedSlotCount }, (_, index) => index);
    const entries = await this.database.readEntries(
      ['batch', 'transfers', ...indexes].map((key) => `${this.name}:${key}`),
    );
    if (this.isLoaded) return;
    const getEntry = <T>(key: string | number): T | undefined =>
      entries.get(`${this.name}:${key}`) as T | undefined;
    this.batch = getEntry<FrozenOp[]>('batch') ?? null;
    this.transfers = getEntry('transfers') ?? {};
    // Runs that ended before `load` appended their ops, so a higher index holds the later op.
    for (const index of indexes.reverse()) {
      const op = getEntry<PendingOp>(index);
      if (op && this.listEntityOps(op.entityId).length === 0) {
        this.slots.set(`${op.op}:${op.entityId}`, { index, op });
        continue;
      }
      if (op) this.requeue(op);
      this.freeSlot(index);
    }
    this.isLoaded = true;
  }

  getOp(kind: PendingOp['op'], entityId: string): PendingOp | undefined {
    return this.slots.get(`${kind}:${entityId}`)?.op;
  }

  /** Returns the unsent and failed ops; those in `batch` are not among them. */
  listOps(): PendingOp[] {
    return Array.from(this.slots.values(), ({ op }) => op);
  }

  enqueue(fields: Omit<PendingOp, 'id' | 'queuedAt'>): void {
    const op = {
      id: this.database.createId(),
      queuedAt: this.database.getCurrentTime(),
      ...fields,
    };
    // A moved note can bring an excluded record into another tab.
    if (op.op === 'upsert' && op.entity === 'note') this.partialBase = null;
    const upsert = this.getOp('upsert', op.entityId);
    if (op.changedFields?.deletedAt !== undefined) {
      this.removeOp('delete', op.entityId);
      this.removeOp('purge', op.entityId);
    } else if (op.op === 'delete' && upsert?.changedFields) {
      // The rest of the upsert stays queued: the server may skip the delete.
      const { deletedAt: _restoredAt, ...changedFields } = upsert.changedFields;
      this.storeOp({ ...upsert, changedFields });
    }
    this.storeOp(op.op === 'upsert' && upsert ? coalesceUpserts(upsert, op) : op);
  }

  /** Queues `op` as if it preceded the queued ops of its record. */
  requeue(op: PendingOp): void {
    const laterOps = this.listEntityOps(op.entityId);
    this.removeEntityOps(op.entityId);
    for (const next of [op, ...laterOps]) this.enqueue(next);
  }

  /** Stores `op` in place of the queued op of the same kind and record, without coalescing. */
  storeOp(op: PendingOp): void {
    const key = `${op.op}:${op.entityId}`;
    const index = this.slots.get(key)?.index ?? this.freeSlotIndexes.pop() ?? this.state.slotCount;
    if (index === this.state.slotCount) this.updateState({ slotCount: index + 1 });
    this.slots.set(key, { index, op });
    this.revision += 1;
    this.writeEntry(index, op);
  }

  removeOp(kind: PendingOp['op'], entityId: string): void {
    const slot = this.slots.get(`${kind}:${entityId}`);
    if (!slot) return;
    this.slots.delete(`${kind}:${entityId}`);
    this.freeSlot(slot.index);
    if (this.slots.size > 0 || !this.isLoaded) return;
    this.freeSlotIndexes = [];
    this.updateState({ slotCount: 0 });
  }

  removeEntityOps(entityId: string): void {
    for (const kind of OP_KINDS) this.removeOp(kind, entityId);
  }

  updateState(fields: Partial<SyncState>): void {
    this.state = { ...this.state, ...fields };
    this.changes.deviceValues[this.name] = this.state;
  }

  setBatch(batch: readonly FrozenOp[] | null): void {
    this.batch = batch;
    this.writeEntry('batch', batch);
  }

  setTransfers(transfers: Record<string, Transfer>): void {
    this.transfers = transfers;
    this.writeEntry('transfers', Object.keys(transfers).length > 0 ? transfers : null);
  }

  takeChanges(): Required<ValueChanges> {
    const { changes } = this;
    this.changes = { deviceValues: {}, entries: {} };
    return changes;
  }

  /** Stores the queue's changes and `records`, which are not queued, in one transaction. */
  commit(records: Changes = {}): Promise<void> {
    return this.database.commitChanges({ ...records, ...this.takeChanges() }, 'remote');
  }

  private listEntityOps(entityId: string): PendingOp[] {
    return OP_KINDS.flatMap((kind) => this.getOp(kind, entityId) ?? []);
  }

  private freeSlot(index: number): void {
    this.freeSlotIndexes.push(index);
    this.writeEntry(index, null);
  }

  private writeEntry(key: string | number, value: unknown): void {
    this.changes.entries[`${this.name}:${key}`] = value;
  }
}
