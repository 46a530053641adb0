import { validateServerAddress } from './validateServerAddress';

test.each([
  ['https://app.example.com/', 'https://app.example.com'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://app.example.com', null],
  ['http://localhost.example.com', null],
  [undefined, null],
])('the server address %s gives %s', (address, expected) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  expect(validateServerAddress(address)).toBe(expected);
});
