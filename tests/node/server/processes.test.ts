import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { startInbox } from '../../../dev/server/inbox';
import { spawnServer } from '../../../dev/server/spawn-server';
import { getSuccessBody, TestDevice } from '../../../dev/server/test-device';
import { createEditOp, createInsertOp, createNoteOps } from '../../../dev/server/test-ops';
import { downloadFile, pushAttachment, startUpload } from './file-support';
import { startPostgresCluster } from './postgres-cluster';
import { createAddress, expectError, openEventSocket, waitUntil } from './support';

let cluster, inbox, variables;
let servers = [];

const startServer = () => spawnServer('source', variables);

beforeAll(async () => {
  inbox = await startInbox();
  cluster = await startPostgresCluster();
  variables = {
    DATABASE_URL: cluster.databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'http://localhost',
    MAIL_FROM: 'hello@softreturn.test',
    RATE_LIMIT_MULTIPLIER: '2',
  };
  // Both processes find the database empty and race to migrate it.
  servers = await Promise.all([startServer(), startServer()]);
}, 120_000);

afterAll(async () => {
  await Promise.all([inbox.stop(), ...servers.map((server) => server.stop('SIGKILL'))]);
  await cluster?.remove();
});

async function createSignedInDevice() {
  const device = new TestDevice(servers[0].url, inbox);
  await device.startTrial();
  getSuccessBody(await device.signIn(createAddress()));
  return device;
}

/** Edits one section and adds attachments until stopped, alternating between the two servers. */
async function startWriter() {
  const device = await createSignedInDevice();
  const ops = createNoteOps();
  await device.pushOps(ops);
  const files = new Map();
  const failures = new Set();
  let section = ops[2];
  let requestCount = 0;
  let isRunning = true;

  const sendUntilAnswered = (sendRequest) =>
    waitUntil(async () => {
      device.serverUrl = servers[requestCount++ % 3 ? 0 : 1].url;
      const response = await sendRequest().catch(() => ({ status: 'network error' }));
      if (response.status < 400) return response;
      failures.add(response.status);
    });

  async function writeContinuously() {
    while (isRunning) {
      const content = randomBytes(600_000);
      const attachment = createInsertOp('attachment', {
        noteId: ops[1].entityId,
        sizeBytes: content.length,
      });
      section = createEditOp(section, { body: `${section.record.body} ${files.size}` });
      const batchSequence = ++device.batchSequence;
      await sendUntilAnswered(() => device.pushOps([section, attachment], batchSequence));
      await sendUntilAnswered(() => device.uploadFile(attachment.entityId, content));
      files.set(attachment.entityId, content);
    }
  }
  const writing = writeContinuously();

  return {
    failures,
    waitForProgress() {
      const expectedCount = files.size + 2;
      return waitUntil(() => files.size >= expectedCount);
    },
    async stopAndVerify() {
      isRunning = false;
      await writing;
      expect(
        [...failures].filter((status) => status !== 503 && status !== 'network error'),
      ).toEqual([]);
      const records = (await device.pullRecords()).map(({ record }) => record);
      expect(records.flatMap(({ body }) => body ?? [])).toEqual([section.record.body]);
      expect(records.filter(({ remotePath }) => remotePath).map(({ id }) => id)).toEqual([
        ...files.keys(),
      ]);
      for (const [id, content] of files) {
        expect((await downloadFile(device, id)).body.equals(content)).toBe(true);
      }
    },
  };
}

async function runWritersThroughOutage(beginOutage, endOutage) {
  const writers = await Promise.all([startWriter(), startWriter(), startWriter()]);
  await Promise.all(writers.map((writer) => writer.waitForProgress()));
  await beginOutage();
  await waitUntil(() => writers.every(({ failures }) => failures.size > 0));
  await endOutage?.();
  await Promise.all(writers.map((writer) => writer.waitForProgress()));
  await Promise.all(writers.map((writer) => writer.stopAndVerify()));
}

test('killing one of two processes loses no acknowledged push or upload', async () => {
  await runWritersThroughOutage(() => servers[0].stop('SIGKILL'));
  servers[0] = await startServer();
});

test('a PostgreSQL crash gives 503, loses nothing acknowledged, and live events resume', async () => {
  const device = await createSignedInDevice();
  const events = await openEventSocket({ ...device, serverUrl: servers[1].url });
  await runWritersThroughOutage(async () => {
    await cluster.crash();
    expectError(await device.sendRequest('GET', '/health'), 'service_unavailable');
    expectError(await device.refreshSession(), 'service_unavailable');
    expectError(
      await device.requestSession('/auth/magic-link/verify', { code: 'a' }),
      'service_unavailable',
    );
  }, cluster.start);

  expect((await device.sendRequest('GET', '/health')).status).toBe(200);
  // Four rounds outlast the test's timeout if only heartbeats deliver the versions.
  for (let round = 0; round < 4; round += 1) {
    await device.pushOps(createNoteOps());
    const { syncVersion } = (await device.pullRecords()).at(-1);
    await waitUntil(() => events.versions.includes(syncVersion));
  }
});

test('every push is announced to the other process, up to and above the size of a NOTIFY', async () => {
  const device = await createSignedInDevice();
  const ops = createNoteOps();
  await device.pushOps(ops);
  const events = await openEventSocket({ ...device, serverUrl: servers[1].url });
  let edit = ops[2];
  for (let length = 2350; length < 2700; length += 10) {
    edit = createEditOp(edit, { body: '語'.repeat(length) });
    await device.pushOps([edit]);
  }
  await waitUntil(() => new Set(events.versions).size === 36);
  expect(events.changes[0].records).toMatchObject([{ record: { body: '語'.repeat(2350) } }]);
});

test('a rate limit holds across processes', async () => {
  const body = { email: createAddress(), password: 'wrong' };
  const responses = await Promise.all(
    Array.from({ length: 24 }, (_, index) =>
      new TestDevice(servers[index % 2].url, inbox).requestSession('/auth/password', body),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
});

test('the production entry has no development route', async () => {
  const device = new TestDevice(servers[0].url, inbox);
  expectError(await device.sendRequest('POST', '/dev/store/actions', {}), 'not_found');
  expectError(await device.sendRequest('PUT', '/dev/faults', {}), 'not_found');
});

test('SIGTERM finishes the requests in progress, and the log holds no private data', async () => {
  const device = await createSignedInDevice();
  await device.pushOps(createNoteOps('private text'));
  const events = await openEventSocket(device);
  const upload = await startUpload(device, await pushAttachment(device, 700_000));

  const exitCode = servers[0].stop();
  expect(await waitUntil(() => events.closeCode)).toBe(1012);
  expect(await upload.finish()).toBe(204);
  expect(await exitCode).toBe(0);

  const [server] = servers.splice(0, 1);
  const log = server.logLines.filter((line) => !line.includes('Server listening')).join('\n');
  expect(log).toContain('/sync/push');
  const { accessToken, refreshToken } = device.session;
  for (const text of ['private text', '@example.com', '127.0.0.1', accessToken, refreshToken]) {
    expect(log).not.toContain(text);
  }
});

test('the documented backup and restore keep files and repeat later deletions', async () => {
  const device = await createSignedInDevice();
  const deletedDevice = await createSignedInDevice();
  const { id, content } = await pushAttachment(device, 1000);
  await device.uploadFile(id, content);
  const { databaseGeneration } = (await deletedDevice.pushOps(createNoteOps())).body;
  await cluster.runProgram(
    'pg_dump',
    '--format=custom',
    '--compress=0',
    '--file=backup',
    'softreturn',
  );
  await deletedDevice.sendRequest('DELETE', '/account');

  await Promise.all(servers.map((server) => server.stop()));
  const logFile = path.join(cluster.directory, 'server.log.gz');
  await writeFile(logFile, gzipSync(servers[0].logLines.join('\n')));
  await cluster.runProgram('createdb', 'softreturn_restored');
  await cluster.runProgram(
    'pg_restore',
    '--single-transaction',
    '--dbname=softreturn_restored',
    'backup',
  );
  variables.DATABASE_URL += '_restored';
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/index.ts', 'finish-restore', logFile],
    { env: variables },
  );
  expect(stdout).toContain('Accounts deleted again: 1.');
  servers = [await startServer()];

  for (const restoredDevice of [device, deletedDevice]) {
    restoredDevice.serverUrl = servers[0].url;
    expectError(await restoredDevice.refreshSession(), 'unauthorized');
    await restoredDevice.signIn(restoredDevice.session.user.email);
  }
  expectError(
    await device.sendRequest('GET', `/sync/pull?databaseGeneration=${databaseGeneration}`),
    'generation_mismatch',
  );
  expect((await downloadFile(device, id)).body.equals(content)).toBe(true);
  expect(await deletedDevice.pullRecords()).toEqual([]);
});
