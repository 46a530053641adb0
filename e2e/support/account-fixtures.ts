import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { startBackend, type Backend } from './backend';
import { test as base } from './fixtures';

export type OpenDevice = (options?: BrowserContextOptions) => Promise<Page>;

/** Adds a unique address, and further devices, each with storage and cookies of its own. */
export const deviceTest = base.extend<{ email: string; openDevice: OpenDevice }>({
  email: ({ playwright: _playwright }, provide) =>
    provide(`writer-${randomUUID().slice(0, 8)}@example.com`),
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Serves the development build with its API, on PostgreSQL and SMTP. */
export const test = deviceTest.extend<{ backend: Backend }, { sharedBackend: Backend }>({
  sharedBackend: [
    async ({ playwright: _playwright }, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  backend: async ({ sharedBackend }, provide) => {
    await provide(sharedBackend);
    sharedBackend.setFault(null);
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
});
