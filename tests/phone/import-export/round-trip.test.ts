import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildNote, buildSection, buildTab } from '../../../app/data/recordFactories';
import { createJob, JobCancelledError } from '../../../app/features/import-export/job';
import { renameTab } from '../../../app/features/tabs/tabCommands';
import { createMemoryStorage } from '../../support/memory-storage';
import {
  addAttachment,
  createDevice,
  createZip,
  describeWorkspace,
  editZip,
  exportWorkspace,
  importContents,
  listNoteIds,
  listTitlesByTab,
  PRO_PLAN,
} from './support';

const TEXT_UNITS = [
  ...['a', 'A', ' ', '.', '..', '/', '\\', ':', '"', '\n', '\r\n', '\t', '\0', '# ', '```', 'CON'],
  ...[' (2)', 'é', 'e\u0301', '日本', 'ع', '👩‍👩‍👧', '\uFEFF', '\uD83D', '\uDC00', '.md'],
];

function generateText(maxUnitCount: number, minLength = 0) {
  return fc.oneof(
    fc.string({ unit: fc.constantFrom(...TEXT_UNITS), minLength, maxLength: maxUnitCount }),
    fc.string({ unit: 'binary', minLength, maxLength: maxUnitCount }),
    fc.constantFrom('same', 'SAME', 'manifest', 'manifest.json', '__MACOSX'),
  );
}

const timestamp = fc.oneof(fc.constant(1_800_000_000_000), fc.integer({ min: 0, max: 5e12 }));
const rareTimestamp = fc.constantFrom(null, null, null, null, 1_700_000_000_000);
const lifecycle = { createdAt: timestamp, updatedAt: timestamp, deletedAt: rareTimestamp };
const position = fc.integer({ min: -2, max: 2 });

const sectionArbitrary = fc.record({
  heading: generateText(8),
  body: generateText(40),
  position,
  conflictOfIndex: fc.option(fc.nat(4), { freq: 2 }),
  updatedAt: timestamp,
  deletedAt: rareTimestamp,
});
const attachmentArbitrary = fc.record({
  ...lifecycle,
  kind: fc.constantFrom('photo' as const, 'file' as const),
  fileName: generateText(8),
  mimeType: generateText(4),
  bytes: fc.oneof(fc.uint8Array(), fc.constant(createZip({ 'inner.txt': 'A ZIP inside the ZIP' }))),
});
const noteArbitrary = fc.record({
  ...lifecycle,
  title: generateText(20),
  position,
  isTemplate: fc.boolean(),
  sections: fc.array(sectionArbitrary, { maxLength: 4 }),
  attachments: fc.array(attachmentArbitrary, { maxLength: 3 }),
});
const tabArbitrary = fc.record({
  ...lifecycle,
  name: generateText(8, 1),
  color: fc.nat(7),
  position,
  archivedAt: rareTimestamp,
  // The first note appears twice, since identical notes have to survive too.
  notes: fc.array(noteArbitrary, { maxLength: 4 }).map((notes) => [...notes, ...notes.slice(0, 1)]),
});

type GeneratedTab = typeof tabArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createGeneratedDevice(tabs: GeneratedTab[]) {
  const runtime = await createDevice();
  for (const { notes, ...tabFields } of tabs) {
    const tab = buildTab({ ...tabFields, id: randomUUID() }, 0);
    for (const { isTemplate, sections, attachments, ...noteFields } of notes) {
      const note = buildNote({ ...noteFields, id: randomUUID(), tabId: tab.id }, 0);
      if (isTemplate && note.deletedAt === null) tab.templateNoteId = note.id;
      const sectionIds = Array.from({ length: 5 }, () => randomUUID());
      await runtime.database.commitChanges({
        notes: [note],
        sections: sections.map(({ conflictOfIndex, ...fields }, index) =>
          buildSection(
            {
              ...fields,
              id: sectionIds[index]!,
              noteId: note.id,
              conflictOfSectionId: sectionIds[conflictOfIndex ?? -1] ?? null,
            },
            0,
          ),
        ),
      });
      for (const { bytes, ...fields } of attachments)
        await addAttachment(runtime, note.id, bytes, fields);
    }
    await runtime.database.commitChanges({ tabs: [tab] });
  }
  return runtime;
}

function buildNoteSeeds(...titles: string[]) {
  return titles.map((title) => ({
    title,
    sections: [{ heading: 'Goal', body: `Text of ${title}` }, 'Be brief'],
  }));
}

const TWO_TABS = {
  ...PRO_PLAN,
  tabs: [
    { name: 'Website', notes: buildNoteSeeds('Checkout', 'Landing') },
    { name: 'Thesis', notes: buildNoteSeeds('Abstract') },
  ],
};

test('export, then import on an empty device, restores every record; a second import adds none', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(tabArbitrary, { maxLength: 4 }), async (tabs) => {
      const source = await createGeneratedDevice(tabs);
      const expected = await describeWorkspace(source);
      const archive = await exportWorkspace(source);

      const paths = Object.keys(unzipSync(archive));
      expect(new Set(paths.map((entryPath) => entryPath.normalize('NFD').toLowerCase())).size).toBe(
        paths.length,
      );
      expect(paths.flatMap((entryPath) => entryPath.split('/'))).not.toContainEqual(
        expect.stringMatching(/^$|[<>:"\\|?*\0-\x1F]|^[. ]|[. ]$|^con(\.|$)/i),
      );

      const target = await createDevice();
      for (const runtime of [target, target, source]) {
        const { problems } = await importContents(runtime, { 'export.zip': archive });
        expect(problems).toEqual([]);
        expect(await describeWorkspace(runtime)).toEqual(expected);
      }
    }),
    { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 30) },
  );
});

test('a full-length body and a large attachment survive, also when zipped again in a directory', async () => {
  const source = await createDevice({
    tabs: [{ name: 'Large', notes: [{ sections: ['😀'.repeat(100_000)] }] }],
  });
  await addAttachment(source, listNoteIds(source)[0]!, new Uint8Array(randomBytes(600_000)));
  const archive = await exportWorkspace(source);
  const nestedFiles = Object.entries(unzipSync(archive)).map(([name, bytes]) => [
    `Backup/${name}`,
    bytes,
  ]);
  for (const zip of [archive, createZip(Object.fromEntries(nestedFiles))]) {
    const target = await createDevice();
    await importContents(target, { 'export.zip': zip });
    expect(await describeWorkspace(target)).toEqual(await describeWorkspace(source));
  }
});

test('imports the fixture of format version 1', async () => {
  const readFixture = (name: string) => readFileSync(path.join(__dirname, 'fixtures', name));
  const runtime = await createDevice();
  await importContents(runtime, { 'export.zip': new Uint8Array(readFixture('export-v1.zip')) });
  expect(await describeWorkspace(runtime)).toEqual(
    JSON.parse(readFixture('export-v1.json').toString()),
  );
});

test('an export has a directory per tab and a readable Markdown file per note', async () => {
  const notes = [
    ...buildNoteSeeds('Checkout', 'checkout', 'Why?'),
    { sections: ['First line\nSecond line'] },
  ];
  const runtime = await createDevice({ tabs: [{ name: 'Web/site', notes }] });
  await addAttachment(runtime, listNoteIds(runtime)[0]!, Uint8Array.of(1), {
    fileName: '../cart.log',
  });
  const files = unzipSync(await exportWorkspace(runtime));
  expect(Object.keys(files)).toEqual([
    'Web_site/Checkout.md',
    'Web_site/Checkout/_cart.log',
    'Web_site/checkout (2).md',
    'Web_site/Why_.md',
    'Web_site/First line.md',
    'manifest/Web_site.1.json',
    'manifest.json',
  ]);
  expect(strFromU8(files['Web_site/Checkout.md']!)).toBe(
    '## Goal\n\nText of Checkout\n\nBe brief\n',
  );
  expect(strFromU8(files['Web_site/Why_.md']!)).toMatch(/^# Why\?\n\n## Goal/);
});

test('an export names the attachments that are not on the device', async () => {
  const runtime = await createDevice(TWO_TABS);
  await addAttachment(runtime, listNoteIds(runtime)[0]!, Uint8Array.of(1), { localUri: null });
  const job = createJob(runtime.signal);
  await exportWorkspace(runtime, job);
  expect(job.report).toMatchObject({
    noteCount: 3,
    attachmentCount: 0,
    problems: [{ fileName: 'Website/Checkout/data.bin', reason: 'notDownloaded' }],
  });
});

test('import never overwrites: a note edited in the ZIP is added to its renamed tab', async () => {
  const runtime = await createDevice(TWO_TABS);
  const archive = editZip(await exportWorkspace(runtime), (files) => {
    files['Website/Landing.md'] = '## Goal\r\n\r\nEdited elsewhere\r\n';
    files['Thesis/Added.txt'] = 'Not in the manifest';
  });
  renameTab(runtime, runtime.database.getState().tabs[0]!.id, 'Shop');
  const report = await importContents(runtime, { 'export.zip': archive });
  expect(report).toMatchObject({ tabCount: 0, noteCount: 2, duplicateCount: 2, problems: [] });
  const [shop, thesis] = await describeWorkspace(runtime);
  expect(shop!.notes.map(({ title, sections }) => [title, sections[0]!.body])).toEqual([
    ['Landing', 'Edited elsewhere'],
    ['Checkout', 'Text of Checkout'],
    ['Landing', 'Text of Landing'],
  ]);
  expect(thesis!.notes.map(({ title }) => title)).toEqual(['Added', 'Abstract']);
});

test('50 tabs keep their order, and no commit adds more than 20', async () => {
  const tabs = Array.from({ length: 50 }, (_, index) => ({ name: `Tab ${index}` }));
  const source = await createDevice({ ...PRO_PLAN, tabs });
  await source.database.commitChanges({
    tabs: source.database
      .getState()
      .tabs.slice(0, 30)
      .map((tab) => ({ ...tab, archivedAt: 1 })),
  });
  const target = await createDevice();
  const tabCounts: number[] = [];
  target.database.subscribe(() => tabCounts.push(target.database.getState().tabs.length));
  await importContents(target, { 'export.zip': await exportWorkspace(source) });
  expect(tabCounts).toEqual([20, 40, 50]);
  expect(await describeWorkspace(target)).toEqual(await describeWorkspace(source));
});

test('an export of loaded notes notifies no subscriber', async () => {
  const runtime = await createDevice(TWO_TABS);
  await runtime.database.loadNotes([...runtime.database.getState().unloadedNoteIds]);
  const subscriber = jest.fn();
  runtime.database.subscribe(subscriber);
  await exportWorkspace(runtime);
  expect(subscriber).not.toHaveBeenCalled();
});

describe('an interrupted import', () => {
  const titles = Array.from({ length: 180 }, (_, index) => `Note ${index % 150}`);
  const seed = { ...PRO_PLAN, tabs: [{ name: 'Many', notes: buildNoteSeeds(...titles) }] };

  test.each(['cancel', 'failed write'])(
    'leaves whole notes after a %s, and is completed by a repeat',
    async (cause) => {
      const source = await createDevice(seed);
      const files = { 'export.zip': await exportWorkspace(source) };
      const [expected] = await describeWorkspace(source);
      const storage = createMemoryStorage();
      const target = await createDevice(PRO_PLAN, storage);
      const job = createJob(target.signal);
      target.database.subscribe(() => {
        if (job.report.noteCount === 0) return;
        if (cause === 'cancel') job.cancel();
        else storage.writeError = new Error('SQLITE_FULL');
      });
      await expect(importContents(target, files, { job })).rejects.toThrow(
        cause === 'cancel' ? JobCancelledError : 'SQLITE_FULL',
      );
      target.database.close();

      storage.writeError = null;
      const restarted = await createDevice({}, storage);
      const { notes } = (await describeWorkspace(restarted))[0]!;
      expect(notes.length).toBeGreaterThan(0);
      expect(notes.length).toBeLessThan(titles.length);
      expect(notes).toEqual(expected!.notes.slice(-notes.length));

      expect(await importContents(restarted, files)).toMatchObject({
        duplicateCount: notes.length,
      });
      expect(await describeWorkspace(restarted)).toEqual([expected]);
    },
  );
});

describe('on the Free plan', () => {
  test('one tab replaces the unmodified default tab, even an archived one', async () => {
    const source = await createDevice({ tabs: TWO_TABS.tabs.slice(1) });
    const archive = editZip(await exportWorkspace(source), (files) => {
      files['manifest.json'] = strFromU8(files['manifest.json'] as Uint8Array).replace(
        '"archivedAt": null',
        '"archivedAt": 1',
      );
    });
    const runtime = await createDevice({});
    const onTabLimit = jest.fn();
    await importContents(runtime, { 'export.zip': archive }, { onTabLimit });
    expect(onTabLimit).not.toHaveBeenCalled();
    expect(await listTitlesByTab(runtime)).toEqual([['Thesis', ['Abstract']]]);
  });

  test('more tabs go into the current tab, and a repeat adds nothing', async () => {
    const files = { 'export.zip': await exportWorkspace(await createDevice(TWO_TABS)) };
    const runtime = await createDevice({});
    const onTabLimit = jest.fn();
    await importContents(runtime, files, { onTabLimit });
    await importContents(runtime, files);
    expect(onTabLimit).toHaveBeenCalledWith(2);
    expect(await listTitlesByTab(runtime)).toEqual([
      ['My prompts', ['Abstract', 'Checkout', 'Landing']],
    ]);
  });

  test('a default tab that receives top-level files counts toward the limit', async () => {
    const runtime = await createDevice({});
    await importContents(runtime, { 'notes.zip': createZip({ 'a.txt': 'a', 'Work/b.txt': 'b' }) });
    expect(await listTitlesByTab(runtime)).toEqual([['My prompts', ['b', 'a']]]);
  });
});
