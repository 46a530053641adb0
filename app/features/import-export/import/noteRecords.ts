import { POSITION_STEP } from '../../../../contract/positions';
import type { Attachment, Note, Section } from '../../../../contract/records';
import type { Database } from '../../../data/database';
import { buildNote, buildSection } from '../../../data/recordFactories';
import type { AppRuntime } from '../../../runtime/runtime';
import { getAttachmentFiles } from '../../attachments/attachmentFiles';
import type { Job } from '../job';
import type { SourceAttachment, SourceNote, SourceSection } from './source';

/** One whole note. Every id is new, so none collides with an account's records or tombstones. */
export interface NoteRecords {
  /** Gets its position when it is committed. */
  note: Note;
  sections: Section[];
  attachments: Attachment[];
}

function buildSections({ createId }: Database, note: Note, sources: SourceSection[]): Section[] {
  const sections = sources.map((source) => ({ ...source, id: createId() }));
  return sections.map(({ id, heading, body, conflictOfIndex, updatedAt = note.createdAt }, index) =>
    buildSection(
      {
        id,
        noteId: note.id,
        heading,
        body,
        position: (index + 1) * POSITION_STEP,
        conflictOfSectionId:
          conflictOfIndex === undefined ? null : (sections[conflictOfIndex]?.id ?? createId()),
      },
      updatedAt,
    ),
  );
}

/** Stores every file, or leaves none and resolves with undefined when one is damaged. */
async function storeAttachments(
  runtime: AppRuntime,
  job: Job,
  noteId: string,
  sources: SourceAttachment[],
): Promise<Attachment[] | undefined> {
  const files = getAttachmentFiles(runtime);
  // Attachments of equal `createdAt` are ordered by id.
  const ids = sources.map(() => runtime.database.createId()).sort();
  const attachments: Attachment[] = [];
  try {
    for (const {
      path,
      readBytes,
      kind,
      fileName,
      mimeType,
      sizeBytes,
      createdAt,
      updatedAt,
    } of sources) {
      const bytes = await job.readOrSkip(path, readBytes);
      if (!bytes) return undefined;
      const id = ids[attachments.length] ?? '';
      await files.writeBytes(id, bytes);
      attachments.push({
        id,
        noteId,
        kind,
        fileName,
        mimeType,
        sizeBytes,
        localUri: id,
        remotePath: null,
        uploadState: 'local',
        createdAt,
        updatedAt,
        deletedAt: null,
      });
    }
    return attachments;
  } finally {
    if (attachments.length < sources.length) await files.deleteFiles(ids);
  }
}

/** Stores the note's attachment files and returns its uncommitted records, unless a part is damaged. */
export async function prepareNoteRecords(
  runtime: AppRuntime,
  job: Job,
  tabId: string,
  source: SourceNote,
): Promise<NoteRecords | undefined> {
  const { database } = runtime;
  const { title, createdAt = database.getCurrentTime(), updatedAt = createdAt } = source;
  const note = buildNote(
    { id: database.createId(), tabId, title, position: 0, updatedAt },
    createdAt,
  );
  const attachments = await storeAttachments(runtime, job, note.id, source.attachments);
  return (
    attachments && { note, sections: buildSections(database, note, source.sections), attachments }
  );
}
