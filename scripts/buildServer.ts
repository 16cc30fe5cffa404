import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles our own code. Packages stay in node_modules. */
export function buildServer(outputDirectory: string): void {
  rmSync(outputDirectory, { recursive: true, force: true });
  buildSync({
    entryPoints: { main: 'server/main.ts', cli: 'server/cli/main.ts', importWorker: 'server/imports/importWorker.ts' },
    outdir: outputDirectory,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
  cpSync('server/db/migrations', join(outputDirectory, 'migrations'), { recursive: true });
}
