import { MAX_ATTACHMENT_BYTES, MAX_BODY_LENGTH } from '../../../../contract/limits';
import { exceedsLength } from '../../editor/splitBody';
import { FileProblemError, type Job } from '../job';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  manifestPageSchema,
  manifestSchema,
  type Manifest,
  type ManifestNote,
} from '../manifest';
import type { ArchivedFile } from '../zip/zipReader';
import type { SourceAttachment, SourceNote, SourceSection } from './source';
import { readTextSections } from './textFiles';

/** Returns the file at a manifest's `path` the first time that it is asked for. */
export type FileTaker = (path: string) => ArchivedFile | undefined;

const MAX_MANIFEST_BYTES = 32 * 1024 * 1024;
const MAX_NOTE_BYTES = 128 * 1024 * 1024;

const jsonDecoder = new TextDecoder();
/** A body can start with U+FEFF, and the manifest's offsets count it. */
const exactDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

async function readJson<T>(
  file: ArchivedFile | undefined,
  parse: (json: unknown) => T,
): Promise<T> {
  const bytes = file && file.sizeBytes <= MAX_MANIFEST_BYTES ? await file.readBytes() : undefined;
  try {
    return parse(JSON.parse(jsonDecoder.decode(bytes)));
  } catch (error) {
    throw error instanceof FileProblemError
      ? error
      : new FileProblemError('damagedManifest', String(error));
  }
}

/** Resolves with null for the manifest.json of another app. */
export function readManifest(file: ArchivedFile): Promise<Manifest | null> {
  return readJson(file, (json) => {
    const { format, version } = Object(json) as Record<string, unknown>;
    if (format !== FORMAT_NAME) return null;
    if (version !== FORMAT_VERSION) {
      throw new FileProblemError(
        'unknownVersion',
        `version is ${String(version)}, expected ${FORMAT_VERSION}`,
      );
    }
    return manifestSchema.parse(json);
  });
}

async function readSections(
  file: ArchivedFile | undefined,
  note: ManifestNote,
): Promise<SourceSection[]> {
  if (!file) throw new FileProblemError('missingFile', `The archive has no "${note.path}"`);
  // The manifest's offsets do not apply to a file that was edited after the export.
  if (file.crc32 !== note.crc32 || file.sizeBytes > MAX_NOTE_BYTES) return readTextSections(file);
  const markdown = exactDecoder.decode(await file.readBytes());
  const sections = note.sections.map(({ body, ...section }) => ({
    ...section,
    body: typeof body === 'string' ? body : markdown.slice(...body),
  }));
  const hasInvalidRange = sections.some(({ body }) => exceedsLength(body, MAX_BODY_LENGTH));
  return hasInvalidRange ? readTextSections(file) : sections;
}

function listAttachments(note: ManifestNote, takeFile: FileTaker, job: Job): SourceAttachment[] {
  return note.attachments.flatMap((attachment) => {
    const file = takeFile(attachment.path);
    if (file && file.sizeBytes <= MAX_ATTACHMENT_BYTES) return { ...attachment, ...file };
    job.report.problems.push({
      fileName: attachment.path,
      reason: file ? 'attachmentTooLarge' : 'missingFile',
    });
    return [];
  });
}

/** Yields the notes of the manifest pages, last first, each without its damaged or missing files. */
export async function* readExportedNotes(
  pagePaths: string[],
  takeFile: FileTaker,
  job: Job,
): AsyncIterable<SourceNote> {
  for (const pagePath of [...pagePaths].reverse()) {
    const page = await job.readOrSkip(pagePath, () =>
      readJson(takeFile(pagePath), manifestPageSchema.parse),
    );
    for (const note of page?.reverse() ?? []) {
      const sections = await job.readOrSkip(note.path, () =>
        readSections(takeFile(note.path), note),
      );
      const attachments = listAttachments(note, takeFile, job);
      if (sections || attachments.length > 0)
        yield { ...note, sections: sections ?? [], attachments };
      else await job.passCheckpoint();
    }
  }
}
