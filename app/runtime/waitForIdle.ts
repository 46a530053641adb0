const IDLE_TIMEOUT_MS = 300;
const FALLBACK_DELAY_MS = 20;

/** An idle period can come before the frame that shows a commit, so this waits for that frame first. */
export async function waitForIdleAfterFrame(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await waitForIdle();
}

/** Resolves after pending input and rendering. Safari has no `requestIdleCallback`. */
export function waitForIdle(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function')
      requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
    else setTimeout(resolve, FALLBACK_DELAY_MS);
  });
}
