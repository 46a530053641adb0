import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { selectNoteCount } from '../../../data/selectors';
import { openNewNote } from '../../../features/notes/openNote';
import { t } from '../../../i18n';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

/** The empty state of a tab without notes, and of the Editor's pane without an open note. */
export function NewNotePrompt({ tabId }: { tabId: string }): ReactNode {
  const runtime = useRuntime();
  const isTabEmpty = useDatabaseState((state) => selectNoteCount(state, tabId) === 0);
  return (
    <EmptyState
      icon="return-down-back-outline"
      title={t(isTabEmpty ? 'notes.emptyTitle' : 'notes.noneOpenTitle')}
      message={t(isTabEmpty ? 'notes.emptyMessage' : 'notes.noneOpenMessage')}
    >
      {isTabEmpty && (
        <Button
          icon="create-outline"
          label={t('notes.new')}
          onPress={() => openNewNote(runtime, tabId)}
        />
      )}
    </EmptyState>
  );
}
