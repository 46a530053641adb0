import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '../../app/data/storage';
import { seedWorkspace, type WorkspaceSeed } from '../../dev/seedWorkspace';
import { createMemoryStorage } from '../../tests/support/memory-storage';

const ENTRIES_PER_TRANSFER = 5000;

/** Writes raw entries to the IndexedDB database that AsyncStorage uses at `origin`. */
export async function writeStorageEntries(
  page: Page,
  entries: [string, string][],
  origin = '',
): Promise<void> {
  await page.route(
    '**/blank.html',
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto(`${origin}/blank.html`);
  for (const chunk of splitIntoChunks(entries, ENTRIES_PER_TRANSFER)) {
    await page.evaluate(
      (serialized) =>
        new Promise<void>((resolve, reject) => {
          const request = indexedDB.open('softreturn', 1);
          request.onupgradeneeded = () => request.result.createObjectStore('entries');
          request.onerror = () => reject(request.error);
          request.onsuccess = () => {
            const transaction = request.result.transaction('entries', 'readwrite');
            for (const [key, value] of JSON.parse(serialized))
              transaction.objectStore('entries').put(value, key);
            transaction.oncomplete = () => resolve(request.result.close());
            transaction.onabort = () => reject(transaction.error);
          };
        }),
      JSON.stringify(chunk),
    );
  }
}

export async function seedBrowserStorage(
  page: Page,
  seed: WorkspaceSeed,
  origin = '',
): Promise<void> {
  const storage = createMemoryStorage();
  await seedWorkspace(storage, seed, randomUUID);
  await writeStorageEntries(page, [...storage.entries], origin);
}
