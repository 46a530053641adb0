import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ColorDot } from '../../../components/ColorDot';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { selectTab } from '../../../data/selectors';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import type { HistoryDirection } from '../../../features/editor/undoHistory';
import { showNoteMenu } from '../../../features/notes/showNoteMenu';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useDatabaseState } from '../../../runtime/RuntimeContext';
import { useHasCaptionWidth } from '../hooks/useHasCaptionWidth';

/** The header's buttons and padding, in pixels. */
const CONTROLS_WIDTH = 236;
/** A typical status line, in units of its font size. */
const STATUS_WIDTH = 11.5;

function StatusLine({ editor }: { editor: NoteEditor }): ReactNode {
  const count = useStore(editor.store, (state) => state.characterCount);
  const saveState = useStore(editor.store, (state) => state.saveState);
  return (
    <View testID="editor-status" className="shrink flex-row">
      <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
        {t('common.characterCount', { count })}
      </Text>
      {saveState !== 'unmodified' && (
        <Text
          variant="caption"
          color={saveState === 'failed' ? 'danger' : 'textMuted'}
          className="shrink-0"
        >
          {` · ${t(`editor.saveState.${saveState}`)}`}
        </Text>
      )}
    </View>
  );
}

function HistoryButton({
  editor,
  direction,
}: {
  editor: NoteEditor;
  direction: HistoryDirection;
}): ReactNode {
  const isEnabled = useStore(editor.store, (state) =>
    direction === 'undo' ? state.canUndo : state.canRedo,
  );
  return (
    <IconButton
      keepsFieldFocus
      icon={`arrow-${direction}-outline`}
      size={22}
      label={t(`editor.${direction}`)}
      disabled={!isEnabled}
      onPress={() => editor.traverseHistory(direction)}
    />
  );
}

interface EditorHeaderProps {
  editor: NoteEditor;
  onBack?: () => void;
  onOpenDrawer: () => void;
}

export const EditorHeader = memo(function EditorHeader({
  editor,
  onBack,
  onOpenDrawer,
}: EditorHeaderProps): ReactNode {
  const tab = useDatabaseState((state) => selectTab(state, state.notes.get(editor.noteId)?.tabId));
  const isNarrow = !useHasCaptionWidth(STATUS_WIDTH, CONTROLS_WIDTH);
  const labels = (
    <>
      <View className={`flex-row items-center gap-1.5 ${isNarrow ? 'flex-1' : ''}`}>
        <ColorDot colorIndex={tab?.color ?? 0} />
        <Text
          role="heading"
          aria-level={onBack ? 1 : 2}
          variant="label"
          numberOfLines={1}
          className="shrink font-semibold"
        >
          {tab?.name}
        </Text>
      </View>
      <StatusLine editor={editor} />
    </>
  );
  return (
    <>
      <ScreenHeader hasBorder={!isNarrow} onBack={onBack} title={!isNarrow && labels}>
        <HistoryButton editor={editor} direction="undo" />
        <HistoryButton editor={editor} direction="redo" />
        <IconButton icon="list-outline" label={t('editor.sections')} onPress={onOpenDrawer} />
        <IconButton
          icon="ellipsis-vertical"
          size={20}
          label={t('notes.menu')}
          onPress={() => showNoteMenu(editor.runtime, editor.noteId)}
        />
      </ScreenHeader>
      {isNarrow && (
        <View className="-mt-2 flex-row items-center gap-3 border-b border-border px-4 pb-2">
          {labels}
        </View>
      )}
    </>
  );
});
