import { Inflate, inflateSync } from 'fflate';
import type { RandomAccessFile } from '../../../platform/archive/types';
import { FileProblemError, JobCancelledError, type Job } from '../job';
import { computeCrc32 } from './crc32';
import { readView, readZipDirectory, STORED_METHOD, type ZipEntry } from './zipDirectory';

export interface ArchivedFile extends Pick<ZipEntry, 'path' | 'sizeBytes' | 'crc32'> {
  /** Rejects unless the content has exactly `sizeBytes` bytes and the checksum `crc32`. */
  readBytes(): Promise<Uint8Array>;
}

const LOCAL_HEADER_LENGTH = 30;
const CACHE_BLOCK_BYTES = 1024 * 1024;
const CACHE_BLOCK_COUNT = 32;
/** Deflate expands at most 1,032 times, so a slice yields under 9 MB whatever size is declared. */
const INFLATE_SLICE_BYTES = 8 * 1024;

/** Serves small reads from cached blocks, since each read of the file is a call to the system. */
function addBlockCache(file: RandomAccessFile): RandomAccessFile {
  const blocks = new Map<number, Uint8Array>();
  return {
    ...file,
    async readRange(offset, length) {
      const offsetInBlock = offset % CACHE_BLOCK_BYTES;
      if (offsetInBlock + length > CACHE_BLOCK_BYTES) return file.readRange(offset, length);
      const blockOffset = offset - offsetInBlock;
      const block =
        blocks.get(blockOffset) ?? (await file.readRange(blockOffset, CACHE_BLOCK_BYTES));
      if (blocks.size >= CACHE_BLOCK_COUNT) blocks.clear();
      blocks.set(blockOffset, block);
      return block.subarray(offsetInBlock, offsetInBlock + length);
    },
  };
}

/** Stops as soon as the output exceeds `sizeBytes`. */
async function inflateBytes(
  compressed: Uint8Array,
  sizeBytes: number,
  job: Job,
): Promise<Uint8Array> {
  const output = new Uint8Array(sizeBytes + 1);
  if (compressed.length <= INFLATE_SLICE_BYTES) return inflateSync(compressed, { out: output });
  let outputLength = 0;
  const stream = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let offset = 0; offset < compressed.length; offset += INFLATE_SLICE_BYTES) {
    const endOffset = offset + INFLATE_SLICE_BYTES;
    stream.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
    await job.passCheckpoint();
  }
  return output.subarray(0, outputLength);
}

async function readEntry(file: RandomAccessFile, entry: ZipEntry, job: Job): Promise<Uint8Array> {
  const { path, headerOffset, compressedBytes, sizeBytes } = entry;
  try {
    const header = await readView(file, headerOffset, LOCAL_HEADER_LENGTH);
    const dataOffset =
      headerOffset + LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
    // Callers bound `sizeBytes`, and no compressor doubles its input.
    const stored = await file.readRange(
      dataOffset,
      Math.min(compressedBytes, 2 * sizeBytes + INFLATE_SLICE_BYTES),
    );
    const bytes =
      entry.compressionMethod === STORED_METHOD
        ? stored
        : await inflateBytes(stored, sizeBytes, job);
    if (bytes.length !== sizeBytes)
      throw new Error(`length ${bytes.length}, expected ${sizeBytes}`);
    if ((await computeCrc32(bytes, job)) !== entry.crc32) throw new Error('CRC-32 mismatch');
    return bytes;
  } catch (error) {
    if (error instanceof JobCancelledError) throw error;
    throw new FileProblemError('damagedFile', `Entry "${path}" is unreadable: ${String(error)}`);
  }
}

/**
 * Reads through the central directory. fflate's streaming `Unzip` verifies no checksum, and it ends
 * an entry at the next ZIP signature, which an attached .docx or .zip contains.
 */
export async function listArchivedFiles(file: RandomAccessFile, job: Job): Promise<ArchivedFile[]> {
  const cachedFile = addBlockCache(file);
  return (await readZipDirectory(file, job)).map((entry) => ({
    path: entry.path,
    sizeBytes: entry.sizeBytes,
    crc32: entry.crc32,
    readBytes: () => readEntry(cachedFile, entry, job),
  }));
}
