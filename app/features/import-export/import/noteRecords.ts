import { POSITION_STEP } from '../../../../contract/positions';
import type { Attachment, Note, Section } from '../../../../contract/records';
import type { Database } from '../../../data/database';
import { buildAttachment, buildNote, buildSection } from '../../../data/recordFactories';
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

/** Frees the storage of attachments whose records will not be committed. */
export async function deleteAttachmentFiles(
  runtime: AppRuntime,
  attachments: Attachment[],
): Promise<void> {
  if (attachments.length === 0) return;
  await getAttachmentFiles(runtime).deleteFiles(attachments.map(({ id }) => id));
}

/** Reports and omits each file that is damaged. When it rejects, it leaves no file. */
async function storeAttachments(
  runtime: AppRuntime,
  job: Job,
  noteId: string,
  sources: SourceAttachment[],
): Promise<Attachment[]> {
  // Attachments of equal `createdAt` are ordered by id.
  const ids = sources.map(() => runtime.database.createId()).sort();
  const attachments: Attachment[] = [];
  try {
    for (const [index, source] of sources.entries()) {
      const bytes = await job.readOrSkip(source.path, source.readBytes);
      if (!bytes) continue;
      const id = ids[index] ?? '';
      await getAttachmentFiles(runtime).writeBytes(id, bytes);
      attachments.push(buildAttachment({ ...source, id, noteId }, source.updatedAt));
    }
    return attachments;
  } catch (error) {
    await deleteAttachmentFiles(runtime, attachments);
    throw error;
  }
}

/** Stores the note's attachment files and returns its uncommitted records. */
export async function prepareNoteRecords(
  runtime: AppRuntime,
  job: Job,
  tabId: string,
  source: SourceNote,
): Promise<NoteRecords> {
  const { database } = runtime;
  const { title, createdAt = database.getCurrentTime(), updatedAt = createdAt } = source;
  const note = buildNote(
    { id: database.createId(), tabId, title, position: 0, updatedAt },
    createdAt,
  );
  const attachments = await storeAttachments(runtime, job, note.id, source.attachments);
  return { note, sections: buildSections(database, note, source.sections), attachments };
}
