import { File } from 'expo-file-system';
import type { FileHandle } from './files/types';

export interface UploadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Streams `file` as the body of a PUT. Resolves for any HTTP status. */
export function uploadFile(
  url: string,
  file: FileHandle,
  { headers, signal, onProgress }: UploadOptions,
): Promise<UploadResponse> {
  return new File(file.uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}
