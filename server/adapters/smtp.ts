import { createTransport } from 'nodemailer';

import { isLoopbackUrl } from '../loopback';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;
/** Relays throttle bursts, and an unbounded rate would take time from bookings. */
const MAX_MAILS_PER_SECOND = 20;

export type OutgoingMail = { to: string; subject: string; text: string; html: string };

export type MailSender = { sendMail: (mail: OutgoingMail) => Promise<void> };

/** The mail server refuses this address permanently, so a retry is pointless. */
export class RecipientRejectedError extends Error {
  readonly code = 'RECIPIENT_REJECTED';
}

export function createSmtpSender(smtpUrl: string, from: string): MailSender & { close: () => void } {
  const url = new URL(smtpUrl);
  const usesImplicitTls = url.protocol === 'smtps:';
  // Built from parts, so that no query option in SMTP_URL can switch TLS off.
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: usesImplicitTls,
    requireTLS: !isLoopbackUrl(url),
    ignoreTLS: isLoopbackUrl(url),
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    pool: true,
    rateLimit: MAX_MAILS_PER_SECOND,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        const { command, responseCode = 0, message } = error as Error & { command?: string; responseCode?: number };
        throw command === 'RCPT TO' && responseCode >= 500 ? new RecipientRejectedError(message) : error;
      }
    },
    close: () => transport.close(),
  };
}
