import type { File } from 'expo-file-system';

/** Copies a picked file on a phone, replacing `destination`. */
export async function copyFile(source: File, destination: File): Promise<void> {
  // The iOS document picker also returns packages, which are directories.
  if (!source.exists) throw new Error(`Source "${source.uri}" is not a file`);
  await source.copy(destination, { overwrite: true });
  // The copy is empty when an Android document provider answers with a pipe.
  if (destination.size === 0) destination.write(await source.bytes());
}
