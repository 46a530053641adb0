import { canSync, deriveEntitlement, NO_PURCHASES } from './entitlement';
import { DAY_MS } from './limits';

const subscription = { renewsAt: 100, hasEnded: false };

test.each([
  [{}, 0, 'free', 'none', false],
  [{ ownsProLocal: true }, 9999 * DAY_MS, 'proLocal', 'active', false],
  [{ trialEndsAt: 100 }, 99, 'proEverywhere', 'trial', true],
  [{ trialEndsAt: 100 }, 100, 'free', 'expired', false],
  [{ trialEndsAt: 100, ownsProLocal: true }, 100, 'proLocal', 'active', false],
  [{ subscription }, 99, 'proEverywhere', 'active', true],
  [{ subscription }, 99 + 16 * DAY_MS, 'proEverywhere', 'grace', true],
  [{ subscription }, 100 + 16 * DAY_MS, 'free', 'expired', false],
  [{ subscription: { renewsAt: 100, hasEnded: true } }, 50, 'free', 'expired', false],
])('%j at time %d is %s, %s', (purchases, now, plan, state, isSyncAllowed) => {
  const entitlement = deriveEntitlement({ ...NO_PURCHASES, ...purchases }, now);
  expect(entitlement).toMatchObject({ plan, state });
  expect(canSync(entitlement)).toBe(isSyncAllowed);
});
