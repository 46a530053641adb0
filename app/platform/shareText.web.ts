/** A browser enforces its own limit by rejecting `navigator.share`. */
export function getMaxShareLength(): number {
  return typeof navigator.share === 'function' ? Infinity : 0;
}

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // AbortError is a dismissal; InvalidStateError means that the sheet is already open.
    if (!['AbortError', 'InvalidStateError'].includes((error as Error).name)) throw error;
  }
}
