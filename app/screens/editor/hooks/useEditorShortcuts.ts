import { useEffect } from 'react';
import { isDialogOpen } from '../../../components/dialog/dialogStore';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { addSectionAtCursor } from '../../../features/editor/sectionCommands';
import { copyPrompt } from '../../../features/prompt/copyPrompt';
import { useShortcuts } from '../../../features/shortcuts/shortcuts';
import { addHistoryShortcutListener } from '../../../platform/editor/historyShortcuts';

export function useEditorShortcuts(editor: NoteEditor, isEnabled: boolean): void {
  useShortcuts(
    isEnabled
      ? {
          addSection: () => addSectionAtCursor(editor),
          copyPrompt: () => copyPrompt(editor.runtime, editor.noteId),
        }
      : {},
  );
  useEffect(() => {
    if (!isEnabled) return undefined;
    return addHistoryShortcutListener((direction) => {
      if (!isDialogOpen()) editor.traverseHistory(direction);
    });
  }, [editor, isEnabled]);
}
