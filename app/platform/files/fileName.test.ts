import { sanitizeFileName } from './fileName';

test.each([
  ['cart.log', 'cart.log'],
  ['.env', '.env'],
  ['../../etc/passwd', '.._.._etc_passwd'],
  ['..', '_'],
  ['', '_'],
  ['a:b|c?.txt', 'a_b_c_.txt'],
  ['line\nbreak. ', 'line_break'],
  ['NUL.tar.gz', '_NUL.tar.gz'],
  ['invoice\u202Efdp.exe', 'invoice_fdp.exe'],
  ['👧\uDC00b\uD800', '👧_b_'],
  ['議事録 100%.pdf', '議事録 100%.pdf'],
])('sanitizeFileName(%j) is %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('sanitizeFileName keeps the extension of a long name within 255 bytes', () => {
  const fileName = sanitizeFileName(`${'😀'.repeat(300)}.jpeg`);
  expect(fileName).toMatch(/^😀+\.jpeg$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
