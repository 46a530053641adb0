import { memo, type ReactNode } from 'react';
import { openNote } from '../../../../features/notes/openNote';
import { findSectionMatch, findSnippet, type Snippet } from '../../../../features/search/findMatch';
import type { IndexedNote } from '../../../../features/search/searchIndex';
import { showTabInWorkspace } from '../../../../features/tabs/tabActions';
import { TextElement } from '../../../../platform/TextElement';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { NoteRow } from '../list/NoteRow';

interface SearchResultRowProps {
  note: IndexedNote;
  tabId: string;
  terms: string[];
  top: number;
  height: number;
  isOpen: boolean;
}

function renderSnippet(snippet: Snippet | undefined): ReactNode {
  return (
    snippet && (
      <>
        {snippet.before}
        <TextElement
          testID="search-match"
          className="rounded-sm bg-warning font-semibold text-onWarning"
        >
          {snippet.match}
        </TextElement>
        {snippet.after}
      </>
    )
  );
}

export const SearchResultRow = memo(function SearchResultRow({
  note,
  tabId,
  terms,
  top,
  height,
  isOpen,
}: SearchResultRowProps): ReactNode {
  const runtime = useRuntime();
  const match = findSectionMatch(note.sections, terms);

  function openResult(): void {
    showTabInWorkspace(runtime, tabId);
    void openNote(runtime, note.noteId, match && { kind: 'match', ...match });
  }

  return (
    <NoteRow
      noteId={note.noteId}
      top={top}
      height={height}
      isOpen={isOpen}
      titleContent={renderSnippet(findSnippet(note.title ?? '', terms))}
      previewContent={renderSnippet(match?.snippet)}
      onOpen={openResult}
    />
  );
});
