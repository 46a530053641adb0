import { MAX_PASTE_LENGTH, MAX_TITLE_LENGTH } from '../../../../contract/limits';
import { truncateText } from '../../../../contract/text';
import { exceedsLength, splitAtBlankLines, splitAtLineEnds } from '../../editor/splitBody';
import type { SectionText } from '../../prompt/promptText';
import { FileProblemError, type Job } from '../job';
import { parseMarkdown } from './parseMarkdown';
import type { SourceFile, SourceGroup, SourceNote, SourceTab } from './source';

const TEXT_EXTENSION = /\.(txt|md|markdown)$/i;
const PLAIN_TEXT_EXTENSION = /\.txt$/i;
/** A character takes at most four bytes, and the byte order mark three. */
const MAX_TEXT_BYTES = 4 * MAX_PASTE_LENGTH + 3;
/** The Editor mounts every section, so a file with more headings keeps them as text. */
const MAX_HEADING_COUNT = 1000;

/** Drops a byte order mark. */
const textDecoder = new TextDecoder('utf-8', { fatal: true });
const nameCollator = new Intl.Collator('en', { numeric: true });

export function isTextFile({ path }: SourceFile): boolean {
  return TEXT_EXTENSION.test(path);
}

function decodeText(bytes: Uint8Array, path: string): string {
  try {
    const text = textDecoder.decode(bytes);
    // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside its first letter.
    if (!text.slice(0, 2).includes('\0')) return text;
  } catch {
    // Reported below.
  }
  throw new FileProblemError('notUtf8', `"${path}" is not UTF-8 text`);
}

/** Keeps the indentation of the first line that has text. */
function trimBlankLines(body: string): string {
  const textOffset = body.length - body.trimStart().length;
  return body.slice(body.lastIndexOf('\n', textOffset) + 1).trimEnd();
}

function splitLongSection({ heading, body }: SectionText): SectionText[] {
  const { parts } = splitAtBlankLines(body) ?? splitAtLineEnds(body);
  return parts.map((part, index) => ({ heading: index === 0 ? heading : '', body: part }));
}

export async function readTextSections(file: SourceFile): Promise<SectionText[]> {
  const { path, sizeBytes } = file;
  const text =
    sizeBytes > MAX_TEXT_BYTES
      ? null
      : decodeText(await file.readBytes(), path).replace(/\r\n?/g, '\n');
  if (text === null || exceedsLength(text, MAX_PASTE_LENGTH)) {
    throw new FileProblemError('textTooLong', `"${path}" exceeds ${MAX_PASTE_LENGTH} characters`);
  }
  const parsed = PLAIN_TEXT_EXTENSION.test(path) ? null : parseMarkdown(text);
  const sections = (
    parsed && parsed.length <= MAX_HEADING_COUNT + 1 ? parsed : [{ heading: '', body: text }]
  )
    .map(({ heading, body }) => ({ heading, body: trimBlankLines(body) }))
    .filter(({ heading, body }) => heading !== '' || body !== '')
    .flatMap(splitLongSection);
  if (sections.length === 0) throw new FileProblemError('emptyFile', `"${path}" has no text`);
  return sections;
}

async function readTextNote(file: SourceFile): Promise<SourceNote> {
  const { path } = file;
  if (!isTextFile(file))
    throw new FileProblemError('unsupportedType', `"${path}" has no text extension`);
  // macOS stores the accents of a file name as separate code points.
  const stem = path
    .slice(path.lastIndexOf('/') + 1)
    .replace(TEXT_EXTENSION, '')
    .normalize('NFC');
  return {
    title: truncateText(stem, MAX_TITLE_LENGTH),
    sections: await readTextSections(file),
    attachments: [],
  };
}

/** Yields a note per text file, in descending order of name, and reports every other file. */
export async function* readTextNotes(files: SourceFile[], job: Job): AsyncIterable<SourceNote> {
  for (const file of [...files].sort((left, right) =>
    nameCollator.compare(right.path, left.path),
  )) {
    const note = await job.readOrSkip(file.path, () => readTextNote(file));
    if (note) yield note;
    else await job.passCheckpoint();
  }
}

export function createTextGroup(tab: SourceTab | null, files: SourceFile[], job: Job): SourceGroup {
  return {
    tab,
    noteCount: files.filter(isTextFile).length,
    readNotes: () => readTextNotes(files, job),
  };
}
