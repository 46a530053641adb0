import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;
/** More than one recognizer version has, so only the files of older versions are evicted. */
const MAX_RECOGNIZER_FILE_COUNT = 16;

/** Adds service-worker.js to the finished web build in `directory`. */
export async function buildServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'service-worker.js'),
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The recognizer's engine and languages are large, and are cached on first use instead.
    globIgnores: ['recognizer/*/**/*'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^[^?]*\./],
    runtimeCaching: [
      {
        urlPattern: /\/recognizer\/[^/]+\//,
        handler: 'CacheFirst',
        options: { cacheName: 'recognizer', expiration: { maxEntries: MAX_RECOGNIZER_FILE_COUNT } },
      },
    ],
    // The first worker takes over at once. A later one waits for the app's SKIP_WAITING message.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file was left out, and the app would not start offline.
  if (warnings.length > 0) throw new Error(`generateSW warned: ${warnings.join('; ')}`);
}
