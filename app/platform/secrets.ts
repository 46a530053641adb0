import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

export type SecretName = 'customerSecret' | 'deviceId' | 'refreshToken' | 'emailVerifier';

/** How the refresh token travels between the app and the server. */
export const REFRESH_TRANSPORT: 'body' | 'cookie' = 'body';

/** Rejects while an iPhone is locked. */
export function readSecret(storageName: string, name: SecretName): Promise<string | null> {
  return getItemAsync(`${storageName}.${name}`);
}

/** A null `value` removes the secret. Only `customerSecret` follows a backup to another phone. */
export function writeSecret(
  storageName: string,
  name: SecretName,
  value: string | null,
): Promise<void> {
  const key = `${storageName}.${name}`;
  if (value === null) return deleteItemAsync(key);
  return setItemAsync(key, value, {
    keychainAccessible: name === 'customerSecret' ? WHEN_UNLOCKED : WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}
