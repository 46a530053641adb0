import type { Attachment } from '../../../../contract/records';
import type { SyncQueue, Transfer } from '../queue/SyncQueue';
import type { TransferFailure, TransferStatus } from '../syncStatus';
import { getErrorCode, isTransientError, throwIfAborted } from './errors';
import { findLocalRecord, isForeignRecord, runWithContents } from './localRecords';
import { createRetryLoop } from './retryLoop';
import type { SyncContext } from './types';

export interface FileTransfers {
  /** Starts the waiting transfers. Call it once the server has confirmed the device's state. */
  requestRun(): void;
  /** Repeats interrupted transfers now, and with `shouldRetryRefused` all failed ones. */
  retry(shouldRetryRefused: boolean): void;
}

/**
 * Records the transfer that each pulled attachment needs. Every op is pulled back, so an upload
 * starts only once the server has the record, and again if the server has lost the file.
 */
export function updateTransfers(
  queue: SyncQueue,
  attachments: Attachment[],
  purgedIds: string[],
): void {
  if (attachments.length + purgedIds.length === 0) return;
  const transfers = { ...queue.transfers };
  for (const { id, noteId, localUri, remotePath } of attachments) {
    if ((localUri === null) === (remotePath === null)) delete transfers[id];
    else transfers[id] = { noteId, direction: localUri === null ? 'download' : 'upload' };
  }
  for (const id of purgedIds) delete transfers[id];
  queue.setTransfers(transfers);
}

function classifyFailure(error: unknown): TransferFailure {
  if (getErrorCode(error) === 'quota_exceeded') return 'quota_exceeded';
  return isTransientError(error) ? 'interrupted' : 'refused';
}

/** Runs one upload and one download at a time, independently of the text cycle. */
export function createFileTransfers(context: SyncContext, onSettled: () => void): FileTransfers {
  const { database, queue, transport, status, signal } = context;

  function setTransferStatus(id: string, noteId: string, transfer: TransferStatus | null): void {
    const transfers = { ...status.getState().transfers };
    if (transfer) transfers[id] = { ...transfer, noteId };
    else delete transfers[id];
    if (!signal.aborted) status.setState({ transfers });
  }

  function getFailure(id: string): TransferFailure | null {
    const transfer = status.getState().transfers[id];
    return transfer && 'failure' in transfer ? transfer.failure : null;
  }

  /** Resolves with undefined when the attachment was purged or moved to another account. */
  function patchAttachment(
    entityId: string,
    noteId: string,
    fields: Partial<Attachment>,
  ): Promise<Attachment | undefined> {
    const target = { entity: 'attachment', entityId, noteId } as const;
    return runWithContents(database, [target], () => {
      const current = findLocalRecord(database.getState(), target) as Attachment | undefined;
      if (!current || isForeignRecord(context, target)) return undefined;
      void queue.commit({ attachments: [{ ...current, ...fields }] });
      return current;
    });
  }

  async function transferFile(id: string, { noteId, direction }: Transfer): Promise<void> {
    const isUpload = direction === 'upload';
    setTransferStatus(id, noteId, { progress: 0 });
    try {
      const attachment = await patchAttachment(
        id,
        noteId,
        isUpload ? { uploadState: 'uploading' } : {},
      );
      throwIfAborted(signal);
      if (attachment) {
        await transport[`${direction}File`](attachment, {
          signal,
          onProgress: (byteCount) =>
            setTransferStatus(id, noteId, { progress: byteCount / (attachment.sizeBytes || 1) }),
        });
        await patchAttachment(id, noteId, isUpload ? { uploadState: 'synced' } : { localUri: id });
      }
      const { [id]: completed, ...transfers } = queue.transfers;
      queue.setTransfers(transfers);
      void queue.commit();
      setTransferStatus(id, noteId, null);
    } catch (error) {
      setTransferStatus(id, noteId, { failure: classifyFailure(error) });
      const uploadState = signal.aborted ? 'local' : 'failed';
      if (isUpload && queue.transfers[id]) await patchAttachment(id, noteId, { uploadState });
    }
    onSettled();
  }

  /** Tries each waiting file once, those of the open note first. */
  async function transferFiles(direction: Transfer['direction']): Promise<void> {
    const interruptedIds = new Set<string>();
    while (!signal.aborted) {
      const waiting = Object.entries(queue.transfers).filter(
        ([id, transfer]) =>
          transfer.direction === direction &&
          !interruptedIds.has(id) &&
          (getFailure(id) ?? 'interrupted') === 'interrupted',
      );
      const openNoteId = context.getOpenNoteId();
      const next = waiting.find(([, { noteId }]) => noteId === openNoteId) ?? waiting[0];
      if (!next) break;
      await transferFile(...next);
      if (getFailure(next[0]) === 'interrupted') interruptedIds.add(next[0]);
      // One file can be at fault; a second failure points to the connection.
      if (interruptedIds.size > 1) break;
    }
    if (interruptedIds.size > 0) throw new Error(`A file ${direction} was interrupted`);
  }

  const loops = (['upload', 'download'] as const).map((direction) =>
    createRetryLoop(context, () => transferFiles(direction)),
  );

  function clearFailures(isCleared: (id: string) => boolean): void {
    for (const [id, { noteId }] of Object.entries(status.getState().transfers)) {
      if (getFailure(id) && isCleared(id)) setTransferStatus(id, noteId, null);
    }
  }

  return {
    requestRun() {
      clearFailures((id) => !queue.transfers[id]);
      for (const loop of loops) loop.requestRun();
    },
    retry(shouldRetryRefused) {
      clearFailures(() => shouldRetryRefused);
      for (const loop of loops) loop.runNow();
    },
  };
}
