import type { StoreApi } from 'zustand/vanilla';
import type { RecordByEntity } from '../../contract/records';
import type { StoredNoteIndexPage } from './noteIndex';
import type { DatabaseStatus, NoteSummary } from './state';
import { buildKey, MAX_KEYS_PER_CALL, splitIntoChunks, type KeyValueStorage } from './storage';
import type { WriteQueue } from './writeQueue';

interface ValueByPrefix extends RecordByEntity {
  summary: NoteSummary;
  noteIndex: StoredNoteIndexPage;
  deviceValue: unknown;
  entry: unknown;
}

type Prefix = keyof ValueByPrefix;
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
};

interface ReadResult<T> {
  values: Map<string, T>;
  unreadableIds: string[];
}

export interface StorageReader {
  /** Reads the lists at unprefixed keys. Like every read, it sees writes that are still queued. */
  readLists(keys: string[]): Promise<ReadResult<unknown[]>>;
  readValues<P extends Prefix>(prefix: P, ids: string[]): Promise<ReadResult<ValueByPrefix[P]>>;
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

  async function readMany<T>(
    ids: string[],
    keyPrefix: string,
    fieldTypes: FieldTypes,
  ): Promise<ReadResult<T>> {
    const result: ReadResult<T> = { values: new Map(), unreadableIds: [] };
    for (const chunk of splitIntoChunks(ids, MAX_KEYS_PER_CALL)) {
      const unwritten = writeQueue.getUnwritten();
      const stored = await storage.getMany(chunk.map((id) => keyPrefix + id));
      for (const id of chunk) {
        const key = keyPrefix + id;
        const serialized = stored[key];
        try {
          const value = unwritten.has(key)
            ? unwritten.get(key)
            : serialized
              ? parseValue(serialized, fieldTypes)
              : null;
          if (value !== null) result.values.set(id, value as T);
        } catch {
          quarantineValue(key, serialized ?? '');
          result.unreadableIds.push(id);
        }
      }
    }
    return result;
  }

  const reader: StorageReader = {
    readLists: (keys) => readMany(keys, '', { length: 'number' }),
    readValues: (prefix, ids) => readMany(ids, buildKey(prefix, ''), REQUIRED_FIELDS[prefix]),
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
