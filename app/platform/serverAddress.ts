/** A phone build gets the address at build time. */
export function getServerAddress(): string | undefined {
  return process.env.EXPO_PUBLIC_API_URL;
}
