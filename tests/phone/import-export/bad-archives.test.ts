import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { getAttachmentFiles } from '../../../app/features/attachments/attachmentFiles';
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
} from './support';

const DIRECTORY_HEADER = 'PK\x01\x02';
const END_RECORD = 'PK\x05\x06';
const VALID_ZIP = createZip({ 'Work/a.txt': 'a', 'Work/b.txt': 'b' });

/** Overwrites a field of the last record that starts with `marker`. */
function patchField(
  archive: Uint8Array,
  marker: string,
  offset: number,
  byteLength: number,
  value: number,
) {
  const buffer = Buffer.from(archive);
  buffer.writeUIntLE(value, buffer.lastIndexOf(marker) + offset, byteLength);
  return new Uint8Array(buffer);
}

async function createExport() {
  const notes = ['First', 'Second'].map((title) => ({ title, sections: [`Text of ${title}`] }));
  const runtime = await createDevice({ tabs: [{ name: 'Work', notes }] });
  const [noteId] = listNoteIds(runtime);
  await addAttachment(runtime, noteId!, strToU8('First file'), { fileName: 'a.bin' });
  await addAttachment(runtime, noteId!, strToU8('Second file'), {
    fileName: 'b.bin',
    createdAt: 2,
  });
  return { archive: await exportWorkspace(runtime), workspace: await describeWorkspace(runtime) };
}

test.each([
  ['an empty file', new Uint8Array(0), 'damagedArchive'],
  ['a web page', strToU8('<html>This download link has expired.</html>'), 'damagedArchive'],
  ['a truncated ZIP', VALID_ZIP.slice(0, -30), 'damagedArchive'],
  ['an understated entry count', patchField(VALID_ZIP, END_RECORD, 10, 2, 1), 'damagedArchive'],
  ['a password', patchField(VALID_ZIP, DIRECTORY_HEADER, 8, 2, 1), 'encryptedArchive'],
  ['bzip2', patchField(VALID_ZIP, DIRECTORY_HEADER, 10, 2, 12), 'unsupportedCompression'],
  ['65,001 entries', patchField(VALID_ZIP, END_RECORD, 10, 2, 65_001), 'tooManyEntries'],
  [
    'over 4 GB',
    patchField(createZip({ 'a.txt': 'three', 'b.txt': 'b' }), DIRECTORY_HEADER, 24, 4, 2 ** 32 - 2),
    'archiveTooLarge',
  ],
  ...['../a.txt', 'Work/../../a.txt', '..\\a.txt', '/etc/a.txt', 'C:\\a.txt'].map(
    (path) =>
      [`the path ${path}`, createZip({ 'valid.txt': 'a', [path]: 'a' }), 'unsafePath'] as const,
  ),
  [
    'an unknown version',
    createZip({ 'manifest.json': '{"format":"softreturn","version":2}' }),
    'unknownVersion',
  ],
  ['a truncated manifest', createZip({ 'manifest.json': '{"format":"softre' }), 'damagedManifest'],
  [
    'an invalid manifest',
    createZip({ 'manifest.json': '{"format":"softreturn","version":1}' }),
    'damagedManifest',
  ],
])('refuses %s by its cause, and changes nothing', async (_description, archive, reason) => {
  const runtime = await createDevice();
  const { problems } = await importContents(runtime, { 'notes.zip': archive });
  expect(problems).toEqual([{ fileName: 'notes.zip', reason }]);
  expect(await listTitlesByTab(runtime)).toEqual([['My prompts', []]]);
});

test.each([100, 40_000])(
  'stops inflating an entry of %d lines that understates its size',
  async (lineCount) => {
    const text = Array.from({ length: lineCount }, (_, index) => index).join('\n');
    const archive = patchField(createZip({ 'bomb.txt': text }), DIRECTORY_HEADER, 24, 4, lineCount);
    const report = await importContents(await createDevice(), { 'notes.zip': archive });
    expect(report).toMatchObject({
      noteCount: 0,
      problems: [{ fileName: 'bomb.txt', reason: 'damagedFile' }],
    });
  },
);

test.each([
  ['Second file', 'Work/First/b.bin', ['Text of First'], ['a.bin']],
  ['First file', 'Work/First/a.bin', ['Text of First'], ['b.bin']],
  ['Text of First', 'Work/First.md', [], ['a.bin', 'b.bin']],
])(
  'a changed byte in "%s" skips only %s, and a repeat adds nothing',
  async (content, fileName, expectedBodies, expectedFileNames) => {
    const runtime = await createDevice();
    const archive = patchField((await createExport()).archive, content, 0, 1, 0x21);
    for (const noteCount of [2, 0]) {
      expect(await importContents(runtime, { 'export.zip': archive })).toMatchObject({
        noteCount,
        problems: [{ fileName, reason: 'damagedFile' }],
      });
      expect((await describeWorkspace(runtime))[0]!.notes).toMatchObject([
        {
          title: 'First',
          sections: expectedBodies.map((body) => ({ body })),
          attachments: expectedFileNames.map((name) => ({ fileName: name })),
        },
        { title: 'Second' },
      ]);
      expect(await getAttachmentFiles(runtime).listFiles()).toHaveLength(expectedFileNames.length);
    }
  },
);

test('a note without its attachment, and a text file among the manifest pages, are imported', async () => {
  const runtime = await createDevice();
  const archive = editZip((await createExport()).archive, (files) => {
    delete files['Work/First/a.bin'];
    files['manifest/Added.txt'] = 'Added by hand';
  });
  expect(await importContents(runtime, { 'export.zip': archive })).toMatchObject({
    attachmentCount: 1,
    problems: [{ fileName: 'Work/First/a.bin', reason: 'missingFile' }],
  });
  expect(await listTitlesByTab(runtime)).toEqual([
    ['Work', ['First', 'Second']],
    ['manifest', ['Added']],
  ]);
});

test('a note whose manifest range exceeds a section is imported from its Markdown', async () => {
  const bodies = ['a'.repeat(60_000), 'b'.repeat(60_000)];
  const source = await createDevice({
    tabs: [{ name: 'Work', notes: [{ title: 'Long', sections: bodies }] }],
  });
  const pagePath = 'manifest/Work.1.json';
  const archive = editZip(await exportWorkspace(source), (files) => {
    files[pagePath] = strFromU8(files[pagePath] as Uint8Array).replace('[0,60000]', '[0,120000]');
    expect(files[pagePath]).toContain('[0,120000]');
  });
  const runtime = await createDevice();
  await importContents(runtime, { 'export.zip': archive });
  const { sections } = (await describeWorkspace(runtime))[0]!.notes[0]!;
  expect(sections.map(({ body }) => body)).toEqual(bodies);
});

test('the notes of an invalid manifest page are imported from their Markdown', async () => {
  const runtime = await createDevice();
  const pagePath = 'manifest/Work.1.json';
  const archive = editZip((await createExport()).archive, (files) => {
    files[pagePath] = strFromU8(files[pagePath] as Uint8Array).replace(
      '"First"',
      `"${'x'.repeat(121)}"`,
    );
  });
  const { problems } = await importContents(runtime, { 'export.zip': archive });
  expect(problems[0]).toEqual({ fileName: pagePath, reason: 'damagedManifest' });
  expect(await listTitlesByTab(runtime)).toEqual([['Work', ['First', 'Second']]]);
});

test('after any changed byte, the import is exact or it reports a problem', async () => {
  const { archive, workspace } = await createExport();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(archive.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const damaged = archive.slice();
        damaged[index]! ^= mask;
        const runtime = await createDevice();
        const { problems } = await importContents(runtime, { 'export.zip': damaged });
        if (problems.length === 0) expect(await describeWorkspace(runtime)).toEqual(workspace);
        expect(problems.map(({ reason }) => reason)).not.toContain('unreadableFile');
      },
    ),
    { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 200) },
  );
});
