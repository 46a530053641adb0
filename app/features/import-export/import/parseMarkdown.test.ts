import { parseMarkdown } from './parseMarkdown';

test.each([
  [
    '# One\na\n###### Six ##\nb',
    [
      ['', ''],
      ['One', 'a'],
      ['Six', 'b'],
    ],
  ],
  [
    'intro\n   ##\tC#  \nbody',
    [
      ['', 'intro'],
      ['C#', 'body'],
    ],
  ],
  [
    '##\u00A0One\na\u00A0b',
    [
      ['', ''],
      ['One', 'a\u00A0b'],
    ],
  ],
  [
    'One\n===\na\n\nTwo\n---\nb',
    [
      ['', ''],
      ['One', 'a\n'],
      ['Two', 'b'],
    ],
  ],
  [
    '```\n# code\n```\n# One',
    [
      ['', '```\n# code\n```'],
      ['One', ''],
    ],
  ],
  [
    '```inline``` code\n# One',
    [
      ['', '```inline``` code'],
      ['One', ''],
    ],
  ],
])('splits %j at its headings', (text, expected) => {
  expect(parseMarkdown(text).map(({ heading, body }) => [heading, body])).toEqual(expected);
});

test.each([
  '#hashtag',
  '#',
  '## ##',
  '####### seven',
  '    # indented code',
  '> # quoted',
  `# ${'long '.repeat(17)}`,
  '~~~\n```\n# code\n~~~',
  '````md\n```\n# code\n```\n````',
  '```\n```js\n# code',
  '1. ```sh\n   # code\n   ```',
  '---\ntitle: Front matter\n---\ntext',
  'text\n\n---\n\ntext',
  '- item\n---',
])('keeps %j as text', (text) => {
  expect(parseMarkdown(text)).toEqual([{ heading: '', body: text }]);
});
