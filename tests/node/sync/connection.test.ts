import { createSyncedPair, failRoute, reconnectDevices } from './support/scenario';

describe('retries', () => {
  test.each([0, 408, 429, 500, 503])('status %i backs off from 5 s to 5 min', async (status) => {
    const { world, a, section } = await createSyncedPair();
    const attemptTimes: number[] = [];
    a.network.beforeRequest = (route) => {
      if (route === 'push') attemptTimes.push(world.getCurrentTime());
      failRoute('push', { status })(route);
    };
    for (let minute = 0; minute < 16; minute += 1) {
      a.user.updateRecord(section, { body: `minute ${minute}` });
      await world.scheduler.advanceTime(60_000);
    }
    const delays = attemptTimes
      .slice(1)
      .map((time, index) => Math.round((time - attemptTimes[index]) / 1000));
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
    expect(a.status.getState()).toMatchObject({
      status: 'offline',
      pendingCount: 1,
      failedOps: [],
    });
  });

  test.each(['syncNow', 'setForeground'] as const)('%s skips the backoff', async (method) => {
    const { world, a, b, section } = await createSyncedPair();
    a.network.isOnline = false;
    a.user.updateRecord(section, { body: 'edited' });
    await world.scheduler.advanceTime(400_000);
    a.network.isOnline = true;
    a.engine![method](true);
    await world.scheduler.advanceTime(200);
    expect(await b.user.readVisibleBodies()).toEqual(['edited']);
  });

  test('a batch that the server refuses whole fails visibly and blocks nothing', async () => {
    const { world, a, b, note, section } = await createSyncedPair();
    a.network.beforeRequest = failRoute('push', { status: 413 });
    a.user.updateRecord(section, { body: 'refused' });
    await world.syncDevices();
    a.network.beforeRequest = () => {};
    a.user.createSection(note.id, 'later');
    await world.syncDevices();
    expect(a.status.getState().failedOps).toHaveLength(1);
    expect(await b.user.readVisibleBodies()).toEqual(['original', 'later']);
  });
});

describe('live updates', () => {
  test('an edit costs its device one push and one pull, and other devices send nothing', async () => {
    const { world, a, b, section } = await createSyncedPair();
    const routes: string[] = [];
    for (const { network } of [a, b]) network.beforeRequest = (route) => routes.push(route);
    a.user.updateRecord(section, { body: 'edited' });
    await world.scheduler.advanceTime(100);
    expect(await b.user.readVisibleBodies()).toEqual(['edited']);
    await world.scheduler.advanceTime(600_000);
    expect(routes.filter((route) => route !== 'events')).toEqual(['push', 'pull']);
    expect(world.getCurrentTime() - b.status.getState().lastSyncedAt!).toBeLessThan(30_000);
  });

  test('a device that has missed an event pulls, and skips no record', async () => {
    const { world, a, b, note, section } = await createSyncedPair();
    b.network.beforeRequest = (route) => route === 'events' && world.scheduler.sleep(3000);
    a.user.updateRecord(section, { body: 'delayed' });
    await world.scheduler.advanceTime(100);
    b.network.beforeRequest = () => {};
    a.user.createSection(note.id, 'later');
    await world.scheduler.advanceTime(100);
    expect(await b.user.readVisibleBodies()).toEqual(['delayed', 'later']);
  });

  test('without the socket a device polls every 5 s, but only in the foreground', async () => {
    const { world, a, b, section } = await createSyncedPair();
    b.network.beforeRequest = failRoute('events');
    a.user.updateRecord(section, { body: 'polled' });
    await world.scheduler.advanceTime(5100);
    expect(await b.user.readVisibleBodies()).toEqual(['polled']);
    b.engine!.setForeground(false);
    a.user.updateRecord(section, { body: 'not polled' });
    await world.scheduler.advanceTime(600_000);
    expect(await b.user.readVisibleBodies()).toEqual(['polled']);
  });

  test('a stopped engine sends nothing', async () => {
    const { world, a, note, section } = await createSyncedPair();
    a.network.beforeRequest = jest.fn();
    a.user.attachFile(note.id, 'content');
    a.signOut();
    a.user.updateRecord(section, { body: 'private' });
    await world.scheduler.advanceTime(600_000);
    expect(a.network.beforeRequest).not.toHaveBeenCalled();
    expect(a.status.getState().status).toBe('off');
  });
});

describe('files', () => {
  test('a slow upload shows progress and does not delay text', async () => {
    const { world, a, b, note, section } = await createSyncedPair();
    a.network.beforeRequest = (route) => route === 'upload' && world.scheduler.sleep(60_000);
    const { id } = a.user.attachFile(note.id, 'content');
    await world.scheduler.advanceTime(200);
    a.user.updateRecord(section, { body: 'edited' });
    await world.scheduler.advanceTime(200);
    expect(await b.user.readVisibleBodies()).toEqual(['edited']);
    expect(a.status.getState()).toMatchObject({
      pendingCount: 1,
      transfers: { [id]: { progress: 0.5 } },
    });
    await reconnectDevices(world);
    expect(b.files.get(id)).toBe('content');
  });

  test('an upload over the quota is marked failed and waits for Retry', async () => {
    const { world, a, b, note } = await createSyncedPair();
    a.network.beforeRequest = failRoute('upload', { status: 413, code: 'quota_exceeded' });
    const { id } = a.user.attachFile(note.id, 'content');
    await world.syncDevices();
    a.network.beforeRequest = () => {};
    await world.scheduler.advanceTime(600_000);
    expect(a.user.listVisible().attachments).toMatchObject([{ uploadState: 'failed' }]);
    expect(a.status.getState().transfers[id]).toMatchObject({ failure: 'quota_exceeded' });
    a.engine!.retryFailed();
    await reconnectDevices(world);
    expect(b.files.get(id)).toBe('content');
  });

  test('an interrupted upload is retried automatically', async () => {
    const { world, a, b, note } = await createSyncedPair();
    a.network.beforeRequest = failRoute('upload', { status: 503 });
    const { id } = a.user.attachFile(note.id, 'content');
    await world.scheduler.advanceTime(1000);
    a.network.beforeRequest = () => {};
    await world.scheduler.advanceTime(5000);
    expect(b.files.get(id)).toBe('content');
  });

  test('a file that is missing after a restore of the phone is downloaded again', async () => {
    const { world, a, note } = await createSyncedPair();
    const { id } = a.user.attachFile(note.id, 'content');
    await world.syncDevices();
    a.files.clear();
    await a.restart();
    await reconnectDevices(world);
    expect(a.files.get(id)).toBe('content');
  });

  test("the open note's files are downloaded first", async () => {
    const { world, a, b, tab, note } = await createSyncedPair();
    b.network.isOnline = false;
    a.user.attachFile(note.id, 'closed');
    b.openNoteId = a.user.createNote(tab.id, '').note.id;
    a.user.attachFile(b.openNoteId, 'open');
    await world.syncDevices();
    await reconnectDevices(world);
    expect([...b.files.values()]).toEqual(['open', 'closed']);
  });
});
