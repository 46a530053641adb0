import { parseEmailLink } from './openedEmailLinks';

test.each([
  ['https://softreturn.example/sign-in#token=a-B_1', 'SignIn'],
  ['https://softreturn.example/sign-in/?utm_source=mail#token=a-B_1', 'SignIn'],
  ['softreturn://sign-in#token=a-B_1', 'SignIn'],
  ['https://softreturn.example/delete-account#token=a-B_1.', 'DeleteAccount'],
])('%s is a link for %s', (url, purpose) => {
  expect(parseEmailLink(url)).toEqual({ purpose, token: 'a-B_1' });
});

test.each(['softreturn://sign-in', 'softreturn://sign-in#token=', 'softreturn://notes#token=a'])(
  '%s is not an emailed link',
  (url) => expect(parseEmailLink(url)).toBeNull(),
);
