import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { showAttachMenu } from '../../../features/attachments/showAttachMenu';
import { insertScannedText } from '../../../features/editor/insertScannedText';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { addSectionAtCursor } from '../../../features/editor/sectionCommands';
import { copyPrompt } from '../../../features/prompt/copyPrompt';
import { sharePrompt } from '../../../features/prompt/sharePrompt';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useHasCaptionWidth } from '../hooks/useHasCaptionWidth';

/** Window widths, in units of the labels' font size, below which a part does not fit. */
const MIN_WIDTH_FOR_LABELS = 25;
const MIN_WIDTH_FOR_COPY_ICON = 30;

interface ToolButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isLabelVisible: boolean;
}

function ToolButton({ icon, label, isLabelVisible, ...props }: ToolButtonProps): ReactNode {
  return (
    <Touchable
      keepsFieldFocus
      {...props}
      aria-label={label}
      className="min-h-12 min-w-11 shrink grow items-center justify-center rounded-control px-0.5"
    >
      <Icon name={icon} size={22} />
      {isLabelVisible && (
        <Text variant="caption" numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export const EditorToolbar = memo(function EditorToolbar({
  editor,
}: {
  editor: NoteEditor;
}): ReactNode {
  const { runtime, noteId } = editor;
  const isEmpty = useStore(editor.store, (state) => state.isEmpty);
  const isLabelVisible = useHasCaptionWidth(MIN_WIDTH_FOR_LABELS);
  const isCopyIconVisible = useHasCaptionWidth(MIN_WIDTH_FOR_COPY_ICON);

  return (
    <>
      {isEmpty && (
        <Text variant="caption" color="textMuted" className="self-end px-3 pb-1.5">
          {t('prompt.empty')}
        </Text>
      )}
      <View className="flex-row items-center justify-between gap-1 border-t border-border py-1.5 pl-1.5 pr-2.5">
        <View className="max-w-[380px] flex-1 flex-row">
          <ToolButton
            icon="add-circle-outline"
            label={t('editor.addSection')}
            isLabelVisible={isLabelVisible}
            onPress={() => addSectionAtCursor(editor)}
          />
          <ToolButton
            icon="scan-outline"
            label={t('editor.scanText')}
            isLabelVisible={isLabelVisible}
            onPress={() => insertScannedText(editor)}
          />
          <ToolButton
            icon="attach-outline"
            label={t('editor.attach')}
            isLabelVisible={isLabelVisible}
            onPress={() => showAttachMenu(runtime, noteId)}
          />
          <ToolButton
            icon="share-outline"
            label={t('prompt.share')}
            isLabelVisible={isLabelVisible}
            disabled={isEmpty}
            onPress={() => sharePrompt(runtime, noteId)}
          />
        </View>
        <Touchable
          keepsFieldFocus
          feedback="opacity"
          disabled={isEmpty}
          onPress={() => copyPrompt(runtime, noteId)}
          className="min-h-11 flex-row items-center gap-1.5 rounded-control bg-primary px-3.5"
        >
          {isCopyIconVisible && <Icon name="copy-outline" size={20} color="onPrimary" />}
          <Text color="onPrimary" maxFontSizeMultiplier={1.5} className="font-semibold">
            {t('prompt.copy')}
          </Text>
        </Touchable>
      </View>
    </>
  );
});
