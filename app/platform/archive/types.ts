import type { FileHandle } from '../files/types';

export interface RandomAccessFile {
  sizeBytes: number;
  /** Resolves with fewer than `length` bytes when the file ends first. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** A temporary file that is written from start to end. */
export interface OutputFile {
  appendBytes(bytes: Uint8Array): void;
  finish(): FileHandle;
  discard(): void;
}
