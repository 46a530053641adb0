import { buildKey, type KeyValueStorage } from './storage';

const RESERVE_KEYS = Array.from({ length: 10 }, (_, index) => buildKey('reserve', String(index)));
const PADDING_LENGTH = 100_000;

/** Random, because browsers compress each large value. */
function generatePadding(): string {
  let padding = '';
  while (padding.length < PADDING_LENGTH) padding += Math.random().toString(36).slice(2);
  return padding;
}

/**
 * Occupies some storage while `work` runs, so that typed text can still be saved after `work` has
 * filled the rest. Rolling back is not enough: Chromium accepts the write that exceeds its quota,
 * and then refuses even one byte. Rejects without calling `work` when the reserve does not fit.
 */
export async function runWithStorageReserve(
  storage: KeyValueStorage,
  work: () => Promise<void>,
): Promise<void> {
  const padding = generatePadding();
  await storage.setMany(Object.fromEntries(RESERVE_KEYS.map((key) => [key, padding])));
  try {
    await work();
  } finally {
    // The next call replaces and removes a reserve that a crash or a failure leaves.
    await storage.removeMany(RESERVE_KEYS).catch(() => undefined);
  }
}
