import { createHash } from 'node:crypto';
import { createRandom, type Random } from '../../../bench/support/generate-workspace';

export type { Random };

export function readIntegerVariable(name: string, defaultValue: number) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(`${name} must be a positive integer; got "${process.env[name]}"`);
  }
  return value;
}

/**
 * Splits `totalCount` steps into runs that start from a fresh workspace. A run's random numbers
 * depend only on its title, so `--grep` repeats it.
 */
export function planRuns(name: string, totalCount: number, maxStepCount: number) {
  const firstSeed = readIntegerVariable('FAULT_SEED', 1);
  return Array.from({ length: Math.ceil(totalCount / maxStepCount) }, (_, index) => {
    const title = `${name} (seed ${firstSeed + index})`;
    return {
      title,
      stepCount: Math.min(maxStepCount, totalCount - index * maxStepCount),
      createRandom: () => createRandom(createHash('sha256').update(title).digest().readUInt32BE()),
    };
  });
}

/** Returns an integer in [0, `limit`). */
export function pickInteger(random: Random, limit: number) {
  return Math.floor(random() * limit);
}

export function pickItem<T>(random: Random, items: readonly T[]) {
  return items[pickInteger(random, items.length)]!;
}
