import { ENDPOINTS } from '@contract/endpoints';
import { emailSchema } from '@contract/fields';

import { createSmtpSender } from '../adapters/smtp';
import { hasQueuedMail } from '../db/repositories/outbox';
import { sendDueMail } from '../mail/delivery';
import { sendInvitation } from '../operations/accounts/team';
import { createPaymentProvider } from '../production';
import type { Settings } from '../settings';

import { openServices } from './services';

export async function runInviteCommand(
  settings: Settings,
  [email, firstName, lastName, language]: string[],
): Promise<void> {
  const invitee = ENDPOINTS.inviteTeamMember.input.safeParse({
    email,
    firstName,
    lastName,
    language,
    role: 'manager',
  }).data;
  if (!invitee) throw new Error('Usage: invite-manager <e-mail> <first name> <last name> [fr|de|en]');

  const services = await openServices(settings);
  await services.runWrite((tx) => sendInvitation(tx, invitee, null));
  await sendDueMail(services);
  if (hasQueuedMail(services.db, invitee.email)) {
    console.log(
      `The invitation to ${invitee.email} is queued, and the running server will send it. If it does not arrive, run test-mail.`,
    );
  } else {
    console.log(`Invitation sent to ${invitee.email}.`);
  }
}

export async function runMailTestCommand(settings: Settings, [address]: string[]): Promise<void> {
  const to = emailSchema.safeParse(address).data;
  if (!to) throw new Error('Usage: test-mail <e-mail>');

  const text = 'The mail settings of your Forschett server work.';
  await createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM).sendMail({
    to,
    subject: 'Forschett test mail',
    text,
    html: `<p>${text}</p>`,
  });
  console.log(`The mail server accepted a test mail to ${to}.`);
}

export async function runPaymentTestCommand(settings: Settings): Promise<void> {
  const terminalMethods = await createPaymentProvider(settings).listMethods();
  console.log(
    `The provider accepted the credentials. In EUR the terminal has: ${terminalMethods.join(', ') || 'nothing'}.`,
  );

  const missingMethods = settings.PAYMENT_METHODS.filter((method) => !terminalMethods.includes(method));
  if (missingMethods.length > 0) {
    throw new Error(
      `PAYMENT_METHODS also lists ${missingMethods.join(', ')}, which the terminal lacks. The app will not offer that.`,
    );
  }
}
