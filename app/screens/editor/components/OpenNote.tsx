import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { AttachmentStrip } from '../../../features/attachments/components/AttachmentStrip';
import { readEditorPosition } from '../../../features/editor/editorPosition';
import { NoteEditor } from '../../../features/editor/NoteEditor';
import { StorageBanner } from '../../../features/storage-status/StorageBanner';
import { SyncBanner } from '../../../features/sync/components/SyncBanner';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useEditorShortcuts } from '../hooks/useEditorShortcuts';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { NoteDocument, type NoteDocumentHandle } from './NoteDocument';
import { SectionOutline } from './SectionOutline';
import { SectionsDrawer } from './SectionsDrawer';

interface OpenNoteProps {
  noteId: string;
  isActive: boolean;
  onBack?: () => void;
}

interface DrawerState {
  /** Differs from that of a drawer that is still sliding out. */
  key: number;
  currentSectionId: string | undefined;
  /** False while the drawer slides out. */
  isOpen: boolean;
}

/** The Editor of a note whose content is loaded. */
export function OpenNote({ noteId, isActive, onBack }: OpenNoteProps): ReactNode {
  const runtime = useRuntime();
  const [position] = useState(() => readEditorPosition(runtime, noteId));
  const [editor] = useState(() => new NoteEditor(runtime, noteId, position.cursor));
  const [drawer, setDrawer] = useState<DrawerState>();
  const documentRef = useRef<NoteDocumentHandle>(null);
  const isShown = useIsFocused() && isActive;
  const isCovered = drawer?.isOpen ?? false;

  useLayoutEffect(() => editor.connectDatabase(), [editor]);
  useEditorShortcuts(editor, isShown && !isCovered);
  const openDrawer = useCallback(() => {
    editor.flushInput();
    const currentSectionId = documentRef.current?.getCurrentSectionId();
    setDrawer((previous) => ({ key: (previous?.key ?? 0) + 1, isOpen: true, currentSectionId }));
  }, [editor]);
  const closeDrawer = useCallback(
    () => setDrawer((state) => state && { ...state, isOpen: false }),
    [],
  );
  const showSection = useCallback((id: string) => documentRef.current?.showSection(id), []);

  return (
    <View className="min-w-0 flex-1 bg-background">
      <View collapsable={false} className="flex-1" inert={isCovered} aria-hidden={isCovered}>
        <EditorHeader editor={editor} onBack={onBack} onOpenDrawer={openDrawer} />
        {onBack && <StorageBanner />}
        <NoteDocument
          ref={documentRef}
          editor={editor}
          initialScrollOffset={position.scrollOffset}
          isActive={isShown}
          isCovered={isCovered}
        />
        <AttachmentStrip noteId={noteId} isActive={isShown} />
        {/* It comes and goes during typing, so it must not move the text. */}
        {onBack && <SyncBanner />}
        <EditorToolbar editor={editor} />
      </View>
      {drawer && isActive && (
        <SectionsDrawer
          key={drawer.key}
          isOpen={drawer.isOpen}
          isFullScreen={onBack !== undefined}
          onClose={closeDrawer}
          onClosed={() => setDrawer(undefined)}
        >
          <SectionOutline
            editor={editor}
            currentSectionId={drawer.currentSectionId}
            onSelect={showSection}
            onClose={closeDrawer}
          />
        </SectionsDrawer>
      )}
    </View>
  );
}
