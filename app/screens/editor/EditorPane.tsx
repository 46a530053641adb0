import { memo, type ReactNode } from 'react';
import { OpenNote } from './components/OpenNote';
import { UnavailableNote } from './components/UnavailableNote';
import { useNoteAvailability } from './hooks/useNoteAvailability';

interface EditorPaneProps {
  /** Constant while mounted: pass it as `key` too. */
  noteId: string;
  /** False for a hidden pane, which takes no shortcut, pasted file or focus. */
  isActive?: boolean;
  /** Present when the pane fills the screen. */
  onBack?: () => void;
}

export const EditorPane = memo(function EditorPane({
  noteId,
  isActive = true,
  onBack,
}: EditorPaneProps): ReactNode {
  const { availability, retryLoad } = useNoteAvailability(noteId);
  return availability === 'ready' ? (
    <OpenNote noteId={noteId} isActive={isActive} onBack={onBack} />
  ) : (
    <UnavailableNote reason={availability} onRetry={retryLoad} onBack={onBack} />
  );
});
