import { DAY_MS } from '../../../../contract/limits';
import { expectError } from '../support';

const getSummary = (device) => device.sendRequest('GET', '/account/summary');
const refreshWith = (device, { refreshToken }) =>
  device.sendRequest('POST', '/auth/refresh', { refreshToken });

export function describeSessions(stack) {
  test('an access token expires, and a refresh rotates both tokens', async () => {
    const { device } = await stack.createAccount();
    const first = device.session;
    await stack.advanceClock(15 * 60 * 1000);
    expectError(await getSummary(device), 'unauthorized');

    const { body: second } = await device.refreshSession();
    expect(second.accessToken).not.toBe(first.accessToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await getSummary(device)).status).toBe(200);
  });

  test('repeated and concurrent refreshes return the same tokens', async () => {
    const { device } = await stack.createAccount();
    const first = device.session;
    await device.refreshSession();
    await stack.advanceClock(DAY_MS);
    const repeats = await Promise.all([1, 2, 3, 4, 5].map(() => refreshWith(device, first)));
    const { accessToken, refreshToken } = device.session;
    for (const { body } of repeats) expect(body).toMatchObject({ accessToken, refreshToken });
    expect((await getSummary(device)).status).toBe(200);
  });

  test('a refresh token whose successor was used revokes the session', async () => {
    const { device } = await stack.createAccount();
    const first = device.session;
    await device.refreshSession();
    await device.refreshSession();
    expectError(await refreshWith(device, first), 'unauthorized');
    expectError(await getSummary(device), 'unauthorized');
  });

  test('a session survives 40 days offline, but not 180', async () => {
    const { device } = await stack.createAccount('subscription');
    await stack.advanceClock(40 * DAY_MS);
    expect((await device.refreshSession()).status).toBe(200);
    await stack.advanceClock(180 * DAY_MS);
    expectError(await device.refreshSession(), 'unauthorized');
  });

  test('signing out revokes both tokens and can be repeated', async () => {
    const { device } = await stack.createAccount();
    const { refreshToken } = device.session;
    const signOut = () => device.sendRequest('POST', '/auth/signout', { refreshToken });
    expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
    expectError(await getSummary(device), 'unauthorized');
    expectError(await device.refreshSession(), 'unauthorized');
  });

  test('a browser receives its refresh token only as an HttpOnly cookie', async () => {
    const { email } = await stack.createAccount();
    const browser = stack.createDevice();
    const signIn = await browser.signIn(email, { refreshTransport: 'cookie' });
    const [cookie, ...attributes] = signIn.headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']),
    );

    const refresh = await browser.sendRequest('POST', '/auth/refresh', {}, { cookie });
    expect(refresh.status).toBe(200);
    expect(refresh.headers.get('set-cookie')).not.toContain(cookie);
    expect([signIn.body.refreshToken, refresh.body.refreshToken]).toEqual([undefined, undefined]);

    const signOut = await browser.sendRequest('POST', '/auth/signout', {}, { cookie });
    expect(signOut.headers.get('set-cookie')).toMatch(/^softreturn_refresh=;/);
    expectError(await browser.sendRequest('POST', '/auth/refresh', {}, { cookie }), 'unauthorized');
  });

  test('replacing the password signs out the other devices', async () => {
    const { device, email } = await stack.createAccount();
    const otherDevice = stack.createDevice();
    await otherDevice.signIn(email);
    await device.sendRequest('PUT', '/account/password', { password: 'another password' });
    expect((await getSummary(device)).status).toBe(200);
    expectError(await getSummary(otherDevice), 'unauthorized');
  });
}
