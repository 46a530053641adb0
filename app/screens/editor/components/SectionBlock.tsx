import { memo, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { acceptConflictCopy, keepConflictCopy } from '../../../features/editor/operations';
import {
  deleteSectionWithUndo,
  editSection,
  showSectionMenu,
} from '../../../features/editor/sectionCommands';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { EditorField } from './EditorField';

interface SectionProps {
  editor: NoteEditor;
  sectionId: string;
}

function ConflictChoices({ editor, sectionId }: SectionProps): ReactNode {
  const handlers = {
    accept: () => editSection(editor, sectionId, acceptConflictCopy),
    keep: () => editSection(editor, sectionId, keepConflictCopy),
    discard: () => deleteSectionWithUndo(editor, sectionId, t('editor.conflict.discarded')),
  };
  return (
    <View className="gap-2 pb-4">
      <Text variant="caption" color="onWarning">
        {t('editor.conflict.explanation')}
      </Text>
      <View className="max-w-[440px] flex-row flex-wrap gap-2">
        {(['accept', 'keep', 'discard'] as const).map((choice) => (
          <Button
            key={choice}
            isCompact
            variant={choice === 'accept' ? 'primary' : 'secondary'}
            label={t(`editor.conflict.${choice}`)}
            onPress={handlers[choice]}
            className="grow !px-3"
          />
        ))}
      </View>
    </View>
  );
}

export const SectionBlock = memo(function SectionBlock({
  editor,
  sectionId,
  isConflictCopy,
}: SectionProps & { isConflictCopy: boolean }): ReactNode {
  return (
    <View testID="section" className={`px-4 ${isConflictCopy ? 'bg-warning' : 'bg-background'}`}>
      <View className="border-t border-border pr-9 web:static">
        <EditorField
          editor={editor}
          recordId={sectionId}
          name="heading"
          isOnWarning={isConflictCopy}
        />
      </View>
      <EditorField editor={editor} recordId={sectionId} name="body" />
      <IconButton
        keepsFieldFocus
        icon="ellipsis-horizontal"
        size={18}
        color="textMuted"
        label={t('editor.section.menu')}
        onPress={() => showSectionMenu(editor, sectionId)}
        className="absolute right-1 top-[3px]"
      />
      {isConflictCopy && <ConflictChoices editor={editor} sectionId={sectionId} />}
    </View>
  );
});
