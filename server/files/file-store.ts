import type { Timestamp } from '../../contract/records';

export interface FileRow {
  userId: string;
  attachmentId: string;
  /** Identifies one upload attempt, so that the chunks of two attempts never mix. */
  uploadId: string;
  sizeBytes: number;
  sha256: string;
  /** An incomplete file counts toward the quota and cannot be downloaded. */
  isComplete: boolean;
  createdAt: Timestamp;
}

export interface FileStore {
  find(userId: string, attachmentId: string): Promise<FileRow | undefined>;
  listAttachmentIds(userId: string): Promise<string[]>;
  insert(file: FileRow): Promise<void>;
  /** Writes nothing when the upload has been deleted. */
  writeChunk(file: FileRow, chunkIndex: number, data: Buffer): Promise<void>;
  readChunk(file: FileRow, chunkIndex: number): Promise<Buffer | undefined>;
  /** Returns false when the upload has been deleted. */
  markComplete(file: FileRow): Promise<boolean>;
  delete(userId: string, attachmentIds: string[]): Promise<void>;
  deleteIfIncomplete(file: FileRow): Promise<void>;
  deleteIncompleteBefore(cutoff: Timestamp): Promise<void>;
}
