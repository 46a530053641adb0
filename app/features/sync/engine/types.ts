import type { StoreApi } from 'zustand/vanilla';
import type { Attachment, Tab } from '../../../../contract/records';
import type {
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  VersionEvent,
} from '../../../../contract/sync-protocol';
import type { Database } from '../../../data/database';
import type { SyncQueue } from '../queue/SyncQueue';
import type { SyncQueues } from '../queue/syncQueues';
import type { SyncStatus } from '../syncStatus';

export interface EventHandlers {
  onVersion(event: VersionEvent): void;
  /** Called at most once, also when the connection could not be opened. */
  onClose(): void;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

/** An HTTP failure rejects with an error that has the response's `status` and `code`. */
export interface SyncTransport {
  push(request: PushRequest, signal: AbortSignal): Promise<PushResponse>;
  pull(query: PullQuery, signal: AbortSignal): Promise<PullResponse>;
  /** Returns a function that closes the connection. */
  connectEvents(handlers: EventHandlers): () => void;
  uploadFile(attachment: Attachment, options: TransferOptions): Promise<void>;
  /** Stores the file under the attachment's id. */
  downloadFile(attachment: Attachment, options: TransferOptions): Promise<void>;
}

export interface SyncEngineOptions {
  userId: string;
  database: Database;
  queues: SyncQueues;
  transport: SyncTransport;
  status: StoreApi<SyncStatus>;
  /** Kept outside the database, so that a backup of the device does not contain it. */
  deviceIdStore: { read(): Promise<string | null>; write(deviceId: string): Promise<void> };
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Awaited between the steps of a large sync, so that input does not wait for them. */
  waitForInputPause?(): Promise<void>;
  /** Resolves with false when the source file does not exist. */
  copyFile(sourceUri: string, targetUri: string): Promise<boolean>;
  /** Lists the stored files, so that missing ones can be downloaded again. */
  listFiles?(): Promise<string[]>;
  /** Follows a tab name that the account already has, as in "Ideas (phone)". */
  deviceLabel: string;
  isUnmodifiedDefaultTab(tab: Tab): boolean;
  getOpenNoteId(): string | null;
  /** Called after a note with unsent text was purged and copied into the "Recovered" tab. */
  onNoteRecovered?(noteId: string): void;
  /** Called before a tab of another account is replaced by its copy. */
  onTabReplaced?(previousTabId: string, tabId: string): void;
}

export interface SyncContext extends SyncEngineOptions {
  queue: SyncQueue;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
}
