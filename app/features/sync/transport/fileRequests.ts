import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Attachment } from '../../../../contract/records';
import { FILE_HASH_HEADER } from '../../../../contract/sync-protocol';
import { BINARY_MIME_TYPE } from '../../../platform/files/types';
import { uploadFile, type UploadOptions } from '../../../platform/uploadFile';
import type { AppRuntime } from '../../../runtime/runtime';
import { ApiError, parseErrorResponse } from '../../api/apiClient';
import { getAttachmentFiles } from '../../attachments/attachmentFiles';
import { withAccessToken } from '../../auth/session';
import type { TransferOptions } from '../engine/types';

const STALL_TIMEOUT_MS = 60_000;

async function hashFile(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

/** Authenticates `sendRequest`, and aborts it when no byte has moved for `STALL_TIMEOUT_MS`. */
function runTransfer<T>(
  runtime: AppRuntime,
  attachmentId: string,
  { signal, onProgress }: TransferOptions,
  sendRequest: (url: string, options: UploadOptions) => Promise<T>,
): Promise<T> {
  return withAccessToken(runtime, async (accessToken) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    if (signal.aborted) abortRequest();
    try {
      return await sendRequest(`${runtime.services.apiBaseUrl}/files/${attachmentId}`, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: controller.signal,
        onProgress(byteCount) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
          onProgress(byteCount);
        },
      });
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(0, 'unreachable', `Transfer of ${attachmentId} failed: ${String(error)}`);
    } finally {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', abortRequest);
    }
  });
}

export async function uploadAttachment(
  runtime: AppRuntime,
  { id }: Attachment,
  transferOptions: TransferOptions,
): Promise<void> {
  const files = getAttachmentFiles(runtime);
  const hash = await hashFile(await files.readBytes(id));
  const file = await files.openFile(id);
  await runTransfer(runtime, id, transferOptions, async (url, options) => {
    const headers = {
      ...options.headers,
      'Content-Type': BINARY_MIME_TYPE,
      [FILE_HASH_HEADER]: hash,
    };
    const { status, body } = await uploadFile(url, file, { ...options, headers });
    if (status >= 300) throw parseErrorResponse(status, body);
  }).finally(file.release);
}

export async function downloadAttachment(
  runtime: AppRuntime,
  { id, sizeBytes }: Attachment,
  transferOptions: TransferOptions,
): Promise<void> {
  const bytes = new Uint8Array(sizeBytes);
  await runTransfer(runtime, id, transferOptions, async (url, { headers, signal, onProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw parseErrorResponse(response.status, await response.text());
    const reader = response.body?.getReader();
    let byteCount = 0;
    for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
      bytes.set(chunk.value, byteCount);
      byteCount += chunk.value.length;
      onProgress(byteCount);
    }
    if (
      byteCount !== sizeBytes ||
      (await hashFile(bytes)) !== response.headers.get(FILE_HASH_HEADER)
    ) {
      throw new Error(`The ${byteCount} received bytes do not match sizeBytes or the SHA-256`);
    }
  });
  await getAttachmentFiles(runtime).writeBytes(id, bytes);
}
