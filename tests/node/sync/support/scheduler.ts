import { setImmediate } from 'node:timers/promises';

/** Mulberry32. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }
  const getInteger = (bound: number) => Math.floor(getFraction() * bound);
  return {
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <T>(items: readonly T[]): T | undefined => items[getInteger(items.length)],
  };
}

/** Virtual time. Every timer, storage call and message of a simulation is an event here. */
export function createScheduler() {
  const events: { time: number; callback: (() => void) | null }[] = [];
  let elapsedMs = 0;

  function startTimer(callback: () => void, delayMs: number) {
    const event: (typeof events)[number] = { time: elapsedMs + delayMs, callback };
    events.splice(events.findLastIndex(({ time }) => time <= event.time) + 1, 0, event);
    return () => void (event.callback = null);
  }

  async function runUntil(isDone: () => boolean, timeoutMs: number) {
    const deadline = elapsedMs + timeoutMs;
    await setImmediate();
    while (!isDone()) {
      const event = events[0];
      if (!event || event.time > deadline) {
        elapsedMs = deadline;
        return false;
      }
      events.shift();
      if (!event.callback) continue;
      elapsedMs = event.time;
      event.callback();
      await setImmediate();
    }
    return true;
  }

  return {
    startTimer,
    runUntil,
    getElapsedMs: () => elapsedMs,
    sleep: (delayMs: number) => new Promise<void>((resolve) => startTimer(resolve, delayMs)),
    advanceTime: (durationMs: number) => runUntil(() => false, durationMs),
    /** Runs events until `promise` has settled. */
    async waitFor<T>(promise: Promise<T>) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      if (!(await runUntil(() => isSettled, 60_000))) throw new Error('The promise did not settle');
      return promise;
    },
  };
}
