import { startDevApi } from './devApi';
import { waitForStopSignal } from '../server/stopSignal';

async function runDevApi(): Promise<void> {
  const server = await startDevApi(process.env);
  await waitForStopSignal();
  await server.stop();
  process.exit(0);
}

void runDevApi();
