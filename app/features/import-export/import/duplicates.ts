import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Attachment } from '../../../../contract/records';
import type { Database } from '../../../data/database';
import { isLive, selectNoteIndex } from '../../../data/selectors';
import { splitIntoChunks } from '../../../data/storage';
import type { SectionText } from '../../prompt/promptText';
import type { Job } from '../job';

interface ComparedNote {
  title: string;
  sections: SectionText[];
  /** An attachment never changes, so its name, size and creation time identify its content. */
  attachments: Pick<Attachment, 'fileName' | 'sizeBytes' | 'createdAt'>[];
}

/**
 * Resolves with true when the tab held an identical note before the import. Each such note matches
 * once, so a source with two identical notes yields two.
 */
export type DuplicateMatcher = (note: ComparedNote) => Promise<boolean>;

const NOTES_PER_READ = 100;

function hashNote({ title, sections, attachments }: ComparedNote): Promise<string> {
  const serialized = JSON.stringify([
    title,
    sections.map(({ heading, body }) => [heading, body]),
    attachments.map(({ fileName, sizeBytes, createdAt }) => [fileName, sizeBytes, createdAt]),
  ]);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, serialized);
}

export async function createDuplicateMatcher(
  database: Database,
  tabId: string,
  job: Job,
): Promise<DuplicateMatcher> {
  const state = database.getState();
  const noteIds = selectNoteIndex(state, tabId).live.map(({ id }) => id);
  await database.loadNotes(noteIds);
  const getTitle = (noteId: string): string => state.notes.get(noteId)?.title ?? '';

  // Contents are read in chunks of neighbours, and only when an imported note has one's title.
  const chunksByTitle = new Map<string, Set<string[]>>();
  for (const chunk of splitIntoChunks(noteIds, NOTES_PER_READ)) {
    for (const title of chunk.map(getTitle)) {
      chunksByTitle.set(title, (chunksByTitle.get(title) ?? new Set<string[]>()).add(chunk));
    }
    await job.passCheckpoint();
  }
  const countByHash = new Map<string, number>();

  async function hashStoredNotes(chunk: string[]): Promise<void> {
    for (const [noteId, { sections, attachments }] of await database.readContents(chunk)) {
      const note = {
        title: getTitle(noteId),
        sections: sections.filter(isLive),
        attachments: attachments.filter(isLive),
      };
      const hash = await hashNote(note);
      countByHash.set(hash, (countByHash.get(hash) ?? 0) + 1);
      await job.passCheckpoint();
    }
  }

  return async (note) => {
    const chunks = chunksByTitle.get(note.title);
    if (!chunks) return false;
    for (const chunk of chunks) await hashStoredNotes(chunk.splice(0));
    chunks.clear();
    const hash = await hashNote(note);
    const count = countByHash.get(hash) ?? 0;
    if (count > 0) countByHash.set(hash, count - 1);
    return count > 0;
  };
}
