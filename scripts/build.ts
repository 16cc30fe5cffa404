import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { buildServer } from './buildServer';
import { copyBarcodeDecoder, exportApp } from './expo';

const WEB_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|ttf|wasm)$/;

function compressWebFiles(): void {
  const names = readdirSync(WEB_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const name of names.filter((candidate) => COMPRESSIBLE_FILE_PATTERN.test(candidate))) {
    const file = join(WEB_DIRECTORY, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

buildServer('dist/server');
copyBarcodeDecoder();
exportApp(['--platform', 'web', '--output-dir', WEB_DIRECTORY]);
compressWebFiles();
