import { runSimulation } from './support/simulation';

/** The listed seeds reach rare states after the cloning of a device or a server restore. */
const SEEDS = [
  ...Array.from({ length: 54 }, (_, index) => index + 1),
  184,
  1659,
  1920,
  5018,
  8589,
  9395,
];

test.each(SEEDS)('seed %i converges with no lost text and no false conflict', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
