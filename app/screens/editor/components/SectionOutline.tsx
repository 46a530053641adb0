import { memo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Section } from '../../../../contract/records';
import { Icon } from '../../../components/Icon';
import { createReorderController } from '../../../components/reorder/createReorderController';
import { ReorderableList } from '../../../components/reorder/ReorderableList';
import { ReorderGrip } from '../../../components/reorder/ReorderGrip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import {
  appendSection,
  getSectionLabel,
  reorderSection,
} from '../../../features/editor/sectionCommands';
import { countSectionCharacters } from '../../../features/prompt/promptText';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';

const DISTANCE_BY_ACTION: Record<string, number> = { moveUp: -1, moveDown: 1 };
const DISTANCE_BY_KEY: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

interface OutlineRowProps {
  section: Section;
  isCurrent: boolean;
  onPress: () => void;
  onMove: (distance: number) => void;
}

function OutlineRow({ section, isCurrent, onPress, onMove }: OutlineRowProps): ReactNode {
  const hasHeading = section.heading.trim() !== '';
  const isConflictCopy = section.conflictOfSectionId !== null;
  const label = getSectionLabel(section);
  const count = t('common.characterCount', { count: countSectionCharacters(section) });
  return (
    <View
      className={`flex-row items-center border-b border-border pr-1 ${isCurrent ? 'bg-selection' : ''}`}
    >
      <Touchable
        aria-label={`${label}, ${count}`}
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        accessibilityActions={[
          { name: 'moveUp', label: t('editor.section.moveUp') },
          { name: 'moveDown', label: t('editor.section.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(DISTANCE_BY_ACTION[nativeEvent.actionName] ?? 0)
        }
        onKeyDown={(event) => {
          const distance = DISTANCE_BY_KEY[event.key];
          if (!event.altKey || !distance) return;
          event.preventDefault();
          onMove(distance);
        }}
        onPress={onPress}
        className="min-h-16 min-w-0 flex-1 justify-center py-2 pl-4"
      >
        <Text
          numberOfLines={1}
          color={isConflictCopy ? 'onWarning' : hasHeading ? 'text' : 'textMuted'}
          className={hasHeading ? 'font-semibold' : ''}
        >
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {count}
        </Text>
      </Touchable>
      <ReorderGrip id={section.id} />
    </View>
  );
}

interface SectionOutlineProps {
  editor: NoteEditor;
  currentSectionId: string | undefined;
  onSelect: (sectionId: string) => void;
  onClose: () => void;
}

export const SectionOutline = memo(function SectionOutline({
  editor,
  currentSectionId,
  onSelect,
  onClose,
}: SectionOutlineProps): ReactNode {
  const [controller] = useState(() => createReorderController('vertical'));
  const sections = useStore(editor.store, (state) => state.sections);
  const ids = sections.map(({ id }) => id);

  function renderRow(id: string): ReactNode {
    const index = ids.indexOf(id);
    const section = sections[index];
    return (
      section && (
        <OutlineRow
          section={section}
          isCurrent={id === currentSectionId}
          onPress={() => {
            onClose();
            onSelect(id);
          }}
          onMove={(distance) => reorderSection(editor, id, index + distance)}
        />
      )
    );
  }

  return (
    <ReorderableList
      controller={controller}
      ids={ids}
      renderItem={renderRow}
      onReorder={(id, toIndex) => reorderSection(editor, id, toIndex)}
      onLayout={() => currentSectionId && controller.revealItem(currentSectionId, false)}
    >
      <Touchable
        onPress={() => {
          onClose();
          appendSection(editor);
        }}
        className="min-h-14 flex-row items-center gap-3 px-4"
      >
        <Icon name="add-circle-outline" size={22} color="primary" />
        <Text color="primary">{t('editor.addSection')}</Text>
      </Touchable>
    </ReorderableList>
  );
});
