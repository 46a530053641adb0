import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Section } from '../../../contract/records';
import type { Database } from '../../data/database';
import { isLive, selectNoteIndex } from '../../data/selectors';
import type { NoteSummary } from '../../data/state';
import { splitIntoChunks } from '../../data/storage';
import { foldText } from './foldText';

export interface IndexedNote {
  noteId: string;
  sections: Section[];
  foldedText: string;
  /** The entry is current while the database holds these same values. */
  title: string | undefined;
  summary: NoteSummary | undefined;
}

export interface SearchIndexState {
  /** Mutated in place; the state object is replaced after each change. */
  notes: Map<string, IndexedNote>;
  /** The tabs whose notes have all been read at least once. */
  indexedTabIds: readonly string[];
}

export interface SearchIndex {
  store: StoreApi<SearchIndexState>;
  /** Reads the notes of `tabIds` and keeps them current until the returned function is called. */
  trackTabs(tabIds: readonly string[], onError: (error: unknown) => void): () => void;
}

const NOTES_PER_CHUNK = 100;

export function createSearchIndex(database: Database): SearchIndex {
  const state = database.getState();
  const notes = new Map<string, IndexedNote>();
  const store = createStore<SearchIndexState>(() => ({ notes, indexedTabIds: [] }));

  function isOutdated(noteId: string): boolean {
    const entry = notes.get(noteId);
    return (
      !entry ||
      entry.summary !== state.summaries.get(noteId) ||
      entry.title !== state.notes.get(noteId)?.title
    );
  }

  async function indexNotes(noteIds: string[]): Promise<void> {
    for (const [noteId, content] of await database.readContents(noteIds)) {
      const title = state.notes.get(noteId)?.title;
      const sections = (state.contents.get(noteId) ?? content).sections.filter(isLive);
      const texts = [title, ...sections.flatMap(({ heading, body }) => [heading, body])];
      notes.set(noteId, {
        noteId,
        sections,
        title,
        summary: state.summaries.get(noteId),
        foldedText: foldText(texts.join('\n')),
      });
    }
    store.setState({ notes });
  }

  return {
    store,
    trackTabs(tabIds, onError) {
      let isTracking = true;
      let isUpdating = false;
      const listOutdatedIds = (): string[] =>
        tabIds.flatMap((tabId) =>
          selectNoteIndex(state, tabId)
            .live.map(({ id }) => id)
            .filter(isOutdated),
        );

      async function updateIndex(): Promise<void> {
        if (isUpdating) return;
        isUpdating = true;
        try {
          for (let noteIds = listOutdatedIds(); noteIds.length > 0; noteIds = listOutdatedIds()) {
            for (const chunk of splitIntoChunks(noteIds, NOTES_PER_CHUNK)) {
              await indexNotes(chunk);
              if (!isTracking) return;
            }
          }
          if (store.getState().indexedTabIds !== tabIds) store.setState({ indexedTabIds: tabIds });
        } catch (error) {
          onError(error);
        } finally {
          isUpdating = false;
        }
      }

      void updateIndex();
      const unsubscribe = database.subscribe(updateIndex);
      return () => {
        isTracking = false;
        unsubscribe();
      };
    },
  };
}
