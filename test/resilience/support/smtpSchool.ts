import type { SMTPServerOptions } from 'smtp-server';

import { createSmtpSender } from '../../../server/adapters/smtp';
import { requireOk } from '../../support/apiClient';
import { startSchool } from '../../support/school';
import { startSmtpInbox } from '../../support/smtpInbox';

import { startSmtpProxy } from './smtpProxy';

/** A school whose mail goes through the real SMTP adapter. */
export async function startSmtpSchool(inboxOptions: SMTPServerOptions = {}) {
  const inbox = await startSmtpInbox(inboxOptions);
  const proxy = await startSmtpProxy(inbox.url);
  const sender = createSmtpSender(proxy.url, 'canteen@school.test');
  const school = await startSchool({ overrides: { mail: sender } });

  return {
    ...school,
    inbox,
    proxy,
    listMailProblems: async () => (await requireOk(school.manager.get('/office'))).mailProblems,
    async stop() {
      sender.close();
      await proxy.stop();
      await Promise.all([school.stop(), inbox.stop()]);
    },
  };
}

export type SmtpSchool = Awaited<ReturnType<typeof startSmtpSchool>>;
