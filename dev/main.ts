import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { copyBarcodeDecoder, EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/expo';
import { waitForStopSignal } from '../server/stopSignal';

import { startDevApi } from './devApi';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

async function runDev(): Promise<void> {
  const lanAddress = process.argv.includes('--lan') ? getLanAddress() : undefined;
  const appPort = process.env.APP_PORT ?? '8081';
  const server = await startDevApi(process.env, lanAddress);
  console.log(`\n  App       http://${lanAddress ?? 'localhost'}:${appPort}\n`);

  copyBarcodeDecoder();
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--port', appPort, lanAddress ? '--lan' : '--localhost'], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: server.url },
  });

  await Promise.race([waitForStopSignal(), once(expo, 'exit')]);
  expo.kill();
  await server.stop();
  process.exit(expo.exitCode ?? 0);
}

void runDev();
