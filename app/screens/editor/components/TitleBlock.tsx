import { memo, type ReactNode } from 'react';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { View } from '../../../platform/View';
import { EditorField } from './EditorField';

export const TitleBlock = memo(function TitleBlock({ editor }: { editor: NoteEditor }): ReactNode {
  return (
    <View className="px-4">
      <EditorField editor={editor} recordId={editor.noteId} name="title" />
    </View>
  );
});
