import { EMAIL_LINK_LIFETIME_MS } from '../../../../contract/api-constants';
import { hashText } from '../../../../server/hashing';
import { createAddress, expectError } from '../support';

function verifyLink(device, fields) {
  return device.requestSession('/auth/magic-link/verify', fields);
}

export function describeSignIn(stack) {
  async function requestLink() {
    const device = stack.createDevice();
    const email = createAddress();
    await device.startTrial();
    return { device, email, ...(await device.requestEmail(email)) };
  }

  test('the first redeemed link creates the account', async () => {
    const { device, email, link, token, html } = await requestLink();
    expect(link).toBe(`${stack.url}/sign-in#token=${token}`);
    expect(html).toContain(`href="${link}"`);
    expect(await stack.repository.users.findByEmail(email)).toBeUndefined();

    expect((await verifyLink(device, { token })).body).toMatchObject({
      user: { email, hasPassword: false },
      entitlement: { plan: 'proEverywhere', state: 'trial' },
    });
  });

  test('regression 21: a mail scanner that fetches or redeems the link does not consume it', async () => {
    const { device, link, token } = await requestLink();
    await fetch(link);
    expectError(await verifyLink(stack.createDevice(), { token }), 'wrong_device');
    expect((await verifyLink(device, { token })).status).toBe(200);
  });

  test('regression 22: the code signs in the requesting device and no other', async () => {
    const { device, code } = await requestLink();
    expectError(await verifyLink(stack.createDevice(), { code }), 'code_expired');
    const typedCode = ` ${code.toLowerCase().replace('-', ' ').replace(/0/g, 'o').replace(/1/g, 'l')}`;
    expect((await verifyLink(device, { code: typedCode })).status).toBe(200);
  });

  test('exactly one of concurrent redemptions succeeds', async () => {
    const { device, token, code } = await requestLink();
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        verifyLink(device, index % 2 ? { token } : { code }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(11).fill(400)]);
  });

  test('a link and its code expire after 15 minutes', async () => {
    const { device, token, code } = await requestLink();
    const link = await stack.repository.emailLinks.findByTokenHash(hashText(token));
    await stack.advanceClock(EMAIL_LINK_LIFETIME_MS);
    // The expiry must also hold before the maintenance job has removed the row.
    await stack.repository.emailLinks.insert(link);
    expectError(await verifyLink(device, { token }), 'invalid_link');
    expectError(await verifyLink(device, { code }), 'code_expired');
  });

  test('a code works on the fifth attempt', async () => {
    const { device, code } = await requestLink();
    for (let attempt = 1; attempt <= 4; attempt += 1) {
      expectError(await verifyLink(device, { code: 'wrong' }), 'invalid_code');
    }
    expect((await verifyLink(device, { code })).status).toBe(200);
  });

  test('concurrent guesses share the five attempts', async () => {
    const { device, code } = await requestLink();
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyLink(device, { code: 'wrong' })),
    );
    expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(4);
    expectError(await verifyLink(device, { code }), 'code_expired');
  });

  test('after a resend the earlier email works, and redeeming it ends the later one', async () => {
    const { device, email, code } = await requestLink();
    const { token } = await device.requestEmail(email);
    expect((await verifyLink(device, { code })).status).toBe(200);
    expectError(await verifyLink(device, { token }), 'invalid_link');
  });

  test('plan_required creates no account and leaves the code usable', async () => {
    const device = stack.createDevice();
    const email = createAddress();
    const { code } = await device.requestEmail(email);
    for (let attempt = 1; attempt <= 6; attempt += 1) {
      expectError(await verifyLink(device, { code }), 'plan_required');
    }
    expect(await stack.repository.users.findByEmail(email)).toBeUndefined();
    await device.startTrial();
    expect((await verifyLink(device, { code })).status).toBe(200);
  });

  test('a second device signs in by password, whatever the case and Unicode form', async () => {
    const { device, email, userId } = await stack.createAccount();
    await device.sendRequest('PUT', '/account/password', { password: 'caf\u00e9 cr\u00e8me' });
    const response = await stack.createDevice().requestSession('/auth/password', {
      email: ` ${email.toUpperCase()} `,
      password: 'cafe\u0301 cre\u0300me',
    });
    expect(response.body.user).toEqual({ id: userId, email, hasPassword: true });
    expect(response.body.entitlement.state).toBe('trial');
    expect((await stack.repository.users.findByEmail(email)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('plan_required is answered only for the correct password', async () => {
    const { device, email, password } = await stack.createAccount();
    await stack.store.runAction('expire', device.customerId);
    const signIn = (fields) => device.requestSession('/auth/password', { email, ...fields });
    expectError(await signIn({ password: 'wrong' }), 'invalid_credentials');
    expectError(await signIn({ password }), 'plan_required');
  });

  test('no response reveals whether an address has an account', async () => {
    const withoutPassword = await requestLink();
    await verifyLink(withoutPassword.device, { token: withoutPassword.token });

    async function collectResponses(email) {
      const device = stack.createDevice();
      const responses = [await device.requestSession('/auth/password', { email, password: 'x' })];
      for (const path of ['/auth/magic-link', '/account/deletion-link']) {
        responses.push(
          await device.sendRequest('POST', path, { email, challenge: hashText(device.verifier) }),
          await device.requestSession(`${path}/verify`, { code: 'wrong' }),
        );
      }
      return responses.map(({ status, headers, body }) => ({
        status,
        headers: [...headers].filter(([name]) => name !== 'date'),
        body: { ...body, expiresAt: typeof body.expiresAt },
      }));
    }

    const expected = await collectResponses(createAddress());
    expect(expected.map(({ status }) => status)).toEqual([400, 202, 400, 202, 400]);
    expect(await collectResponses((await stack.createAccount()).email)).toEqual(expected);
    expect(await collectResponses(withoutPassword.email)).toEqual(expected);
  });
}
