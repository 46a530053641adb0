import { FileProblemError } from '../job';

const MAX_ENTRY_COUNT = 65_000;
const MAX_UNPACKED_BYTES = 4 * 1024 ** 3;

/** Export checks the same limits as import, so that every export can be imported. */
export function checkArchiveLimits(entryCount: number, unpackedBytes = 0): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new FileProblemError(
      'tooManyEntries',
      `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new FileProblemError(
      'archiveTooLarge',
      `unpackedBytes ${unpackedBytes} exceeds ${MAX_UNPACKED_BYTES}`,
    );
  }
}
