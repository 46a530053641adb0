/** A browser keeps no copy of an exported, shared or picked file. */
export async function clearCacheDirectory(): Promise<void> {}
