import { createHash } from 'node:crypto';

import { IS_FULL_SIZE, SEED } from '../support/proofSize';

/** Parameters for `fc.assert`. The same SEED and PROOF_SIZE replay a failure. */
export function getRunParameters(runCounts: { quick: number; full: number }) {
  // With one seed for all tests, every endpoint would get the same few mutations.
  const seed = createHash('sha256').update(`${SEED} ${expect.getState().currentTestName}`).digest().readInt32BE();
  return { seed, numRuns: IS_FULL_SIZE ? runCounts.full : runCounts.quick, includeErrorInReport: true };
}
