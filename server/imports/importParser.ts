import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import createLimiter from 'p-limit';

import type { ImportRows, ParseRequest } from './parseFile';
import { createFailedFile, createProblem, type ParsedFile } from './problems';

const WORKER_HEAP_MB = 256;
const WORKER_TIMEOUT_MS = 12_000;

export type ImportParser = <Kind extends keyof ImportRows>(
  kind: Kind,
  bytes: Uint8Array,
  usesEuNumbers: boolean,
) => Promise<ParsedFile<ImportRows[Kind]>>;

/** Parses each file in its own thread with a memory and time limit, so that no file stalls or kills the server. */
export function createImportParser(workerFile: string, execArgv: string[] = []): ImportParser {
  const limitConcurrency = createLimiter(1);

  async function runWorker(request: ParseRequest): Promise<ParsedFile<never>> {
    const worker = new Worker(workerFile, {
      execArgv,
      workerData: request,
      resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
    });
    try {
      const [file] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
      return file as ParsedFile<never>;
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR')
        return createFailedFile([createProblem('file_too_large', 1)]);
      throw error;
    } finally {
      await worker.terminate();
    }
  }

  return (kind, bytes, usesEuNumbers) => limitConcurrency(() => runWorker({ kind, bytes, usesEuNumbers }));
}
