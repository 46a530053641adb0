import { getBlob } from './files/web/blobHandle';
import type { FileHandle } from './files/types';
import type { UploadOptions, UploadResponse } from './uploadFile';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function uploadFile(
  url: string,
  file: FileHandle,
  { headers, signal, onProgress }: UploadOptions,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error(`PUT ${url} received no response`))
        : resolve({ status: request.status, body: request.responseText });
    signal.addEventListener('abort', () => request.abort());
    request.send(getBlob(file));
  });
}
