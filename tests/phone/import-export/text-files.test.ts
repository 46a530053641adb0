import { buildPromptText } from '../../../app/features/prompt/promptText';
import {
  createDevice,
  createZip,
  describeWorkspace,
  importContents,
  listTitlesByTab,
  type FileContents,
} from './support';

async function importNotes(files: FileContents) {
  const runtime = await createDevice();
  const { problems } = await importContents(runtime, files);
  const notes = (await describeWorkspace(runtime)).flatMap((tab) =>
    tab.notes.map(({ title, sections }) => ({
      title,
      sections: sections.map(({ heading, body }) => ({ heading, body })),
    })),
  );
  return { notes, problems };
}

const CLEAN_TEXT =
  '# Café\n\n  Résumé — 日本語 مرحبا 👩‍👩‍👧\n\n```sh\n# comment\n```\n\nNext\n====\nrun --force "now"\n';
const EXPECTED_SECTIONS = {
  md: [
    { heading: 'Café', body: '  Résumé — 日本語 مرحبا 👩‍👩‍👧\n\n```sh\n# comment\n```' },
    { heading: 'Next', body: 'run --force "now"' },
  ],
  txt: [{ heading: '', body: CLEAN_TEXT.trimEnd() }],
};

describe.each(['md', 'txt'] as const)('a .%s file', (extension) => {
  const fileName = `Idée.${extension}`;
  test.each([
    ['that is clean', fileName, CLEAN_TEXT],
    ['with a BOM', fileName, `\uFEFF${CLEAN_TEXT}`],
    ['with CRLF', fileName, CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['with CR', fileName, CLEAN_TEXT.replaceAll('\n', '\r')],
    ['without a final newline', fileName, CLEAN_TEXT.trimEnd()],
    ['with blank lines around it', fileName, `\n \n${CLEAN_TEXT}\n\n`],
    ['with an upper-case extension', `Idée.${extension.toUpperCase()}`, CLEAN_TEXT],
    ['with a decomposed name', fileName.normalize('NFD'), CLEAN_TEXT],
  ])('%s gives the same note, loose or zipped', async (_description, name, content) => {
    const expected = {
      notes: [{ title: 'Idée', sections: EXPECTED_SECTIONS[extension] }],
      problems: [],
    };
    expect(await importNotes({ [name]: content })).toEqual(expected);
    expect(await importNotes({ 'NOTES.ZIP': createZip({ [name]: content }) })).toEqual(expected);
  });
});

test.each([
  ['latin1.txt', Buffer.from('Café au lait', 'latin1'), 'notUtf8'],
  ['utf16.txt', Buffer.from('\uFEFFHello', 'utf16le'), 'notUtf8'],
  ['utf16-without-bom.txt', Buffer.from('Hello', 'utf16le'), 'notUtf8'],
  ['blank.md', Buffer.from(' \r\n'), 'emptyFile'],
  ['report.pdf', Buffer.from('%PDF'), 'unsupportedType'],
  ['huge.txt', Buffer.alloc(2_000_001, 'a'), 'textTooLong'],
])('%s is named and skipped, and the other file is imported', async (fileName, bytes, reason) => {
  const { notes, problems } = await importNotes({
    [fileName]: new Uint8Array(bytes),
    'valid.txt': 'Valid',
  });
  expect(problems).toEqual([{ fileName, reason }]);
  expect(notes.map(({ title }) => title)).toEqual(['valid']);
});

test('inner whitespace and control characters are kept as they were saved', async () => {
  const body = 'Trailing spaces  \nno-break\u00A0space\n\x1B[32mcolour\x1B[0m and a stray \0 NUL';
  const { notes } = await importNotes({ 'log.txt': body });
  expect(notes).toEqual([{ title: 'log', sections: [{ heading: '', body }] }]);
});

test('text over the length of a section continues in further sections, and Copy gives it back', async () => {
  const text = Array.from({ length: 250 }, (_, index) => `${index} ${'x'.repeat(1000)}`).join(
    '\n\n',
  );
  const { sections } = (await importNotes({ 'long.txt': text })).notes[0]!;
  expect(sections).toHaveLength(3);
  expect(buildPromptText(sections)).toBe(text);
});

test('directories become tabs, and system files are ignored', async () => {
  const runtime = await createDevice();
  const files = {
    'prompts.zip': createZip({
      'Prompts/Note 10.md': 'ten',
      'Prompts/Note 2.md': 'two',
      'Prompts/.DS_Store': 'system',
      'Prompts/Client A/Drafts/a.txt': 'a',
      'Prompts\\Client B\\Drafts\\b.txt': 'b',
      'Prompts/Images/photo.png': 'image',
      'Prompts/manifest.json': '{"name": "another app"}',
      '__MACOSX/Prompts/._Note 2.md': 'system',
    }),
  };
  const { problems } = await importContents(runtime, files);
  expect(await importContents(runtime, files)).toMatchObject({
    tabCount: 0,
    noteCount: 0,
    duplicateCount: 4,
  });
  expect(problems.map(({ fileName }) => fileName)).toEqual([
    'Prompts/manifest.json',
    'Prompts/Images/photo.png',
  ]);
  expect(await listTitlesByTab(runtime)).toEqual([
    ['Prompts', ['Note 2', 'Note 10']],
    ['Client A / Drafts', ['a']],
    ['Client B / Drafts', ['b']],
  ]);
});

test('a name that Windows zipped in its legacy encoding keeps its accents', async () => {
  const archive = Buffer.from(createZip({ 'Caf?.txt': 'text' }))
    .toString('latin1')
    .replaceAll('Caf?', 'Caf\x82');
  const { notes } = await importNotes({
    'notes.zip': new Uint8Array(Buffer.from(archive, 'latin1')),
  });
  expect(notes[0]!.title).toBe('Café');
});
