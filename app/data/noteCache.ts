import type { NoteReader } from './noteReader';
import { EMPTY_CONTENT, type DatabaseState, type NoteContent } from './state';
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

export interface NoteCache {
  loader: NoteLoader;
  scheduleEviction(): void;
  /**
   * Evicts `noteIds` and delays later reads until `write` settles. The returned function puts the
   * contents back.
   */
  withholdContents(noteIds: readonly string[], write: Promise<void>): () => void;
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
  const hasNote = (noteId: string): boolean => state.summaries.has(noteId);
  const hasContent = (noteId: string): boolean => state.contents.has(noteId);

  /**
   * Reads never overlap, so a slow read cannot overwrite what was committed after a faster one.
   * Subscribers are notified after each chunk that has a note for which `isLoaded` was false.
   */
  async function readInChunks(
    noteIds: readonly string[],
    isLoaded: (noteId: string) => boolean,
    readChunk: (chunk: string[]) => Promise<void>,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(noteIds, NOTES_PER_READ)) {
      const wasLoaded = chunk.every(isLoaded);
      const read = readQueue.then(() => readChunk(chunk));
      readQueue = read.catch(() => undefined);
      await read;
      if (!wasLoaded) notifySubscribers();
    }
  }

  async function readContentsInto(
    target: Map<string, NoteContent>,
    noteIds: string[],
  ): Promise<void> {
    const releaseContents = retainContents(noteIds);
    try {
      await noteReader.readNotes(noteIds);
      const stored = await noteReader.readContents(noteIds.filter((id) => !hasContent(id)));
      for (const id of noteIds) {
        const content = state.contents.get(id) ?? stored.get(id);
        if (content) target.set(id, content);
      }
    } finally {
      releaseContents();
    }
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

  function withholdContents(noteIds: readonly string[], write: Promise<void>): () => void {
    const contents = new Map(noteIds.map((id) => [id, state.contents.get(id) ?? EMPTY_CONTENT]));
    for (const id of noteIds) state.contents.delete(id);
    readQueue = readQueue.then(() => write).catch(() => undefined);
    return () => contents.forEach((content, id) => state.contents.set(id, content));
  }

  const loader: NoteLoader = {
    retainContents,
    loadNotes: (noteIds) =>
      readInChunks(
        noteIds.filter((id) => !hasNote(id)),
        hasNote,
        noteReader.readNotes,
      ),
    async loadContents(noteIds) {
      const missingIds = noteIds.filter((id) => !hasContent(id));
      if (missingIds.length === 0) return;
      await readInChunks(missingIds, hasContent, (chunk) =>
        readContentsInto(state.contents, chunk),
      ).finally(retainContents(noteIds));
      scheduleEviction();
    },
    async readContents(noteIds) {
      const contents = new Map<string, NoteContent>();
      await readInChunks(noteIds, hasNote, (chunk) => readContentsInto(contents, chunk));
      return contents;
    },
  };
  return { loader, scheduleEviction, withholdContents };
}
