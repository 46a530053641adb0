import { deriveEntitlement, NO_PURCHASES } from '../../../contract/entitlement';
import { DAY_MS } from '../../../contract/limits';
import { isCheckDue } from './checkSchedule';
import { describePlan } from './describePlan';
import { listPlanNotices } from './planNotices';
import { applyServerAnswer, combinePurchases } from './purchases';

const NOW = new Date(2027, 0, 7, 12).getTime();
const PRO_LOCAL = { ...NO_PURCHASES, ownsProLocal: true };

const addDays = (dayCount) => NOW + dayCount * DAY_MS;
const buildTrial = (daysLeft) => ({ ...NO_PURCHASES, trialEndsAt: addDays(daysLeft) });
const buildSubscription = (daysLeft, hasEnded = false) => ({
  ...NO_PURCHASES,
  subscription: { renewsAt: addDays(daysLeft), hasEnded },
});

describe('applyServerAnswer', () => {
  const trialAnswer = { entitlement: deriveEntitlement(buildTrial(14), NOW) };

  test('an unknown customer changes nothing', () => {
    const cached = { ...buildSubscription(30), ownsProLocal: true };
    expect(applyServerAnswer(cached, { entitlement: null }, NOW)).toEqual(cached);
  });

  test('only a refund revokes Pro Local', () => {
    expect(applyServerAnswer(PRO_LOCAL, trialAnswer, NOW).ownsProLocal).toBe(true);
    const refundAnswer = { ...trialAnswer, isProLocalRefunded: true };
    expect(applyServerAnswer(PRO_LOCAL, refundAnswer, NOW).ownsProLocal).toBe(false);
  });

  test('a device clock that is behind does not extend a trial', () => {
    const answer = { entitlement: deriveEntitlement(buildTrial(14), addDays(15)) };
    expect(deriveEntitlement(applyServerAnswer(buildTrial(14), answer, NOW), NOW).state).toBe(
      'expired',
    );
  });
});

test('combinePurchases takes the active subscription of the account, but never its Pro Local', () => {
  const account = { ...buildSubscription(30), ownsProLocal: true };
  expect(combinePurchases(buildSubscription(300, true), account)).toEqual(buildSubscription(30));
});

test.each([
  [NO_PURCHASES, 'Free', undefined, 'One tab on this phone. No time limit.'],
  [{ ...buildTrial(-1), ownsProLocal: true }, 'Pro Local', 'Active', 'No sign-in required.'],
  [buildTrial(9), 'Pro Everywhere', 'Trial', '9 days left · ends 16 January'],
  [buildTrial(1), 'Pro Everywhere', 'Trial', '1 day left · ends 8 January'],
  [buildTrial(0.1), 'Pro Everywhere', 'Trial', 'Ends today'],
  [buildSubscription(365), 'Pro Everywhere', 'Active', 'paid until 7 January 2028'],
  [buildSubscription(-1), 'Pro Everywhere', 'Payment due', 'works until 22 January'],
  [buildTrial(0), 'Free', 'Pro expired', 'Your trial has ended.'],
  [buildSubscription(-16), 'Free', 'Pro expired', 'Your subscription has ended.'],
])('describePlan %#', (purchases, name, badgeLabel, detail) => {
  const description = describePlan(deriveEntitlement(purchases, NOW), NOW);
  expect([description.name, description.badge?.label]).toEqual([name, badgeLabel]);
  expect(description.detail).toContain(detail);
});

test.each([
  ['Free', NO_PURCHASES, {}, []],
  ['Pro Local', PRO_LOCAL, {}, []],
  ['a new trial', buildTrial(14), {}, ['signIn']],
  ['a requested sign-out', buildTrial(14), { signOutReason: 'requested' }, []],
  ['a revoked session', NO_PURCHASES, { signOutReason: 'revoked' }, ['signedOut']],
  ['over three days of trial', buildTrial(3.01), { user: {} }, []],
  ['three days of trial', buildTrial(3), { user: {} }, ['ending']],
  ['a renewal tomorrow', buildSubscription(1), { user: {} }, []],
  ['three days of grace', buildSubscription(-13), { user: {} }, ['ending']],
  ['an ended trial', buildTrial(0), { signOutReason: 'planEnded' }, ['ended']],
  ['a new plan after a lapse', buildSubscription(365), { signOutReason: 'planEnded' }, ['signIn']],
])('listPlanNotices for %s', (_name, purchases, session, expected) => {
  const entitlement = deriveEntitlement(purchases, NOW);
  expect(
    listPlanNotices(entitlement, { user: null, signOutReason: null, ...session }, NOW),
  ).toEqual(expected);
});

test.each([
  ['Free', NO_PURCHASES, { checkedAt: 0 }, false],
  ['an ended trial', buildTrial(-1), { checkedAt: addDays(-5) }, false],
  ['an ended trial while signed in', buildTrial(-1), { isSignedIn: true }, true],
  [
    'a lapse that the server has not confirmed',
    buildSubscription(-20),
    { checkedAt: addDays(-30) },
    true,
  ],
  ['a confirmed lapse', buildSubscription(-20), { checkedAt: addDays(-2) }, false],
  [
    'a payment that may be clearing',
    NO_PURCHASES,
    { checkedAt: addDays(-1), storeOpenedAt: addDays(-2) },
    true,
  ],
  [
    'an abandoned payment',
    NO_PURCHASES,
    { checkedAt: addDays(-1), storeOpenedAt: addDays(-5) },
    false,
  ],
  [
    'a payment after which the app stayed closed',
    NO_PURCHASES,
    { checkedAt: addDays(-5), storeOpenedAt: addDays(-5) },
    true,
  ],
  ['Pro Local, checked today', PRO_LOCAL, { checkedAt: addDays(-0.5) }, false],
  ['Pro Local, checked yesterday', PRO_LOCAL, { checkedAt: addDays(-1) }, true],
  ['a clock that was set back', buildTrial(5), { checkedAt: addDays(2) }, true],
])('isCheckDue for %s', (_name, purchases, { isSignedIn = false, ...history }, expected) => {
  expect(
    isCheckDue({ checkedAt: NOW, storeOpenedAt: null, ...history }, purchases, isSignedIn, NOW),
  ).toBe(expected);
});
