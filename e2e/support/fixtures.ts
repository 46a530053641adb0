import { test as base, expect } from '@playwright/test';
import { serveDirectory } from './static-server';

/** For `test.use`. The default is a 390 px phone with touch. */
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

/** Serves the development build without a backend, and fails a test on any uncaught page error. */
export const test = base.extend<{ pageErrors: Error[] }, { staticUrl: string }>({
  staticUrl: [
    async ({ playwright: _playwright }, provide) => {
      const server = await serveDirectory('dist/dev');
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ staticUrl }, provide) => provide(staticUrl),
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
