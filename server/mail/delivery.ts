import { WEB_APP_PATH } from '@contract/addresses';
import { addMilliseconds, HOUR_MS, MINUTE_MS, type Instant } from '@contract/rules/calendar';

import { RecipientRejectedError } from '../adapters/smtp';
import type { Services, Transaction } from '../context';
import { renderMail } from './render';
import { abandonMail, deleteMail, listDueMail, recordMailAttempt, type QueuedMail } from '../db/repositories/outbox';

const BATCH_SIZE = 10;
/** With hourly retries, about three days. */
const MAX_ATTEMPTS = 78;

function getNextAttempt(mail: QueuedMail, now: Instant): Instant | null {
  if (mail.attemptCount + 1 >= MAX_ATTEMPTS) return null;
  return addMilliseconds(now, Math.min(HOUR_MS, MINUTE_MS * 2 ** mail.attemptCount));
}

/** Schedules each retry before sending, so that a crash retries and a second process skips the mail. */
function claimDueMail({ db, now }: Transaction): QueuedMail[] {
  const urgentMails = listDueMail(db, true, now, BATCH_SIZE);
  const mails = [...urgentMails, ...listDueMail(db, false, now, BATCH_SIZE - urgentMails.length)];
  for (const mail of mails) recordMailAttempt(db, mail.id, getNextAttempt(mail, now));
  return mails;
}

async function deliverMail(services: Services, mail: QueuedMail): Promise<'sent' | 'rejected' | 'deferred'> {
  try {
    await services.mail.sendMail(renderMail(mail, `${services.settings.publicUrl}${WEB_APP_PATH}/`));
    return 'sent';
  } catch (error) {
    // The error's text can quote the address, so only its code is logged.
    services.logger.warn({ mailId: mail.id, errorCode: (error as { code?: string }).code }, 'sendMail failed');
    return error instanceof RecipientRejectedError ? 'rejected' : 'deferred';
  }
}

/** Sends one batch and returns its size. */
async function sendMailBatch(services: Services): Promise<number> {
  const mails = await services.runWrite(claimDueMail);
  if (mails.length === 0) return 0;

  const outcomes = await Promise.all(mails.map((mail) => deliverMail(services, mail)));
  await services.runWrite(({ db }) => {
    for (const [index, mail] of mails.entries()) {
      if (outcomes[index] === 'sent') deleteMail(db, mail.id);
      if (outcomes[index] === 'rejected') abandonMail(db, mail.id);
    }
  });
  return mails.length;
}

export function sendDueMail(services: Services): Promise<void> {
  return services.runExclusive('mail', async () => {
    let mailCount: number;
    do {
      mailCount = await sendMailBatch(services);
    } while (mailCount > 0 && !services.shutdownSignal.aborted);
  });
}
