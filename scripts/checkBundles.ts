import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildServer } from './buildServer';
import { exportApp } from './expo';

// Builds every bundle that ships and fails if its source map lists a development or test file.

const PLATFORMS = ['web', 'ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^(\.\.\/|\/)*((dev|test|bench)\/|(contract|server|src)\/.*__tests__\/)/;

function checkSourceMaps(directory: string): void {
  const mapFiles = readdirSync(directory).filter((name) => name.endsWith('.map'));
  const sources = mapFiles.flatMap(
    (name) => (JSON.parse(readFileSync(join(directory, name), 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.some((source) => /^(\.\.\/|\/)*contract\//.test(source))) {
    throw new Error(`The source maps in ${directory} list no file of contract/, so their paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`${directory} holds ${forbiddenSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} sources, none for development or tests`);
}

buildServer('dist/server');
checkSourceMaps('dist/server');

const outputDirectory = mkdtempSync(join(tmpdir(), 'forschett-bundles-'));
try {
  exportApp([
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkSourceMaps(join(outputDirectory, '_expo/static/js', platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
