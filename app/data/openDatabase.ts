import { createStore } from 'zustand/vanilla';
import type { Timestamp } from '../../contract/records';
import { applyRecordChanges } from './applyRecordChanges';
import { listRecordChanges, type ValueChanges } from './changes';
import type { CommitInterceptor, Database } from './database';
import { loadTabs } from './loadTabs';
import { createNoteCache } from './noteCache';
import type { StoredTabIndex } from './noteIndex';
import { createNoteReader } from './noteReader';
import { buildNoteContent, buildNoteSummary } from './noteSummary';
import { buildTab } from './recordFactories';
import type { DatabaseState, DatabaseStatus } from './state';
import {
  buildKey,
  DEVICE_VALUE_INDEX_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  TAB_INDEX_KEY,
  WRITE_SEQUENCE_KEY,
  type Journal,
  type KeyValueStorage,
} from './storage';
import { createStorageReader } from './storageReader';
import { createWriteQueue, type Writes } from './writeQueue';

export interface DatabaseOptions {
  storage: KeyValueStorage;
  journal?: Journal;
  getCurrentTime: () => Timestamp;
  createId: () => string;
  /** The name of a tab that replaces an unreadable one. */
  recoveredTabName: string;
}

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string) {
    super(`Stored formatVersion is ${storedVersion}; this build supports ${FORMAT_VERSION}`);
  }
}

function addListener<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Reads the tabs, note indexes and device values. Rejects on a failed read or an unknown format. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { storage, journal, getCurrentTime, createId, recoveredTabName } = options;
  const header = await storage.getMany([FORMAT_VERSION_KEY, WRITE_SEQUENCE_KEY]);
  const storedVersion = header[FORMAT_VERSION_KEY];
  if (storedVersion && storedVersion !== String(FORMAT_VERSION)) {
    throw new UnsupportedFormatError(storedVersion);
  }

  const status = createStore<DatabaseStatus>(() => ({
    hasUnwrittenChanges: false,
    writeError: null,
    quarantinedCount: 0,
  }));
  const state: DatabaseState = {
    tabs: [],
    noteIndexes: new Map(),
    notes: new Map(),
    summaries: new Map(),
    contents: new Map(),
    unloadedNoteIds: new Set(),
    draftNoteIds: new Set(),
  };
  const writeQueue = createWriteQueue(storage, status, journal);
  const reader = createStorageReader(storage, writeQueue, status);

  async function loadStartupData(): Promise<Map<string, unknown>> {
    writeQueue.replayJournal(Number(header[WRITE_SEQUENCE_KEY]) || 0);
    const { values: indexes } = await reader.readLists([TAB_INDEX_KEY, DEVICE_VALUE_INDEX_KEY]);
    const valueNames = indexes.get(DEVICE_VALUE_INDEX_KEY) as string[] | undefined;
    const [{ values }, writes] = await Promise.all([
      reader.readValues('deviceValue', valueNames ?? (await reader.listIds('deviceValue'))),
      loadTabs(state, reader, indexes.get(TAB_INDEX_KEY) as StoredTabIndex | undefined, (id) =>
        buildTab({ id, name: recoveredTabName, position: 0 }, getCurrentTime()),
      ),
    ]);
    if (!valueNames) writes.set(DEVICE_VALUE_INDEX_KEY, [...values.keys()]);
    if (!storedVersion) writes.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
    void writeQueue.enqueue(writes);
    return values;
  }

  const deviceValues = await loadStartupData().catch((error: unknown) => {
    writeQueue.close();
    throw error;
  });

  const subscribers = new Set<() => void>();
  const interceptors = new Set<CommitInterceptor>();
  const inputFlushers = new Set<() => void>();
  const notifySubscribers = (): void => subscribers.forEach((subscriber) => subscriber());
  const flushInput = (): void => [...inputFlushers].reverse().forEach((flusher) => flusher());
  const noteReader = createNoteReader(state, reader, writeQueue, getCurrentTime);
  const noteCache = createNoteCache(state, noteReader, notifySubscribers);

  function applyValueChanges(writes: Writes, changes: ValueChanges = {}): void {
    for (const [name, value] of Object.entries(changes.entries ?? {})) {
      writes.set(buildKey('entry', name), value ?? null);
    }
    for (const [name, value] of Object.entries(changes.deviceValues ?? {})) {
      if (!deviceValues.has(name))
        writes.set(DEVICE_VALUE_INDEX_KEY, [...deviceValues.keys(), name]);
      deviceValues.set(name, value);
      writes.set(buildKey('deviceValue', name), value ?? null);
    }
  }

  return {
    ...noteCache.loader,
    status,
    getCurrentTime,
    createId,
    getState: () => state,
    subscribe: (listener) => addListener(subscribers, listener),
    commitChanges(changes, origin = 'local') {
      const recordChanges = listRecordChanges(state, changes);
      const writes = applyRecordChanges(state, recordChanges);
      applyValueChanges(writes, changes);
      if (recordChanges.length === 0) return writeQueue.enqueue(writes);
      interceptors.forEach((intercept) =>
        applyValueChanges(writes, intercept(recordChanges, origin)),
      );
      // Enqueue first: a subscriber may commit a newer version of the same record.
      const written = writeQueue.enqueue(writes);
      noteCache.scheduleEviction();
      notifySubscribers();
      return written;
    },
    addCommitInterceptor: (interceptor) => addListener(interceptors, interceptor),
    addDraftNote(note, sections) {
      const content = buildNoteContent(sections, []);
      state.draftNoteIds.add(note.id);
      state.notes.set(note.id, note);
      state.contents.set(note.id, content);
      state.summaries.set(note.id, buildNoteSummary(content));
    },
    getDeviceValue: <T>(name: string) => (deviceValues.get(name) ?? undefined) as T | undefined,
    readEntries: async <T>(names: string[]) =>
      (await reader.readValues('entry', names)).values as Map<string, T>,
    listEntryNames: () => reader.listIds('entry'),
    addInputFlusher: (flusher) => addListener(inputFlushers, flusher),
    flushInput,
    waitForWrites: () => writeQueue.enqueue(new Map()),
    saveJournal() {
      flushInput();
      writeQueue.saveJournal();
    },
    close: writeQueue.close,
  };
}
