import { t } from '../../i18n';
import { ApiError, hasErrorCode } from './apiClient';

const DESCRIBED_CODES = [
  'unreachable',
  'no_server',
  'service_unavailable',
  'invalid_link',
  'plan_required',
  'subscription_in_use',
  'trial_used',
] as const;

function describeRetryDelay(delaySeconds = 1): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  return minuteCount > 60
    ? t('apiError.rate_limited.hours', { count: Math.ceil(minuteCount / 60) })
    : t('apiError.rate_limited.minutes', { count: minuteCount });
}

/** Says what happened and what to do next. `fallback` describes an error without its own text. */
export function describeError(
  error: unknown,
  fallback: 'unknown' | 'purchaseFailed' | 'deletionUnconfirmed' = 'unknown',
): { title: string; detail: string } {
  if (error instanceof ApiError && error.code === 'rate_limited') {
    return {
      title: t('apiError.rate_limited.title'),
      detail: describeRetryDelay(error.retryAfterSeconds),
    };
  }
  const key = DESCRIBED_CODES.find((code) => hasErrorCode(error, code)) ?? fallback;
  return { title: t(`apiError.${key}.title`), detail: t(`apiError.${key}.detail`) };
}
