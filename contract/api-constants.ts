/** Run-time values of the HTTP API. This module has no dependency on zod; `api.ts` does. */

export const APP_SCHEME = 'softreturn';
/** Emailed links are `<PUBLIC_URL><path>#token=<token>`, or `softreturn:/<path>#token=<token>`. */
export const SIGN_IN_PATH = '/sign-in';
export const DELETE_ACCOUNT_PATH = '/delete-account';

export const EMAIL_LINK_LIFETIME_MS = 15 * 60 * 1000;
export const MAX_CODE_ATTEMPTS = 5;
export const CODE_LENGTH = 8;
/** Crockford base32. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

/** The HTTP status of each error code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  /** The link is unknown, used or expired. */
  invalid_link: 400,
  /** The link is valid, but `verifier` is not the requesting device's. Nothing is consumed. */
  wrong_device: 400,
  /** The code is wrong, and attempts remain. */
  invalid_code: 400,
  /** No code is left for `verifier`: each is used, expired or out of attempts. */
  code_expired: 400,
  /** The address is unknown, has no password, or has another password. */
  invalid_credentials: 400,
  /** The uploaded bytes do not match the declared size or SHA-256. */
  file_mismatch: 400,
  /** The access, refresh or deletion token is missing, expired or revoked. */
  unauthorized: 401,
  invalid_signature: 401,
  plan_required: 403,
  tls_required: 403,
  not_found: 404,
  request_timeout: 408,
  trial_used: 409,
  /** The device's subscription or trial serves another account; see `moveSubscription`. */
  subscription_in_use: 409,
  batch_sequence_used: 409,
  generation_mismatch: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  /** The database or the mail server is unreachable. */
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Maps typed or pasted input to `CODE_ALPHABET`: any case or width, no separators, O as 0, I and L as 1. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
