import { parentPort, workerData } from 'node:worker_threads';

import { runEpisode } from './episode';

async function runEpisodes(seeds: number[]) {
  for (const seed of seeds) parentPort!.postMessage(await runEpisode(seed));
}

// A rejection reaches the parent thread as the worker's `error` event.
void runEpisodes(workerData);
