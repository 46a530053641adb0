/** A readable file: `file:` or `content:` URI on phones, object URL on desktop. */
export interface FileHandle {
  uri: string;
  /** The content behind the object URL; desktop only. */
  blob?: Blob;
  /** Revokes the object URL, or deletes the file if it is a temporary one. Idempotent. */
  release(): void;
}

/** A temporary file from a picker, the camera, a paste or a drop. The receiver releases it. */
export interface PickedFile extends FileHandle {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Attachment contents by `Attachment.localUri`, which is the attachment's id. Commit the record
 * only after the write has resolved; a failed write leaves no file.
 */
export interface AttachmentFileStore {
  writeBytes(localUri: string, bytes: Uint8Array): Promise<void>;
  /** Copies `source` into the store and resolves with the number of bytes copied. */
  importFile(localUri: string, source: FileHandle): Promise<number>;
  /** Rejects when the file does not exist. */
  readBytes(localUri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Rejects when the file does not exist. */
  openFile(localUri: string): Promise<FileHandle>;
  listFiles(): Promise<string[]>;
  /** Ignores files that do not exist. */
  deleteFiles(localUris: string[]): Promise<void>;
}

export interface SharedFile {
  uri: string;
  /** Display text; `shareFile` sanitizes it. */
  fileName: string;
  mimeType: string;
}

export const BINARY_MIME_TYPE = 'application/octet-stream';
export const JPEG_MIME_TYPE = 'image/jpeg';
export const JPEG_QUALITY = 0.9;

export class PhotoAccessDeniedError extends Error {}
