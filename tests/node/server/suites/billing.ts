import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { Webhook } from 'standardwebhooks';

import { TRIAL_DURATION_MS } from '../../../../contract/entitlement';
import { DAY_MS } from '../../../../contract/limits';
import { createAddress, expectError } from '../support';

async function checkEntitlement(device) {
  const { customerSecret } = device;
  return (await device.sendRequest('POST', '/billing/entitlement', { customerSecret })).body;
}

const getEntitlement = async (device) => (await checkEntitlement(device)).entitlement;
const pullPage = (device) => device.sendRequest('GET', '/sync/pull');

export function describeBilling(stack) {
  function signEvent(event, { secret = stack.variables.STORE_WEBHOOK_SECRET, ageMs = 0 } = {}) {
    const body = Buffer.from(JSON.stringify(event));
    const sentAt = new Date(Date.now() - ageMs);
    const headers = {
      'webhook-id': 'message',
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign('message', sentAt, body),
    };
    return { body, headers };
  }

  const postEvent = ({ body, headers }) =>
    stack.createDevice().sendRequest('POST', '/billing/events', body, headers);

  const createEvent = ({ customerId }, fields = {}) => ({
    type: 'purchased',
    product: 'proLocal',
    purchaseId: randomUUID(),
    customerId,
    occurredAt: 1,
    ...fields,
  });

  test.each([
    [3, 3],
    [400, 14],
  ])(
    'a trial that is requested to end in %d days lasts %d',
    async (requestedDays, expectedDays) => {
      const { checkedAt: now } = await getEntitlement((await stack.createAccount()).device);
      const device = stack.createDevice();
      const body = { customerSecret: device.customerSecret, endsAt: now + requestedDays * DAY_MS };
      await device.sendRequest('POST', '/billing/trial', body);
      expect(((await getEntitlement(device)).trialEndsAt - now) / DAY_MS).toBeCloseTo(expectedDays);
    },
  );

  test('a customer gets one trial of 14 days, also under concurrent requests', async () => {
    const device = stack.createDevice();
    expect(await getEntitlement(device)).toBeNull();
    const requestTrial = () =>
      device.sendRequest('POST', '/billing/trial', { customerSecret: device.customerSecret });
    const responses = await Promise.all([requestTrial(), requestTrial(), requestTrial()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const { entitlement } = responses.find(({ status }) => status === 200).body;
    expect(entitlement.trialEndsAt - entitlement.checkedAt).toBe(14 * DAY_MS);

    await stack.advanceClock(TRIAL_DURATION_MS);
    expect(await getEntitlement(device)).toMatchObject({ plan: 'free', state: 'expired' });
    expectError(await requestTrial(), 'trial_used');
  });

  test('an account syncs on one trial only', async () => {
    const { email, device } = await stack.createAccount();
    await stack.advanceClock(TRIAL_DURATION_MS);
    expectError(await device.refreshSession(), 'plan_required');

    const reinstalledDevice = stack.createDevice();
    await reinstalledDevice.startTrial();
    expectError(await reinstalledDevice.signIn(email), 'plan_required');
    await stack.store.runAction('subscribe', reinstalledDevice.customerId);
    expect((await reinstalledDevice.signIn(email)).status).toBe(200);
  });

  test('a client cannot claim a plan', async () => {
    const subscriber = stack.createDevice();
    const entitlement = await stack.store.runAction('subscribe', subscriber.customerId);
    const claims = { ...entitlement, entitlement, customerId: subscriber.customerId };
    const device = stack.createDevice();
    await stack.store.runAction('buyProLocal', device.customerId);
    expectError(await device.signIn(createAddress(), claims), 'plan_required');
    expectError(
      await device.signIn(createAddress(), { customerSecret: subscriber.customerId }),
      'plan_required',
    );
  });

  test('an unsigned, wrongly signed, altered or stale event changes nothing', async () => {
    const device = stack.createDevice();
    const event = createEvent(device);
    for (const request of [
      { ...signEvent(event), headers: {} },
      signEvent(event, { secret: `whsec_${'B'.repeat(32)}` }),
      { ...signEvent(event), headers: signEvent({ ...event, occurredAt: 2 }).headers },
      signEvent(event, { ageMs: 10 * 60 * 1000 }),
    ]) {
      expectError(await postEvent(request), 'invalid_signature');
    }
    expect(await getEntitlement(device)).toBeNull();
  });

  test('neither a replayed purchase nor a restore undoes a refund', async () => {
    const device = stack.createDevice();
    const event = createEvent(device);
    const purchase = signEvent(event);
    await postEvent(purchase);
    await postEvent(signEvent({ ...event, type: 'expired', occurredAt: 2 }));
    expect(await checkEntitlement(device)).toMatchObject({
      entitlement: { plan: 'proLocal' },
      isProLocalRefunded: false,
    });

    await postEvent(signEvent({ ...event, type: 'refunded', occurredAt: 3 }));
    expect((await postEvent(purchase)).status).toBe(204);
    await postEvent(signEvent({ ...event, type: 'restored', occurredAt: 4 }));
    expect(await checkEntitlement(device)).toMatchObject({
      entitlement: { plan: 'free' },
      isProLocalRefunded: true,
    });
  });

  test('the latest event decides, in any order and with repeats', async () => {
    const history = [
      { type: 'purchased', occurredAt: 10, renewsAt: 20 },
      { type: 'grace', occurredAt: 21, renewsAt: 20 },
      { type: 'expired', occurredAt: 25, renewsAt: 20 },
      { type: 'renewed', occurredAt: 30, renewsAt: 40 },
      { type: 'refunded', occurredAt: 30, renewsAt: 40 },
    ];
    const deliveries = fc.array(fc.nat(history.length - 1), { minLength: 2, maxLength: 6 });
    const property = fc.asyncProperty(deliveries, async (indexes) => {
      const device = stack.createDevice();
      const event = createEvent(device, { product: 'proEverywhere' });
      await Promise.all(
        indexes.map((index) => postEvent(signEvent({ ...event, ...history[index] }))),
      );
      const { type, renewsAt } = history[Math.max(...indexes)];
      expect((await getEntitlement(device)).purchases.subscription).toEqual({
        renewsAt,
        hasEnded: type === 'expired' || type === 'refunded',
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  test('a subscription syncs through 16 days of grace, then falls back to Pro Local', async () => {
    const { device } = await stack.createAccount('subscription');
    await stack.store.runAction('buyProLocal', device.customerId);
    await stack.store.runAction('enterGrace', device.customerId);
    await stack.advanceClock(16 * DAY_MS - 5 * 60_000);
    expect((await device.refreshSession()).body.entitlement.state).toBe('grace');
    expect((await pullPage(device)).status).toBe(200);

    await stack.advanceClock(5 * 60_000);
    expectError(await pullPage(device), 'plan_required');
    expect(await getEntitlement(device)).toMatchObject({ plan: 'proLocal', state: 'active' });
  });

  test('a subscription bought while signed in serves the account; Pro Local does not', async () => {
    const { device, email } = await stack.createAccount();
    const desktop = stack.createDevice();
    await desktop.signIn(email);
    await stack.store.runAction('subscribe', desktop.customerId);
    await stack.store.runAction('buyProLocal', desktop.customerId);
    expect(await getEntitlement(device)).toMatchObject({
      state: 'active',
      purchases: { ownsProLocal: false },
    });
  });

  test('a subscription serves one account at a time, also after a restore', async () => {
    const first = await stack.createAccount('subscription');
    const newPhone = stack.createDevice();
    await stack.store.restorePurchases(newPhone.customerId, first.device.customerId);
    const { token } = await newPhone.requestEmail(createAddress());
    const verifyLink = (fields) =>
      newPhone.requestSession('/auth/magic-link/verify', { token, ...fields });

    expectError(await verifyLink({}), 'subscription_in_use');
    expect((await pullPage(first.device)).status).toBe(200);
    expect((await verifyLink({ moveSubscription: true })).status).toBe(200);
    expectError(await pullPage(first.device), 'plan_required');
  });
}
