const SECURE_ADDRESS = /^(https:\/\/[^/\s]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)\/?$/;

/** Returns the origin in `address`, or null unless it uses HTTPS or is on loopback. */
export function validateServerAddress(address: string | undefined): string | null {
  if (!address) return null;
  const origin = SECURE_ADDRESS.exec(address)?.[1];
  if (!origin)
    console.error(`Server address "${address}" is not an HTTPS origin; sign-in and sync are off`);
  return origin ?? null;
}
