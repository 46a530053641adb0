import type { Tab } from '../../../../contract/records';
import { isLive, selectTab } from '../../../data/selectors';
import type { AppRuntime } from '../../../runtime/runtime';
import { allocateTopPositions } from '../../notes/noteCommands';
import type { Job } from '../job';
import { deleteAttachmentFiles, type NoteRecords } from './noteRecords';

/** Commits whole notes in transactions that are short enough to keep the screen responsive. */
interface NoteWriter {
  /** The note is inserted above those that were added before it. */
  addNote(records: NoteRecords, isTemplate: boolean): Promise<void>;
  /** Starts to write the notes that do not fill a batch. */
  flushBatch(): Promise<void>;
  /** Resolves once every flushed note is stored. Rejects when its batch was rolled back. */
  waitForWrite(): Promise<void>;
}

const MAX_BATCH_RECORD_COUNT = 200;
/** In UTF-16 code units of section bodies. */
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

export function createNoteWriter(runtime: AppRuntime, tabId: string, job: Job): NoteWriter {
  const { database } = runtime;
  let batch: NoteRecords[] = [];
  let recordCount = 0;
  let textLength = 0;
  let templateNoteId: string | null = null;
  let pendingWrite = Promise.resolve();

  function getLiveTab(): Tab {
    const tab = selectTab(database.getState(), tabId);
    if (!tab || !isLive(tab)) throw new Error(`Tab ${tabId} was deleted during the import`);
    return tab;
  }

  async function writeBatch(notes: NoteRecords[], previousWrite: Promise<void>): Promise<void> {
    const attachments = notes.flatMap((records) => records.attachments);
    try {
      await previousWrite;
      await job.passCheckpoint();
      const positions = allocateTopPositions(database, getLiveTab().id, notes.length).reverse();
      await database.insertNotesOrRollBack({
        notes: notes.map(({ note }, index) => ({ ...note, position: positions[index] ?? 0 })),
        sections: notes.flatMap((records) => records.sections),
        attachments,
      });
    } catch (error) {
      await deleteAttachmentFiles(runtime, attachments);
      throw error;
    }
    job.report.noteCount += notes.length;
    job.report.attachmentCount += attachments.length;
    if (notes.some(({ note }) => note.id === templateNoteId) && !getLiveTab().templateNoteId) {
      void database.commitChanges({ tabs: [{ ...getLiveTab(), templateNoteId }] });
    }
  }

  /** Waits only for the previous batch, so the next one is read while this one is written. */
  async function flushBatch(): Promise<void> {
    if (batch.length === 0) return;
    const previousWrite = pendingWrite;
    pendingWrite = writeBatch(batch, previousWrite);
    // The next `flushBatch` or `waitForWrite` throws the error.
    pendingWrite.catch(() => undefined);
    [batch, recordCount, textLength] = [[], 0, 0];
    await previousWrite;
  }

  return {
    flushBatch,
    waitForWrite: () => pendingWrite,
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
  };
}
