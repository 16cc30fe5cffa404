import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import type { SMTPServerOptions } from 'smtp-server';

import { startPaymentStandIn } from '../../dev/payments/standIn';
import { buildServer } from '../../scripts/buildServer';
import { systemClock } from '../../server/context';

import { findFreePort, startProcess, waitForHealth } from './processes';
import { startSmtpInbox } from './smtpInbox';

function installServerOnly(directory: string) {
  buildServer(join(directory, 'dist/server'));
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
}

/** The production build in a directory outside the checkout, with a local SMTP server and the payment stand-in. */
export async function createInstallation({
  installFiles = installServerOnly,
  smtpOptions = {} as SMTPServerOptions,
} = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'forschett-installation-'));
  installFiles(directory);
  const inbox = await startSmtpInbox(smtpOptions);
  const provider = await startPaymentStandIn(systemClock);
  const port = await findFreePort();
  const processes: ReturnType<typeof startProcess>[] = [];

  const environment = {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATA_DIR: join(directory, 'data'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Canteen <canteen@school.test>',
    PAYMENT_API_URL: provider.settings.apiUrl,
    PAYMENT_CUSTOMER_ID: provider.settings.customerId,
    PAYMENT_TERMINAL_ID: provider.settings.terminalId,
    PAYMENT_API_USER: provider.settings.apiUser,
    PAYMENT_API_PASSWORD: provider.settings.apiPassword,
  };

  /** Runs the command line of a package.json script without npm, so that signals reach it directly. */
  function runScript(name: 'start' | 'admin', scriptArguments: string[], overrides: Record<string, string>) {
    const commandLine: string = require('../../package.json').scripts[name];
    const started = startProcess(
      [...commandLine.replace(/^exec /, '').split(' '), ...scriptArguments],
      { ...environment, ...overrides },
      directory,
    );
    processes.push(started);
    return started;
  }

  return {
    directory,
    environment,
    inbox,
    provider,
    url: environment.PUBLIC_URL,

    async startServer(overrides: Record<string, string> = {}) {
      const server = runScript('start', [], overrides);
      await waitForHealth(`http://127.0.0.1:${overrides.PORT ?? port}`, server);
      return server;
    },

    async runAdmin(commandArguments: string[], overrides: Record<string, string> = {}) {
      const command = runScript('admin', commandArguments, overrides);
      return { exitCode: await command.exitCode, output: command.getOutput() };
    },

    async remove() {
      await Promise.all(processes.map((started) => started.stop('SIGKILL')));
      await Promise.all([inbox.stop(), provider.stop()]);
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
