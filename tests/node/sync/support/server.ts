import { ERROR_STATUS } from '../../../../contract/api-constants';
import type { PullQuery, PushRequest } from '../../../../contract/sync-protocol';
import { createMemoryRepository } from '../../../../dev/server/memory/repository';
import type { ApiError } from '../../../../server/api-error';
import { runAccountTransaction } from '../../../../server/sync/account-transaction';
import { markFileStored, type StoredRecord } from '../../../../server/sync/merge';
import { pullPage } from '../../../../server/sync/pull';
import { purgeDeletedRecords } from '../../../../server/sync/purge';
import { pushBatch } from '../../../../server/sync/push';

export function createHttpError(status: number, code?: string) {
  return Object.assign(new Error(`HTTP ${status} ${code}`), { status, code });
}

function rethrowWithStatus(error: ApiError): never {
  throw Object.assign(error, { status: ERROR_STATUS[error.code] });
}

/** One account, served by the server's push, pull and purge code over the in-memory repository. */
export function createAccount(getCurrentTime: () => number, createId: () => string) {
  const repository = createMemoryRepository();
  const userId = createId();
  void repository.users.findOrCreate({
    id: userId,
    email: '',
    passwordHash: null,
    trialId: null,
    createdAt: 0,
  });
  const context = { userId, databaseGeneration: createId(), createId };
  /** Mirrors the repository's writes, so that tests can read them synchronously. */
  let data = {
    records: new Map<string, StoredRecord>(),
    files: new Map<string, string>(),
    latestVersion: 0,
  };

  const { runTransaction } = repository;
  repository.runTransaction = (operation) =>
    runTransaction((stores) => {
      const { write } = stores.records;
      stores.records.write = async (_, output, batch) => {
        if (!(await write(userId, output, batch))) return false;
        account.onWrite(output.writes);
        for (const stored of output.writes) data.records.set(stored.id, stored);
        for (const id of output.purgedAttachmentIds) data.files.delete(id);
        data.latestVersion = output.latestVersion;
        return true;
      };
      return operation(stores);
    });

  const account = {
    userId,
    pageSize: 1000,
    /** 0 makes the account's storage full. */
    quotaBytes: Infinity,
    subscribe: repository.events.subscribe,
    onWrite: (_writes: StoredRecord[]) => {},
    getData: () => data,
    runPurgeJob: () => purgeDeletedRecords(repository, getCurrentTime()),
    push(request: PushRequest) {
      const pushContext = {
        ...context,
        account: { latestVersion: data.latestVersion, usedBytes: 0 },
        quotaBytes: account.quotaBytes,
        now: getCurrentTime(),
      };
      return pushBatch(repository, pushContext, request).catch(rethrowWithStatus);
    },
    pull: (query: PullQuery): Promise<any> =>
      pullPage(repository, { ...context }, query, {
        maxCount: account.pageSize,
        maxBytes: Infinity,
      }).then(JSON.parse, rethrowWithStatus),

    putFile: (id: string, content: string) =>
      runAccountTransaction(repository, userId, async ({ reader, latestVersion, saveOutput }) => {
        const [stored] = await reader.readWithAncestors([id]);
        if (stored?.entity !== 'attachment' || !stored.record)
          throw createHttpError(404, 'not_found');
        data.files.set(id, content);
        await saveOutput(markFileStored(stored, { now: getCurrentTime(), latestVersion }));
      }),

    async getFile(id: string) {
      const content = data.files.get(id);
      if (content === undefined) throw createHttpError(404, 'not_found');
      return content;
    },

    /** Returns a function that restores the backup. */
    createBackup() {
      const restoreSnapshot = repository.createSnapshot();
      const backup = structuredClone(data);
      return () => {
        restoreSnapshot();
        data = backup;
        context.databaseGeneration = createId();
      };
    },
  };
  return account;
}

export type Account = ReturnType<typeof createAccount>;
