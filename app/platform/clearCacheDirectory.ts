import { Paths } from 'expo-file-system';

/** The directory holds copies of exported, shared and picked files. */
export async function clearCacheDirectory(): Promise<void> {
  // iOS protects some of its own entries.
  await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
}
