import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { seedWorkspace } from '../../dev/seedWorkspace';
import { createMemoryStorage, openTestDatabase } from '../../tests/support/memory-storage';
import type { Database } from './database';
import formatVersion1 from './fixtures/format-1.json';
import { UnsupportedFormatError } from './openDatabase';
import { buildNote, buildSection } from './recordFactories';
import { isLive, selectNoteIndex } from './selectors';
import { isStorageFullError } from './storage';

async function createSeededStorage(bodies = ['First', 'Second']) {
  const storage = createMemoryStorage();
  const notes = bodies.map((body) => ({ sections: [body] }));
  await seedWorkspace(
    storage,
    { tabs: [{ name: 'Work', notes }], deviceValues: { mode: 1 } },
    randomUUID,
  );
  return storage;
}

function listNoteIds(database: Database) {
  const state = database.getState();
  return state.tabs.flatMap((tab) => selectNoteIndex(state, tab.id).live.map(({ id }) => id));
}

async function readBodies(database: Database) {
  const contents = await database.readContents(listNoteIds(database));
  return [...contents.values()].flatMap(({ sections }) =>
    sections.filter(isLive).map(({ body }) => body),
  );
}

async function editFirstBody(database: Database, body: string, noteId = listNoteIds(database)[0]!) {
  await database.loadContents([noteId]);
  const section = database.getState().contents.get(noteId)!.sections[0]!;
  return { written: database.commitChanges({ sections: [{ ...section, body }] }) };
}

function createJournal() {
  let serialized: string | null = null;
  return {
    read: () => serialized,
    write: (value: string) => void (serialized = value),
    clear: () => void (serialized = null),
  };
}

/** Returns uncommitted notes that go above every other note of the first tab. */
function buildNewNotes(database: Database, bodies: string[]) {
  const state = database.getState();
  const tabId = state.tabs[0]!.id;
  const topPosition = (selectNoteIndex(state, tabId).live[0]?.position ?? 0) - bodies.length;
  const notes = bodies.map((_, index) =>
    buildNote({ id: randomUUID(), tabId, position: topPosition + index }, 0),
  );
  const sections = notes.map(({ id }, index) =>
    buildSection({ id: randomUUID(), noteId: id, position: 1, body: bodies[index]! }, 0),
  );
  return { notes, sections, attachments: [] };
}

const waitForTimers = () => new Promise((resolve) => setTimeout(resolve, 0));

test('a store of format version 1 opens whole', async () => {
  const database = await openTestDatabase({ storage: createMemoryStorage(formatVersion1) });
  expect(database.getState().tabs.map(({ name }) => name)).toEqual(['Website', '京都']);
  expect(await readBodies(database)).toEqual(['Fix bug', 'Be brief', 'Plan three days']);
  expect(database.getDeviceValue('entitlement')).toMatchObject({ plan: 'proLocal' });
  expect(database.status.getState().quarantinedCount).toBe(0);
});

test('a newer format and a failed read reject, and write nothing', async () => {
  const storage = await createSeededStorage();
  storage.writtenKeys.length = 0;
  storage.readError = new Error('disk I/O error');
  await expect(openTestDatabase({ storage })).rejects.toThrow('disk I/O error');
  storage.readError = null;
  storage.entries.set('formatVersion', '2');
  await expect(openTestDatabase({ storage })).rejects.toThrow(UnsupportedFormatError);
  expect(storage.writtenKeys).toEqual([]);
});

test('a failed write keeps the change, reports the error and is retried', async () => {
  const storage = await createSeededStorage();
  const database = await openTestDatabase({ storage });
  storage.writeError = new Error('database or disk is full');
  const { written } = await editFirstBody(database, 'Edited');
  await waitForTimers();
  expect(database.status.getState()).toMatchObject({
    writeError: storage.writeError,
    hasUnwrittenChanges: true,
  });
  expect(await readBodies(database)).toEqual(['Edited', 'Second']);

  storage.writeError = null;
  await written;
  expect(database.status.getState()).toMatchObject({
    writeError: null,
    hasUnwrittenChanges: false,
  });
  expect(await readBodies(await openTestDatabase({ storage }))).toEqual(['Edited', 'Second']);
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', true],
  ['ENOSPC: wrote 1 of 2 bytes', true],
  ['The file couldn’t be saved because there isn’t enough space.', true],
  ['', true],
  ['disk I/O error', false],
])('isStorageFullError of "%s" is %s', (message, expected) => {
  expect(isStorageFullError(new Error(message))).toBe(expected);
});

describe('notes that the storage has no space for', () => {
  async function startOversizedInsertion() {
    const storage = await createSeededStorage();
    const { setMany } = storage;
    storage.setMany = async (entries) => {
      await waitForTimers();
      if (JSON.stringify(entries).length > 2000) throw new Error('SQLITE_FULL');
      await setMany(entries);
    };
    const database = await openTestDatabase({ storage });
    await database.loadContents(listNoteIds(database));
    const records = buildNewNotes(database, Array<string>(50).fill('Imported'));
    const rejected = expect(database.insertNotesOrRollBack(records)).rejects.toThrow('SQLITE_FULL');
    return { storage, database, records, rejected };
  }

  test('are rolled back, and an edit that was queued behind them is stored', async () => {
    const { storage, database, rejected } = await startOversizedInsertion();
    const { written } = await editFirstBody(database, 'Typed', listNoteIds(database).at(-2));
    await Promise.all([rejected, written]);
    expect(database.status.getState().writeError).toBeNull();
    expect(await readBodies(database)).toEqual(['Typed', 'Second']);
    expect(await readBodies(await openTestDatabase({ storage }))).toEqual(['Typed', 'Second']);
  });

  test('leave the index that a note queued behind them shares', async () => {
    const { storage, database, rejected } = await startOversizedInsertion();
    await Promise.resolve();
    storage.setMany = async (entries) =>
      Object.entries(entries).forEach(([key, value]) => storage.entries.set(key, value));
    await Promise.all([rejected, database.commitChanges(buildNewNotes(database, ['Typed']))]);
    const restarted = await openTestDatabase({ storage });
    expect(listNoteIds(restarted)).toHaveLength(3);
    expect(await readBodies(restarted)).toEqual(['Typed', 'First', 'Second']);
  });

  test('are never readable, so sync cannot send them', async () => {
    const { database, records, rejected } = await startOversizedInsertion();
    const noteId = records.notes[0]!.id;
    await database.loadContents([noteId]);
    expect(database.getState().contents.get(noteId)!.sections).toEqual([]);
    await rejected;
  });
});

test('an edit is stored even when an interceptor throws', async () => {
  const storage = await createSeededStorage();
  const database = await openTestDatabase({ storage });
  database.addCommitInterceptor(() => {
    throw new Error('Interceptor failed');
  });
  await expect(editFirstBody(database, 'Edited')).rejects.toThrow('Interceptor failed');
  await database.waitForWrites();
  expect(await readBodies(await openTestDatabase({ storage }))).toEqual(['Edited', 'Second']);
});

test.each(['{"sequence":', '{}'])(
  'the unreadable journal %s does not prevent a start',
  async (serialized) => {
    const journal = createJournal();
    journal.write(serialized);
    const database = await openTestDatabase({ storage: await createSeededStorage(), journal });
    expect(await readBodies(database)).toEqual(['First', 'Second']);
  },
);

test('the journal restores an unwritten change, and never overwrites a later one', async () => {
  const storage = await createSeededStorage();
  const journal = createJournal();
  const first = await openTestDatabase({ storage, journal });
  storage.writeError = new Error('The window is closing');
  await editFirstBody(first, 'Unsaved');
  first.saveJournal();
  first.close();
  const outdatedJournal = journal.read()!;

  storage.writeError = null;
  const second = await openTestDatabase({ storage, journal });
  expect(await readBodies(second)).toEqual(['Unsaved', 'Second']);
  await (
    await editFirstBody(second, 'Later')
  ).written;
  expect(journal.read()).toBeNull();

  journal.write(outdatedJournal);
  expect(await readBodies(await openTestDatabase({ storage, journal }))).toEqual([
    'Later',
    'Second',
  ]);
});

describe.each(['{"id":', '42', 'null'])('the unreadable value %s', (damagedValue) => {
  test.each([
    ['tabIndex', ['First', 'Second']],
    ['deviceValueIndex', ['First', 'Second']],
    ['tab:', ['First', 'Second']],
    ['noteIndex:', ['First', 'Second']],
    ['note:', ['First', 'Second']],
    ['summary:', ['First', 'Second']],
    ['section:', ['Second']],
  ])('at %s is quarantined once, and all other text opens', async (prefix, expected) => {
    const storage = await createSeededStorage();
    const key = [...storage.entries.keys()].find((candidate) => candidate.startsWith(prefix))!;
    storage.entries.set(key, damagedValue);
    for (const quarantinedCount of [1, 0]) {
      const database = await openTestDatabase({ storage });
      expect(await readBodies(database)).toEqual(expected);
      await database.waitForWrites();
      expect(database.getDeviceValue('mode')).toBe(1);
      expect(database.status.getState()).toMatchObject({ quarantinedCount });
    }
    expect(JSON.parse(storage.entries.get(`quarantine:${key}`)!)).toBe(damagedValue);
  });
});

test('findStoredIds includes a record that was quarantined in an earlier run', async () => {
  const storage = await createSeededStorage();
  const keys = [...storage.entries.keys()].filter((key) => key.startsWith('section:'));
  storage.entries.set(keys[0]!, '{"id":');
  const first = await openTestDatabase({ storage });
  await readBodies(first);
  await first.waitForWrites();
  const ids = keys.map((key) => key.slice('section:'.length));
  const second = await openTestDatabase({ storage });
  expect(await second.findStoredIds('section', [...ids, 'absent'])).toEqual(new Set(ids));
});

test('opening an intact store takes two sequential round trips and writes nothing', async () => {
  const storage = await createSeededStorage();
  const { getMany } = storage;
  let roundTripCount = 0;
  storage.getMany = async (keys) => {
    const precedingCount = roundTripCount;
    await waitForTimers();
    roundTripCount = precedingCount + 1;
    return getMany(keys);
  };
  storage.writtenKeys.length = 0;
  await (await openTestDatabase({ storage })).waitForWrites();
  expect(roundTripCount).toBe(2);
  expect(storage.writtenKeys).toEqual([]);
});

test('a draft is stored whole by the first commit that touches it', async () => {
  const storage = await createSeededStorage([]);
  const database = await openTestDatabase({ storage });
  const note = buildNote({ id: 'draft', tabId: database.getState().tabs[0]!.id, position: 1 }, 0);
  database.addDraftNote(note, [
    buildSection({ id: 'context', noteId: note.id, position: 1, body: 'Context' }, 0),
  ]);
  await database.waitForWrites();
  expect(await readBodies(await openTestDatabase({ storage }))).toEqual([]);
  await database.commitChanges({ notes: [{ ...note, title: 'Title' }] });
  expect(await readBodies(await openTestDatabase({ storage }))).toEqual(['Context']);
});

test('a commit for a note that is not loaded throws and changes nothing', async () => {
  const database = await openTestDatabase({ storage: await createSeededStorage() });
  const noteId = listNoteIds(database)[0]!;
  const changes = { sections: [buildSection({ id: 'added', noteId, position: 1 }, 0)] };
  expect(() => database.commitChanges(changes)).toThrow(`loadNotes for noteId ${noteId}`);
  await database.loadNotes([noteId]);
  expect(() => database.commitChanges(changes)).toThrow(`loadContents for noteId ${noteId}`);
  expect(await readBodies(database)).toEqual(['First', 'Second']);
});

test('unloadedNoteIds holds each stored note until it is loaded', async () => {
  const database = await openTestDatabase({ storage: await createSeededStorage() });
  const { unloadedNoteIds } = database.getState();
  const [firstId, secondId] = listNoteIds(database) as [string, string];
  const listMembers = () => [firstId, secondId, 'absent'].filter((id) => unloadedNoteIds.has(id));
  expect([listMembers(), [...unloadedNoteIds]]).toEqual(Array(2).fill([firstId, secondId]));
  await database.loadNotes([firstId]);
  expect([listMembers(), [...unloadedNoteIds]]).toEqual([[secondId], [secondId]]);
});

test('purging a note leaves none of its keys or text', async () => {
  const storage = await createSeededStorage();
  const database = await openTestDatabase({ storage });
  const noteId = listNoteIds(database)[0]!;
  await database.loadContents([noteId]);
  await database.commitChanges({ purged: { notes: [database.getState().notes.get(noteId)!] } });
  expect(JSON.stringify([...storage.entries])).not.toMatch(new RegExp(`${noteId}|First`));
  expect(await readBodies(await openTestDatabase({ storage }))).toEqual(['Second']);
});

test('a tab of 12,000 notes keeps its order with every value under 1 MB', async () => {
  const bodies = Array.from({ length: 12_000 }, (_, index) => `${index}`);
  const storage = await createSeededStorage(bodies);
  expect([...storage.entries.values()].filter(({ length }) => length > 1_000_000)).toEqual([]);
  expect((await readBodies(await openTestDatabase({ storage }))).join()).toBe(bodies.join());
});

test('a note that is added to a tab of 2,500 rewrites one index page', async () => {
  const storage = await createSeededStorage(Array<string>(2500).fill(''));
  const database = await openTestDatabase({ storage });
  storage.writtenKeys.length = 0;
  await database.commitChanges(buildNewNotes(database, ['Added']));
  expect(storage.writtenKeys.filter((key) => key.includes('Index'))).toEqual([
    `noteIndex:${database.getState().tabs[0]!.id}:0`,
  ]);
});

test('after any commits, an index that was stored with other page sizes reopens as it was', async () => {
  const seeded = await createSeededStorage(Array<string>(1999).fill(''));
  const [[tabId]] = JSON.parse(seeded.entries.get('tabIndex')!);
  const pages = [0, 1].map((index) =>
    JSON.parse(seeded.entries.get(`noteIndex:${tabId}:${index}`)!),
  );
  const entries = {
    ...Object.fromEntries(seeded.entries),
    tabIndex: JSON.stringify([[tabId, 1]]),
    [`noteIndex:${tabId}:0`]: JSON.stringify({
      ids: pages.flatMap(({ ids }) => ids),
      positions: pages.flatMap(({ positions }) => positions),
      liveCount: 1999,
    }),
    [`noteIndex:${tabId}:1`]: '',
  };
  const operation = fc.tuple(fc.constantFrom('add', 'delete', 'move', 'purge'), fc.nat(1990));
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 6, maxLength: 6 }), async (operations) => {
      const storage = createMemoryStorage(entries);
      const database = await openTestDatabase({ storage });
      for (const [kind, index] of operations) {
        const noteId = listNoteIds(database)[index]!;
        await database.loadContents([noteId]);
        const note = database.getState().notes.get(noteId)!;
        const changesByKind = {
          add: buildNewNotes(database, ['', '']),
          delete: { notes: [{ ...note, deletedAt: 1 }] },
          move: { notes: [{ ...note, position: note.position * 1.5 }] },
          purge: { purged: { notes: [note] } },
        };
        await database.commitChanges(changesByKind[kind]);
        const reopened = await openTestDatabase({ storage });
        expect(JSON.stringify(selectNoteIndex(reopened.getState(), tabId))).toBe(
          JSON.stringify(selectNoteIndex(database.getState(), tabId)),
        );
      }
    }),
    { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 15) },
  );
});

test('regression 8: 30 MB of text opens after a restart, through a bounded cache', async () => {
  const bodies = Array.from({ length: 300 }, (_, index) => `${index}\n`.padEnd(100_000, 'text\n'));
  const storage = await createSeededStorage(bodies);
  const database = await openTestDatabase({ storage });
  storage.writeError = new Error('database or disk is full');
  await editFirstBody(database, (bodies[0] = 'Evicted before it is written'));
  const noteIds = listNoteIds(database);
  await database.loadContents(noteIds);
  expect(database.getState().contents.size).toBe(300);
  await waitForTimers();
  expect(database.getState().contents.size).toBe(80);
  expect((await readBodies(database)).filter((body, index) => body === bodies[index])).toHaveLength(
    300,
  );
  database.close();
});

test('regression 6: a preview line never ends inside an emoji', async () => {
  const database = await openTestDatabase({
    storage: await createSeededStorage([`${'a'.repeat(118)}👩‍👩‍👧`]),
  });
  await readBodies(database);
  expect([...database.getState().summaries.values()][0]?.previewLines).toEqual(['a'.repeat(118)]);
});
