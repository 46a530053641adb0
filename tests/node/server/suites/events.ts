import { TRIAL_DURATION_MS } from '../../../../contract/entitlement';
import { EVENTS_CLOSE_CODES } from '../../../../contract/sync-protocol';
import { createEditOp, createNoteOps } from '../../../../dev/server/test-ops';
import { openEventSocket, waitUntil } from '../support';

const { unauthorized, planRequired, tokenExpired } = EVENTS_CLOSE_CODES;

export function describeEvents(stack) {
  test("a socket receives its own account's versions and no other's", async () => {
    const { device } = await stack.createAccount();
    const { device: otherDevice } = await stack.createAccount();
    const events = await openEventSocket(device);
    await otherDevice.pushOps(createNoteOps());
    await device.pushOps(createNoteOps());
    const { syncVersion } = (await device.pullRecords()).at(-1);
    await waitUntil(() => events.versions.includes(syncVersion));
    expect([...new Set(events.versions)]).toEqual([0, syncVersion]);
  });

  test('an event carries the records of a small push, exactly as a pull returns them', async () => {
    const { device } = await stack.createAccount();
    const events = await openEventSocket(device);
    const ops = createNoteOps('base');
    await device.pushOps([...ops, ...createNoteOps('x'.repeat(8000))]);
    const since = (await device.pullRecords()).at(-1).syncVersion;
    const edit = createEditOp(ops[2], { body: 'a\0 \ud800' });
    const renames = [
      createEditOp(ops[0], { name: 'Tab' }),
      createEditOp(edit, { heading: 'Goal' }),
    ];
    await device.pushOps([edit, ...renames]);
    await waitUntil(() => events.changes.length > 0);
    expect(events.changes).toEqual([{ since, records: await device.pullRecords(since) }]);
  });

  test.each([
    ['{"accessToken":"unknown"}', unauthorized],
    ['not JSON', unauthorized],
    ['x'.repeat(3000), 1009],
  ])('invalid first message %# closes the socket', async (message, closeCode) => {
    const events = await openEventSocket(stack.createDevice(), message);
    expect(events).toMatchObject({ versions: [], closeCode });
  });

  test.each([
    ['the end of the trial', planRequired, 'trial', () => stack.advanceClock(TRIAL_DURATION_MS)],
    ['the expiry of its token', tokenExpired, 'trial', () => stack.advanceClock(15 * 60_000)],
    [
      'a refund',
      planRequired,
      'subscription',
      (device) => stack.store.runAction('refund', device.customerId),
    ],
    [
      'signing out',
      unauthorized,
      'trial',
      (device) => device.sendRequest('POST', '/auth/signout', device.session),
    ],
    [
      'account deletion',
      unauthorized,
      'trial',
      (device) => device.sendRequest('DELETE', '/account'),
    ],
  ])('%s closes an open socket with %d', async (_cause, closeCode, plan, endAccess) => {
    const { device } = await stack.createAccount(plan);
    const events = await openEventSocket(device);
    expect(events.closeCode).toBeUndefined();
    await endAccess(device);
    expect(await waitUntil(() => events.closeCode)).toBe(closeCode);
    expect((await openEventSocket(device)).versions).toEqual([]);
  });
}
