import { DEFAULT_TAB_NAME } from './support/device';
import { createSyncedPair, reconnectDevices } from './support/scenario';
import { World } from './support/world';

describe('the first sign-in', () => {
  test('is the first time that a device queues anything', async () => {
    const world = new World();
    const { user, storage } = await world.addDevice();
    user.createNote(user.createTab('Local').id, 'private');
    await world.scheduler.advanceTime(100);
    expect([...storage.entries.keys()].filter((key) => key.includes('sync'))).toEqual([]);
  });

  test('keeps both sets of tabs and gives a duplicate name a suffix', async () => {
    const { world, a } = await createSyncedPair();
    const longName = `${'x'.repeat(30)}👩‍👩‍👧12345`;
    for (const name of ['Work (phone)', longName]) a.user.createTab(name);
    await world.syncDevices();
    const device = await world.addDevice();
    for (const name of ['Work', longName, 'Own', 'Own']) device.user.createTab(name);
    device.signIn();
    await reconnectDevices(world);
    expect(a.user.listTabNames()).toEqual([
      'Own',
      'Own',
      'Work',
      'Work (phone 2)',
      'Work (phone)',
      `${'x'.repeat(30)} (phone)`,
      longName,
    ]);
  });

  test('uploads no unmodified default tab, and removes it when another tab arrives', async () => {
    const world = new World();
    const [a, b] = [await world.addDevice(), await world.addDevice()];
    const [tab] = [a, b].map(({ user }) => user.createTab(DEFAULT_TAB_NAME));
    for (const device of [a, b]) device.signIn();
    await world.syncDevices();
    expect(world.account.getData().records.size).toBe(0);
    a.user.createNote(tab.id, 'first');
    await reconnectDevices(world);
    expect(b.user.listVisible().tabs).toMatchObject([{ id: tab.id }]);
  });

  test('leaves deleted notes deleted', async () => {
    const { world, a } = await createSyncedPair();
    const device = await world.addDevice();
    device.user.deleteRecord(
      device.user.createNote(device.user.createTab('Own').id, 'deleted').note,
    );
    device.signIn();
    await reconnectDevices(world);
    expect(await a.user.readVisibleBodies()).toEqual(['original']);
  });

  test('resumes without duplicates after a crash at any moment', async () => {
    for (let crashDelayMs = 0; crashDelayMs < 90; crashDelayMs += 1) {
      const { world, a } = await createSyncedPair();
      const device = await world.addDevice();
      device.user.createNote(device.user.createTab('Work').id, 'local');
      await world.scheduler.advanceTime(10);
      device.signIn();
      await world.scheduler.advanceTime(crashDelayMs);
      await device.restart();
      await reconnectDevices(world);
      expect(a.user.listTabNames()).toEqual(['Work', 'Work (phone)']);
      expect(await a.user.readVisibleBodies()).toEqual(['original', 'local']);
    }
  });

  test('of a phone set up from the backup of a never-synced phone keeps both edits', async () => {
    const world = new World();
    const a = await world.addDevice();
    const tab = a.user.createTab('Work');
    const { section } = a.user.createNote(tab.id, 'original');
    await world.scheduler.advanceTime(100);
    const clone = await world.addDevice(a);
    await clone.user.readRecords();
    clone.user.updateRecord(section, { body: 'from the clone' });
    clone.user.createNote(tab.id, 'only on the clone');
    a.user.updateRecord(section, { body: 'from the original' });
    a.signIn();
    await world.syncDevices();
    world.account.pageSize = 1;
    clone.signIn();
    await reconnectDevices(world);
    expect((await a.user.readVisibleBodies()).sort()).toEqual([
      'from the clone',
      'from the original',
      'only on the clone',
    ]);
  });

  test('of such a phone recovers its text from a tab that the other has purged', async () => {
    const world = new World();
    const a = await world.addDevice();
    const tab = a.user.createTab('Work');
    const { section } = a.user.createNote(tab.id, 'original');
    await world.scheduler.advanceTime(100);
    const clone = await world.addDevice(a);
    await clone.user.readRecords();
    clone.user.updateRecord(section, { body: 'edited' });
    clone.user.createNote(tab.id, 'new');
    a.signIn();
    await world.syncDevices();
    a.user.deleteRecord(tab);
    a.user.deleteForever(tab);
    await world.syncDevices();
    world.account.pageSize = 1;
    clone.signIn();
    await reconnectDevices(world);
    expect((await a.user.readVisibleBodies()).sort()).toEqual(['edited', 'new']);
  });
});

describe('signing in to another account', () => {
  async function switchAccount() {
    const pair = await createSyncedPair();
    pair.a.user.attachFile(pair.note.id, 'content');
    pair.a.user.updateRecord(pair.tab, { templateNoteId: pair.note.id });
    await pair.world.syncDevices();
    const otherAccount = pair.world.createAccount();
    pair.a.signIn(otherAccount);
    await pair.world.syncDevices();
    return { ...pair, otherAccount };
  }

  test("sends it nothing of the first account's, whose edits wait for that account", async () => {
    const { world, a, b, section, otherAccount } = await switchAccount();
    a.engine!.answerForeignTabs(false);
    a.user.updateRecord(section, { body: 'edited meanwhile' });
    await world.syncDevices();
    expect(otherAccount.getData().records.size).toBe(0);
    a.signIn();
    await reconnectDevices(world);
    expect(await b.user.readVisibleBodies()).toEqual(['edited meanwhile']);
  });

  test('uploads the confirmed tabs once, under new ids, whenever the app crashes', async () => {
    for (let crashDelayMs = 2; crashDelayMs < 30; crashDelayMs += 1) {
      const { world, a, b, otherAccount } = await switchAccount();
      a.engine!.answerForeignTabs(true);
      await world.scheduler.advanceTime(crashDelayMs);
      await a.restart();
      await reconnectDevices(world);
      const { records, files } = otherAccount.getData();
      const { tabs, notes } = a.user.listVisible();
      expect([...records.keys()].map((id) => world.account.getData().records.has(id))).toEqual(
        Array(4).fill(false),
      );
      expect([...files.values()]).toEqual(['content']);
      expect(tabs).toMatchObject([{ name: 'Work', templateNoteId: notes[0].id }]);
      for (const { user } of [a, b]) expect(await user.readVisibleBodies()).toEqual(['original']);
    }
  });

  test('moves a note to that account when the user moves it into one of its tabs', async () => {
    const { world, a, b, note, section, otherAccount } = await switchAccount();
    a.user.updateRecord(note, { tabId: a.user.createTab('Other').id });
    a.user.updateRecord(section, { body: 'for the other account' });
    await reconnectDevices(world);
    expect(otherAccount.getData().records.size).toBe(4);
    a.signIn();
    await world.syncDevices();
    expect(await a.user.readVisibleBodies()).toEqual(['for the other account']);
    expect(await b.user.readVisibleBodies()).toEqual([]);
  });
});

test('removing the queue of a deleted account keeps its notes', async () => {
  const { world, a, section } = await createSyncedPair();
  a.signOut();
  a.user.updateRecord(section, { body: 'queued' });
  await world.scheduler.waitFor(a.queues.removeQueue(world.account.userId));
  a.user.updateRecord(section, { body: 'local' });
  await world.scheduler.advanceTime(100);
  expect([...a.storage.entries.keys()].filter((key) => key.includes('sync:'))).toEqual([]);
  expect(await a.user.readVisibleBodies()).toEqual(['local']);
});

describe('after the server is restored from a backup', () => {
  test('devices upload the records and files that it lacks', async () => {
    const { world, a, tab } = await createSyncedPair();
    const restoreBackup = world.account.createBackup();
    a.user.attachFile(a.user.createNote(tab.id, 'after the backup').note.id, 'content');
    await world.syncDevices();
    restoreBackup();
    (await world.addDevice()).signIn();
    await reconnectDevices(world);
    expect(await world.devices[2].user.readVisibleBodies()).toEqual([
      'original',
      'after the backup',
    ]);
    expect([...world.account.getData().files.values()]).toEqual(['content']);
  });

  test('no queued delete removes text that its device never saw', async () => {
    const { world, a, b, tab } = await createSyncedPair();
    a.network.isOnline = false;
    const { note } = b.user.createNote(tab.id, 'never in that tab on A');
    await world.syncDevices();
    const restoreBackup = world.account.createBackup();
    b.user.deleteRecord(note);
    b.user.deleteForever(note);
    await world.syncDevices();
    await reconnectDevices(world);
    a.signOut();
    b.signOut();
    a.user.deleteRecord(tab);
    restoreBackup();
    a.signIn();
    await world.syncDevices();
    expect(await a.user.readVisibleBodies()).toContain('never in that tab on A');
  });

  test('no queued base hash makes the server skip an edit', async () => {
    const { world, a, b, section } = await createSyncedPair();
    b.signOut();
    const restoreBackup = world.account.createBackup();
    a.user.updateRecord(section, { body: 'after the backup' });
    await world.syncDevices();
    a.signOut();
    for (const body of ['typed', 'after the backup']) a.user.updateRecord(section, { body });
    restoreBackup();
    for (const device of [a, b]) device.signIn();
    await reconnectDevices(world);
    expect(await b.user.readVisibleBodies()).toEqual(['after the backup', 'original']);
  });
});
