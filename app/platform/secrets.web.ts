import type { SecretName } from './secrets';

/** The refresh token stays in an HttpOnly cookie, so it never reaches `writeSecret`. */
export const REFRESH_TRANSPORT = 'cookie';

export async function readSecret(storageName: string, name: SecretName): Promise<string | null> {
  return localStorage.getItem(`${storageName}:${name}`);
}

export async function writeSecret(
  storageName: string,
  name: SecretName,
  value: string | null,
): Promise<void> {
  if (value === null) localStorage.removeItem(`${storageName}:${name}`);
  else localStorage.setItem(`${storageName}:${name}`, value);
}
