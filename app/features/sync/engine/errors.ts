/** Returns the HTTP status of `error`, 0 for a network failure, or undefined for a local fault. */
export function getErrorStatus(error: unknown): number | undefined {
  return (error as { status?: number } | undefined)?.status;
}

export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | undefined)?.code;
}

export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && (status >= 500 || [0, 408, 429].includes(status));
}

/** Hermes lacks `AbortSignal.throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync engine has stopped');
}
