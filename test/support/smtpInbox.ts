import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on loopback. `options` can replace its handlers, to refuse or delay mail. */
export async function startSmtpInbox(options: SMTPServerOptions = {}, port = 0) {
  const mails: (ParsedMail & { recipient: string })[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, session, callback) {
      const recipient = session.envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient });
        callback();
      }, callback);
    },
    ...options,
  });
  // A server process that is killed resets its connections.
  server.on('error', () => null);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listMail: (recipient: string) => mails.filter((mail) => mail.recipient === recipient),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
