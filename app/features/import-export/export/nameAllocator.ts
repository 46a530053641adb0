import { sanitizeFileName } from '../../../platform/files/fileName';

/** Returns a path segment for `stem` that no earlier call returned. `extension` includes its dot. */
export type NameAllocator = (stem: string, extension?: string) => string;

/** Keeps a dot in a stem from being taken for the start of an extension. */
const PLACEHOLDER_EXTENSION = '.x';

export function sanitizeStem(stem: string): string {
  // A leading dot would hide the file.
  const visibleStem = stem.normalize('NFC').replace(/^[\s.]+/, '') || '_';
  return sanitizeFileName(visibleStem + PLACEHOLDER_EXTENSION).slice(
    0,
    -PLACEHOLDER_EXTENSION.length,
  );
}

/** Allocates the names of one directory. Windows and macOS compare names without case. */
export function createNameAllocator(reservedNames: string[] = []): NameAllocator {
  const foldCase = (name: string): string => name.toLowerCase().toUpperCase();
  const nextSuffixByName = new Map(reservedNames.map((name) => [foldCase(name), 2]));
  return (stem, extension = '') => {
    const safeStem = sanitizeStem(stem);
    const key = foldCase(safeStem + extension);
    let name = safeStem + extension;
    let suffix = nextSuffixByName.get(key) ?? 2;
    while (nextSuffixByName.has(foldCase(name))) name = `${safeStem} (${suffix++})${extension}`;
    nextSuffixByName.set(foldCase(name), 2).set(key, suffix);
    return name;
  };
}
