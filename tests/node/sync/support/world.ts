import assert from 'node:assert/strict';
import { Device } from './device';
import { createRandom, createScheduler } from './scheduler';
import { createAccount } from './server';

const START_TIME = Date.UTC(2030, 0, 1);
const SETTLE_TIMEOUT_MS = 600_000;

function serializeRecords(records: object[]) {
  const deviceFields = ['ownerId', 'localUri', 'uploadState'];
  return new Set(
    records.map((record) => {
      const fields = Object.keys(record).filter((field) => !deviceFields.includes(field));
      return JSON.stringify(record, ['id', ...fields.sort()]);
    }),
  );
}

/** A server and its devices in virtual time. The seed determines every event. */
export class World {
  readonly scheduler = createScheduler();
  readonly devices: Device[] = [];
  /** The bodies that a device has stored durably. */
  readonly savedBodies = new Set<string>();
  /** Moves all clocks forward without running timers. */
  skippedMs = 0;
  getDiskLatencyMs = () => 1;
  private idCount = 0;
  readonly getCurrentTime = () => START_TIME + this.skippedMs + this.scheduler.getElapsedMs();
  readonly createId = () =>
    `${String((this.idCount += 1)).padStart(8, '0')}-0000-4000-8000-000000000000`;
  readonly account = this.createAccount();
  readonly random;

  constructor(seed = 1) {
    this.random = createRandom(seed);
  }

  createAccount() {
    return createAccount(this.getCurrentTime, this.createId);
  }

  /** With `original`, the new device starts from a copy of its storage, files and device id. */
  async addDevice(original?: Device) {
    const device = new Device(this);
    device.deviceId = original?.deviceId ?? null;
    original?.storage.entries.forEach((value, key) => device.storage.entries.set(key, value));
    original?.files.forEach((content, id) => device.files.set(id, content));
    this.devices.push(device);
    await device.launch();
    return device;
  }

  /** Runs cycles on the online, signed-in devices until none has anything left to exchange. */
  async syncDevices() {
    const devices = this.devices.filter(({ engine, network }) => engine && network.isOnline);
    const getVersions = () => devices.map(({ account }) => account!.getData().latestVersion).join();
    const isIdle = (device: Device) => {
      const { status, transfers } = device.status.getState();
      return (
        status === 'idle' && Object.values(transfers).every((transfer) => 'failure' in transfer)
      );
    };
    for (let versions = '', roundCount = 0; versions !== getVersions(); roundCount += 1) {
      assert(roundCount < 20, 'The devices keep writing');
      versions = getVersions();
      for (const { engine } of devices) engine!.syncNow();
      const hasSettled = await this.scheduler.runUntil(
        () => devices.every(isIdle),
        SETTLE_TIMEOUT_MS,
      );
      assert(hasSettled, `Statuses: ${devices.map(({ status }) => status.getState().status)}`);
      await this.scheduler.advanceTime(200);
    }
  }

  /** Asserts that each device has an empty queue, and the server's records and files. */
  async assertConverged(devices = this.devices) {
    // A file that was deleted forever before its upload exists nowhere, even if its record returns.
    const storedFileIds: (string | null)[] = [];
    for (const { user } of devices) {
      storedFileIds.push(...(await user.readRecords()).attachments.map(({ localUri }) => localUri));
    }
    for (const device of devices) {
      const { records, files } = device.account!.getData();
      const { tabs, notes, sections, attachments } = await device.user.readRecords();
      // An unmodified default tab, or one deleted before its upload, stays on its device.
      const localIds = new Set(
        tabs.filter(({ ownerId }) => ownerId !== device.account!.userId).map(({ id }) => id),
      );
      for (const { id, tabId } of notes) if (localIds.has(tabId)) localIds.add(id);
      const synced = [...tabs, ...notes, ...sections, ...attachments].filter(
        (record) => !localIds.has('noteId' in record ? record.noteId : record.id),
      );
      const actual = serializeRecords(synced);
      const expected = serializeRecords(
        [...records.values()].flatMap(({ record }) => record ?? []),
      );
      const differences = [
        ...[...actual]
          .filter((record) => !expected.has(record))
          .map((record) => `device ${record}`),
        ...[...expected]
          .filter((record) => !actual.has(record))
          .map((record) => `server ${record}`),
      ];
      const name = `Device ${this.devices.indexOf(device)}`;
      assert(differences.length === 0, `${name} diverged:\n${differences.join('\n')}`);
      for (const { id, noteId, localUri, uploadState } of attachments) {
        if (localIds.has(noteId) || !(files.has(id) || storedFileIds.includes(id))) continue;
        assert.deepEqual(
          [localUri, uploadState, device.files.get(id)],
          [id, 'synced', files.get(id)],
        );
      }
      const { pendingCount, failedOps } = device.status.getState();
      assert(
        pendingCount + failedOps.length === 0,
        `${name} has ${pendingCount} pending and ${failedOps.length} failed changes`,
      );
    }
  }
}
