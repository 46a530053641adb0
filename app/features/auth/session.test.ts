import { getItemAsync } from 'expo-secure-store';
import { deriveEntitlement, NO_PURCHASES } from '../../../contract/entitlement';
import { openTestDatabase } from '../../../tests/support/memory-storage';
import { sendRequest } from '../api/apiClient';
import { getCurrentEntitlement, setPurchases } from '../billing/entitlementStore';
import { revokeEndedSession, sendAuthenticatedRequest, signOut, startSession } from './session';
import { getSessionStore } from './sessionStore';

const NOW = 1_000_000;
const DATA_REQUEST = { method: 'GET', path: '/data' } as const;
const UNAUTHORIZED = [401, { code: 'unauthorized' }];
const FIRST_REVOCATION = JSON.stringify({ refreshToken: 'refresh-ada-1' });

function buildSession(userId, generation) {
  return {
    user: { id: userId, email: `${userId}@example.com`, hasPassword: false },
    accessToken: `access-${userId}-${generation}`,
    refreshToken: `refresh-${userId}-${generation}`,
    entitlement: deriveEntitlement({ ...NO_PURCHASES, trialEndsAt: NOW + 1000 }, NOW),
  };
}

/** Signs in as "ada", whose first access token the server refuses. A route returns [status, body]. */
async function createSignedInApp() {
  const routes = {
    '/sign-in': ({ body }) => [200, buildSession(JSON.parse(body), 1)],
    '/auth/refresh': () => [200, buildSession('ada', 2)],
    '/auth/signout': () => [204],
    '/data': ({ headers }) =>
      headers.Authorization === 'Bearer access-ada-1' ? UNAUTHORIZED : [200, 'data'],
  };
  globalThis.fetch = jest.fn(async (path, options) => {
    const [status, body] = await routes[path](options);
    const text = JSON.stringify(body) ?? '<html>';
    return { status, ok: status < 300, text: async () => text, json: async () => JSON.parse(text) };
  });
  const runtime = {
    services: { apiBaseUrl: '', storageName: 'test', getCurrentTime: () => NOW },
    database: await openTestDatabase(),
    signal: new AbortController().signal,
  };
  const signIn = (body) => startSession(runtime, { method: 'POST', path: '/sign-in', body });
  await signIn('ada');
  return {
    runtime,
    routes,
    signIn,
    fetchData: () => sendAuthenticatedRequest(runtime, DATA_REQUEST),
    getSession: getSessionStore(runtime).getState,
    countRequests: (path) => fetch.mock.calls.filter(([url]) => url === path).length,
  };
}

/** Makes `routes[path]` wait. Resolves, once it is called, with the function that answers. */
function holdResponse(routes, path) {
  const route = routes[path];
  return new Promise((onCalled) => {
    routes[path] = () => {
      routes[path] = route;
      return new Promise(onCalled);
    };
  });
}

const failConnection = () => Promise.reject(new TypeError('Network request failed'));

afterEach(() => jest.useRealTimers());

test('regression 19: five requests that get 401 at once share one refresh', async () => {
  const { fetchData, getSession, countRequests } = await createSignedInApp();
  expect(await Promise.all(Array.from({ length: 5 }, fetchData))).toEqual(Array(5).fill('data'));
  expect(countRequests('/auth/refresh')).toBe(1);
  expect(getSession().user.id).toBe('ada');
  expect(await getItemAsync('test.refreshToken')).toBe('refresh-ada-2');
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const { routes, fetchData, countRequests } = await createSignedInApp();
  const held = holdResponse(routes, '/data');
  const slowRequest = fetchData();
  const sendResponse = await held;
  await fetchData();
  sendResponse(UNAUTHORIZED);
  expect(await slowRequest).toBe('data');
  expect(countRequests('/auth/refresh')).toBe(1);
});

test.each([
  ['a refused refresh', '/auth/refresh', UNAUTHORIZED, 'revoked', 'none'],
  ['a second 401', '/data', UNAUTHORIZED, 'revoked', 'none'],
  ['plan_required', '/data', [403, { code: 'plan_required' }], 'planEnded', 'expired'],
])('%s signs out', async (_name, path, response, signOutReason, state) => {
  const { runtime, routes, fetchData, getSession } = await createSignedInApp();
  routes[path] = () => response;
  await expect(fetchData()).rejects.toMatchObject({ status: response[0] });
  expect(getSession()).toMatchObject({ user: null, signOutReason });
  expect(getCurrentEntitlement(runtime)).toMatchObject({ plan: 'free', state });
});

test.each([
  ['a network error', failConnection],
  ['an outage', () => [503, { code: 'service_unavailable' }]],
  ['the 401 page of a proxy', () => [401]],
  ['the page of a captive portal', () => [200]],
])('%s during the refresh keeps the session', async (_name, route) => {
  const { routes, fetchData } = await createSignedInApp();
  const workingRoute = routes['/auth/refresh'];
  routes['/auth/refresh'] = route;
  await expect(fetchData()).rejects.toThrow();
  routes['/auth/refresh'] = workingRoute;
  expect(await fetchData()).toBe('data');
});

test('a locked keychain keeps the session', async () => {
  const { fetchData } = await createSignedInApp();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(fetchData()).rejects.toThrow('not allowed');
  expect(await fetchData()).toBe('data');
});

test('a request of one account is never repeated with the token of the next', async () => {
  const { runtime, routes, signIn, fetchData, getSession, countRequests } =
    await createSignedInApp();
  const held = holdResponse(routes, '/data');
  const request = fetchData();
  const sendResponse = await held;
  signOut(runtime, 'requested');
  await signIn('bea');
  sendResponse(UNAUTHORIZED);
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(countRequests('/data')).toBe(1);
  expect(getSession().user.id).toBe('bea');
});

test('a refresh that finishes after the sign-out leaves no session and no token', async () => {
  const { runtime, routes, fetchData, getSession } = await createSignedInApp();
  const held = holdResponse(routes, '/auth/refresh');
  const request = fetchData();
  const sendResponse = await held;
  signOut(runtime, 'requested');
  sendResponse([200, buildSession('ada', 2)]);
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  await revokeEndedSession(runtime);
  expect(getSession()).toMatchObject({ user: null, signOutReason: 'requested' });
  expect(await getItemAsync('test.refreshToken')).toBeNull();
});

test('an offline sign-out is immediate, keeps Pro Local and reaches the server later', async () => {
  const { runtime, routes, getSession } = await createSignedInApp();
  setPurchases(runtime, 'device', { ...NO_PURCHASES, ownsProLocal: true });
  routes['/auth/signout'] = failConnection;
  signOut(runtime, 'requested');
  expect(getCurrentEntitlement(runtime).plan).toBe('proLocal');
  await revokeEndedSession(runtime);
  expect(getSession()).toMatchObject({ user: null, isRevocationPending: true });
  routes['/auth/signout'] = jest.fn(() => [204]);
  await revokeEndedSession(runtime);
  expect(routes['/auth/signout'].mock.calls).toMatchObject([[{ body: FIRST_REVOCATION }]]);
  expect(getSession().isRevocationPending).toBe(false);
  expect(await getItemAsync('test.refreshToken')).toBeNull();
});

test('a sign-in first revokes the session of an offline sign-out', async () => {
  const { runtime, routes, signIn } = await createSignedInApp();
  routes['/auth/signout'] = failConnection;
  signOut(runtime, 'requested');
  await expect(signIn('bea')).rejects.toMatchObject({ code: 'unreachable' });
  routes['/auth/signout'] = jest.fn(() => [204]);
  await signIn('bea');
  expect(routes['/auth/signout'].mock.calls).toMatchObject([[{ body: FIRST_REVOCATION }]]);
  expect(await getItemAsync('test.refreshToken')).toBe('refresh-bea-1');
});

test('a request without a response fails after 10 s', async () => {
  const { runtime, routes } = await createSignedInApp();
  jest.useFakeTimers();
  routes['/data'] = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const onError = jest.fn();
  sendRequest(runtime, DATA_REQUEST).catch(onError);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([[{ status: 0, code: 'unreachable' }]]);
});
