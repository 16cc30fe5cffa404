import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps Expo from contacting its own servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** In a browser, expo-camera would load its decoder from a CDN. The app serves this copy instead. */
export function copyBarcodeDecoder(): void {
  cpSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), 'public/zxing_reader.wasm');
}

export function exportApp(exportArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}
