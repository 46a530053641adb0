import { randomUUID } from 'node:crypto';
import { buildNote, buildSection, buildTab } from '../../../app/data/recordFactories';
import { MAX_BODY_LENGTH } from '../../../contract/limits';
import { applyBatch, type StoredRecord } from '.';

const NOW = Date.UTC(2030, 0, 1);
const tab = buildTab({ id: randomUUID(), name: 'Work', position: 0 }, NOW);
const note = buildNote({ id: randomUUID(), tabId: tab.id, position: 0 }, NOW);
const otherNote = { ...note, id: randomUUID() };
const section = buildSection({ id: randomUUID(), noteId: note.id, position: 0 }, NOW);

function buildUpsert(entity: string, record: { id: string } & object, changedFields = {}) {
  const op = { id: randomUUID(), op: 'upsert', entity, entityId: record.id };
  return { ...op, record, changedFields, baseBodyHash: null };
}

function mergeOps(stored: StoredRecord[], ops: unknown[], clock = { now: NOW, latestVersion: 0 }) {
  const readAll = async () => stored;
  const reader = {
    readWithAncestors: readAll,
    readChildren: readAll,
    readDescendantHeaders: readAll,
  };
  return applyBatch(reader, ops, { ...clock, deviceId: randomUUID(), createId: randomUUID });
}

const INSERTS = [
  buildUpsert('tab', tab),
  buildUpsert('note', note),
  buildUpsert('note', otherNote),
  buildUpsert('section', section),
];
const rename = buildUpsert('note', { ...note, title: 'Renamed' }, { title: NOW });

test('versions and revisions increase even when the clock goes back', async () => {
  const { writes, latestVersion } = await mergeOps([], INSERTS);
  expect(writes.map(({ syncVersion }) => syncVersion - NOW * 1000)).toEqual([0, 1, 2, 3]);
  const later = await mergeOps(writes, [rename], { now: NOW - 60_000, latestVersion });
  expect(later.writes).toMatchObject([
    { syncVersion: latestVersion + 1, record: { title: 'Renamed', revision: 2 } },
  ]);
});

test.each([
  ['null', null, 'invalid_op'],
  ['an unknown op', { ...rename, op: 'drop' }, 'invalid_op'],
  ['a record with another id', { ...rename, entityId: otherNote.id }, 'invalid_op'],
  ['an empty tab name', buildUpsert('tab', { ...tab, name: '' }), 'invalid_op'],
  ['a fractional position', buildUpsert('tab', { ...tab, position: 0.5 }), 'invalid_op'],
  [
    'a body over the limit',
    buildUpsert('section', { ...section, body: 'x'.repeat(MAX_BODY_LENGTH + 1) }),
    'invalid_op',
  ],
  ["another entity's id", buildUpsert('tab', { ...tab, id: section.id }), 'invalid_op'],
  ['a changed noteId', buildUpsert('section', { ...section, noteId: otherNote.id }), 'invalid_op'],
  ['a change of a read-only field', buildUpsert('note', note, { revision: NOW }), 'invalid_op'],
  [
    'an unknown parent',
    buildUpsert('section', { ...section, id: randomUUID(), noteId: randomUUID() }),
    'parent_missing',
  ],
  [
    'a note as its own tab',
    buildUpsert('note', { ...note, tabId: note.id }, { tabId: NOW }),
    'parent_missing',
  ],
])('%s is rejected alone', async (_, op, code) => {
  const { writes } = await mergeOps([], INSERTS);
  const { results } = await mergeOps(writes, [op, rename]);
  expect(results).toEqual([{ status: 'rejected', code }, { status: 'applied' }]);
});
