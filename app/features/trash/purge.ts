import type { RecordSet } from '../../data/changes';
import type { Database } from '../../data/database';
import { selectNoteIndex, selectTab } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { getSyncQueues } from '../sync/syncStores';
import { countDaysLeft, readDeletedItems, type DeletedItem } from './deletedItems';

const NOTES_PER_CHUNK = 100;

/** Purges whole notes in chunks and the tab last, so that an interrupted purge can be repeated. */
async function purgeTab(database: Database, { record, deletedAt }: DeletedItem): Promise<void> {
  const state = database.getState();
  for (;;) {
    const { live, deleted } = selectNoteIndex(state, record.id);
    const noteIds = [...live, ...deleted].slice(0, NOTES_PER_CHUNK).map(({ id }) => id);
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

/** Does nothing when the record was restored after `item` was read. */
async function purgeItem(database: Database, item: DeletedItem): Promise<void> {
  if (item.entity === 'tab') return purgeTab(database, item);
  const noteId = item.entity === 'note' ? item.record.id : item.record.noteId;
  await database.loadContents([noteId]);
  const { notes, contents } = database.getState();
  const isTarget = (record: DeletedItem['record']): boolean =>
    record.id === item.record.id && record.deletedAt === item.deletedAt;
  const note = notes.get(noteId);
  const purged: RecordSet = {
    notes: note && [note].filter(isTarget),
    sections: contents.get(noteId)?.sections.filter(isTarget),
    attachments: contents.get(noteId)?.attachments.filter(isTarget),
  };
  void database.commitChanges({ purged });
}

/** A synced record is purged by the server, whose tombstone then removes it from this device. */
export async function deleteForever(runtime: AppRuntime, item: DeletedItem): Promise<void> {
  const queues = getSyncQueues(runtime);
  queues.queuePurge(item.entity, item.record);
  if (queues.canPurgeLocally(item.record)) await purgeItem(runtime.database, item);
}

export async function purgeExpiredItems(runtime: AppRuntime): Promise<void> {
  const { database } = runtime;
  for (const item of await readDeletedItems(database)) {
    const isExpired = countDaysLeft(item.deletedAt, database.getCurrentTime()) <= 0;
    if (isExpired && getSyncQueues(runtime).canPurgeLocally(item.record))
      await purgeItem(database, item);
  }
}
