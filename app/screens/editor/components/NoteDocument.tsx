import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MAX_CONTENT_WIDTH } from '../../../features/editor/mountPlan';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { buildBodyCursor } from '../../../features/editor/types';
import { BlockScrollView } from '../../../platform/editor/BlockScrollView';
import type { BlockScrollViewHandle, ScrollAnchor } from '../../../platform/editor/types';
import { useEditorPosition } from '../hooks/useEditorPosition';
import { useMountedRange } from '../hooks/useMountedRange';
import { BlankSpace } from './BlankSpace';
import { SectionBlock } from './SectionBlock';
import { TitleBlock } from './TitleBlock';

export interface NoteDocumentHandle {
  /** The section of the cursor, or the topmost visible one when the user has scrolled away. */
  getCurrentSectionId(): string | undefined;
  showSection(sectionId: string): void;
}

interface NoteDocumentProps {
  ref: Ref<NoteDocumentHandle>;
  editor: NoteEditor;
  /** In blocks; see `EditorStartPosition`. */
  initialScrollOffset: number;
  isActive: boolean;
  /** True under the drawer, where no field can take the focus. */
  isCovered: boolean;
}

/** The title and the sections in one scroll view. The title's block has the note's id as its key. */
export function NoteDocument({
  ref,
  editor,
  initialScrollOffset,
  isActive,
  isCovered,
}: NoteDocumentProps): ReactNode {
  const { noteId, store } = editor;
  const blockIds = useStore(
    store,
    useShallow(({ sections }) => [noteId, ...sections.map(({ id }) => id)]),
  );
  const conflictCopyIds = useStore(
    store,
    useShallow(({ sections }) =>
      sections.filter((section) => section.conflictOfSectionId !== null).map(({ id }) => id),
    ),
  );
  const revealRequest = useStore(store, (state) => state.revealRequest);
  const [targetAnchor, setTargetAnchor] = useState((): ScrollAnchor | undefined => {
    const key = blockIds[Math.floor(initialScrollOffset)];
    return key && initialScrollOffset > 0 ? { key, fraction: initialScrollOffset % 1 } : undefined;
  });
  const { start, end, isComplete } = useMountedRange(editor, initialScrollOffset, [
    blockIds.indexOf(revealRequest?.cursor.recordId ?? ''),
    blockIds.indexOf(targetAnchor?.key ?? ''),
  ]);
  const scrollViewRef = useRef<BlockScrollViewHandle>(null);
  const scrollOffsetRef = useRef(initialScrollOffset);

  useLayoutEffect(() => {
    if (targetAnchor) scrollViewRef.current?.scrollToAnchor(targetAnchor);
  }, [targetAnchor]);

  useLayoutEffect(() => {
    if (!revealRequest || !isActive || isCovered) return;
    const handle = editor.getBinding(revealRequest.cursor)?.handle;
    handle?.setSelection(revealRequest.cursor);
    if (revealRequest.shouldFocus) handle?.focus();
    else handle?.focusIfIdle();
    handle?.measureCaret((span) => scrollViewRef.current?.revealSpan(span));
    store.setState({ revealRequest: null });
  }, [editor, store, revealRequest, isActive, isCovered]);

  useEditorPosition(editor, scrollOffsetRef, isActive);

  useImperativeHandle(ref, () => ({
    getCurrentSectionId() {
      const visibleIds = scrollViewRef.current?.listVisibleKeys().filter((id) => id !== noteId);
      const cursorId = editor.getCursor()?.recordId;
      return visibleIds?.find((id) => id === cursorId) ?? visibleIds?.[0] ?? cursorId;
    },
    showSection(sectionId) {
      setTargetAnchor({ key: sectionId, fraction: 0 });
      editor.moveCursor(buildBodyCursor(sectionId, 0), false);
    },
  }));

  return (
    <BlockScrollView
      ref={scrollViewRef}
      maxContentWidth={MAX_CONTENT_WIDTH}
      isPrepending={!isComplete}
      onScroll={({ key, fraction }) => {
        scrollOffsetRef.current = blockIds.indexOf(key) + fraction;
      }}
      blocks={blockIds
        .slice(start, end)
        .map((id) =>
          id === noteId ? (
            <TitleBlock key={id} editor={editor} />
          ) : (
            <SectionBlock
              key={id}
              editor={editor}
              sectionId={id}
              isConflictCopy={conflictCopyIds.includes(id)}
            />
          ),
        )}
      footer={<BlankSpace editor={editor} />}
    />
  );
}
