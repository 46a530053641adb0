import { randomUUID } from 'expo-crypto';
import { TAB_INDEX_KEY, type KeyValueStorage } from '../app/data/storage';
import { DEMO_WORKSPACE } from './demoWorkspace';
import { seedWorkspace } from './seedWorkspace';

/** Wraps `storage` so that it holds the sample projects when it is first used. */
export function createDemoStorage(storage: KeyValueStorage): KeyValueStorage {
  const seeded = storage
    .getMany([TAB_INDEX_KEY])
    .then((values) =>
      values[TAB_INDEX_KEY] ? undefined : seedWorkspace(storage, DEMO_WORKSPACE, randomUUID),
    );
  return {
    getMany: (keys) => seeded.then(() => storage.getMany(keys)),
    setMany: (entries) => seeded.then(() => storage.setMany(entries)),
    removeMany: (keys) => seeded.then(() => storage.removeMany(keys)),
    getAllKeys: () => seeded.then(() => storage.getAllKeys()),
  };
}
