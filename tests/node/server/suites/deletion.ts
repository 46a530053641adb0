import { EMAIL_LINK_LIFETIME_MS } from '../../../../contract/api-constants';
import { createInsertOp, createNoteOps } from '../../../../dev/server/test-ops';
import { createAddress, expectError } from '../support';

const verifyDeletion = (device, body) =>
  device.sendRequest('POST', '/account/deletion-link/verify', body);
const createBearer = (token) => ({ authorization: `Bearer ${token}` });

export function describeDeletion(stack) {
  test('acceptance 12: deletion removes records, files and sessions, and releases the plan', async () => {
    const { device, email, userId } = await stack.createAccount('subscription');
    const otherDevice = stack.createDevice();
    await otherDevice.signIn(email);
    const ops = createNoteOps('secret');
    const attachment = createInsertOp('attachment', { noteId: ops[1].entityId, sizeBytes: 4 });
    await device.pushOps([...ops, attachment]);
    await device.uploadFile(attachment.entityId, Buffer.from('file'));
    const { records, files } = stack.repository;
    const file = await files.find(userId, attachment.entityId);

    expect((await device.sendRequest('DELETE', '/account')).status).toBe(204);

    expectError(await otherDevice.sendRequest('GET', '/sync/pull'), 'unauthorized');
    expectError(await otherDevice.refreshSession(), 'unauthorized');
    expect(await records.countSince(userId, 0)).toBe(0);
    expect(await records.findBatch(userId, device.deviceId)).toBeUndefined();
    expect(await files.readChunk(file, 0)).toBeUndefined();

    const { user } = (await device.signIn(email)).body;
    expect(user).toMatchObject({ email, hasPassword: false });
    expect(user.id).not.toBe(userId);
    expect(await device.pullRecords()).toEqual([]);
  });

  test.each(['token', 'code'])(
    'a lapsed user deletes the account with the emailed %s',
    async (field) => {
      const account = await stack.createAccount();
      await stack.store.runAction('expire', account.device.customerId);
      const device = stack.createDevice();
      const email = await device.requestEmail(account.email, '/account/deletion-link');
      expect(email.link).toBe(`${stack.url}/delete-account#token=${email.token}`);

      const credential = { verifier: device.verifier, [field]: email[field] };
      const { body: grant } = await verifyDeletion(device, credential);
      expect((await verifyDeletion(device, credential)).status).toBe(400);
      expect(await stack.repository.users.findByEmail(account.email)).toBeDefined();

      const bearer = createBearer(grant.deletionToken);
      expectError(await device.sendRequest('GET', '/sync/pull', undefined, bearer), 'unauthorized');
      expect((await device.sendRequest('DELETE', '/account', undefined, bearer)).status).toBe(204);
      expect(await stack.repository.users.findByEmail(account.email)).toBeUndefined();
      expectError(
        await device.sendRequest('DELETE', '/account', undefined, bearer),
        'unauthorized',
      );
    },
  );

  test('a link serves only its own purpose, and a deletion token expires', async () => {
    const { email } = await stack.createAccount();
    const device = stack.createDevice();
    const deleteWith = (token) =>
      device.sendRequest('DELETE', '/account', undefined, createBearer(token));
    const signInEmail = await device.requestEmail(email);
    const { token } = await device.requestEmail(email, '/account/deletion-link');
    expectError(await verifyDeletion(device, { token: signInEmail.token }), 'invalid_link');
    expectError(await device.requestSession('/auth/magic-link/verify', { token }), 'invalid_link');
    expectError(await deleteWith(token), 'unauthorized');

    const { body: grant } = await verifyDeletion(device, { token });
    await stack.advanceClock(EMAIL_LINK_LIFETIME_MS);
    expectError(await deleteWith(grant.deletionToken), 'unauthorized');
  });

  test('only the mailbox learns that its address has no account', async () => {
    const email = await stack
      .createDevice()
      .requestEmail(createAddress(), '/account/deletion-link');
    expect(email).toMatchObject({ subject: 'No Softreturn account to delete', link: '', code: '' });
  });
}
