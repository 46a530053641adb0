import { createStore } from 'zustand/vanilla';
import type { Timestamp } from '../../contract/records';
import { createCommitter, type CommitInterceptor } from './committer';
import type { Database } from './database';
import { loadTabs } from './loadTabs';
import { createNoteCache } from './noteCache';
import type { StoredTabIndex } from './noteIndex';
import { createNoteReader } from './noteReader';
import { buildNoteContent, buildNoteSummary } from './noteSummary';
import { buildTab } from './recordFactories';
import { createEmptyState, type DatabaseState, type DatabaseStatus } from './state';
import {
  DEVICE_VALUE_INDEX_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  TAB_INDEX_KEY,
  WRITE_SEQUENCE_KEY,
  type Journal,
  type KeyValueStorage,
} from './storage';
import { createStorageReader, type StorageReader } from './storageReader';
import { createWriteQueue, type WriteQueue } from './writeQueue';

interface DatabaseOptions {
  storage: KeyValueStorage;
  journal?: Journal;
  getCurrentTime: () => Timestamp;
  createId: () => string;
  /** The name of a tab that replaces an unreadable one. */
  recoveredTabName: string;
}

const HEADER_KEYS = [FORMAT_VERSION_KEY, WRITE_SEQUENCE_KEY, TAB_INDEX_KEY, DEVICE_VALUE_INDEX_KEY];

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string) {
    super(`Stored formatVersion is ${storedVersion}; this build supports ${FORMAT_VERSION}`);
  }
}

function addListener<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

async function readDeviceValues(
  reader: StorageReader,
  names: string[] | undefined,
): Promise<Map<string, unknown>> {
  const storedNames = names ?? (await reader.listIds('deviceValue'));
  return (await reader.readValues('deviceValue', storedNames)).values;
}

/**
 * Fills `state` and returns the device values. An intact store takes two sequential round trips:
 * the header, then every key that it lists.
 */
async function loadStartupData(
  { storage, getCurrentTime, recoveredTabName }: DatabaseOptions,
  state: DatabaseState,
  reader: StorageReader,
  writeQueue: WriteQueue,
): Promise<Map<string, unknown>> {
  const header = await storage.getMany(HEADER_KEYS);
  const storedVersion = header[FORMAT_VERSION_KEY];
  if (storedVersion && storedVersion !== String(FORMAT_VERSION)) {
    throw new UnsupportedFormatError(storedVersion);
  }
  writeQueue.replayJournal(Number(header[WRITE_SEQUENCE_KEY]) || 0);
  const valueNames = reader.decodeList<string[]>(header, DEVICE_VALUE_INDEX_KEY);
  const [deviceValues, writes] = await Promise.all([
    readDeviceValues(reader, valueNames),
    loadTabs(state, reader, reader.decodeList<StoredTabIndex>(header, TAB_INDEX_KEY), (id) =>
      buildTab({ id, name: recoveredTabName, position: 0 }, getCurrentTime()),
    ),
  ]);
  if (!valueNames) writes.set(DEVICE_VALUE_INDEX_KEY, [...deviceValues.keys()]);
  if (!storedVersion) writes.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
  void writeQueue.enqueue(writes);
  return deviceValues;
}

/** Reads the tabs, note indexes and device values. Rejects on a failed read or an unknown format. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { storage, journal, getCurrentTime, createId } = options;
  const state = createEmptyState();
  const status = createStore<DatabaseStatus>(() => ({
    hasUnwrittenChanges: false,
    writeError: null,
    quarantinedCount: 0,
  }));
  const writeQueue = createWriteQueue(storage, status, journal);
  const reader = createStorageReader(storage, writeQueue, status);
  const deviceValues = await loadStartupData(options, state, reader, writeQueue).catch(
    (error: unknown) => {
      writeQueue.close();
      throw error;
    },
  );

  const subscribers = new Set<() => void>();
  const interceptors = new Set<CommitInterceptor>();
  const inputFlushers = new Set<() => void>();
  const notifySubscribers = (): void => subscribers.forEach((subscriber) => subscriber());
  const flushInput = (): void => [...inputFlushers].reverse().forEach((flusher) => flusher());
  const noteReader = createNoteReader(state, reader, writeQueue, getCurrentTime);
  const noteCache = createNoteCache(state, noteReader, notifySubscribers);

  return {
    ...noteCache.loader,
    ...createCommitter({
      state,
      deviceValues,
      writeQueue,
      noteCache,
      interceptors,
      notifySubscribers,
    }),
    status,
    getCurrentTime,
    createId,
    getState: () => state,
    subscribe: (listener) => addListener(subscribers, listener),
    addCommitInterceptor: (interceptor) => addListener(interceptors, interceptor),
    addDraftNote(note, sections) {
      const content = buildNoteContent(sections, []);
      state.draftNoteIds.add(note.id);
      state.notes.set(note.id, note);
      state.contents.set(note.id, content);
      state.summaries.set(note.id, buildNoteSummary(content));
    },
    findStoredIds: reader.findStoredIds,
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
