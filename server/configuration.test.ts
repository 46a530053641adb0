import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseConfiguration } from './configuration';

const VALID_VARIABLES = {
  PUBLIC_URL: 'https://softreturn.example/',
  DATABASE_URL: 'postgres://localhost/softreturn',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@softreturn.example',
};

test('.env.example is valid', () => {
  expect(parseConfiguration(parseEnv(readFileSync('.env.example', 'utf8')))).toMatchObject({
    host: 'localhost',
    port: 3000,
    mailFrom: 'Softreturn <hello@softreturn.example>',
    storageQuotaBytes: { subscription: 5 * 1024 ** 3, trial: 500 * 1024 ** 2 },
    products: { purchaseUrl: null, prices: { proLocal: null } },
  });
});

test('one error names every missing variable', () => {
  expect(() => parseConfiguration({ PUBLIC_URL: '' })).toThrow(
    /PUBLIC_URL.*DATABASE_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.each([
  { DATABASE_URL: 'postgres://db.example/softreturn?sslmode=verify-full' },
  { DATABASE_URL: 'postgresql://[::1]:5433/softreturn' },
  { DATABASE_URL: 'postgres:///softreturn?host=/var/run/postgresql' },
  { HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/8, ::1' },
  { HOST: '::', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
])('accepts %j', (variables) => {
  const { publicUrl } = parseConfiguration({ ...VALID_VARIABLES, ...variables });
  expect(publicUrl).toBe('https://softreturn.example');
});

test.each([
  [{ PUBLIC_URL: 'http://softreturn.example' }, 'must use https'],
  [{ PUBLIC_URL: 'http://localhost.example' }, 'must use https'],
  [{ PUBLIC_URL: 'https://softreturn.example/app' }, 'must have no path'],
  [{ PUBLIC_URL: 'softreturn.example' }, 'PUBLIC_URL: must be set to a URL'],
  [{ DATABASE_URL: 'postgres://user:secret@db.example/softreturn' }, 'sslmode=verify-full'],
  [{ DATABASE_URL: 'postgres://localhost/softreturn?host=db.example' }, 'sslmode=verify-full'],
  [{ HOST: '0.0.0.0' }, 'TLS_CERT_FILE or TRUSTED_PROXIES'],
  [{ HOST: '::', TRUSTED_PROXIES: '::1', PUBLIC_URL: 'http://localhost' }, 'must use https'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'must be set together'],
  [{ STORE_PURCHASE_URL: 'https://store.example' }, 'requires STORE_WEBHOOK_SECRET'],
  [{ STORE_WEBHOOK_SECRET: 'secret' }, 'at least 24 bytes'],
  [{ STORAGE_QUOTA_MB: '5 GB' }, 'STORAGE_QUOTA_MB'],
])('refuses %j without quoting a secret', (variables, message) => {
  const parseVariables = () => parseConfiguration({ ...VALID_VARIABLES, ...variables });
  expect(parseVariables).toThrow(message);
  expect(parseVariables).not.toThrow('secret');
});
