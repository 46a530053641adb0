import { parseErrorResponse } from './apiClient';

test.each(['', '<html>', 'null', '"text"', '{}', '{"message":"Bad gateway"}', '{"code":502}'])(
  'the error body %j counts as unreachable',
  (body) => {
    expect(parseErrorResponse(502, body)).toMatchObject({ status: 502, code: 'unreachable' });
  },
);

test('an ErrorResponse keeps its fields', () => {
  const body = { code: 'rate_limited', message: 'The limit is exceeded', retryAfterSeconds: 7 };
  expect(parseErrorResponse(429, JSON.stringify(body))).toMatchObject({ status: 429, ...body });
});
