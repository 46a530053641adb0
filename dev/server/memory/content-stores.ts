import type { FileRow, FileStore } from '../../../server/files/file-store';
import type { RecordReader, StoredRecord } from '../../../server/sync/merge';
import {
  omitMergeState,
  type AccountState,
  type RecordStore,
} from '../../../server/sync/record-store';
import type { OpenTable } from './tables';

function createKey(userId: string, id: string | null): string {
  return `${userId}/${id}`;
}

export function sumUsedBytes(openTable: OpenTable, userId: string): number {
  return (['records', 'files'] as const)
    .flatMap((name) => openTable(name).filter((row) => row.userId === userId))
    .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function createMemoryRecordStore(openTable: OpenTable): RecordStore {
  const records = openTable('records');
  const batches = openTable('batches');
  const syncVersions = openTable('syncVersions');

  const selectRecords = (
    userId: string,
    predicate: (stored: StoredRecord) => boolean,
  ): StoredRecord[] =>
    records
      .filter((row) => row.userId === userId && predicate(row.stored))
      .map((row) => row.stored);

  function createReader(userId: string): RecordReader {
    const selectChildren = (parentIds: (string | null)[]): StoredRecord[] =>
      selectRecords(
        userId,
        ({ parentId, record }) => record !== null && parentIds.includes(parentId),
      );
    function selectWithAncestors(id: string | null): StoredRecord[] {
      const stored = records.get(createKey(userId, id))?.stored;
      return stored ? [stored, ...selectWithAncestors(stored.parentId)] : [];
    }
    return {
      readWithAncestors: async (ids) => [...new Set(ids.flatMap(selectWithAncestors))],
      readChildren: async (parentIds) => selectChildren(parentIds),
      async readDescendantHeaders(ids) {
        const children = selectChildren(ids);
        return [...children, ...selectChildren(children.map(({ id }) => id))];
      },
    };
  }

  const getAccount = (userId: string): AccountState | undefined =>
    openTable('users').get(userId) && {
      latestVersion: syncVersions.get(userId) ?? 0,
      usedBytes: sumUsedBytes(openTable, userId),
    };

  return {
    lockAccount: async (userId) => getAccount(userId),
    getUsedBytes: async (userId) => sumUsedBytes(openTable, userId),
    createReader,
    async write(userId, { writes, previousVersion, latestVersion }, batch) {
      if (getAccount(userId)?.latestVersion !== previousVersion) return false;
      if (batch) {
        const key = createKey(userId, batch.deviceId);
        if ((batches.get(key)?.batchSequence ?? 0) >= batch.batchSequence) return false;
        batches.set(key, batch);
      }
      for (const stored of writes) {
        const sizeBytes = Buffer.byteLength(JSON.stringify(omitMergeState(stored)));
        records.set(createKey(userId, stored.id), { userId, stored, sizeBytes });
      }
      syncVersions.set(userId, latestVersion);
      return true;
    },
    findBatch: async (userId, deviceId) => batches.get(createKey(userId, deviceId)),
    async readPage(userId, since, { maxCount, maxBytes }) {
      const candidates = selectRecords(userId, ({ syncVersion }) => syncVersion > since).sort(
        (left, right) => left.syncVersion - right.syncVersion,
      );
      const payloads: string[] = [];
      let byteCount = 0;
      for (const stored of candidates.slice(0, maxCount)) {
        const payload = JSON.stringify(omitMergeState(stored));
        payloads.push(payload);
        byteCount += Buffer.byteLength(payload);
        if (byteCount >= maxBytes) break;
      }
      return {
        recordsJson: `[${payloads.join(',')}]`,
        nextCursor: candidates[payloads.length - 1]?.syncVersion ?? since,
        hasMore: payloads.length < candidates.length,
      };
    },
    countSince: async (userId, since) =>
      selectRecords(userId, ({ syncVersion }) => syncVersion > since).length,
    async listDeleted(cutoff, limit) {
      const rows = records
        .filter(({ stored }) => (stored.record?.deletedAt ?? Infinity) <= cutoff)
        .slice(0, limit);
      return [...new Set(rows.map((row) => row.userId))].map((userId) => ({
        userId,
        ids: rows.filter((row) => row.userId === userId).map((row) => row.stored.id),
      }));
    },
    setDatabaseGeneration: async (generation) =>
      openTable('databaseState').set('generation', generation),
  };
}

export function createMemoryFileStore(openTable: OpenTable): FileStore {
  const files = openTable('files');
  const getKey = (file: FileRow): string => createKey(file.userId, file.attachmentId);
  function getChunks(file: FileRow): Buffer[] | undefined {
    const row = files.get(getKey(file));
    return row?.uploadId === file.uploadId ? row.chunks : undefined;
  }
  return {
    find: async (userId, attachmentId) => files.get(createKey(userId, attachmentId)),
    listAttachmentIds: async (userId) =>
      files.filter((file) => file.userId === userId).map((file) => file.attachmentId),
    insert: async (file) => files.set(getKey(file), { ...file, chunks: [] }),
    async writeChunk(file, chunkIndex, data) {
      const chunks = getChunks(file)?.slice(0, chunkIndex);
      if (chunks) files.update(getKey(file), { chunks: [...chunks, Buffer.from(data)] });
    },
    readChunk: async (file, chunkIndex) => getChunks(file)?.[chunkIndex],
    async markComplete(file) {
      if (!getChunks(file)) return false;
      files.update(getKey(file), { isComplete: true });
      return true;
    },
    async delete(userId, attachmentIds) {
      for (const attachmentId of attachmentIds) files.delete(createKey(userId, attachmentId));
    },
    deleteIfIncomplete: async ({ uploadId }) =>
      files.deleteWhere((file) => !file.isComplete && file.uploadId === uploadId),
    deleteIncompleteBefore: async (cutoff) =>
      files.deleteWhere((file) => !file.isComplete && file.createdAt < cutoff),
  };
}
