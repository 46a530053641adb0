import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { ERROR_STATUS } from '../../../contract/api-constants';
import { startInbox } from '../../../dev/server/inbox';
import { createNoteOps } from '../../../dev/server/test-ops';
import { startTestStack } from '../../../dev/server/test-stack';
import { compressWebBuild } from '../../../scripts/build-server';
import { hashText } from '../../../server/hashing';
import { createAddress, expectError, waitUntil } from './support';

const BUNDLE_PATH = `_expo/static/js/web/index-${'a1'.repeat(16)}.js`;
const WEB_FILES = [
  'index.html',
  'sw.js',
  BUNDLE_PATH,
  'recognizer/worker.js',
  'recognizer/tesseract-7/core.js',
];
const IMMUTABLE = 'public, max-age=31536000, immutable';
/** `inject` opens no socket; these documentation addresses only label its requests. */
const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '198.51.100.1';

let webDirectory, inbox, stack;

beforeAll(async () => {
  webDirectory = await mkdtemp(path.join(tmpdir(), 'softreturn-web-'));
  for (const file of WEB_FILES) {
    await mkdir(path.dirname(path.join(webDirectory, file)), { recursive: true });
    await writeFile(path.join(webDirectory, file), file);
  }
  await compressWebBuild(webDirectory);
  inbox = await startInbox();
  const variables = {
    PUBLIC_URL: 'https://softreturn.example',
    TRUSTED_PROXIES: PROXY_ADDRESS,
    APPLE_APP_IDS: 'TEAM.app.softreturn',
    ANDROID_PACKAGE_NAME: 'app.softreturn',
    ANDROID_CERT_FINGERPRINTS: 'AA:BB',
  };
  stack = await startTestStack({ webDirectory, inbox, variables });
});

afterAll(async () => {
  await stack?.stop();
  await Promise.all([inbox.stop(), rm(webDirectory, { recursive: true })]);
});

describe('the web app', () => {
  test.each([
    ['/', 'index.html', 'no-cache'],
    ['/sign-in', 'index.html', 'no-cache'],
    ['/account?from=mail.example', 'index.html', 'no-cache'],
    ['/sw.js', 'sw.js', 'no-cache'],
    ['/recognizer/worker.js', 'recognizer/worker.js', 'no-cache'],
    ['/recognizer/tesseract-7/core.js', 'recognizer/tesseract-7/core.js', IMMUTABLE],
    [`/${BUNDLE_PATH}`, BUNDLE_PATH, IMMUTABLE],
  ])('%s serves %s with %s', async (url, file, cacheControl) => {
    const response = await fetch(stack.url + url, {
      headers: { accept: 'text/html', 'accept-encoding': 'br' },
    });
    expect([response.status, await response.text()]).toEqual([200, file]);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': cacheControl,
      'content-encoding': 'br',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['/missing.js', 'text/html'],
    ['/auth/missing', '*/*'],
  ])('%s is a 404 that is not cached', async (url, accept) => {
    const response = await stack.createDevice().sendRequest('GET', url, undefined, { accept });
    expectError(response, 'not_found');
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('the association files name the configured apps', async () => {
    const apple = await stack.server.inject('/.well-known/apple-app-site-association');
    expect(apple.json().applinks.details).toEqual([
      {
        appIDs: ['TEAM.app.softreturn'],
        components: [{ '/': '/sign-in' }, { '/': '/delete-account' }],
      },
    ]);
    expect((await stack.server.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
      { target: { package_name: 'app.softreturn', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });
});

describe('TLS', () => {
  test.each([
    [PROXY_ADDRESS, 'https', '/billing/products', 200],
    [PROXY_ADDRESS, 'http', '/billing/products', 403],
    [CLIENT_ADDRESS, 'https', '/billing/products', 403],
    [CLIENT_ADDRESS, 'http', '/health', 200],
  ])('peer %s that forwards %s for %s gets %d', async (remoteAddress, protocol, url, status) => {
    const headers = { 'x-forwarded-proto': protocol, 'x-forwarded-for': CLIENT_ADDRESS };
    expect((await stack.server.inject({ url, remoteAddress, headers })).statusCode).toBe(status);
  });

  test('the refresh cookie is Secure', async () => {
    const { device, email } = await stack.createAccount();
    const { headers } = await device.signIn(email, { refreshTransport: 'cookie' });
    expect(headers.get('set-cookie').split('; ')).toContain('Secure');
  });
});

describe('bad input', () => {
  test.each([
    ['POST', '/auth/magic-link', Buffer.from('{"email":'), {}, 'invalid_request'],
    ['POST', '/auth/magic-link', Buffer.from([0xff, 0xfe, 0]), {}, 'invalid_request'],
    ['POST', '/auth/magic-link', Buffer.from('{"__proto__":{"a":1}}'), {}, 'invalid_request'],
    ['POST', '/auth/magic-link', undefined, {}, 'invalid_request'],
    ['POST', '/auth/magic-link', { email: 'x'.repeat(100_000) }, {}, 'payload_too_large'],
    ['POST', '/auth/refresh', {}, { 'content-type': 'text/plain' }, 'unsupported_media_type'],
    ['POST', '/auth/refresh', {}, { cookie: 'softreturn_refresh=%00%' }, 'unauthorized'],
    ['POST', '/billing/events', undefined, {}, 'invalid_request'],
    ['POST', '/sync/push', { ops: ['x'.repeat(1_100_000)] }, {}, 'payload_too_large'],
    ['GET', '/sync/pull?since=1e30', undefined, {}, 'invalid_request'],
    ['GET', '/files/%00', undefined, {}, 'invalid_request'],
    ['GET', '/%zz', undefined, {}, 'invalid_request'],
    ['GET', '/%00', undefined, {}, 'invalid_request'],
    ['GET', '/health', undefined, { 'x-long': 'x'.repeat(20_000) }, 'invalid_request'],
  ])('case %#, %s %s, gets an error code', async (method, url, body, headers, code) => {
    const { device } = await stack.createAccount();
    expectError(await device.sendRequest(method, url, body, headers), code);
  });

  test.each([
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    '<a@example.com>',
  ])('the address %j is refused', async (email) => {
    const body = { email, challenge: hashText('verifier') };
    const response = await stack.createDevice().sendRequest('POST', '/auth/magic-link', body);
    expectError(response, 'invalid_request');
  });

  test('a deeply nested op does not cause a server error', async () => {
    const { device } = await stack.createAccount();
    const ops = '['.repeat(100_000) + ']'.repeat(100_000);
    const body = `{"deviceId":"${device.deviceId}","batchSequence":1,"databaseGeneration":null,"ops":${ops}}`;
    expectError(
      await device.sendRequest('POST', '/sync/push', Buffer.from(body)),
      'invalid_request',
    );
  });

  test('no value in any field of any route causes a server error', async () => {
    const { device, email, password } = await stack.createAccount();
    const { customerSecret, verifier, deviceId } = device;
    const options = { customerSecret, refreshTransport: 'body' };
    const linkRequest = { email, challenge: 'malformed' };
    const requests = [
      ['POST /auth/magic-link', linkRequest],
      ['POST /auth/magic-link/verify', { ...options, verifier, token: 'a' }],
      ['POST /auth/magic-link/verify', { ...options, verifier, code: 'a' }],
      ['POST /auth/password', { ...options, email, password }],
      ['POST /auth/refresh', { refreshToken: 'a' }],
      ['POST /auth/signout', { refreshToken: 'a' }],
      ['PUT /account/password', { password }],
      ['POST /account/deletion-link', linkRequest],
      ['POST /account/deletion-link/verify', { token: 'a' }],
      ['POST /billing/trial', { customerSecret }],
      ['POST /billing/entitlement', { customerSecret }],
      ['POST /sync/push', { deviceId, batchSequence: 1, databaseGeneration: null, ops: [] }],
    ];
    const values = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom('\0'.repeat(32), '\ud800'.repeat(32), Number.MAX_SAFE_INTEGER, 2 ** 31, -1),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...requests),
      fc.nat(),
      values,
      async ([route, body], fieldIndex, value) => {
        const fields = Object.keys(body);
        const mutatedBody = { ...body, [fields[fieldIndex % fields.length]]: value };
        const response = await device.sendRequest(...route.split(' '), mutatedBody);
        expect(response.status).toBeLessThan(500);
        if (response.status >= 400) expect(ERROR_STATUS[response.body.code]).toBe(response.status);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('rate limits', () => {
  let limitedStack;
  beforeAll(async () => {
    const variables = { RATE_LIMIT_MULTIPLIER: '1' };
    limitedStack = await startTestStack({ storage: 'memory', inbox, variables });
  });
  afterAll(() => limitedStack.stop());

  test('trials are limited per network, whatever an untrusted peer forwards', async () => {
    const requestTrial = (remoteAddress, index) =>
      limitedStack.server.inject({
        method: 'POST',
        url: '/billing/trial',
        remoteAddress,
        headers: { 'x-forwarded-for': `198.51.100.${index}` },
        payload: { customerSecret: randomUUID() },
      });
    for (let index = 1; index <= 10; index += 1) {
      expect((await requestTrial(`2001:db8::${index}`, index)).statusCode).toBe(200);
    }
    const response = await requestTrial('2001:db8::ffff', 11);
    expect(response.json()).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(response.headers['retry-after']),
    });
    expect((await requestTrial('2001:db8:0:1::1', 11)).statusCode).toBe(200);
  });

  test('an SMTP outage gives 503, uses up no emails and ends without a restart', async () => {
    const body = { email: createAddress(), challenge: hashText('verifier') };
    const requestLink = () =>
      limitedStack.createDevice().sendRequest('POST', '/auth/magic-link', body);
    await inbox.stop();
    for (let index = 0; index < 6; index += 1)
      expectError(await requestLink(), 'service_unavailable');

    inbox = await startInbox({ smtpPort: Number(new URL(inbox.smtpUrl).port) });
    const responses = await Promise.all(Array.from({ length: 6 }, requestLink));
    expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test('only failed password attempts count against an address', async () => {
    const { device, email, password } = await limitedStack.createAccount();
    const statuses = [];
    for (const attempt of [password, password, ...Array(10).fill('wrong'), password]) {
      statuses.push(
        (await device.requestSession('/auth/password', { email, password: attempt })).status,
      );
    }
    expect(statuses).toEqual([200, 200, ...Array(10).fill(400), 429]);
  });
});

test.each([
  ['/sync/pull', 200, `/files/${randomUUID()}`, 404],
  [`/files/${randomUUID()}`, 404, '/sync/pull', 200],
])(
  'the rate limit of route %# affects no other account or route',
  async (path, status, otherPath, otherStatus) => {
    const variables = { RATE_LIMIT_MULTIPLIER: '0.02' };
    const limitedStack = await startTestStack({ storage: 'memory', inbox, variables });
    try {
      const { device } = await limitedStack.createAccount();
      const { device: otherDevice } = await limitedStack.createAccount();
      for (let index = 0; index < 60; index += 1) {
        expect((await device.sendRequest('GET', path)).status).toBe(status);
      }
      expectError(await device.sendRequest('GET', path), 'rate_limited');
      expect((await device.sendRequest('GET', otherPath)).status).toBe(otherStatus);
      expect((await otherDevice.sendRequest('GET', path)).status).toBe(status);
    } finally {
      await limitedStack.stop();
    }
  },
);

describe('fault injection', () => {
  test.each([
    ['refuse', 503, 0],
    ['dropRequest', 'network error', 0],
    ['dropResponse', 'network error', 3],
  ])('%s gives %s and applies %d records', async (mode, outcome, recordCount) => {
    const { device } = await stack.createAccount();
    await device.sendRequest('PUT', '/dev/faults', { mode, pathPrefix: '/sync', count: 1 });
    const response = await device
      .pushOps(createNoteOps())
      .catch(() => ({ status: 'network error' }));
    expect(response.status).toBe(outcome);
    expect(await device.pullRecords()).toHaveLength(recordCount);
  });

  test('delay applies the request and withholds the response', async () => {
    const { device } = await stack.createAccount();
    stack.setFault({ mode: 'delay', pathPrefix: '/sync/push', delayMs: 120_000 });
    const onResponse = jest.fn();
    device.pushOps(createNoteOps()).then(onResponse, () => {});
    await waitUntil(async () => (await device.pullRecords()).length === 3);
    expect(onResponse).not.toHaveBeenCalled();
  });
});
