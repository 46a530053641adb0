import { listFailures } from '../../../../app/features/sync/syncStatus';
import { ACTIONS } from './actions';
import { DEFAULT_TAB_NAME } from './device';
import { createOracle } from './oracle';
import { World } from './world';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;

/**
 * Runs random actions and faults on three devices, then repairs the network and asserts
 * convergence, no lost text and no false conflicts. `onStep` is for tracing a failing seed.
 */
export async function runSimulation(seed: number, onStep?: (step: string, world: World) => void) {
  const world = new World(seed);
  const { random, scheduler, account, devices } = world;
  const oracle = createOracle(world);
  account.pageSize = random.pickItem([1, 2, 5, 1000])!;
  world.getDiskLatencyMs = () => random.pickItem([0, 1, 5, 40])!;

  // Each seed drops or stresses other actions, which reaches states that an even mix does not.
  const actionNames = Object.entries(ACTIONS).flatMap(([name, [weight]]) =>
    Array<string>(weight * (name === 'signIn' ? 1 : random.pickItem([0, 1, 1, 1, 3])!)).fill(name),
  );
  const rejectionRate = random.pickItem([0, 0, 0.05, 0.2])!;
  const backupStep = random.getBoolean(0.2) ? random.getInteger(STEP_COUNT) : Infinity;
  const restoreStep = backupStep + random.getInteger(40);
  const cloneStep = random.getBoolean(0.15) ? random.getInteger(STEP_COUNT) : Infinity;
  let restoreBackup = () => {};

  while (devices.length < DEVICE_COUNT) {
    const device = await world.addDevice();
    Object.assign(device.network, {
      faultRate: random.pickItem([0, 0.05, 0.2]),
      getLatencyMs: () => random.pickItem([1, 10, 10, 100, 100, 1500]),
      shouldOmitChanges: random.getBoolean(0.3),
      shouldCorruptOp: () => random.getBoolean(rejectionRate),
    });
    const tab = device.user.createTab(DEFAULT_TAB_NAME);
    if (random.getBoolean(0.7)) device.user.createNote(tab.id, oracle.createBody());
    if (random.getBoolean(0.8)) device.signIn();
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (step === backupStep) restoreBackup = account.createBackup();
    if (step === restoreStep) {
      oracle.recordBackupRestore();
      restoreBackup();
      onStep?.('restoreBackup', world);
    }
    if (step === cloneStep) {
      oracle.recordBackupRestore();
      await world.addDevice(devices[0]);
      onStep?.('device 0: clone', world);
    }
    const deviceIndex = random.getInteger(devices.length);
    const name = random.pickItem(actionNames)!;
    // Loading takes time, in which a crash or the engine's start would miss its moment.
    if (name !== 'crash' && name !== 'signIn') await devices[deviceIndex]!.user.readRecords();
    await ACTIONS[name]![1](devices[deviceIndex]!, oracle);
    const { user } = devices[deviceIndex]!;
    if (user.listTabNames().length === 0) user.createTab(DEFAULT_TAB_NAME);
    onStep?.(`device ${deviceIndex}: ${name}`, world);
    await scheduler.advanceTime(random.pickItem([0, 3, 30, 200, 1000, 6000])!);
  }

  for (const device of devices) {
    Object.assign(device.network, { isOnline: true, faultRate: 0, shouldCorruptOp: () => false });
    device.database.flushInput();
    if (!device.engine) device.signIn();
  }
  await world.syncDevices();
  account.quotaBytes = Infinity;
  for (const { engine, status } of devices) {
    if (listFailures(status.getState()).length > 0) engine!.retryFailed();
  }
  await world.syncDevices();
  // The guarantees hold for what is stored, not only for what is in memory.
  for (const device of devices) await device.restart();
  await world.syncDevices();
  onStep?.('end', world);
  await oracle.assertGuarantees();
}
