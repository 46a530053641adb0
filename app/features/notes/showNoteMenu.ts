import type { Note } from '../../../contract/records';
import { showActionMenu } from '../../components/dialog/showActionMenu';
import { showToast } from '../../components/toast/toastStore';
import { selectNoteIndex, selectStripTabs, selectTab, selectTabName } from '../../data/selectors';
import { t } from '../../i18n';
import { getCurrentRouteName, navigateBack } from '../../navigation/navigationRef';
import type { AppRuntime } from '../../runtime/runtime';
import { sharePrompt } from '../prompt/sharePrompt';
import { updateTab } from '../tabs/tabCommands';
import { updateTabViewState } from '../view-state/viewState';
import {
  deleteNotesWithUndo,
  duplicateNoteWithUndo,
  moveNoteToTopWithUndo,
  showMoveToTabMenu,
} from './noteActions';
import { selectNoteLabels } from './noteLabels';
import { toggleNoteSelection } from './noteSelection';

function leaveEditorRoute(): void {
  if (getCurrentRouteName() === 'Editor') navigateBack();
}

function setTemplateMark(runtime: AppRuntime, { id, tabId }: Note, isTemplate: boolean): void {
  updateTab(runtime, tabId, { templateNoteId: isTemplate ? id : null });
  if (isTemplate)
    showToast({
      message: t('notes.templateSet', { name: selectTabName(runtime.database.getState(), tabId) }),
    });
}

function startSelection(runtime: AppRuntime, { id, tabId }: Note): void {
  leaveEditorRoute();
  updateTabViewState(runtime, tabId, { searchText: null });
  toggleNoteSelection(runtime, id);
}

function discardDraft(runtime: AppRuntime, { tabId }: Note): void {
  leaveEditorRoute();
  updateTabViewState(runtime, tabId, { openNoteId: null });
}

export function showNoteMenu(runtime: AppRuntime, noteId: string): void {
  runtime.database.flushInput();
  const state = runtime.database.getState();
  const note = state.notes.get(noteId);
  if (!note) return;
  const { tabId } = note;
  const isStored = !state.draftNoteIds.has(noteId);
  const isTemplate = selectTab(state, tabId)?.templateNoteId === noteId;
  showActionMenu({
    title: selectNoteLabels(state, noteId).title,
    actions: [
      {
        label: t('prompt.share'),
        icon: 'share-outline',
        onPress: () => sharePrompt(runtime, noteId),
      },
      isStored &&
        selectStripTabs(state).length > 1 && {
          label: t('notes.moveToTab'),
          icon: 'arrow-redo-outline',
          onPress: () => showMoveToTabMenu(runtime, [noteId], tabId),
        },
      isStored &&
        selectNoteIndex(state, tabId).live[0]?.id !== noteId && {
          label: t('notes.moveToTop'),
          icon: 'arrow-up-outline',
          onPress: () => moveNoteToTopWithUndo(runtime, noteId, tabId),
        },
      isStored && {
        label: t('notes.duplicate'),
        icon: 'duplicate-outline',
        onPress: () => duplicateNoteWithUndo(runtime, noteId),
      },
      isStored && {
        label: t(isTemplate ? 'notes.stopUsingAsTemplate' : 'notes.useAsTemplate'),
        icon: 'bookmark-outline',
        onPress: () => setTemplateMark(runtime, note, !isTemplate),
      },
      isStored && {
        label: t('notes.select'),
        icon: 'checkmark-circle-outline',
        onPress: () => startSelection(runtime, note),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
          isStored ? deleteNotesWithUndo(runtime, [noteId]) : discardDraft(runtime, note),
      },
    ],
  });
}
