import { expect, type Page } from '@playwright/test';
import { selectNoteIndex } from '../../../app/data/selectors';
import { createMemoryStorage, openTestDatabase } from '../../../tests/support/memory-storage';

/** Reads in one transaction, and omits the tombstones of removed keys. */
async function readStorageEntries(page: Page): Promise<Record<string, string>> {
  const serialized = await page.evaluate(
    () =>
      new Promise<string>((resolve, reject) => {
        const request = indexedDB.open('softreturn');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const store = request.result.transaction('entries').objectStore('entries');
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          store.transaction.onabort = () => reject(store.transaction.error);
          store.transaction.oncomplete = () => {
            request.result.close();
            const entries = keys.result.map((key, index) => [key, values.result[index]]);
            resolve(JSON.stringify(entries.filter(([, value]) => value !== '')));
          };
        };
      }),
  );
  return Object.fromEntries(JSON.parse(serialized));
}

/**
 * Opens a copy of the page's storage through the data layer and returns its tabs. Fails if a value
 * is quarantined, needs a repair, or is not reachable exactly once through the indexes.
 */
export async function readStoredTabs(page: Page) {
  const entries = await readStorageEntries(page);
  const storage = createMemoryStorage();
  await storage.setMany(entries);
  const database = await openTestDatabase({ storage });
  const state = database.getState();
  const contents = await database.readContents([...state.unloadedNoteIds]);
  await database.waitForWrites();
  const tabs = state.tabs.map((tab) => ({
    ...tab,
    notes: selectNoteIndex(state, tab.id).live.map(({ id }) => ({
      ...state.notes.get(id)!,
      sections: contents.get(id)!.sections,
    })),
  }));

  const reachableKeys = tabs.flatMap((tab) => [
    `tab:${tab.id}`,
    ...tab.notes
      .filter(({ tabId }) => tabId === tab.id)
      .flatMap((note) => [`note:${note.id}`, ...note.sections.map(({ id }) => `section:${id}`)]),
  ]);
  const storedKeys = Object.keys(entries).filter((key) =>
    /^(tab|note|section|quarantine):/.test(key),
  );
  expect(reachableKeys.sort()).toEqual(storedKeys.sort());
  expect(storage.entries.get('writeSequence'), 'no repair is written').toBe(entries.writeSequence);
  return tabs;
}

export async function readStoredTabNames(page: Page) {
  return (await readStoredTabs(page)).map(({ name }) => name);
}
