import { listFailures } from '../../../app/features/sync/syncStatus';
import { createSyncedPair, retryRejectedOps } from './support/scenario';

const LONGER_BODY = 'original, and more';

test('refused text fails visibly, survives a restart, and syncs on Retry', async () => {
  const { world, a, b, tab, section } = await createSyncedPair();
  world.account.quotaBytes = 0;
  a.user.updateRecord(section, { body: LONGER_BODY });
  a.user.createNote(tab.id, 'new');
  await world.syncDevices();
  await a.restart();
  await world.syncDevices();
  const reasons = listFailures(a.status.getState()).map(({ reason }) => reason);
  expect(reasons).toEqual(Array(3).fill('quota_exceeded'));
  expect(await b.user.readVisibleBodies()).toEqual(['original']);

  world.account.quotaBytes = Infinity;
  await retryRejectedOps(a);
  expect((await b.user.readVisibleBodies()).sort()).toEqual(['new', LONGER_BODY]);
});

test('a note with a refused edit can be deleted forever', async () => {
  const { world, a, note, section } = await createSyncedPair();
  world.account.quotaBytes = 0;
  a.user.updateRecord(section, { body: LONGER_BODY });
  await world.syncDevices();
  a.user.deleteRecord(note);
  a.user.deleteForever(a.user.listRecords().notes[0]!);
  await world.syncDevices();
  expect(world.account.getData().records.get(section.id)!.record).toBeNull();
  await world.assertConverged();
});

test.each(['tab', 'note', 'section'] as const)(
  "a device with a refused edit can delete another device's newer %s",
  async (entity) => {
    const { world, a, b, section } = await createSyncedPair();
    a.network.isOnline = false;
    a.user.updateRecord(section, { body: LONGER_BODY });
    const tab = b.user.createTab('Large');
    const records = { tab, ...b.user.createNote(tab.id, 'fills the storage') };
    await world.syncDevices();
    world.account.quotaBytes = 0;
    a.network.isOnline = true;
    await world.syncDevices();
    await a.user.readRecords();
    a.user.deleteRecord(records[entity]);
    await world.syncDevices();
    expect(await b.user.readVisibleBodies()).toEqual(['original']);
  },
);

test.each(['section', 'note', 'tab', 'targetTab'] as const)(
  'deleting the %s keeps a body that a refused edit hides',
  async (target) => {
    const { world, a, b, tab, note, section } = await createSyncedPair();
    const targetTab = a.user.createTab('Target');
    await world.syncDevices();
    a.network.isOnline = false;
    a.user.updateRecord(section, { body: LONGER_BODY });
    b.user.updateRecord(section, { body: 'unseen' });
    await world.syncDevices();
    world.account.quotaBytes = 0;
    a.network.isOnline = true;
    await world.syncDevices();
    if (target === 'targetTab') a.user.updateRecord(note, { tabId: targetTab.id });
    a.user.deleteRecord({ section, note, tab, targetTab }[target]);
    await world.syncDevices();
    expect(await b.user.readVisibleBodies()).toEqual(['unseen']);
  },
);

test('a refused edit of a section that was deleted elsewhere is kept, and not resent without end', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.network.isOnline = false;
  a.user.updateRecord(section, { body: LONGER_BODY });
  b.user.deleteRecord(section);
  await world.syncDevices();
  world.account.quotaBytes = 0;
  Object.assign(a.network, { isOnline: true, pushRequests: [] });
  await world.scheduler.advanceTime(60_000);
  expect(a.network.pushRequests).toHaveLength(2);

  world.account.quotaBytes = Infinity;
  await retryRejectedOps(a);
  expect(await b.user.readVisibleBodies()).toEqual([LONGER_BODY]);
});
