import { DAY_MS } from '../../../contract/limits';
import { createDevice, listNoteIds } from '../../../tests/phone/import-export/support';
import { getSessionStore } from '../auth/sessionStore';
import { claimTab } from '../sync/queue/queueChanges';
import { getSyncHandle, getSyncQueues } from '../sync/syncStores';
import { readDeletedItems } from './deletedItems';
import { deleteForever, purgeExpiredItems } from './purge';

/** Creates one deleted note for each of `ageDays`. */
async function createDeviceWithDeletedNotes(ageDays: number[]) {
  const notes = ageDays.map((dayCount) => ({ title: `${dayCount} days`, sections: ['Text'] }));
  const runtime = await createDevice({ tabs: [{ name: 'Work', notes }] });
  const { database } = runtime;
  await database.loadNotes(listNoteIds(runtime));
  await database.commitChanges({
    notes: listNoteIds(runtime).map((id, index) => ({
      ...database.getState().notes.get(id)!,
      deletedAt: Date.now() - ageDays[index]! * DAY_MS,
    })),
  });
  return runtime;
}

test('250 expired notes are purged in three commits, and a more recent one stays', async () => {
  const runtime = await createDeviceWithDeletedNotes([29, ...Array<number>(250).fill(31)]);
  const interceptor = jest.fn();
  runtime.database.addCommitInterceptor(interceptor);
  await purgeExpiredItems(runtime);
  expect(interceptor).toHaveBeenCalledTimes(3);
  expect(await readDeletedItems(runtime.database)).toMatchObject([
    { record: { title: '29 days' } },
  ]);
});

test('"Delete forever" of a synced note queues its purge and starts a sync', async () => {
  const runtime = await createDeviceWithDeletedNotes([1]);
  getSessionStore(runtime).setState({ user: { id: 'user', email: 'user@example.com' } });
  const queue = getSyncQueues(runtime).activateQueue('user');
  claimTab(queue, runtime.database.getState().tabs[0]!);
  const syncNow = jest.fn();
  Object.assign(getSyncHandle(runtime), { engine: { syncNow } });
  const [item] = await readDeletedItems(runtime.database);
  await deleteForever(runtime, item!);
  expect(queue.getOp('purge', item!.record.id)).toBeDefined();
  expect(syncNow).toHaveBeenCalledTimes(1);
});
