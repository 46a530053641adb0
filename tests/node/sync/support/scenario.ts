import { DAY_MS } from '../../../../contract/limits';
import type { Device } from './device';
import { createHttpError } from './server';
import { World } from './world';

/** Two signed-in devices that share the tab "Work" with one note whose body is "original". */
export async function createSyncedPair() {
  const world = new World();
  const [a, b] = [await world.addDevice(), await world.addDevice()];
  const tab = a.user.createTab('Work');
  const { note, section } = a.user.createNote(tab.id, 'original');
  a.signIn();
  b.signIn();
  await world.syncDevices();
  return { world, a, b, tab, note, section };
}

/** Puts every device online, syncs, and asserts that they converge. */
export async function reconnectDevices(world: World) {
  for (const { network } of world.devices) {
    Object.assign(network, { isOnline: true, beforeRequest() {}, beforeResponse() {} });
  }
  await world.syncDevices();
  await world.assertConverged();
}

export async function skipDays(world: World, dayCount: number) {
  world.skippedMs += dayCount * DAY_MS;
  await world.account.runPurgeJob();
}

/** Returns a network hook that fails the messages of `route` after `passCount` have passed. */
export function failRoute(route: string, { status = 0, code = '', passCount = 0 } = {}) {
  let callCount = 0;
  return (actualRoute: string) => {
    if (actualRoute === route && (callCount += 1) > passCount) throw createHttpError(status, code);
  };
}

/** Runs `action` once, while the response to the device's next pull is on its way. */
export function actDuringPull({ network }: Device, action: () => void) {
  network.shouldOmitChanges = true;
  network.beforeResponse = (route) => {
    if (route !== 'pull') return;
    network.beforeResponse = () => {};
    action();
  };
}

export async function retryRejectedOps(device: Device) {
  device.network.shouldCorruptOp = () => false;
  device.engine!.retryFailed();
  await reconnectDevices(device.world);
}
