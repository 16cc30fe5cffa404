import { startDevServer } from '../../../dev/devServer';
import { createSaferpayProvider } from '../../../server/adapters/saferpay';

// The payment stand-in runs in the test's process, so that it outlives a kill and can serve two servers.
async function runServer() {
  const { databaseFile, now, providerSettings } = JSON.parse(process.env.SERVER_OPTIONS!);
  const payments = createSaferpayProvider(providerSettings);
  const server = await startDevServer({ databaseFile, now, overrides: { payments } });
  server.app.startJobs();
  console.log(`Listening on ${server.url}`);
}

void runServer();
