import type { NoteReader } from './noteReader';
import type { DatabaseState, NoteContent } from './state';
import { splitIntoChunks } from './storage';

export interface NoteLoader {
  /** Makes `state.notes` and `state.summaries` hold `noteIds`. They are never evicted. */
  loadNotes(noteIds: readonly string[]): Promise<void>;
  /**
   * Like `loadNotes`, and makes `state.contents` hold them. Eviction runs on a timer, so they stay
   * loaded until the caller next waits for I/O; `retainContents` keeps them longer.
   */
  loadContents(noteIds: readonly string[]): Promise<void>;
  /** Returns current contents without caching them, for bulk reads. Also loads the notes. */
  readContents(noteIds: readonly string[]): Promise<Map<string, NoteContent>>;
  /** Exempts `noteIds` from eviction until the returned function is called. */
  retainContents(noteIds: readonly string[]): () => void;
}

interface NoteCache {
  loader: NoteLoader;
  scheduleEviction(): void;
}

const NOTES_PER_READ = 200;
/** In UTF-16 code units of section bodies. */
const CONTENT_CACHE_CAPACITY = 8_000_000;

function measureContent({ sections }: NoteContent): number {
  return sections.reduce((total, section) => total + section.body.length, 0);
}

export function createNoteCache(
  state: DatabaseState,
  noteReader: NoteReader,
  notifySubscribers: () => void,
): NoteCache {
  const retainers = new Set<{ noteIds: readonly string[] }>();
  let readQueue: Promise<unknown> = Promise.resolve();
  let isEvictionScheduled = false;

  /** Reads never overlap, so a slow read cannot overwrite what was committed after a faster one. */
  async function readInChunks(
    noteIds: readonly string[],
    readChunk: (chunk: string[]) => Promise<void>,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(noteIds, NOTES_PER_READ)) {
      const read = readQueue.then(() => readChunk(chunk));
      readQueue = read.catch(() => undefined);
      await read;
      notifySubscribers();
    }
  }

  function readContentsInto(
    target: Map<string, NoteContent>,
    noteIds: readonly string[],
  ): Promise<void> {
    return readInChunks(noteIds, async (chunk) => {
      const releaseChunk = retainContents(chunk);
      try {
        await noteReader.readNotes(chunk);
        const stored = await noteReader.readContents(chunk.filter((id) => !state.contents.has(id)));
        for (const id of chunk) {
          const content = state.contents.get(id) ?? stored.get(id);
          if (content) target.set(id, content);
        }
      } finally {
        releaseChunk();
      }
    });
  }

  function retainContents(noteIds: readonly string[]): () => void {
    const retainer = { noteIds };
    retainers.add(retainer);
    return () => void retainers.delete(retainer);
  }

  function measureExcess(): number {
    let size = 0;
    for (const content of state.contents.values()) size += measureContent(content);
    return size - CONTENT_CACHE_CAPACITY;
  }

  /** Unwritten content may be evicted too, since a read sees the write queue. */
  function evictContents(): void {
    isEvictionScheduled = false;
    const pinnedIds = new Set([
      ...[...retainers].flatMap(({ noteIds }) => noteIds),
      ...state.draftNoteIds,
    ]);
    let excess = measureExcess();
    for (const [noteId, content] of state.contents) {
      if (excess <= 0) break;
      if (pinnedIds.has(noteId)) continue;
      state.contents.delete(noteId);
      excess -= measureContent(content);
    }
  }

  function scheduleEviction(): void {
    if (isEvictionScheduled || measureExcess() <= 0) return;
    isEvictionScheduled = true;
    setTimeout(evictContents, 0);
  }

  const loader: NoteLoader = {
    retainContents,
    loadNotes: (noteIds) =>
      readInChunks(
        noteIds.filter((id) => !state.summaries.has(id)),
        noteReader.readNotes,
      ),
    async loadContents(noteIds) {
      const missingIds = noteIds.filter((id) => !state.contents.has(id));
      if (missingIds.length === 0) return;
      await readContentsInto(state.contents, missingIds).finally(retainContents(noteIds));
      scheduleEviction();
    },
    async readContents(noteIds) {
      const contents = new Map<string, NoteContent>();
      await readContentsInto(contents, noteIds);
      return contents;
    },
  };
  return { loader, scheduleEviction };
}
