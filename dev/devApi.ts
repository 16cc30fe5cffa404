import { createServer } from 'node:http';

import { listTeamMembers } from '../server/db/repositories/logins';

import { createControls } from './controls';
import { startDevServer, type DevServer } from './devServer';
import { startListening } from './listen';
import { createMailbox } from './mailbox';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample/people';
import { createSampleSchool } from './sample/school';

function printMailedCode({ to, text }: { to: string; text: string }): void {
  const code = /^(\d{6}|\w{4}-\w{4}-\w{4})$/m.exec(text)?.[0];
  if (code) console.log(`Code mailed to ${to}: ${code}`);
}

/** Starts the API and the controls from PORT, CONTROL_PORT, DATABASE_FILE, CLOCK and SAMPLE_DATA. */
export async function startDevApi(environment: NodeJS.ProcessEnv, publicHost?: string): Promise<DevServer> {
  const now = environment.CLOCK || undefined;
  const mailbox = createMailbox(printMailedCode);
  const server = await startDevServer({
    port: Number(environment.PORT ?? 4000),
    databaseFile: environment.DATABASE_FILE || undefined,
    now,
    publicHost,
    mailbox,
  });

  // /health must not answer before the sample school and the controls are ready.
  server.setOnline(false);
  const hasSampleSchool = environment.SAMPLE_DATA !== '0';
  if (hasSampleSchool && listTeamMembers(server.app.services.db).length === 0) {
    await createSampleSchool(server);
    await server.readMail();
    mailbox.clearMail();
  }
  await server.setClock(now ?? null);
  server.app.startJobs();
  const controlsUrl = await startListening(
    createServer(createControls(server)),
    Number(environment.CONTROL_PORT ?? 4001),
  );
  server.setOnline(true);

  console.log(`\n  API       ${server.url}\n  Controls  ${controlsUrl}  (mailbox, clock, payments, network)\n`);
  if (hasSampleSchool) {
    console.log(`  Sample logins, all with the password ${SAMPLE_PASSWORD}`);
    for (const { email } of Object.values(SAMPLE_LOGINS)) console.log(`    ${email}`);
  }
  return server;
}
