import type { StoreApi } from 'zustand/vanilla';
import type { Note, Section, Timestamp } from '../../contract/records';
import type { Changes, RecordChange, ValueChanges } from './changes';
import type { NoteLoader } from './noteCache';
import type { DatabaseState, DatabaseStatus } from './state';

/** `remote` marks changes that must not be queued for sync, such as pulled records. */
export type ChangeOrigin = 'local' | 'remote';

/**
 * Runs synchronously in each commit that changes a record, after the state is updated and before
 * subscribers are notified. The returned values join the commit's transaction. It must not commit.
 */
export type CommitInterceptor = (
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
) => ValueChanges | undefined;

/** The device's records: an in-memory view over key-value storage. */
export interface Database extends NoteLoader {
  /** Always returns the same object; see `DatabaseState`. */
  getState(): DatabaseState;
  /** Calls `listener` after each change of a record and each load. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  status: StoreApi<DatabaseStatus>;
  getCurrentTime(): Timestamp;
  createId(): string;

  /**
   * The only way to change stored data. Updates the state synchronously and persists `changes` in
   * one transaction, which later commits of the same synchronous run share. The promise resolves
   * once they are stored and never rejects: a failed write is retried, and reported in `status`.
   *
   * Throws, changing nothing, unless each existing note that `changes` touches is loaded: by
   * `loadNotes` for the note record, by `loadContents` for a section, an attachment or a purge.
   */
  commitChanges(changes: Changes, origin?: ChangeOrigin): Promise<void>;
  addCommitInterceptor(interceptor: CommitInterceptor): () => void;
  /** Adds a note to the state but to no index. The first commit that touches it stores it whole. */
  addDraftNote(note: Note, sections: Section[]): void;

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
