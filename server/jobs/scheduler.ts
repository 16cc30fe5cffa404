import { setTimeout as sleep } from 'node:timers/promises';

import type { Services } from '../context';

/** `run` means "do what is due now", so it catches up after downtime and can run twice. */
export type Job = { name: string; intervalMs: number; run: (services: Services) => Promise<void> };

export type Scheduler = {
  /** Runs each job now and then at its interval, independently, so that a slow one delays no other. */
  startJobs: () => void;
  /** Runs every job once, in order. */
  runDueJobs: () => Promise<void>;
  /** Resolves once the jobs have stopped after `shutdownSignal` was aborted. */
  waitForJobs: () => Promise<unknown>;
};

export function createScheduler(services: Services, jobs: Job[]): Scheduler {
  const { logger, shutdownSignal, failingJobs } = services;
  let loops: Promise<void>[] = [];

  async function runJob(job: Job): Promise<void> {
    try {
      await services.runExclusive(`job:${job.name}`, () => job.run(services));
      failingJobs.delete(job.name);
    } catch (error) {
      failingJobs.add(job.name);
      if (!shutdownSignal.aborted) logger.error({ err: error, job: job.name }, 'job failed');
    }
  }

  async function repeatJob(job: Job): Promise<void> {
    while (!shutdownSignal.aborted) {
      await runJob(job);
      // The only rejection is the abort, which the loop condition handles.
      await sleep(job.intervalMs, null, { signal: shutdownSignal }).catch(() => null);
    }
  }

  return {
    startJobs() {
      loops = jobs.map(repeatJob);
    },
    async runDueJobs() {
      for (const job of jobs) await runJob(job);
    },
    waitForJobs: () => Promise.all(loops),
  };
}
