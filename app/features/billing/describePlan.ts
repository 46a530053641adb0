import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Entitlement } from '../../../contract/entitlement';
import type { Timestamp } from '../../../contract/records';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatTime';
import { DEVICE_KIND } from '../../platform/deviceKind';
import { getEndedProduct, getExpiryTime } from './purchases';

interface PlanDescription {
  name: string;
  detail: string;
  badge?: { label: string; tone: 'strong' | 'warning' };
}

function describeState(entitlement: Entitlement, now: Timestamp): string {
  const { plan, state, renewsAt } = entitlement;
  if (plan === 'proLocal') return t(`plans.detail.proLocal.${DEVICE_KIND}`);
  if (state === 'none') return t(`plans.detail.free.${DEVICE_KIND}`);
  if (state === 'expired')
    return t(`plans.detail.ended.${getEndedProduct(entitlement) ?? 'trial'}`);
  const endsAt = getExpiryTime(entitlement) ?? renewsAt ?? now;
  const date = formatDate(endsAt, now);
  if (state !== 'trial') return t(`plans.detail.${state}`, { date });
  return t('plans.detail.trial', {
    count: Math.max(0, differenceInCalendarDays(endsAt, now)),
    date,
  });
}

export function describePlan(entitlement: Entitlement, now: Timestamp): PlanDescription {
  const { plan, state } = entitlement;
  const tone = state === 'grace' || state === 'expired' ? 'warning' : 'strong';
  return {
    name: t(`plans.name.${plan}`),
    detail: describeState(entitlement, now),
    badge: state === 'none' ? undefined : { label: t(`plans.badge.${state}`), tone },
  };
}
