import type { Database } from '../../data/database';
import { selectNoteIndex, selectTab } from '../../data/selectors';
import { splitIntoChunks } from '../../data/storage';
import type { AppRuntime } from '../../runtime/runtime';
import { getSyncHandle, getSyncQueues } from '../sync/syncStores';
import {
  countDaysLeft,
  getItemNoteId,
  readDeletedItems,
  type DeletedItem,
  type NoteItem,
} from './deletedItems';

const RECORDS_PER_COMMIT = 100;

/** Purges whole notes in chunks and the tab last, so that an interrupted purge can be repeated. */
async function purgeTab(database: Database, { record, deletedAt }: DeletedItem): Promise<void> {
  const state = database.getState();
  for (;;) {
    const { live, deleted } = selectNoteIndex(state, record.id);
    const noteIds = [...live, ...deleted].slice(0, RECORDS_PER_COMMIT).map(({ id }) => id);
    await database.loadContents(noteIds);
    const tab = selectTab(state, record.id);
    if (tab?.deletedAt !== deletedAt) return;
    if (noteIds.length === 0) return void database.commitChanges({ purged: { tabs: [tab] } });
    const notes = noteIds
      .flatMap((id) => state.notes.get(id) ?? [])
      .filter((note) => note.tabId === tab.id);
    void database.commitChanges({ purged: { notes } });
  }
}

async function purgeNoteItems(database: Database, items: NoteItem[]): Promise<void> {
  const noteIds = [...new Set(items.map(getItemNoteId))];
  await database.loadContents(noteIds);
  const { notes, contents } = database.getState();
  const deletedAtById = new Map(items.map(({ record, deletedAt }) => [record.id, deletedAt]));
  const isTarget = ({ id, deletedAt }: DeletedItem['record']): boolean =>
    deletedAtById.get(id) === deletedAt;
  void database.commitChanges({
    purged: {
      notes: noteIds.flatMap((id) => notes.get(id) ?? []).filter(isTarget),
      sections: noteIds.flatMap((id) => contents.get(id)?.sections ?? []).filter(isTarget),
      attachments: noteIds.flatMap((id) => contents.get(id)?.attachments ?? []).filter(isTarget),
    },
  });
}

/** Skips each record that was restored after `items` was read. */
async function purgeItems(database: Database, items: DeletedItem[]): Promise<void> {
  const noteItems = items.filter((item) => item.entity !== 'tab');
  for (const chunk of splitIntoChunks(noteItems, RECORDS_PER_COMMIT)) {
    await purgeNoteItems(database, chunk);
  }
  for (const item of items) if (item.entity === 'tab') await purgeTab(database, item);
}

/** A synced record is purged by the server, whose tombstone then removes it from this device. */
export async function deleteForever(runtime: AppRuntime, item: DeletedItem): Promise<void> {
  const queues = getSyncQueues(runtime);
  queues.queuePurge(item.entity, item.record);
  if (queues.canPurgeLocally(item.record)) await purgeItems(runtime.database, [item]);
  else getSyncHandle(runtime).engine?.syncNow();
}

export async function purgeExpiredItems(runtime: AppRuntime): Promise<void> {
  const { database } = runtime;
  const expiredItems = (await readDeletedItems(database)).filter(
    ({ record, deletedAt }) =>
      countDaysLeft(deletedAt, database.getCurrentTime()) <= 0 &&
      getSyncQueues(runtime).canPurgeLocally(record),
  );
  await purgeItems(database, expiredItems);
}
