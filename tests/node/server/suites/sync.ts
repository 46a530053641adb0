import { DAY_MS, MAX_BODY_LENGTH } from '../../../../contract/limits';
import {
  createDeleteOp,
  createEditOp,
  createInsertOp,
  createNoteOps,
  createPurgeOp,
} from '../../../../dev/server/test-ops';
import { finishRestore } from '../../../../server/maintenance/restore';
import { getFileBytes, pushAttachment } from '../file-support';
import { expectError } from '../support';

const getStatuses = ({ body }) => body.results.map(({ status, code }) => code ?? status);
const getBodies = (records) =>
  records.filter(({ entity }) => entity === 'section').map(({ record }) => record.body);

export function describeSync(stack) {
  async function createTwoDevices() {
    const { device, email } = await stack.createAccount('subscription');
    const otherDevice = stack.createDevice();
    await otherDevice.signIn(email);
    return [device, otherDevice];
  }

  test('any text round-trips exactly, and can be edited without a conflict', async () => {
    const [writer, reader] = await createTwoDevices();
    const text = 'a\0b \ud800 \udfff 👩‍👩‍👧 \\u0000 "\'{,}\r\n\u2028\uffff';
    const tab = createInsertOp('tab', { name: text });
    const note = createInsertOp('note', { tabId: tab.entityId, title: text });
    const section = createInsertOp('section', { noteId: note.entityId, heading: text, body: text });
    await writer.pushOps([tab, note, section]);
    expect((await reader.pullRecords()).map(({ record }) => record)).toMatchObject([
      { name: text },
      { title: text },
      { heading: text, body: text },
    ]);

    const body = '\0\ud800'.repeat(MAX_BODY_LENGTH / 2);
    expect(getStatuses(await reader.pushOps([createEditOp(section, { body })]))).toEqual([
      'applied',
    ]);
    expect(getBodies(await writer.pullRecords())).toEqual([body]);
  });

  test('an invalid op is rejected alone', async () => {
    const { device } = await stack.createAccount();
    const [tab, note, section] = createNoteOps('kept');
    const response = await device.pushOps([
      tab,
      null,
      note,
      { ...section, entityId: '\0' },
      section,
    ]);
    expect(getStatuses(response)).toEqual([
      'applied',
      'invalid_op',
      'applied',
      'invalid_op',
      'applied',
    ]);
    expect(getBodies(await device.pullRecords())).toEqual(['kept']);
  });

  test('concurrent repeats of a conflicting batch make one conflict copy', async () => {
    const [first, second] = await createTwoDevices();
    const ops = createNoteOps('base');
    await first.pushOps(ops);
    await first.pushOps([createEditOp(ops[2], { body: 'first' })]);
    const edit = createEditOp(ops[2], { body: 'second' });
    const responses = await Promise.all([1, 2, 3, 4].map(() => second.pushOps([edit], 1)));
    expect(responses.flatMap(getStatuses)).toEqual(Array(4).fill('conflict'));
    expect(getBodies(await first.pullRecords()).sort()).toEqual(['first', 'second']);
  });

  test('simultaneous edits of one section by six devices all survive', async () => {
    const { device } = await stack.createAccount();
    const ops = createNoteOps('base');
    await device.pushOps(ops);
    const bodies = ['a', 'b', 'c', 'd', 'e', 'f'];
    await Promise.all(
      bodies.map((body) =>
        Object.assign(stack.createDevice(), { session: device.session }).pushOps([
          createEditOp(ops[2], { body }),
        ]),
      ),
    );
    expect(getBodies(await device.pullRecords()).sort()).toEqual(bodies);
    expect(await getFileBytes(device)).toBe(0);
  });

  test('a used batchSequence with other content gets 409 and applies nothing', async () => {
    const { device } = await stack.createAccount();
    await device.pushOps([createInsertOp('tab')], 5);
    expectError(await device.pushOps([createInsertOp('tab')], 5), 'batch_sequence_used');
    expectError(await device.pushOps([createInsertOp('tab')], 4), 'batch_sequence_used');
    expect(await device.pullRecords()).toHaveLength(1);
  });

  test('a pull is paged by count and by bytes', async () => {
    const { device } = await stack.createAccount('subscription');
    const [tab, note] = createNoteOps();
    const createSections = (length, body) =>
      Array.from({ length }, () => createInsertOp('section', { noteId: note.entityId, body }));
    await device.pushOps([tab, note, ...createSections(998, 'short')]);
    await device.pushOps(createSections(9, 'x'.repeat(MAX_BODY_LENGTH)));
    await device.pushOps(createSections(4, 'x'.repeat(MAX_BODY_LENGTH)));

    const pages = [];
    for (let since = 0; pages.length < 4; since = pages.at(-1).nextCursor) {
      pages.push((await device.sendRequest('GET', `/sync/pull?since=${since}`)).body);
    }
    expect(pages.map((page) => [page.records.length, page.hasMore, page.remainingCount])).toEqual([
      [1000, true, 13],
      [10, true, 3],
      [3, false, 0],
      [0, false, 0],
    ]);
    expect(pages[3].nextCursor).toBe(pages[2].nextCursor);
  });

  test('a reader that follows the cursor misses nothing during concurrent pushes', async () => {
    const { device: reader } = await stack.createAccount();
    let isWriting = true;
    const writing = Promise.all(
      Array.from({ length: 6 }, async () => {
        const writer = Object.assign(stack.createDevice(), { session: reader.session });
        for (let index = 0; index < 8; index += 1) await writer.pushOps(createNoteOps());
      }),
    ).finally(() => (isWriting = false));

    const versions = [];
    const pullNewVersions = async () =>
      versions.push(...(await reader.pullRecords(versions.at(-1))).map((row) => row.syncVersion));
    while (isWriting) await pullNewVersions();
    await writing;
    await pullNewVersions();
    expect(new Set(versions).size).toBe(6 * 8 * 3);
    expect(versions).toEqual([...versions].sort((left, right) => left - right));
  });

  test("an account cannot read, change, delete or attach to another's records", async () => {
    const { device: owner } = await stack.createAccount();
    const { device: other } = await stack.createAccount();
    const [tab, note, section] = createNoteOps('private');
    await owner.pushOps([tab, note, section]);
    const expected = await owner.pullRecords();

    const child = createInsertOp('section', { noteId: note.entityId });
    const response = await other.pushOps([createEditOp(section, { body: 'changed' }), child]);
    expect(getStatuses(response)).toEqual(['parent_missing', 'parent_missing']);
    expect(await other.pullRecords()).toEqual([]);
    await other.pushOps([
      createEditOp(tab, { name: 'Other' }),
      createDeleteOp(tab),
      createPurgeOp(tab),
    ]);
    expect(await owner.pullRecords()).toEqual(expected);
  });

  test('after 30 days a deleted tab, its descendants and their files become tombstones', async () => {
    const { device, userId } = await stack.createAccount('subscription');
    const ops = createNoteOps('deleted');
    const attachment = createInsertOp('attachment', { noteId: ops[1].entityId, sizeBytes: 4 });
    await device.pushOps([...ops, attachment, ...createNoteOps('kept')]);
    await device.uploadFile(attachment.entityId, Buffer.from('file'));
    await device.pushOps([createDeleteOp(ops[0])]);
    const cursor = (await device.pullRecords()).at(-1).syncVersion;

    await stack.advanceClock(29 * DAY_MS);
    expect(await stack.repository.records.countSince(userId, cursor)).toBe(0);
    await stack.advanceClock(DAY_MS);
    await device.refreshSession();
    expect((await device.pullRecords(cursor)).map(({ id, record }) => [id, record]).sort()).toEqual(
      [...ops, attachment].map(({ entityId }) => [entityId, null]).sort(),
    );
    expect(await getFileBytes(device)).toBe(0);
  });

  test('text and files share the quota; a full account can still shorten, rename and delete', async () => {
    const { device } = await stack.createAccount();
    const [file, refusedFile] = [
      await pushAttachment(device, 800_000),
      await pushAttachment(device, 1),
    ];
    await device.uploadFile(file.id, file.content);
    const [tab, note, section] = createNoteOps('text');
    await device.pushOps([tab, note, section, ...createNoteOps('語'.repeat(MAX_BODY_LENGTH))]);
    expectError(await device.uploadFile(refusedFile.id, refusedFile.content), 'quota_exceeded');

    const growingOps = [
      ...createNoteOps(),
      createEditOp(section, { body: '語語' }),
      { ...createEditOp(section, { body: 'x' }), baseBodyHash: null },
    ];
    expect(getStatuses(await device.pushOps(growingOps))).toEqual(Array(5).fill('quota_exceeded'));
    expect(getBodies(await device.pullRecords())).toContain('text');
    const response = await device.pushOps([
      createEditOp(section, { body: 'cut', heading: 'A longer heading' }),
      createEditOp(note, { title: 'A longer title' }),
      createDeleteOp(file.op),
      createPurgeOp(file.op),
    ]);
    expect(getStatuses(response)).toEqual(Array(4).fill('applied'));
    expect(getStatuses(await device.pushOps(growingOps))).not.toContain('quota_exceeded');
    await device.pushOps(growingOps, device.batchSequence);
    expect(await getFileBytes(device)).toBe(0);
  });

  test('concurrent pushes exceed the quota by at most one batch', async () => {
    const { device } = await stack.createAccount();
    const responses = await Promise.all(
      Array.from({ length: 8 }, () =>
        Object.assign(stack.createDevice(), { session: device.session }).pushOps(
          createNoteOps('語'.repeat(MAX_BODY_LENGTH)),
        ),
      ),
    );
    expect(responses.filter((response) => getStatuses(response)[2] === 'applied')).toHaveLength(4);
  });

  test('a restore revokes sessions, changes the generation and repeats deletions', async () => {
    const { device, email } = await stack.createAccount();
    const deletedAccount = await stack.createAccount();
    const { databaseGeneration } = (await device.pushOps(createNoteOps('kept'))).body;

    expect(await finishRestore(stack.repository, [deletedAccount.userId, device.deviceId])).toBe(1);

    expect(await stack.repository.users.findByEmail(deletedAccount.email)).toBeUndefined();
    expectError(await device.refreshSession(), 'unauthorized');
    await device.signIn(email);
    const push = { deviceId: device.deviceId, batchSequence: 1, databaseGeneration, ops: [] };
    expectError(await device.sendRequest('POST', '/sync/push', push), 'generation_mismatch');
    expectError(
      await device.sendRequest('GET', `/sync/pull?databaseGeneration=${databaseGeneration}`),
      'generation_mismatch',
    );
    expect(getBodies(await device.pullRecords())).toEqual(['kept']);
  });

  test('every sync and file route checks the token and the plan', async () => {
    const { device } = await stack.createAccount('subscription');
    await stack.store.runAction('refund', device.customerId);
    for (const [method, path] of [
      ['GET', '/sync/pull'],
      ['POST', '/sync/push'],
      ['GET', `/files/${device.deviceId}`],
      ['PUT', `/files/${device.deviceId}`],
    ]) {
      expectError(await stack.createDevice().sendRequest(method, path), 'unauthorized');
      expectError(await device.sendRequest(method, path), 'plan_required');
    }
  });
}
