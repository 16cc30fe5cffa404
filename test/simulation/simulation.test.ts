import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { IS_FULL_SIZE, SEED } from '../support/proofSize';

import { formatReport, listUnreachedCases, mergeCoverage, type Coverage } from './coverage';

// PROOF_SIZE=full runs 100 episodes of 10,000 operations. Episodes take consecutive seeds from SEED, and each
// depends on its own seed alone, so the quick size replays a failure of the full size.
const EPISODE_COUNT = IS_FULL_SIZE ? 100 : 2;
const EPISODE_TIMEOUT_MS = 60_000;
const WORKER_COUNT = 2;

async function runInWorkers(seeds: number[]) {
  const results: Coverage[] = [];
  const workers = Array.from({ length: WORKER_COUNT }, (_, workerIndex) => {
    const workerData = seeds.filter((seed) => seed % WORKER_COUNT === workerIndex);
    const worker = new Worker(join(__dirname, 'worker.ts'), { workerData, execArgv: ['--require', 'tsx/cjs'] });
    return worker.on('message', (coverage) => results.push(coverage));
  });
  try {
    await Promise.all(workers.map((worker) => once(worker, 'exit')));
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
  return results;
}

test(
  'the server answers as the model predicts, in a run that reaches every refusal and time boundary',
  async () => {
    const seeds = Array.from({ length: EPISODE_COUNT }, (_, index) => SEED + index);

    const results = await runInWorkers(seeds);

    const coverage = mergeCoverage(results);
    if (IS_FULL_SIZE) console.info(formatReport(coverage));
    expect(results).toHaveLength(EPISODE_COUNT);
    expect(listUnreachedCases(coverage)).toEqual([]);
  },
  EPISODE_COUNT * EPISODE_TIMEOUT_MS,
);
