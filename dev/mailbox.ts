import type { MailSender, OutgoingMail } from '../server/adapters/smtp';

type ReadableMail = Omit<OutgoingMail, 'html'>;

export type Mailbox = MailSender & {
  /** Oldest first. */
  listMail: (to?: string) => ReadableMail[];
  clearMail: () => void;
};

export function createMailbox(onMail?: (mail: ReadableMail) => void): Mailbox {
  let mails: ReadableMail[] = [];
  return {
    async sendMail({ to, subject, text }) {
      mails.push({ to, subject, text });
      onMail?.({ to, subject, text });
    },
    listMail: (to) => mails.filter((mail) => !to || mail.to === to.toLowerCase()),
    clearMail() {
      mails = [];
    },
  };
}
