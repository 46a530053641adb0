import { memo, type ReactNode } from 'react';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { buildEndCursor } from '../../../features/editor/types';
import { PressArea } from '../../../platform/PressArea';

/** The page below the last section. A tap on it continues that section. */
export const BlankSpace = memo(function BlankSpace({ editor }: { editor: NoteEditor }): ReactNode {
  function focusLastBody(): void {
    const lastSection = editor.buffer.listSections().at(-1);
    if (lastSection) editor.moveCursor(buildEndCursor(lastSection), true);
  }

  return (
    <PressArea
      keepsFieldFocus
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={focusLastBody}
      className="min-h-24 grow web:cursor-text"
    />
  );
});
