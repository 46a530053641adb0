import { MAX_BODY_LENGTH } from '../../../contract/limits';
import { MAX_BATCH_BYTES } from '../../../contract/sync-protocol';
import {
  actDuringPull,
  createSyncedPair,
  reconnectDevices,
  retryRejectedOps,
} from './support/scenario';

test('edits of different fields both apply, and the later edit of one field wins', async () => {
  const { world, a, b, tab } = await createSyncedPair();
  a.network.isOnline = false;
  a.user.updateRecord(tab, { name: 'Earlier' });
  await world.scheduler.advanceTime(1000);
  b.user.updateRecord(tab, { name: 'Later' });
  await world.syncDevices();
  a.user.updateRecord(tab, { color: 3 });
  await reconnectDevices(world);
  expect(a.user.listVisible().tabs).toMatchObject([{ name: 'Later', color: 3 }]);
});

test('the earlier of two concurrent bodies becomes a conflict copy directly below', async () => {
  const { world, a, b, note, section } = await createSyncedPair();
  const next = a.user.createSection(note.id, 'next');
  a.user.updateRecord(next, { position: section.position + 1 });
  await world.syncDevices();
  a.network.isOnline = false;
  a.user.updateRecord(section, { body: 'earlier' });
  await world.scheduler.advanceTime(1000);
  b.user.updateRecord(section, { body: 'later' });
  await world.syncDevices();
  await reconnectDevices(world);
  expect(a.user.listVisible().sections).toMatchObject([
    { id: section.id, body: 'later' },
    { heading: 'Conflict copy', body: 'earlier', conflictOfSectionId: section.id },
    { body: 'next' },
  ]);
});

test.each([
  ['empty', ['']],
  ['typed and undone', ['typed', 'original']],
  ['equal to the winner', ['winner']],
])('a losing body that is %s makes no copy', async (_, bodies) => {
  const { world, a, b, section } = await createSyncedPair();
  a.network.isOnline = false;
  for (const body of bodies) a.user.updateRecord(section, { body });
  await world.scheduler.advanceTime(1000);
  b.user.updateRecord(section, { body: 'winner' });
  await world.syncDevices();
  await reconnectDevices(world);
  expect(await a.user.readVisibleBodies()).toEqual(['winner']);
});

test('two devices that keep typing in one section make a single copy', async () => {
  const { world, a, b, section } = await createSyncedPair();
  for (const { network } of [a, b]) network.getLatencyMs = () => 400;
  for (let saveIndex = 0; saveIndex < 20; saveIndex += 1) {
    a.user.updateRecord(section, { body: `A ${saveIndex}` });
    b.user.updateRecord(section, { body: `B ${saveIndex}` });
    await world.scheduler.advanceTime(500);
  }
  await reconnectDevices(world);
  expect((await a.user.readVisibleBodies()).sort()).toEqual(['A 19', 'B 19']);
});

test('unsaved input is queued before a pulled body is stored', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.user.typeBody(section, 'unsaved');
  b.user.updateRecord(section, { body: 'pulled' });
  await world.syncDevices();
  a.database.flushInput();
  await reconnectDevices(world);
  expect((await b.user.readVisibleBodies()).sort()).toEqual(['pulled', 'unsaved']);
});

test('unsent upserts keep the first base, also across runs in which the engine never started', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.signOut();
  for (const bodies of [['one', 'two'], ['three'], ['four']]) {
    await a.restart();
    await a.user.readRecords();
    for (const body of bodies) a.user.updateRecord(section, { body });
    await world.scheduler.waitFor(a.database.waitForWrites());
  }
  a.network.pushRequests = [];
  a.signIn();
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual(['four']);
  expect(a.network.pushRequests.flatMap(({ ops }) => ops)).toHaveLength(1);
});

test('an edit after a failed upsert keeps the base of the failed one', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.network.shouldCorruptOp = () => true;
  a.user.updateRecord(section, { body: 'rejected' });
  await world.syncDevices();
  a.user.updateRecord(section, { body: 'corrected' });
  await retryRejectedOps(a);
  expect(await b.user.readVisibleBodies()).toEqual(['corrected']);
});

test('an op that loses gives its record a new version, so its device pulls the winner', async () => {
  const { world, a, b, tab } = await createSyncedPair();
  a.clockSkewMs = -60_000;
  actDuringPull(a, () => a.user.updateRecord(tab, { name: 'Loser' }));
  b.user.updateRecord(tab, { name: 'Winner' });
  await world.scheduler.advanceTime(1000);
  await reconnectDevices(world);
  expect(a.user.listTabNames()).toEqual(['Winner']);
});

test('a cloned device takes a new device id when its batch sequence is used', async () => {
  const { world, a, b, note } = await createSyncedPair();
  const clone = await world.addDevice(a);
  clone.signIn();
  await clone.user.readRecords();
  a.user.createSection(note.id, 'from the original');
  await world.syncDevices();
  clone.user.createSection(note.id, 'from the clone');
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual([
    'original',
    'from the original',
    'from the clone',
  ]);
  expect(clone.deviceId).not.toBe(a.deviceId);
});

test.each([
  ['NUL', 'a\0b'],
  ['lone surrogates', '\uD800 \uDFFF \uDC00\uD800'],
  ['line ends and escapes', '\r\n\u2028\\u0000 \\55296; "'],
  ['the longest body of NULs', '\0'.repeat(MAX_BODY_LENGTH)],
  ['the longest body of emoji', '👩'.repeat(MAX_BODY_LENGTH)],
])('%s reaches the other device and serves as a base', async (_, body) => {
  const { world, a, b, section } = await createSyncedPair();
  a.user.updateRecord(section, { body, heading: body.slice(0, 9) });
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual([body]);
  b.user.updateRecord(section, { body: 'replaced' });
  await reconnectDevices(world);
  expect(await a.user.readVisibleBodies()).toEqual(['replaced']);
});

test('a large upload is split into batches of at most 1 MB, with progress on both devices', async () => {
  const { world, a, b } = await createSyncedPair();
  const progressValues = [a, b].map(({ status }) => {
    const values = new Set<number | null>();
    status.subscribe(({ progress }) => values.add(progress));
    return values;
  });
  b.network.isOnline = false;
  const tab = a.user.createTab('Large');
  for (let index = 0; index < 700; index += 1)
    a.user.createNote(tab.id, `${index}`.padEnd(1000, '語'));
  await world.syncDevices();
  await reconnectDevices(world);
  const sizes = a.network.pushRequests.map(({ ops }) => Buffer.byteLength(JSON.stringify(ops)));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_BATCH_BYTES + 1);
  expect(await b.user.readVisibleBodies()).toHaveLength(701);
  for (const values of progressValues) {
    expect([...values].some((value) => value !== null && value > 0 && value < 1)).toBe(true);
  }
});

test('a save writes as many keys with 500 changes waiting as with one', async () => {
  const { world, a, tab, section } = await createSyncedPair();
  a.signOut();
  async function countWrittenKeys(body: string) {
    await world.scheduler.waitFor(a.database.waitForWrites());
    a.storage.writtenKeys = [];
    a.user.updateRecord(section, { body });
    await world.scheduler.waitFor(a.database.waitForWrites());
    return a.storage.writtenKeys.length;
  }
  a.user.updateRecord(section, { body: 'first' });
  const expectedCount = await countWrittenKeys('second');
  for (let index = 0; index < 250; index += 1) a.user.createNote(tab.id, 'waiting');
  expect(await countWrittenKeys('third')).toBe(expectedCount);
});

test('a composition that held back a pulled body conflicts with it instead of replacing it', async () => {
  const { world, a, b, section } = await createSyncedPair();
  b.user.updateRecord(section, { body: 'pulled' });
  await world.syncDevices();
  a.queues.setBaseBody(section.id, 'original');
  a.user.updateRecord(section, { body: 'original 日本' });
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual(['original 日本', 'pulled']);
});

test('a section that storage has damaged is pulled again', async () => {
  const { world, a, section } = await createSyncedPair();
  a.storage.entries.set(`section:${section.id}`, '{"id":');
  await a.restart();
  await a.user.readRecords();
  await reconnectDevices(world);
  expect(await a.user.readVisibleBodies()).toEqual(['original']);
});
