import { normalizeEmail, validateFields } from './formRules';

test.each([
  ' Ada@Example.com ',
  'ada@example.com\n',
  'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u202aada@example.com\u202c',
  'ada@example.com\u00a0',
])('the address %j equals the clean one', (email) => {
  expect(validateFields({ email })).toEqual({});
  expect(normalizeEmail(email)).toBe('ada@example.com');
});

test.each([
  'ada',
  'ada@example',
  'ada@example,com',
  'a b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('the address %j is refused', (email) =>
  expect(validateFields({ email }).email).toMatch(/^Check the address/),
);

test('each field names its own problem', () => {
  expect(
    validateFields({ email: ' ', code: 'ABCD-EFG', password: '', newPassword: 'seven 7' }),
  ).toEqual({
    email: 'Enter your email address.',
    code: 'The code has 8 letters and numbers.',
    password: 'Enter your password.',
    newPassword: 'Use at least 8 characters.',
  });
  expect(validateFields({ newPassword: 'x'.repeat(257) }).newPassword).toMatch(/at most 256/);
  expect(validateFields({ code: ' abcd–efgh ', newPassword: 'eight  8' })).toEqual({});
});
