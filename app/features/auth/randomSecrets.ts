import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { readSecret, writeSecret, type SecretName } from '../../platform/secrets';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

const getRunningReads = createRuntimeSingleton(() => new Map<SecretName, Promise<string>>());

async function readOrCreateSecret(storageName: string, name: SecretName): Promise<string> {
  const storedSecret = await readSecret(storageName, name);
  if (storedSecret !== null) return storedSecret;
  // Two UUIDs hold 244 random bits.
  const secret = randomUUID() + randomUUID();
  await writeSecret(storageName, name, secret);
  return secret;
}

/** Returns the secret `name`, generating it on first use. Concurrent callers get the same value. */
export function getRandomSecret(runtime: AppRuntime, name: SecretName): Promise<string> {
  const runningReads = getRunningReads(runtime);
  const read =
    runningReads.get(name) ??
    readOrCreateSecret(runtime.services.storageName, name).finally(() => runningReads.delete(name));
  runningReads.set(name, read);
  return read;
}

export async function getSecretDigest(runtime: AppRuntime, name: SecretName): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, await getRandomSecret(runtime, name));
}
