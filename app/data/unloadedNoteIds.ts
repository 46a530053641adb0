import type { DatabaseState } from './state';

/**
 * Tracks the notes that `state` indexes now and has not loaded. It does no work per note until it
 * is asked about a note that is not loaded, which keeps that work out of the first frame.
 */
export function trackUnloadedNoteIds(state: DatabaseState): DatabaseState['unloadedNoteIds'] {
  const entryLists = [...state.noteIndexes.values()].flatMap(({ live, deleted }) => [
    live,
    deleted,
  ]);
  const isUnloaded = (noteId: string): boolean => !state.summaries.has(noteId);
  const listIds = (): string[] =>
    entryLists.flatMap((entries) => entries.map(({ id }) => id).filter(isUnloaded));
  let candidateIds: Set<string> | undefined;
  return {
    has: (noteId) => isUnloaded(noteId) && (candidateIds ??= new Set(listIds())).has(noteId),
    [Symbol.iterator]: () => listIds().values(),
  };
}
