import { DAY_MS } from '../../../contract/limits';
import {
  createSyncedPair,
  failRoute,
  reconnectDevices,
  retryRejectedOps,
  skipDays,
} from './support/scenario';

test('regression 13: a rejected op keeps its text and blocks none of the ten after it', async () => {
  const { world, a, b, note, section } = await createSyncedPair();
  a.network.shouldCorruptOp = ({ entityId }) => entityId === section.id;
  a.user.updateRecord(section, { body: 'rejected' });
  const bodies = Array.from({ length: 10 }, (_, index) => `valid ${index}`);
  for (const body of bodies) a.user.createSection(note.id, body);
  await world.syncDevices();
  await a.restart();
  await world.syncDevices();

  expect(await b.user.readVisibleBodies()).toEqual(['original', ...bodies]);
  expect(await a.user.readVisibleBodies()).toEqual(['rejected', ...bodies]);
  expect(a.status.getState()).toMatchObject({
    pendingCount: 0,
    failedOps: [{ entityId: section.id, failureCode: 'invalid_op' }],
  });
  await retryRejectedOps(a);
  expect(await b.user.readVisibleBodies()).toEqual(['rejected', ...bodies]);
});

test('regression 14: an edit made after seeing one from a clock a day ahead wins', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.clockSkewMs = DAY_MS;
  a.user.updateRecord(section, { heading: 'A', body: 'from A' });
  await world.syncDevices();
  b.user.updateRecord(section, { heading: 'B', body: 'from B' });
  await reconnectDevices(world);
  expect(a.user.listVisible().sections).toMatchObject([{ heading: 'B', body: 'from B' }]);
});

test("regression 15: Monday's offline edit reaches a device that pulled on Thursday", async () => {
  const { world, a, b, tab, section } = await createSyncedPair();
  a.network.isOnline = false;
  a.user.updateRecord(section, { body: 'Monday' });
  await skipDays(world, 3);
  b.user.updateRecord(tab, { name: 'Thursday' });
  await world.syncDevices();
  await skipDays(world, 1);
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual(['Monday']);
});

test('regression 16: a tab deleted 40 days ago leaves the returning device and stays gone', async () => {
  const { world, a, b, tab } = await createSyncedPair();
  b.network.isOnline = false;
  a.user.deleteRecord(tab);
  await world.syncDevices();
  await skipDays(world, 40);
  await reconnectDevices(world);
  for (const { user } of [a, b]) {
    expect(await user.readRecords()).toEqual({
      tabs: [],
      notes: [],
      sections: [],
      attachments: [],
    });
  }
});

test('regression 17: typing on after a lost push response makes no conflict copy', async () => {
  const { world, a, b, section } = await createSyncedPair();
  a.network.beforeResponse = failRoute('push');
  for (const body of ['one', 'one two', 'one two three']) {
    a.user.updateRecord(section, { body });
    await world.scheduler.advanceTime(6000);
  }
  await a.restart();
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual(['one two three']);
});

test('regression 18: typing while every response takes 3 s loses and reverts nothing', async () => {
  const { world, a, b, tab, section } = await createSyncedPair();
  a.network.getLatencyMs = () => 1500;
  b.user.updateRecord(tab, { name: 'Renamed' });
  let expectedBody = 'original';
  for (let keyIndex = 0; keyIndex < 200; keyIndex += 1) {
    expect(await a.user.readVisibleBodies()).toEqual([expectedBody]);
    a.user.typeBody(section, (expectedBody += keyIndex % 10));
    if (keyIndex % 10 === 9) a.database.flushInput();
    await world.scheduler.advanceTime(200);
  }
  expect(a.user.listTabNames()).toEqual(['Renamed']);
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual([expectedBody]);
});

test('regression 20: three changes waiting at sign-out upload after the next sign-in', async () => {
  const { world, a, b, note, section } = await createSyncedPair();
  a.network.isOnline = false;
  a.user.updateRecord(section, { body: 'one' });
  a.user.createSection(note.id, 'two');
  a.user.createSection(note.id, 'three');
  await world.scheduler.advanceTime(1000);
  expect(a.status.getState()).toMatchObject({ status: 'offline', pendingCount: 3 });
  a.signOut();
  await a.restart();
  a.signIn();
  await reconnectDevices(world);
  expect(await b.user.readVisibleBodies()).toEqual(['one', 'two', 'three']);
  expect(b.user.listTabNames()).toEqual(['Work']);
});
