import { z } from 'zod';

import type { ProductsResponse } from '../contract/api';
import { isLoopbackHost } from './network';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface Configuration {
  host: string;
  port: number;
  /** The origin of the web app, without a trailing slash. */
  publicUrl: string;
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  tls: { certificateFile: string; keyFile: string } | null;
  trustedProxies: string[];
  /** LOG_LEVEL does not accept `silent`, because a restore reads account deletions from the log. */
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
  rateLimitMultiplier: number;
  storageQuotaBytes: { subscription: number; trial: number };
  storeWebhookSecret: string | null;
  products: ProductsResponse;
  appleAppIds: string[];
  androidApp: { packageName: string; certificateFingerprints: string[] } | null;
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, abort: true, error: `must be set to a URL such as ${example}` });
}

function hasDatabaseTls(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(databaseUrl);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  return isLocal || searchParams.get('sslmode') === 'verify-full';
}

const webUrlSchema = createUrlSchema(/^https?$/, 'https://softreturn.example').refine(
  (url) => new URL(url).protocol === 'https:' || isLoopbackHost(new URL(url).hostname),
  'must use https unless its host is loopback',
);
const listSchema = z
  .string()
  .transform((value) => value.split(/[\s,]+/).filter(Boolean))
  .default([]);
const positiveNumberSchema = z.coerce.number().positive();

const variablesSchema = z.object({
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: webUrlSchema.refine((url) => new URL(url).pathname === '/', 'must have no path'),
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://localhost/softreturn').refine(
    hasDatabaseTls,
    'must have sslmode=verify-full unless its host is loopback or a Unix socket',
  ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example'),
  MAIL_FROM: z.string('must be set to an email address').includes('@'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges')),
  ),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_MULTIPLIER: positiveNumberSchema.default(1),
  STORAGE_QUOTA_MB: positiveNumberSchema.int().default(5120),
  TRIAL_STORAGE_QUOTA_MB: positiveNumberSchema.int().default(500),
  STORE_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and at least 24 bytes in base64')
    .optional(),
  STORE_PURCHASE_URL: webUrlSchema.optional(),
  STORE_RESTORE_URL: webUrlSchema.optional(),
  STORE_MANAGE_URL: webUrlSchema.optional(),
  PRO_LOCAL_PRICE: positiveNumberSchema.optional(),
  PRO_EVERYWHERE_PRICE: positiveNumberSchema.optional(),
  PRICE_CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code such as USD')
    .default('USD'),
  APPLE_APP_IDS: listSchema,
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema,
});
type Variables = z.infer<typeof variablesSchema>;

/** Returns a message for each rule that spans several variables and is violated. */
function findConflicts(variables: Variables): string[] {
  const isExposed = !isLoopbackHost(variables.HOST);
  const rules: [isViolated: unknown, message: string][] = [
    [
      !variables.TLS_CERT_FILE !== !variables.TLS_KEY_FILE,
      'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    ],
    [
      isExposed && !variables.TLS_CERT_FILE && variables.TRUSTED_PROXIES.length === 0,
      'HOST is not loopback, so TLS_CERT_FILE or TRUSTED_PROXIES must be set',
    ],
    [
      (isExposed || variables.TLS_CERT_FILE) && new URL(variables.PUBLIC_URL).protocol !== 'https:',
      'PUBLIC_URL must use https when TLS_CERT_FILE is set or HOST is not loopback',
    ],
    [
      variables.STORE_PURCHASE_URL && !variables.STORE_WEBHOOK_SECRET,
      'STORE_PURCHASE_URL requires STORE_WEBHOOK_SECRET',
    ],
    [
      !variables.ANDROID_PACKAGE_NAME !== (variables.ANDROID_CERT_FINGERPRINTS.length === 0),
      'ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS must be set together',
    ],
  ];
  return rules.filter(([isViolated]) => isViolated).map(([, message]) => message);
}

/** Treats an empty variable as unset. Error messages name variables and never quote their values. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const { data: variables, error } = variablesSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  const problems = error
    ? error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`)
    : findConflicts(variables);
  if (error || problems.length > 0) {
    throw new Error(['Invalid configuration; see .env.example.', ...problems].join('\n  '));
  }

  const createPrice = (amount: number | undefined): ProductsResponse['prices']['proLocal'] =>
    amount === undefined ? null : { amount, currency: variables.PRICE_CURRENCY };

  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    tls:
      variables.TLS_CERT_FILE && variables.TLS_KEY_FILE
        ? { certificateFile: variables.TLS_CERT_FILE, keyFile: variables.TLS_KEY_FILE }
        : null,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    storageQuotaBytes: {
      subscription: variables.STORAGE_QUOTA_MB * BYTES_PER_MEGABYTE,
      trial: variables.TRIAL_STORAGE_QUOTA_MB * BYTES_PER_MEGABYTE,
    },
    storeWebhookSecret: variables.STORE_WEBHOOK_SECRET ?? null,
    products: {
      prices: {
        proLocal: createPrice(variables.PRO_LOCAL_PRICE),
        proEverywhere: createPrice(variables.PRO_EVERYWHERE_PRICE),
      },
      purchaseUrl: variables.STORE_PURCHASE_URL ?? null,
      restoreUrl: variables.STORE_RESTORE_URL ?? null,
      manageUrl: variables.STORE_MANAGE_URL ?? null,
    },
    appleAppIds: variables.APPLE_APP_IDS,
    androidApp: variables.ANDROID_PACKAGE_NAME
      ? {
          packageName: variables.ANDROID_PACKAGE_NAME,
          certificateFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
        }
      : null,
  };
}
