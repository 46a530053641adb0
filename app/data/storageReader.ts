import type { StoreApi } from 'zustand/vanilla';
import type { RecordByEntity } from '../../contract/records';
import type { StoredNoteIndexPage } from './noteIndex';
import type { DatabaseStatus, NoteSummary } from './state';
import {
  buildKey,
  MAX_KEYS_PER_CALL,
  splitIntoChunks,
  type KeyValueStorage,
  type Writes,
} from './storage';
import type { WriteQueue } from './writeQueue';

interface ValueByPrefix extends RecordByEntity {
  summary: NoteSummary;
  noteIndex: StoredNoteIndexPage;
  deviceValue: unknown;
  entry: unknown;
  quarantine: string;
}

type Prefix = keyof ValueByPrefix;
type StoredValues = Awaited<ReturnType<KeyValueStorage['getMany']>>;
type FieldTypes = Record<string, 'string' | 'number' | 'array'>;

/** The fields without which a stored value cannot be displayed or ordered. */
const REQUIRED_FIELDS: Record<Prefix, FieldTypes> = {
  tab: { id: 'string', name: 'string', position: 'number', updatedAt: 'number' },
  note: { id: 'string', tabId: 'string', title: 'string', position: 'number', updatedAt: 'number' },
  section: { id: 'string', noteId: 'string', heading: 'string', body: 'string' },
  attachment: { id: 'string', noteId: 'string', fileName: 'string', mimeType: 'string' },
  summary: { sectionIds: 'array', attachmentIds: 'array', previewLines: 'array' },
  noteIndex: { ids: 'array', positions: 'array', liveCount: 'number' },
  deviceValue: {},
  entry: {},
  quarantine: {},
};

const LIST_FIELDS: FieldTypes = { length: 'number' };

interface ReadResult<T> {
  values: Map<string, T>;
  unreadableIds: string[];
}

/** Every read sees the writes that are still queued, and quarantines the values that it cannot parse. */
export interface StorageReader {
  /** Parses the list at `key` of a `getMany` result. Undefined when it is absent or unreadable. */
  decodeList<T extends unknown[]>(stored: StoredValues, key: string): T | undefined;
  readValues<P extends Prefix>(prefix: P, ids: string[]): Promise<ReadResult<ValueByPrefix[P]>>;
  /** Returns those of `ids` that have a value, in place or in quarantine. */
  findStoredIds(prefix: Prefix, ids: string[]): Promise<Set<string>>;
  /** Lists every key of the storage; not for a hot path. */
  listIds(prefix: Prefix): Promise<string[]>;
  scanValues<P extends Prefix>(
    prefix: P,
    isMatch?: (value: ValueByPrefix[P]) => boolean,
  ): Promise<ValueByPrefix[P][]>;
}

function parseValue(serialized: string, fieldTypes: FieldTypes): unknown {
  const value = JSON.parse(serialized) as Record<string, unknown>;
  for (const field in fieldTypes) {
    const actualType = Array.isArray(value[field]) ? 'array' : typeof value[field];
    if (actualType !== fieldTypes[field]) throw new TypeError(`${field} has type ${actualType}`);
  }
  return value;
}

export function createStorageReader(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
  status: StoreApi<DatabaseStatus>,
): StorageReader {
  const quarantinedKeys = new Set<string>();

  /** Copies the value. The original remains until its repair is written, so a crash repeats the repair. */
  function quarantineValue(key: string, serialized: string): void {
    quarantinedKeys.add(key);
    void writeQueue.enqueue(new Map([[buildKey('quarantine', key), serialized]]));
    status.setState({ quarantinedCount: quarantinedKeys.size });
  }

  /** Returns null for an absent key, and undefined for an unreadable one. */
  function decodeValue(
    key: string,
    fieldTypes: FieldTypes,
    stored: StoredValues,
    unwritten: Writes,
  ): unknown {
    if (unwritten.has(key)) return unwritten.get(key);
    const serialized = stored[key];
    if (!serialized) return null;
    try {
      return parseValue(serialized, fieldTypes);
    } catch {
      quarantineValue(key, serialized);
      return undefined;
    }
  }

  const reader: StorageReader = {
    decodeList: <T>(stored: StoredValues, key: string) =>
      (decodeValue(key, LIST_FIELDS, stored, writeQueue.getUnwritten()) ?? undefined) as T,
    async readValues<P extends Prefix>(prefix: P, ids: string[]) {
      const result: ReadResult<ValueByPrefix[P]> = { values: new Map(), unreadableIds: [] };
      for (const chunk of splitIntoChunks(ids, MAX_KEYS_PER_CALL)) {
        const unwritten = writeQueue.getUnwritten();
        const stored = await storage.getMany(chunk.map((id) => buildKey(prefix, id)));
        for (const id of chunk) {
          const key = buildKey(prefix, id);
          const value = decodeValue(key, REQUIRED_FIELDS[prefix], stored, unwritten);
          if (value === undefined) result.unreadableIds.push(id);
          else if (value !== null) result.values.set(id, value as ValueByPrefix[P]);
        }
      }
      return result;
    },
    async findStoredIds(prefix, ids) {
      const { values } = await reader.readValues(prefix, ids);
      const otherKeys = ids.filter((id) => !values.has(id)).map((id) => buildKey(prefix, id));
      const { values: quarantined } = await reader.readValues('quarantine', otherKeys);
      return new Set(ids.filter((id) => values.has(id) || quarantined.has(buildKey(prefix, id))));
    },
    async listIds(prefix) {
      const keyPrefix = buildKey(prefix, '');
      const keys = new Set([...writeQueue.getUnwritten().keys(), ...(await storage.getAllKeys())]);
      return [...keys]
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
    async scanValues(prefix, isMatch = () => true) {
      const matches = [];
      for (const ids of splitIntoChunks(await reader.listIds(prefix), MAX_KEYS_PER_CALL)) {
        const { values } = await reader.readValues(prefix, ids);
        matches.push(...[...values.values()].filter(isMatch));
      }
      return matches;
    },
  };
  return reader;
}
