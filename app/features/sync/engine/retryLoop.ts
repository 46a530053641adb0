import type { SyncContext } from './types';

const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 300_000;

export interface RetryLoop {
  /** Runs the task now, or after the current run or backoff. */
  requestRun(): void;
  /** Like `requestRun`, but skips the backoff and restarts it from the shortest delay. */
  runNow(): void;
}

/** Runs `task` one run at a time. A failed run is repeated after 5 s, doubling up to 5 min. */
export function createRetryLoop(
  { signal, startTimer }: Pick<SyncContext, 'signal' | 'startTimer'>,
  task: () => Promise<void>,
): RetryLoop {
  let isRunning = false;
  let isRequested = false;
  let shouldSkipBackoff = false;
  let delayMs = INITIAL_DELAY_MS;
  let cancelBackoff: (() => void) | null = null;

  async function runTask(): Promise<void> {
    isRunning = true;
    // A request from a commit's subscriber waits until that synchronous run has ended.
    await Promise.resolve();
    while (isRequested && !cancelBackoff && !signal.aborted) {
      isRequested = false;
      shouldSkipBackoff = false;
      try {
        await task();
        delayMs = INITIAL_DELAY_MS;
      } catch {
        if (shouldSkipBackoff || signal.aborted) continue;
        cancelBackoff = startTimer(endBackoff, delayMs);
        delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning && !cancelBackoff) void runTask();
  }

  function endBackoff(): void {
    cancelBackoff?.();
    cancelBackoff = null;
    requestRun();
  }

  signal.addEventListener('abort', () => cancelBackoff?.());
  return {
    requestRun,
    runNow() {
      shouldSkipBackoff = true;
      delayMs = INITIAL_DELAY_MS;
      endBackoff();
    },
  };
}
