/** The subset of AsyncStorage 3 that the app uses. `setMany` is one transaction. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Immutable JSON values by storage key; null removes the key. */
export type Writes = Map<string, unknown>;

/** Synchronous storage for the writes that are outstanding when a browser window closes. */
export interface Journal {
  read(): string | null;
  write(serialized: string): void;
  clear(): void;
}

export const FORMAT_VERSION = 1;

/** SQLite on Android binds at most 999 parameters per statement. */
export const MAX_KEYS_PER_CALL = 900;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const WRITE_SEQUENCE_KEY = 'writeSequence';
export const TAB_INDEX_KEY = 'tabIndex';
export const DEVICE_VALUE_INDEX_KEY = 'deviceValueIndex';

export type KeyPrefix =
  | 'tab'
  | 'note'
  | 'section'
  | 'attachment'
  | 'summary'
  | 'noteIndex'
  | 'deviceValue'
  | 'entry'
  | 'reserve'
  | 'quarantine';

export function buildKey(prefix: KeyPrefix, id: string): string {
  return `${prefix}:${id}`;
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** AsyncStorage keeps only the message of a cause, and Chromium's `QuotaExceededError` has none. */
export function isStorageFullError({ message }: Error): boolean {
  return /^$|quota|\bfull\b|SQLITE_FULL|ENOSPC|(no|enough) space/i.test(message);
}
