import { createStore } from 'zustand/vanilla';
import type { Database } from '../../../../app/data/database';
import type { KeyValueStorage } from '../../../../app/data/storage';
import { listNoteIds } from '../../../../app/features/sync/engine/localRecords';
import { startSyncEngine, type SyncEngine } from '../../../../app/features/sync/engine/syncEngine';
import { attachSyncQueues, type SyncQueues } from '../../../../app/features/sync/queue/syncQueues';
import { SYNC_OFF } from '../../../../app/features/sync/syncStatus';
import { createMemoryStorage, openTestDatabase } from '../../../support/memory-storage';
import { createNetwork } from './network';
import type { Account } from './server';
import { createUser } from './user';
import type { World } from './world';

export const DEFAULT_TAB_NAME = 'My prompts';

/** The real data layer, queue and engine over simulated storage, files and network. */
export class Device {
  storage = createMemoryStorage();
  files = new Map<string, string>();
  deviceId: string | null = null;
  clockSkewMs = 0;
  openNoteId: string | null = null;
  account: Account | null = null;
  engine: SyncEngine | null = null;
  status = createStore(() => SYNC_OFF);
  database = null as unknown as Database;
  queues = null as unknown as SyncQueues;
  user = null as unknown as ReturnType<typeof createUser>;
  network;
  private process = { isAlive: false };

  constructor(readonly world: World) {
    this.network = createNetwork(world, this.files);
  }

  /** Starts the app without its engine, as in the moment before the engine's chunk has loaded. */
  async launch() {
    const { world } = this;
    this.process = { isAlive: true };
    this.status = createStore(() => SYNC_OFF);
    const storage = Object.fromEntries(
      (['getMany', 'setMany', 'removeMany', 'getAllKeys'] as const).map((method) => [
        method,
        this.wrapDiskCall((argument: never) => this.storage[method](argument)),
      ]),
    ) as unknown as KeyValueStorage;
    this.database = await world.scheduler.waitFor(
      openTestDatabase({
        storage,
        createId: world.createId,
        getCurrentTime: () => world.getCurrentTime() + this.clockSkewMs,
      }),
    );
    this.queues = attachSyncQueues(this.database, () => this.account?.userId);
    this.user = createUser(this);
  }

  /** Ends the process at once: no outstanding write, timer or response reaches it. */
  crash() {
    this.process.isAlive = false;
    this.database.close();
    this.engine?.stop();
    this.engine = null;
  }

  async restart() {
    this.crash();
    await this.launch();
    if (this.account) this.signIn(this.account);
  }

  signIn(account = this.world.account) {
    const { database, queues, status, files } = this;
    this.engine?.stop();
    this.account = account;
    this.engine = startSyncEngine({
      userId: account.userId,
      database,
      queues,
      status,
      transport: this.network.createTransport(account),
      startTimer: this.world.scheduler.startTimer,
      deviceIdStore: {
        read: async () => this.deviceId,
        write: this.wrapDiskCall((deviceId: string) => void (this.deviceId = deviceId)),
      },
      copyFile: this.wrapDiskCall(
        (source: string, target: string) =>
          files.has(source) && !!files.set(target, files.get(source)!),
      ),
      listFiles: async () => [...files.keys()],
      deviceLabel: 'phone',
      isUnmodifiedDefaultTab: (tab) =>
        tab.name === DEFAULT_TAB_NAME && listNoteIds(database.getState(), tab.id).length === 0,
      getOpenNoteId: () => this.openNoteId,
    });
  }

  signOut() {
    this.engine?.stop();
    this.engine = null;
    this.account = null;
  }

  /** The call takes effect after one delay and returns after another; a crash can fall in either. */
  private wrapDiskCall<A extends unknown[], R>(call: (...parameters: A) => R) {
    const { process, world } = this;
    async function waitForDisk() {
      await world.scheduler.sleep(world.getDiskLatencyMs());
      if (!process.isAlive) await new Promise(() => {});
    }
    return async (...parameters: A) => {
      await waitForDisk();
      const result = await call(...parameters);
      await waitForDisk();
      return result;
    };
  }
}
