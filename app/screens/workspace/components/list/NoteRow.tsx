import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { selectNoteEditedAt } from '../../../../data/selectors';
import { selectNoteLabels } from '../../../../features/notes/noteLabels';
import {
  getNoteSelectionStore,
  toggleNoteSelection,
} from '../../../../features/notes/noteSelection';
import { openNote } from '../../../../features/notes/openNote';
import { showNoteMenu } from '../../../../features/notes/showNoteMenu';
import { copyPrompt } from '../../../../features/prompt/copyPrompt';
import { t } from '../../../../i18n';
import { formatRelativeTime } from '../../../../i18n/formatTime';
import { DragArea } from '../../../../platform/DragArea';
import { View } from '../../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { useCurrentTime } from '../../../../runtime/useCurrentTime';
import { useIsHovered } from '../../hooks/useIsHovered';
import { useNoteDrag } from '../../hooks/useNoteDrag';
import { HoverMenuButton } from '../HoverMenuButton';
import { NoteMarks } from './NoteMarks';

const MENU_ACTIONS = [{ name: 'longpress', label: t('notes.menu') }];

const CopyButton = memo(function CopyButton({ noteId }: { noteId: string }): ReactNode {
  const runtime = useRuntime();
  return (
    <IconButton
      icon="copy-outline"
      size={21}
      color="primary"
      label={t('prompt.copy')}
      onPress={() => copyPrompt(runtime, noteId)}
      className="absolute right-1.5"
    />
  );
});

interface NoteRowProps {
  noteId: string;
  top: number;
  height: number;
  isOpen: boolean;
  isTemplate?: boolean;
  isSelecting?: boolean;
  /** A search result replaces the text of the two lines and opens the note at its match. */
  titleContent?: ReactNode;
  previewContent?: ReactNode;
  onOpen?: () => void;
}

export const NoteRow = memo(function NoteRow({
  noteId,
  top,
  height,
  isOpen,
  isTemplate = false,
  isSelecting = false,
  titleContent,
  previewContent,
  onOpen,
}: NoteRowProps): ReactNode {
  const runtime = useRuntime();
  const state = runtime.database.getState();
  const note = useDatabaseState(({ notes }) => notes.get(noteId));
  const summary = useDatabaseState(({ summaries }) => summaries.get(noteId));
  const isSelected = useStore(
    getNoteSelectionStore(runtime),
    ({ noteIds }) => noteIds?.has(noteId) ?? false,
  );
  const now = useCurrentTime((time) => time);
  const { title, preview } = selectNoteLabels(state, noteId);
  const dragHandlers = useNoteDrag(noteId, title);
  const [isHovered, hoverProps] = useIsHovered();
  if (!note || !summary) return null;

  const { attachmentCount, hasConflict } = summary;
  const editedTime = formatRelativeTime(selectNoteEditedAt(state, noteId), now);
  const labelParts = [
    title,
    preview,
    editedTime,
    attachmentCount > 0 && t('notes.attachmentCount', { count: attachmentCount }),
    isTemplate && t('notes.template'),
    hasConflict && t('notes.conflict'),
  ];
  const toggleSelection = (): void => toggleNoteSelection(runtime, noteId);
  const showMenu = (): void => showNoteMenu(runtime, noteId);
  const openRow: TouchableProps['onPress'] = ({ isKeyboard }) =>
    openNote(runtime, noteId, isKeyboard ? { kind: 'typing' } : undefined);
  const hasMenuButton = isHovered && !isSelecting;

  const timeText = (
    <Text variant="caption" color="textMuted" className="mt-1">
      {editedTime}
    </Text>
  );

  return (
    <DragArea
      handlers={dragHandlers}
      {...hoverProps}
      style={{ top, height }}
      className={`absolute w-full justify-center border-b border-border ${(isSelecting ? isSelected : isOpen) ? 'bg-selection' : ''}`}
    >
      <Touchable
        testID="note-row"
        isListItem
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-current={isOpen || undefined}
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={MENU_ACTIONS}
        onAccessibilityAction={showMenu}
        onPress={isSelecting ? toggleSelection : (onOpen ?? openRow)}
        onMenu={isSelecting ? undefined : showMenu}
        className={`flex-1 justify-center pl-4 ${hasMenuButton ? 'pr-24' : 'pr-14'}`}
      >
        <Text numberOfLines={1} className="text-left font-semibold">
          {titleContent ?? title}
        </Text>
        <Text numberOfLines={1} variant="label" color="textMuted" className="text-left">
          {previewContent ?? preview}
        </Text>
        {attachmentCount > 0 || isTemplate || hasConflict ? (
          <NoteMarks
            attachmentCount={attachmentCount}
            isTemplate={isTemplate}
            hasConflict={hasConflict}
          >
            {timeText}
          </NoteMarks>
        ) : (
          timeText
        )}
        {isSelecting && (
          <View className="absolute inset-y-0 right-4 justify-center">
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'primary' : 'textMuted'}
            />
          </View>
        )}
      </Touchable>
      {hasMenuButton && (
        <HoverMenuButton
          label={t('notes.menu')}
          onPress={showMenu}
          className="right-[52px] h-11 w-10"
        />
      )}
      {!isSelecting && <CopyButton noteId={noteId} />}
    </DragArea>
  );
});
