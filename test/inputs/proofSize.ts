import { createHash } from 'node:crypto';

const FULL_TEST_TIMEOUT_MS = 600_000;

export const IS_FULL_SIZE = process.env.PROOF_SIZE === 'full';
const SEED = Number(process.env.SEED ?? 1);

if (IS_FULL_SIZE) jest.setTimeout(FULL_TEST_TIMEOUT_MS);

/** Parameters for `fc.assert`. The same SEED and PROOF_SIZE replay a failure. */
export function getRunParameters(runCounts: { quick: number; full: number }) {
  // With one seed for all tests, every endpoint would get the same few mutations.
  const seed = createHash('sha256').update(`${SEED} ${expect.getState().currentTestName}`).digest().readInt32BE();
  return { seed, numRuns: IS_FULL_SIZE ? runCounts.full : runCounts.quick, includeErrorInReport: true };
}
