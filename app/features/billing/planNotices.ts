import { canSync, type Entitlement } from '../../../contract/entitlement';
import { DAY_MS } from '../../../contract/limits';
import type { Timestamp } from '../../../contract/records';
import type { SessionState } from '../auth/sessionStore';
import { getEndedProduct, getExpiryTime } from './purchases';

const EXPIRY_WARNING_MS = 3 * DAY_MS;

export type PlanNotice = 'erased' | 'ended' | 'ending' | 'signedOut' | 'signIn';

/** Returns the notices that apply, the most important first. */
export function listPlanNotices(
  entitlement: Entitlement,
  { user, signOutReason }: Pick<SessionState, 'user' | 'signOutReason'>,
  now: Timestamp,
): PlanNotice[] {
  const canSignIn = canSync(entitlement) && !user;
  const conditions: [PlanNotice, boolean][] = [
    ['erased', signOutReason === 'deviceErased'],
    ['ended', getEndedProduct(entitlement) !== null],
    ['ending', (getExpiryTime(entitlement) ?? Infinity) - now <= EXPIRY_WARNING_MS],
    ['signedOut', signOutReason === 'revoked'],
    ['signIn', canSignIn && (signOutReason === null || signOutReason === 'planEnded')],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([notice]) => notice);
}
