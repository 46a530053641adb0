import { RECOVERED_TAB_NAME } from '../../../contract/sync-protocol';
import { showToast, type Toast } from '../../components/toast/toastStore';
import type { RecordChange } from '../../data/changes';
import { selectTabName } from '../../data/selectors';
import { isWideLayout } from '../../design/layout';
import { t } from '../../i18n';
import { getCurrentRouteName } from '../../navigation/navigationRef';
import type { AppRuntime } from '../../runtime/runtime';
import { openNote } from '../notes/openNote';
import { getActiveTabId, getTabViewState } from '../view-state/viewState';
import { getSyncStatusStore } from './syncStores';

/** Returns the note whose Editor is on screen. */
export function getShownNoteId(runtime: AppRuntime): string | null {
  const isShown = getCurrentRouteName() === (isWideLayout() ? 'Workspace' : 'Editor');
  return isShown ? getTabViewState(runtime, getActiveTabId(runtime)).openNoteId : null;
}

function describeTabChange(
  runtime: AppRuntime,
  { previous, next }: RecordChange<'tab'>,
): Toast | null {
  if (!previous || previous.id === getActiveTabId(runtime)) return null;
  const activeName = selectTabName(runtime.database.getState(), getActiveTabId(runtime));
  const detail = t('sync.notice.nowShowing', { name: activeName });
  if (previous.ownerId === null) {
    // The progress banner explains the replacement of the default tab in a first sync.
    const isFirstSync = getSyncStatusStore(runtime).getState().lastSyncedAt === null;
    return isFirstSync ? null : { message: t('sync.notice.tabsArrived'), detail };
  }
  const key = next?.deletedAt === null ? 'sync.notice.tabArchived' : 'sync.notice.tabDeleted';
  return { message: t(key, { name: previous.name }), detail };
}

function describeNoteChange(
  runtime: AppRuntime,
  { id, previous, next }: RecordChange<'note'>,
): Toast | null {
  if (previous?.deletedAt !== null) return null;
  if (next?.deletedAt !== null) return { message: t('sync.notice.noteDeleted') };
  if (next.tabId === previous.tabId) return null;
  const name = selectTabName(runtime.database.getState(), next.tabId);
  const action = { label: t('sync.notice.open'), onPress: () => openNote(runtime, id) };
  // The narrow layout's Editor stays on the note.
  return { message: t('sync.notice.noteMoved', { name }), ...(isWideLayout() && { action }) };
}

/** Explains each remote change that takes away the active tab or the open note. Returns a stop function. */
export function startRemoteChangeNotices(runtime: AppRuntime): () => void {
  const { database } = runtime;
  let shownChanges: RecordChange[] = [];
  // Interceptors see the previous active tab; subscribers see its successor.
  const removeInterceptor = database.addCommitInterceptor((changes, origin) => {
    if (origin === 'local') return undefined;
    const shownIds = [getActiveTabId(runtime), getShownNoteId(runtime)];
    shownChanges.push(...changes.filter(({ id }) => shownIds.includes(id)));
    return undefined;
  });
  const unsubscribe = database.subscribe(() => {
    const [toast] = shownChanges.flatMap((change) => {
      if (change.entity === 'tab') return describeTabChange(runtime, change) ?? [];
      return change.entity === 'note' ? (describeNoteChange(runtime, change) ?? []) : [];
    });
    shownChanges = [];
    if (toast) showToast(toast);
  });
  return () => {
    removeInterceptor();
    unsubscribe();
  };
}

export function showRecoveryNotice(runtime: AppRuntime, noteId: string): void {
  showToast({
    message: t('sync.notice.noteRecovered', { name: RECOVERED_TAB_NAME }),
    detail: t('sync.notice.noteRecoveredDetail'),
    action: { label: t('sync.notice.open'), onPress: () => openNote(runtime, noteId) },
  });
}
