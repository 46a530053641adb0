import { createStore, type StoreApi } from 'zustand/vanilla';
import { yieldToEventLoop } from '../../platform/yieldToEventLoop';

/** Each reason has a message under `importExport.problems`. */
export type ProblemReason =
  | 'damagedArchive'
  | 'encryptedArchive'
  | 'unsupportedCompression'
  | 'unsafePath'
  | 'tooManyEntries'
  | 'archiveTooLarge'
  | 'unknownVersion'
  | 'damagedManifest'
  | 'damagedFile'
  | 'missingFile'
  | 'unreadableFile'
  | 'unsupportedType'
  | 'notUtf8'
  | 'emptyFile'
  | 'textTooLong'
  | 'attachmentTooLarge'
  | 'notDownloaded';

/** An expected failure of one file or archive, which the user is told about by name. */
export class FileProblemError extends Error {
  constructor(
    readonly reason: ProblemReason,
    message: string,
  ) {
    super(message);
  }
}

export class JobCancelledError extends Error {}

export interface JobReport {
  tabCount: number;
  noteCount: number;
  attachmentCount: number;
  duplicateCount: number;
  problems: { fileName: string; reason: ProblemReason }[];
}

/** One running import or export. */
export interface Job {
  report: JobReport;
  progress: StoreApi<{ processedCount: number; totalCount: number }>;
  /** Counts one note as processed, and passes a checkpoint. */
  advanceProgress(): Promise<void>;
  /** Yields once the time slice is used up. Rejects with `JobCancelledError` after `cancel`. */
  passCheckpoint(): Promise<void>;
  /** Reports a failure of `read` as a problem of `fileName`, and resolves with undefined. */
  readOrSkip<T>(fileName: string, read: () => Promise<T>): Promise<T | undefined>;
  cancel(): void;
}

const TIME_SLICE_MS = 16;
const PROGRESS_INTERVAL_MS = 100;

export function createJob(runtimeSignal: AbortSignal): Job {
  let isCancelled = false;
  let processedCount = 0;
  let yieldedAt = performance.now();
  let publishedAt = yieldedAt;

  const job: Job = {
    report: { tabCount: 0, noteCount: 0, attachmentCount: 0, duplicateCount: 0, problems: [] },
    progress: createStore(() => ({ processedCount: 0, totalCount: 0 })),
    advanceProgress() {
      processedCount += 1;
      if (yieldedAt - publishedAt >= PROGRESS_INTERVAL_MS) {
        publishedAt = yieldedAt;
        job.progress.setState({ processedCount });
      }
      return job.passCheckpoint();
    },
    async passCheckpoint() {
      if (performance.now() - yieldedAt >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        yieldedAt = performance.now();
      }
      if (isCancelled || runtimeSignal.aborted)
        throw new JobCancelledError('The job was cancelled');
    },
    async readOrSkip(fileName, read) {
      try {
        return await read();
      } catch (error) {
        if (error instanceof JobCancelledError) throw error;
        const reason = error instanceof FileProblemError ? error.reason : 'unreadableFile';
        job.report.problems.push({ fileName, reason });
        return undefined;
      }
    },
    cancel() {
      isCancelled = true;
    },
  };
  return job;
}
