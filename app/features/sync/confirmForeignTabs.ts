import type { Tab } from '../../../contract/records';
import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { t } from '../../i18n';
import type { AppRuntime } from '../../runtime/runtime';
import { getSessionStore } from '../auth/sessionStore';
import { listForeignTabs } from './foreignTabs';
import { getSyncHandle, getSyncStatusStore } from './syncStores';

const MAX_NAME_COUNT = 3;

function formatTabNames(tabs: Tab[]): string {
  const names: string[] = tabs
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => t('sync.foreignTabs.quotedName', { name }));
  if (tabs.length > MAX_NAME_COUNT) {
    names.push(t('sync.foreignTabs.moreNames', { count: tabs.length - MAX_NAME_COUNT }));
  }
  const last = names.pop() ?? '';
  return names.length > 0
    ? t('sync.foreignTabs.nameList', { first: names.join(', '), last })
    : last;
}

export function hasUnansweredTabs(runtime: AppRuntime, userId: string): boolean {
  const { answeredOwnerIds } = getSyncStatusStore(runtime).getState();
  return listForeignTabs(runtime.database.getState().tabs, userId).some(
    ({ ownerId }) => !answeredOwnerIds.includes(ownerId ?? ''),
  );
}

/** Asks whether to upload the tabs that belong to a different or deleted account. */
export async function confirmForeignTabs(runtime: AppRuntime): Promise<void> {
  const { user } = getSessionStore(runtime).getState();
  const { engine } = getSyncHandle(runtime);
  if (!user || !engine) return;
  const tabs = listForeignTabs(runtime.database.getState().tabs, user.id);
  const count = tabs.length;
  const shouldUpload = await showChoiceDialog({
    title: t('sync.foreignTabs.title', { count }),
    message: t('sync.foreignTabs.message', {
      count,
      names: formatTabNames(tabs),
      email: user.email,
    }),
    choices: [{ value: true, label: t('sync.foreignTabs.upload') }],
    cancelLabel: t('sync.foreignTabs.keep'),
  });
  if (engine === getSyncHandle(runtime).engine) engine.answerForeignTabs(shouldUpload ?? false);
}
