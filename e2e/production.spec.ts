import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getText, openAccount } from './support/account';
import { deviceTest } from './support/account-fixtures';
import { runAccountFlow } from './support/account-flow';
import { getButton, getToast, openApp, openNewNote } from './support/app';
import { startProductionBackend } from './support/backend';
import { expect } from './support/fixtures';

const API_PATH = /^\/(auth|billing|sync|files|account)\//;

const test = deviceTest.extend<
  object,
  { backend: Awaited<ReturnType<typeof startProductionBackend>> }
>({
  backend: [
    async ({ playwright: _playwright }, provide) => {
      const backend = await startProductionBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
});

// Chromium refuses a service worker from an origin whose certificate is self-signed.
test.use({ ignoreHTTPSErrors: true, serviceWorkers: 'block' });

test('the production build runs the whole account flow over TLS', async ({
  page,
  openDevice,
  email,
  backend,
}) => {
  test.slow();
  const { cookies } = await runAccountFlow({ page, openDevice, email, backend });
  expect(page.url()).toMatch(/^https:/);
  expect(cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict' }]);
});

test('Free calls no server before the Paywall, which sells nothing without a store', async ({
  page,
  backend,
}) => {
  const apiCalls: string[] = [];
  page.on('websocket', (socket) => apiCalls.push(socket.url()));
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== backend.url || API_PATH.test(pathname)) apiCalls.push(pathname);
  });
  await page.clock.install();
  await openApp(page, undefined, '/?dev&demo');
  await openNewNote(page);
  await page.keyboard.type('Be brief');
  await getButton(page, 'Copy').click();
  await expect(getToast(page)).toContainText('Prompt copied');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab')).toHaveCount(1);
  await openAccount(page);
  await page.clock.fastForward('48:00:00');
  await getButton(page, 'Write').click();
  expect(apiCalls).toEqual([]);

  await getButton(page, 'New tab').click();
  await expect(getText(page, 'Purchases aren’t open yet.')).toBeVisible();
  await expect(getButton(page, 'Start 14-day free trial')).toBeEnabled();
  await expect(getButton(page, /^(Buy|Restore|Developer)/)).toHaveCount(0);
  expect(apiCalls).toContain('/billing/products');
});

test('the production app and server contain nothing from dev/', () => {
  const listMarkers = (directory: string) => {
    const root = path.join(__dirname, '../dist', directory);
    const files = readdirSync(root, { recursive: true, encoding: 'utf8' });
    const source = files
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFileSync(path.join(root, file), 'utf8'))
      .join();
    return ['/dev/store', '/dev/faults', 'Developer controls', 'Trip to Kyoto'].filter((marker) =>
      source.includes(marker),
    );
  };
  expect(listMarkers('dev/_expo')).toHaveLength(4);
  expect([...listMarkers('web/_expo'), ...listMarkers('server')]).toEqual([]);
});
