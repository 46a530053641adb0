import { DAY_MS } from '../../../contract/limits';
import {
  actDuringPull,
  createSyncedPair,
  failRoute,
  reconnectDevices,
  retryRejectedOps,
  skipDays,
} from './support/scenario';

describe('a delete', () => {
  test.each(['before', 'after'])('that arrives %s an unseen edit loses to it', async (order) => {
    const { world, a, b, tab, section } = await createSyncedPair();
    (order === 'before' ? b : a).network.isOnline = false;
    a.user.deleteRecord(tab);
    b.user.updateRecord(section, { body: 'edited' });
    await world.syncDevices();
    await reconnectDevices(world);
    expect(await a.user.readVisibleBodies()).toEqual(['edited']);
  });

  test('follows the unsent upsert, whose text survives when the delete is skipped', async () => {
    const { world, a, b, section } = await createSyncedPair();
    a.network.isOnline = false;
    a.user.updateRecord(section, { body: 'edited' });
    a.user.deleteRecord(section);
    b.user.updateRecord(section, { heading: 'Unseen' });
    await world.syncDevices();
    await reconnectDevices(world);
    expect(b.user.listVisible().sections).toMatchObject([{ heading: 'Unseen', body: 'edited' }]);
  });

  test('cancels an unsent restore, which would restore the ancestors too', async () => {
    const { world, a, b, tab, note } = await createSyncedPair();
    a.user.deleteRecord(note);
    await world.syncDevices();
    a.network.isOnline = false;
    a.user.restoreRecord(note);
    a.user.deleteRecord(note);
    b.user.deleteRecord(tab);
    await world.syncDevices();
    await reconnectDevices(world);
    expect(a.user.listTabNames()).toEqual([]);
  });

  test('made between two pages of a pull does not count the first page as seen', async () => {
    const { world, a, b, tab } = await createSyncedPair();
    a.network.isOnline = false;
    const { note } = b.user.createNote(tab.id, 'unseen');
    await world.syncDevices();
    // A skipped purge moves the note behind its section without another upsert.
    b.queues.queuePurge('note', note);
    await world.syncDevices();
    world.account.pageSize = 1;
    Object.assign(a.network, {
      isOnline: true,
      beforeRequest: failRoute('pull', { passCount: 1 }),
    });
    a.engine!.syncNow();
    await world.scheduler.advanceTime(500);
    expect(await a.user.readVisibleBodies()).toEqual(['original']);
    a.user.deleteRecord(tab);
    await reconnectDevices(world);
    expect(await b.user.readVisibleBodies()).toContain('unseen');
  });

  test('does not count a pulled move as seen while a pending op hides it', async () => {
    const { world, a, b, note } = await createSyncedPair();
    const [left, right] = [a.user.createTab('Left'), a.user.createTab('Right')];
    await world.syncDevices();
    a.clockSkewMs = -60_000;
    actDuringPull(a, () => {
      a.user.updateRecord(note, { tabId: left.id });
      a.network.isOnline = false;
    });
    b.user.updateRecord(note, { tabId: right.id });
    await world.scheduler.advanceTime(1000);
    a.user.deleteRecord(right);
    await reconnectDevices(world);
    expect(await a.user.readVisibleBodies()).toEqual(['original']);
  });

  test('does not count a pulled body as seen while unsaved input hides it', async () => {
    const { world, a, b, section } = await createSyncedPair();
    // A composition continues while the pulled body is written, before the pull has ended.
    const unsubscribe = a.database.subscribe(() => {
      if (a.user.listRecords().sections[0]?.body !== 'unseen') return;
      unsubscribe();
      a.queues.setBaseBody(section.id, 'original');
      a.user.typeBody(section, 'original 日本');
      a.network.isOnline = false;
    });
    b.user.updateRecord(section, { body: 'unseen' });
    await world.scheduler.advanceTime(1000);
    a.database.flushInput();
    a.user.deleteRecord(section);
    await reconnectDevices(world);
    expect(await b.user.readVisibleBodies()).toEqual(['original 日本', 'unseen']);
  });

  test.each(['with', 'after'])(
    'of an empty-looking tab, sent %s a rejected move, keeps the note',
    async (order) => {
      const { world, a, b, tab, note } = await createSyncedPair();
      a.network.shouldCorruptOp = ({ entityId }) => entityId === note.id;
      a.user.updateRecord(note, { tabId: a.user.createTab('Target').id });
      if (order === 'after') await world.syncDevices();
      a.user.deleteRecord(tab);
      a.user.deleteForever(tab);
      await world.syncDevices();
      await retryRejectedOps(a);
      expect(await b.user.readVisibleBodies()).toEqual(['original']);
    },
  );

  test('that is pulled never hides the note in which the user is typing', async () => {
    const { world, a, b, tab, section } = await createSyncedPair();
    a.user.typeBody(section, 'typing');
    const visibleCounts = new Set<number>();
    a.database.subscribe(() => visibleCounts.add(a.user.listVisible().sections.length));
    b.user.deleteRecord(tab);
    await reconnectDevices(world);
    expect([...visibleCounts]).toEqual([1]);
    expect(await b.user.readVisibleBodies()).toEqual(['typing']);
  });

  test('from a device with a slow clock is still kept for 30 days', async () => {
    const { world, a, b, tab } = await createSyncedPair();
    a.clockSkewMs = -365 * DAY_MS;
    a.user.deleteRecord(tab);
    await world.syncDevices();
    await skipDays(world, 29);
    b.user.restoreRecord(tab);
    await reconnectDevices(world);
    expect(await a.user.readVisibleBodies()).toEqual(['original']);
  });
});

describe('"Delete forever"', () => {
  test('follows the delete and removes the text and files everywhere', async () => {
    const { world, a, b, tab, note } = await createSyncedPair();
    a.user.attachFile(note.id, 'content');
    await world.syncDevices();
    a.user.deleteRecord(tab);
    a.user.deleteForever(tab);
    expect([...a.queues.purgingIds.getState()]).toEqual([tab.id]);
    await reconnectDevices(world);
    const { records, files } = world.account.getData();
    expect(JSON.stringify([...records, ...a.storage.entries, ...b.storage.entries])).not.toContain(
      'original',
    );
    expect(files.size).toBe(0);
  });

  test.each(['signed in', 'signed out'])('is skipped with its delete when %s', async (state) => {
    const { world, a, b, tab, note } = await createSyncedPair();
    a.network.isOnline = false;
    if (state === 'signed out') a.signOut();
    a.user.deleteRecord(tab);
    a.user.deleteForever(tab);
    b.user.createSection(note.id, 'unseen');
    await world.syncDevices();
    a.signIn();
    await reconnectDevices(world);
    expect(await a.user.readVisibleBodies()).toEqual(['original', 'unseen']);
    expect(a.queues.purgingIds.getState().size).toBe(0);
  });
});

describe('a tombstone', () => {
  async function purgeTabWhileOffline() {
    const pair = await createSyncedPair();
    pair.b.network.isOnline = false;
    pair.a.user.deleteRecord(pair.tab);
    await pair.world.syncDevices();
    await skipDays(pair.world, 31);
    return pair;
  }

  test('of a tab leaves a note that was moved out on a later page', async () => {
    const { world, a, b, tab, note } = await createSyncedPair();
    b.network.isOnline = false;
    a.user.updateRecord(note, { tabId: a.user.createTab('Target').id });
    a.user.deleteRecord(tab);
    a.user.deleteForever(tab);
    await world.syncDevices();
    a.user.updateRecord(note, { title: 'Edited after the purge' });
    await world.syncDevices();
    world.account.pageSize = 1;
    await reconnectDevices(world);
    expect(await b.user.readVisibleBodies()).toEqual(['original']);
  });

  test('of a tab gives way to a new note, in a tab named "Recovered"', async () => {
    const { world, a, b, tab } = await purgeTabWhileOffline();
    b.user.createNote(tab.id, 'new note');
    await reconnectDevices(world);
    expect(a.user.listVisible().tabs).toMatchObject([{ id: tab.id, name: 'Recovered' }]);
    expect(await a.user.readVisibleBodies()).toEqual(['new note']);
  });

  test('of a tab that was renamed and given a new note yields the renamed tab', async () => {
    const { world, a, b, tab } = await purgeTabWhileOffline();
    b.user.updateRecord(tab, { name: 'Renamed' });
    b.user.createNote(tab.id, 'new note');
    await reconnectDevices(world);
    expect(a.user.listTabNames()).toEqual(['Renamed']);
  });

  test('of a note removes its sections, and unsent text moves to "Recovered"', async () => {
    const { world, a, b, note, section } = await purgeTabWhileOffline();
    b.user.updateRecord(section, { body: 'edited' });
    b.user.createSection(note.id, 'added');
    b.user.attachFile(note.id, 'content');
    await reconnectDevices(world);
    const { notes, attachments } = a.user.listVisible();
    expect(a.user.listTabNames()).toEqual(['Recovered']);
    expect(await a.user.readVisibleBodies()).toEqual(['edited', 'added']);
    expect(notes[0].id).not.toBe(note.id);
    expect(a.files.get(attachments[0].id)).toBe('content');
  });
});
