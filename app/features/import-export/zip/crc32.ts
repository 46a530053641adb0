import { ZipPassThrough } from 'fflate';
import type { Job } from '../job';

const SLICE_BYTES = 256 * 1024;

/** fflate exposes its CRC-32 only through its ZIP entry streams. */
export async function computeCrc32(bytes: Uint8Array, job: Job): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  let offset = 0;
  for (; offset + SLICE_BYTES < bytes.length; offset += SLICE_BYTES) {
    stream.push(bytes.subarray(offset, offset + SLICE_BYTES));
    await job.passCheckpoint();
  }
  stream.push(bytes.subarray(offset), true);
  return stream.crc >>> 0;
}
