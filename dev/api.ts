import { waitForStopSignal } from '../server/stopSignal';

import { startDevApi } from './devApi';

async function runDevApi(): Promise<void> {
  const server = await startDevApi(process.env);
  await waitForStopSignal();
  await server.stop();
  process.exit(0);
}

void runDevApi();
