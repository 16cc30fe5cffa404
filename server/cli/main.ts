import { runEntryPoint } from '../production';
import { parseSettings, type Settings } from '../settings';

import { runAuditCommand, runBackupCommand, runRestoreCommand } from './dataCommands';
import { runInviteCommand, runMailTestCommand, runPaymentTestCommand } from './setupCommands';

const USAGE = `Usage: npm run admin -- <command>

  invite-manager <e-mail> <first name> <last name> [fr|de|en]
  test-mail <e-mail>           send a test mail
  test-payments                check the credentials and the terminal's methods
  backup                       back up now; safe while the server runs
  restore <directory|latest>   replace the data with a backup; stop the server first
  audit                        check balances, seats, charges, refunds and credits`;

const COMMANDS = new Map<string, (settings: Settings, commandArguments: string[]) => Promise<void>>([
  ['invite-manager', runInviteCommand],
  ['test-mail', runMailTestCommand],
  ['test-payments', runPaymentTestCommand],
  ['backup', runBackupCommand],
  ['restore', runRestoreCommand],
  ['audit', runAuditCommand],
]);

async function runCli(): Promise<void> {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) throw new Error(USAGE);
  await runCommand(parseSettings(process.env), commandArguments);
  // Pooled SMTP connections would keep the process alive.
  process.exit(0);
}

runEntryPoint(runCli);
