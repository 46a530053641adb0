/** Usage: tsx tests/node/sync/simulate.ts [--seeds 10000] [--first 1] [--trace] */
import { parseArgs } from 'node:util';
import { runSimulation } from './support/simulation';

async function runSeeds() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '10000' },
      first: { type: 'string', default: '1' },
      trace: { type: 'boolean', default: false },
    },
  });
  const [seedCount, firstSeed] = [Number(values.seeds), Number(values.first)];
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      await runSimulation(seed, (step) => values.trace && console.log(step));
    } catch (error) {
      failureCount += 1;
      console.error(`Seed ${seed}: ${(error as Error).message}`);
    }
  }
  console.log(`${seedCount} seeds from ${firstSeed}, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void runSeeds();
