import type { Database } from '../../../data/database';
import { isLive, selectTab } from '../../../data/selectors';
import { waitForWriteAttempt } from '../../../data/waitForWriteAttempt';
import { allocateTopPositions } from '../../notes/noteCommands';
import type { Job } from '../job';
import type { NoteRecords } from './noteRecords';

/** Commits whole notes in transactions that are short enough to keep the screen responsive. */
interface NoteWriter {
  /** The note is inserted above those that were added before it. */
  addNote(records: NoteRecords, isTemplate: boolean): Promise<void>;
  /** Resolves once every added note is stored. */
  finish(): Promise<void>;
}

const MAX_BATCH_RECORD_COUNT = 200;
/** In UTF-16 code units of section bodies. */
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

export function createNoteWriter(database: Database, tabId: string, job: Job): NoteWriter {
  let batch: NoteRecords[] = [];
  let recordCount = 0;
  let textLength = 0;
  let templateNoteId: string | null = null;
  let pendingWrite: Promise<Error | null> = Promise.resolve(null);

  async function waitForWrite(): Promise<void> {
    const writeError = await pendingWrite;
    if (writeError) throw writeError;
  }

  /** The next batch is read while this one is written. */
  async function flushBatch(): Promise<void> {
    await waitForWrite();
    if (batch.length === 0) return;
    await job.passCheckpoint();
    const tab = selectTab(database.getState(), tabId);
    if (!tab || !isLive(tab)) throw new Error(`Tab ${tabId} was deleted during the import`);
    const positions = allocateTopPositions(database, tabId, batch.length).reverse();
    const attachments = batch.flatMap((records) => records.attachments);
    void database.commitChanges({
      tabs: templateNoteId && !tab.templateNoteId ? [{ ...tab, templateNoteId }] : [],
      notes: batch.map(({ note }, index) => ({ ...note, position: positions[index] ?? 0 })),
      sections: batch.flatMap((records) => records.sections),
      attachments,
    });
    pendingWrite = waitForWriteAttempt(database);
    job.report.noteCount += batch.length;
    job.report.attachmentCount += attachments.length;
    [batch, recordCount, textLength] = [[], 0, 0];
  }

  return {
    async addNote(records, isTemplate) {
      batch.push(records);
      if (isTemplate) templateNoteId = records.note.id;
      recordCount += 1 + records.sections.length;
      textLength += records.sections.reduce((length, { body }) => length + body.length, 0);
      // Attachment files are already stored, and an interruption would orphan them.
      const hasFiles = records.attachments.length > 0;
      if (
        hasFiles ||
        recordCount >= MAX_BATCH_RECORD_COUNT ||
        textLength >= MAX_BATCH_TEXT_LENGTH
      ) {
        await flushBatch();
      }
    },
    async finish() {
      await flushBatch();
      await waitForWrite();
    },
  };
}
