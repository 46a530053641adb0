/**
 * Requests and responses of the auth, account and billing routes. Bodies are JSON, and
 * "bearer" means `Authorization: Bearer <accessToken>`.
 */
import { z } from 'zod';

import {
  ERROR_STATUS,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type ErrorCode,
} from './api-constants';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from './email-address';
import type { Entitlement } from './entitlement';

const timestampSchema = z.int().nonnegative();
/** A random value that the device generates, such as 32 bytes in hex. */
const secretSchema = z.string().regex(/^[\w-]{32,128}$/);
/** The lowercase hex SHA-256 of a secret's UTF-8 text. */
const digestSchema = z.string().regex(/^[0-9a-f]{64}$/);
const tokenSchema = z.string().min(1).max(256);
const codeSchema = z.string().min(1).max(32);
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(EMAIL_PATTERN);

/** The body of every response with a status of 400 or above. `message` is for developers. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** Present with `rate_limited`. */
  retryAfterSeconds: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

const entitlementSchema = z.object({
  plan: z.enum(['free', 'proLocal', 'proEverywhere']),
  state: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  trialEndsAt: timestampSchema.nullable(),
  renewsAt: timestampSchema.nullable(),
  source: z.literal('store'),
  checkedAt: timestampSchema,
  purchases: z.object({
    ownsProLocal: z.boolean(),
    trialEndsAt: timestampSchema.nullable(),
    subscription: z.object({ renewsAt: timestampSchema, hasEnded: z.boolean() }).nullable(),
  }),
}) satisfies z.ZodType<Entitlement>;

const userSchema = z.object({ id: z.uuid(), email: z.string(), hasPassword: z.boolean() });
export type User = z.infer<typeof userSchema>;

/**
 * `POST /auth/magic-link` and `POST /account/deletion-link`: 202 for known and unknown addresses.
 * The device stores a random `verifier` and sends its digest as `challenge`. A resend with the
 * same challenge leaves the earlier emails valid until one of them is redeemed.
 */
export const emailLinkRequestSchema = z.object({ email: emailSchema, challenge: digestSchema });
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

export const emailLinkResponseSchema = z.object({ expiresAt: timestampSchema });
export type EmailLinkResponse = z.infer<typeof emailLinkResponseSchema>;

const signInOptionsSchema = z.object({
  /** The device's trial or subscription, if it has one, is linked to the account. */
  customerSecret: secretSchema,
  /** `cookie` (browsers) sets an HttpOnly cookie and omits `refreshToken` from the response. */
  refreshTransport: z.enum(['body', 'cookie']),
  /** After `subscription_in_use`, ask the user, then repeat the request with `true`. */
  moveSubscription: z.boolean().optional(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/**
 * `POST /auth/magic-link/verify` → `SessionResponse`; creates the account on first use.
 * Errors: `invalid_link` or `wrong_device` for a token; `invalid_code` or `code_expired` for a
 * code; then `subscription_in_use` or `plan_required`. The last two consume nothing, so the same
 * request can be repeated after the confirmation or the Paywall.
 */
export const verifyMagicLinkRequestSchema = z.union([
  signInOptionsSchema.extend({ verifier: secretSchema, token: tokenSchema }),
  signInOptionsSchema.extend({ verifier: secretSchema, code: codeSchema }),
]);
export type VerifyMagicLinkRequest = z.infer<typeof verifyMagicLinkRequestSchema>;

/**
 * `POST /auth/password` → `SessionResponse`.
 * Errors: `invalid_credentials`, then `subscription_in_use` or `plan_required`.
 */
export const passwordSignInRequestSchema = signInOptionsSchema.extend({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;

export const sessionResponseSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
  accessTokenExpiresAt: timestampSchema,
  refreshToken: z.string().optional(),
  /** Derived from the account's and the device's purchases together. */
  entitlement: entitlementSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/**
 * `POST /auth/refresh` → `SessionResponse`. Errors: `unauthorized`, `plan_required`. Both tokens
 * rotate; repeating a refresh returns the same new tokens until they have been refreshed in turn.
 *
 * `POST /auth/signout` → 204, also for an unknown token. It needs no bearer.
 *
 * Browsers send `{}` with `credentials: 'include'`, and the cookie supplies the token.
 */
export const refreshRequestSchema = z.object({ refreshToken: tokenSchema.optional() });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

/** `GET /account/summary` (bearer). */
export const accountResponseSchema = z.object({
  user: userSchema,
  storage: z.object({ usedBytes: z.int(), quotaBytes: z.int() }),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;

/** `PUT /account/password` (bearer) → 204. Replacing a password signs out the other devices. */
export const setPasswordRequestSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

/**
 * `DELETE /account` (no body) → 204 takes an access token or a `deletionToken` as its bearer.
 * A user who cannot sign in calls `POST /account/deletion-link`, then
 * `POST /account/deletion-link/verify`. The link's token works on any device; the code needs the
 * verifier. Errors: `invalid_link`, `invalid_code`, `code_expired`.
 */
export const verifyDeletionLinkRequestSchema = z.union([
  z.object({ token: tokenSchema }),
  z.object({ verifier: secretSchema, code: codeSchema }),
]);
export type VerifyDeletionLinkRequest = z.infer<typeof verifyDeletionLinkRequestSchema>;

export const deletionGrantResponseSchema = z.object({
  deletionToken: z.string(),
  email: z.string(),
  expiresAt: timestampSchema,
});
export type DeletionGrantResponse = z.infer<typeof deletionGrantResponseSchema>;

/** `POST /billing/trial` → `TrialResponse`. Errors: `trial_used`, `rate_limited`. */
export const trialRequestSchema = z.object({
  customerSecret: secretSchema,
  /** Shortens the trial, to continue one that began under a lost `customerSecret`. */
  endsAt: timestampSchema.optional(),
});

export const trialResponseSchema = z.object({ entitlement: entitlementSchema });

/**
 * `POST /billing/entitlement` takes `customerSecret`, a bearer or both, and combines their
 * purchases. Pro Local belongs to the customer, never to the account. `entitlement` is null when
 * there is no bearer and the server knows no trial or purchase of the customer.
 */
export const entitlementRequestSchema = z.object({ customerSecret: secretSchema.optional() });

export const entitlementResponseSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  /** Distinguishes a refund, which revokes a cached Pro Local, from a purchase that is unknown. */
  isProLocalRefunded: z.boolean(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;

export const productSchema = z.enum(['proLocal', 'proEverywhere']);
export type Product = z.infer<typeof productSchema>;

/** `amount` is in major units (19.99), and `currency` is an ISO 4217 code. */
const priceSchema = z.object({ amount: z.number(), currency: z.string() });

/**
 * `GET /billing/products`. Each value is null until the server is configured with it. The app opens
 * `purchaseUrl` with the query parameters `customerId` (the digest of `customerSecret`) and
 * `product`, and the other two with `customerId`. The server's trial never turns into a charge.
 */
export const productsResponseSchema = z.object({
  prices: z.object({ proLocal: priceSchema.nullable(), proEverywhere: priceSchema.nullable() }),
  purchaseUrl: z.string().nullable(),
  restoreUrl: z.string().nullable(),
  manageUrl: z.string().nullable(),
});
export type ProductsResponse = z.infer<typeof productsResponseSchema>;

const storeEventBaseSchema = z.object({
  type: z.enum(['purchased', 'renewed', 'grace', 'expired', 'refunded', 'restored']),
  purchaseId: z.string().regex(/^[\x21-\x7e]{1,200}$/),
  customerId: digestSchema,
  occurredAt: timestampSchema,
});

/** `POST /billing/events` → 204. Sent by a store and signed as in Standard Webhooks. */
export const storeEventSchema = z.discriminatedUnion('product', [
  storeEventBaseSchema.extend({ product: z.literal('proLocal') }),
  storeEventBaseSchema.extend({ product: z.literal('proEverywhere'), renewsAt: timestampSchema }),
]);
export type StoreEvent = z.infer<typeof storeEventSchema>;
