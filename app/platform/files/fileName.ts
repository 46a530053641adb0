import { truncateText } from '../../../contract/text';

/** Reserved on Windows or macOS, plus control characters, lone surrogates and bidi overrides. */
const RESERVED_CHARACTER = /[<>:"/\\|?*\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const EXTENSION = /\.[a-z\d]{1,10}$/i;
/** At four UTF-8 bytes per code point, this leaves room for an extension within 255 bytes. */
const MAX_STEM_LENGTH = 58;

/** Splits `fileName` into its stem and its extension, which includes the dot or is empty. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(fileName.slice(1))?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Returns one path segment that is valid on Windows, macOS, iOS and Android. */
export function sanitizeFileName(fileName: string): string {
  // Babel's translation of \p{Cs} also matches the preceding code unit, which rules out `replace`.
  const characters = Array.from(fileName, (character) =>
    RESERVED_CHARACTER.test(character) ? '_' : character,
  );
  const { stem, extension } = splitFileName(characters.join(''));
  const safeStem = truncateText(stem, MAX_STEM_LENGTH).replace(/^\s+|[.\s]+$/g, '') || '_';
  return (WINDOWS_DEVICE_NAME.test(safeStem) ? '_' : '') + safeStem + extension;
}
