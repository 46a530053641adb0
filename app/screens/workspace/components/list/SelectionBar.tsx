import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../../components/IconButton';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { selectStripTabs } from '../../../../data/selectors';
import { deleteNotesWithUndo, showMoveToTabMenu } from '../../../../features/notes/noteActions';
import {
  endNoteSelection,
  getNoteSelectionStore,
  selectAllNotes,
} from '../../../../features/notes/noteSelection';
import { getActiveTabId } from '../../../../features/view-state/viewState';
import { t } from '../../../../i18n';
import { useDismissRequest } from '../../../../platform/useDismissRequest';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';

export function SelectionBar(): ReactNode {
  const runtime = useRuntime();
  const noteIds = [...(useStore(getNoteSelectionStore(runtime), (state) => state.noteIds) ?? [])];
  const hasOtherTabs = useDatabaseState((state) => selectStripTabs(state).length > 1);
  const isEmpty = noteIds.length === 0;
  useDismissRequest(useIsFocused(), () => endNoteSelection(runtime));
  return (
    <ScreenHeader
      title={t('notes.selectedCount', { count: noteIds.length })}
      onClose={() => endNoteSelection(runtime)}
    >
      <IconButton
        icon="checkmark-done-outline"
        label={t('notes.selectAll')}
        onPress={() => selectAllNotes(runtime)}
      />
      {hasOtherTabs && (
        <IconButton
          icon="arrow-redo-outline"
          size={22}
          label={t('notes.moveToTab')}
          disabled={isEmpty}
          onPress={() => showMoveToTabMenu(runtime, noteIds, getActiveTabId(runtime))}
        />
      )}
      <IconButton
        icon="trash-outline"
        size={22}
        color="danger"
        label={t('common.delete')}
        disabled={isEmpty}
        onPress={() => deleteNotesWithUndo(runtime, noteIds)}
      />
    </ScreenHeader>
  );
}
