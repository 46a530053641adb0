const INPUT_EVENT_TYPES = [
  'keydown',
  'beforeinput',
  'pointerdown',
  'pointerup',
  'touchmove',
  'wheel',
];
const PAUSE_DURATION_MS = 400;
const MAX_WAIT_MS = 2_000;

/** The returned function resolves after 400 ms without input, or after 2 s at the latest. */
export function createInputPauseWaiter(signal: AbortSignal): () => Promise<void> {
  let lastInputTime = -Infinity;
  for (const type of INPUT_EVENT_TYPES) {
    addEventListener(type, (event) => (lastInputTime = event.timeStamp), {
      capture: true,
      passive: true,
      signal,
    });
  }
  return async () => {
    const deadline = performance.now() + MAX_WAIT_MS;
    const getDelayMs = (): number =>
      Math.min(lastInputTime + PAUSE_DURATION_MS, deadline) - performance.now();
    while (getDelayMs() > 0) await new Promise((resolve) => setTimeout(resolve, getDelayMs()));
  };
}
