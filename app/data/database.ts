import type { StoreApi } from 'zustand/vanilla';
import type { Entity, Note, Section, Timestamp } from '../../contract/records';
import type { CommitInterceptor, Committer } from './committer';
import type { NoteLoader } from './noteCache';
import type { DatabaseState, DatabaseStatus } from './state';

/** The device's records: an in-memory view over key-value storage. */
export interface Database extends NoteLoader, Committer {
  /** Always returns the same object; see `DatabaseState`. */
  getState(): DatabaseState;
  /** Calls `listener` after each change of a record and each load. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  status: StoreApi<DatabaseStatus>;
  getCurrentTime(): Timestamp;
  createId(): string;

  addCommitInterceptor(interceptor: CommitInterceptor): () => void;
  /** Adds a note to the state but to no index. The first commit that touches it stores it whole. */
  addDraftNote(note: Note, sections: Section[]): void;

  /** Returns those of `ids` that have a record, even a quarantined one or one whose parent is missing. */
  findStoredIds(entity: Entity, ids: string[]): Promise<Set<string>>;
  getDeviceValue<T>(name: string): T | undefined;
  readEntries<T>(names: string[]): Promise<Map<string, T>>;
  /** Lists every key of the storage, so it is slow; it may include names that were just removed. */
  listEntryNames(): Promise<string[]>;

  /**
   * Registers a function that synchronously commits input held outside the database. The latest
   * runs first, so a flusher may write to a device store.
   */
  addInputFlusher(flusher: () => void): () => void;
  flushInput(): void;
  /** Resolves when every earlier commit is stored. Skips the backoff of a failed write. */
  waitForWrites(): Promise<void>;
  /** Flushes input and synchronously copies unwritten changes to the journal; throws if that fails. */
  saveJournal(): void;
  /** Stops all writing; changes that are still queued are dropped. */
  close(): void;
}
