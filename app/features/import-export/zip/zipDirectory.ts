import type { RandomAccessFile } from '../../../platform/archive/types';
import { FileProblemError, type Job } from '../job';
import { checkArchiveLimits } from './archiveLimits';

/** A file in an archive, as its central directory describes it. */
export interface ZipEntry {
  /** Relative, in NFC, with `/` separators. */
  path: string;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

// Record layouts are those of PKWARE's APPNOTE.TXT, section 4.3.
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
/** About 1 KB for each entry of the largest permitted archive. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

const ESCAPING_PATH = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;
const CP437_HIGH_CHARACTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00A0';

const utf8Decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/** A read past the end of the view throws `RangeError`, which marks a truncated record. */
export async function readView(
  file: RandomAccessFile,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset > file.sizeBytes) throw new RangeError(`offset ${offset} is past the end of the file`);
  const bytes = await file.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(
  file: RandomAccessFile,
): Promise<{ entryCount: number; length: number; offset: number }> {
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readView(file, file.sizeBytes - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readView(
      file,
      getUint64(tail, locatorOffset + 8),
      ZIP64_END_RECORD_LENGTH,
    );
    return {
      entryCount: getUint64(record, 32),
      length: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    length: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** The format's two name encodings. Its flag does not tell them apart: macOS omits it for UTF-8. */
function decodeEntryName(bytes: Uint8Array): string {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    return Array.from(
      bytes,
      (byte) => CP437_HIGH_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte),
    ).join('');
  }
}

function applyZip64Field(
  entry: ZipEntry,
  view: DataView,
  startOffset: number,
  endOffset: number,
): void {
  for (
    let offset = startOffset;
    offset + 4 <= endOffset;
    offset += 4 + view.getUint16(offset + 2, true)
  ) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    (['sizeBytes', 'compressedBytes', 'headerOffset'] as const)
      .filter((field) => entry[field] === ZIP64_PLACEHOLDER)
      .forEach((field, index) => (entry[field] = getUint64(view, offset + 4 + index * 8)));
  }
}

function parseDirectoryHeader(
  view: DataView,
  offset: number,
): { entry: ZipEntry; nextOffset: number } {
  if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
    throw new RangeError(`No directory header at offset ${offset}`);
  }
  if (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) {
    throw new FileProblemError('encryptedArchive', `The entry at offset ${offset} is encrypted`);
  }
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const nameBytes = new Uint8Array(
    view.buffer,
    view.byteOffset + nameOffset,
    view.getUint16(offset + 28, true),
  );
  const extraOffset = nameOffset + nameBytes.length;
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const entry = {
    // Windows PowerShell separates segments with backslashes.
    path: decodeEntryName(nameBytes).replaceAll('\\', '/').replace(/^\.\//, '').normalize('NFC'),
    compressionMethod: view.getUint16(offset + 10, true),
    crc32: view.getUint32(offset + 16, true),
    compressedBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Field(entry, view, extraOffset, commentOffset);
  return { entry, nextOffset: commentOffset + view.getUint16(offset + 32, true) };
}

function validateEntry({ path, compressionMethod }: ZipEntry): void {
  if (ESCAPING_PATH.test(path))
    throw new FileProblemError('unsafePath', `path "${path}" leaves the archive`);
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new FileProblemError(
      'unsupportedCompression',
      `"${path}" has compressionMethod ${compressionMethod}`,
    );
  }
}

/** Lists and validates the files of an archive without reading their content. */
export async function readZipDirectory(file: RandomAccessFile, job: Job): Promise<ZipEntry[]> {
  try {
    const { entryCount, length, offset } = await locateDirectory(file);
    checkArchiveLimits(entryCount);
    const view = await readView(file, offset, Math.min(length, MAX_DIRECTORY_BYTES));
    const entries: ZipEntry[] = [];
    let unpackedBytes = 0;
    let headerOffset = 0;
    for (let index = 0; index < entryCount; index += 1) {
      await job.passCheckpoint();
      const { entry, nextOffset } = parseDirectoryHeader(view, headerOffset);
      headerOffset = nextOffset;
      if (entry.path === '' || entry.path.endsWith('/')) continue;
      validateEntry(entry);
      unpackedBytes += entry.sizeBytes;
      entries.push(entry);
    }
    if (headerOffset !== length) {
      throw new RangeError(
        `${entryCount} headers fill ${headerOffset} of ${length} directory bytes`,
      );
    }
    checkArchiveLimits(entryCount, unpackedBytes);
    return entries;
  } catch (error) {
    throw error instanceof RangeError
      ? new FileProblemError('damagedArchive', error.message)
      : error;
  }
}
