import {
  buildKey,
  DEVICE_VALUE_INDEX_KEY,
  FORMAT_VERSION_KEY,
  MAX_KEYS_PER_CALL,
  splitIntoChunks,
  WRITE_SEQUENCE_KEY,
} from '../../data/storage';
import { clearCacheDirectory } from '../../platform/clearCacheDirectory';
import { relaunchApp } from '../../platform/relaunchApp';
import { writeSecret } from '../../platform/secrets';
import type { AppRuntime } from '../../runtime/runtime';
import { deleteAllAttachmentFiles } from '../attachments/attachmentFiles';
import { revokeEndedSession, signOut } from './session';
import { getSessionStore } from './sessionStore';

/** After a sign-out, none of these holds an address or text that the user wrote. */
const KEPT_DEVICE_VALUES = [
  'session',
  'entitlement',
  'purchases',
  'entitlementChecks',
  'dismissedPlanNotices',
  'redeemedLinkToken',
  'settings',
];
const KEPT_KEYS = new Set([
  DEVICE_VALUE_INDEX_KEY,
  FORMAT_VERSION_KEY,
  WRITE_SEQUENCE_KEY,
  ...KEPT_DEVICE_VALUES.map((name) => buildKey('deviceValue', name)),
]);

/**
 * Replaces the stored data with `replacements` in one transaction, keeping the plan and the
 * settings, and relaunches the app. If the transaction fails, it rejects and nothing has changed.
 */
export async function replaceStoredData(
  runtime: AppRuntime,
  replacements: Record<string, string>,
): Promise<void> {
  const { database, services } = runtime;
  database.flushInput();
  await database.waitForWrites();
  const keys = (await services.storage.getAllKeys()).filter(
    (key) => !KEPT_KEYS.has(key) && !(key in replacements),
  );
  // An empty value reads as an absent key, so an interruption after this leaves no data behind.
  const emptyValues = Object.fromEntries(keys.map((key) => [key, '']));
  await services.storage.setMany({
    ...emptyValues,
    ...replacements,
    [DEVICE_VALUE_INDEX_KEY]: JSON.stringify(KEPT_DEVICE_VALUES),
  });
  database.close();
  // The next launch deletes any attachment file that remains, since it has no record.
  await Promise.allSettled([
    deleteAllAttachmentFiles(runtime),
    clearCacheDirectory(),
    ...splitIntoChunks(keys, MAX_KEYS_PER_CALL).map((chunk) => services.storage.removeMany(chunk)),
  ]);
  await relaunchApp();
}

/** Removes notes, attachments, unsent changes and tokens. `customerSecret` and the plan stay. */
export async function eraseDevice(runtime: AppRuntime): Promise<void> {
  signOut(runtime, 'requested');
  await revokeEndedSession(runtime);
  for (const name of ['refreshToken', 'deviceId', 'emailVerifier'] as const) {
    await writeSecret(runtime.services.storageName, name, null);
  }
  const sessionStore = getSessionStore(runtime);
  const { signOutReason } = sessionStore.getState();
  sessionStore.setState({ signOutReason: 'deviceErased' });
  try {
    await replaceStoredData(runtime, {});
  } catch (error) {
    sessionStore.setState({ signOutReason });
    throw error;
  }
}
