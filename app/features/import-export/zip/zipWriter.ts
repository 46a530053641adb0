import { deflateSync, Zip, type ZipInputFile } from 'fflate';
import type { Timestamp } from '../../../../contract/records';
import type { Job } from '../job';
import { checkArchiveLimits } from './archiveLimits';
import { computeCrc32 } from './crc32';
import { DEFLATE_METHOD } from './zipDirectory';

export interface ZipWriter {
  /** Resolves with the CRC-32 of `bytes`. Calls must not overlap. */
  addFile(path: string, bytes: Uint8Array, modifiedAt: Timestamp): Promise<number>;
  finish(): void;
}

const FLUSH_THRESHOLD_BYTES = 1024 * 1024;
/** The years that a ZIP header can hold, in any time zone. */
const MIN_MODIFIED_AT = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_AT = Date.UTC(2099, 11, 30);
/** Info-ZIP garbles UTF-8 names of the default origin, MS-DOS. */
const UNIX_REGULAR_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };

export function createZipWriter(appendBytes: (bytes: Uint8Array) => void, job: Job): ZipWriter {
  const chunks: Uint8Array[] = [];
  let bufferedBytes = 0;
  let entryCount = 0;
  let unpackedBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    bufferedBytes += chunk.length;
  });

  function flushChunks(): void {
    const joined = new Uint8Array(bufferedBytes);
    for (const chunk of chunks.splice(0)) {
      joined.set(chunk, joined.length - bufferedBytes);
      bufferedBytes -= chunk.length;
    }
    appendBytes(joined);
  }

  return {
    async addFile(path, bytes, modifiedAt) {
      entryCount += 1;
      unpackedBytes += bytes.length;
      checkArchiveLimits(entryCount, unpackedBytes);
      const entry: ZipInputFile = {
        ...UNIX_REGULAR_FILE,
        filename: path,
        size: bytes.length,
        crc: await computeCrc32(bytes, job),
        compression: DEFLATE_METHOD,
        mtime: Math.min(Math.max(modifiedAt, MIN_MODIFIED_AT), MAX_MODIFIED_AT),
      };
      zip.add(entry);
      // Level 0 only copies. The stored method would too, but Java's ZipInputStream refuses it in
      // a streamed archive.
      entry.ondata?.(null, deflateSync(bytes, { level: 0 }), true);
      if (bufferedBytes >= FLUSH_THRESHOLD_BYTES) flushChunks();
      return entry.crc;
    },
    finish() {
      zip.end();
      flushChunks();
    },
  };
}
