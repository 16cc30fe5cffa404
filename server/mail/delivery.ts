import { setTimeout as sleep } from 'node:timers/promises';

import { WEB_APP_PATH } from '@contract/addresses';
import { addMilliseconds, HOUR_MS, MINUTE_MS, type Instant } from '@contract/rules/calendar';

import { RecipientRejectedError } from '../adapters/smtp';
import type { Services, Transaction } from '../context';
import { abandonMail, deleteMail, listDueMail, recordMailAttempt, type QueuedMail } from '../db/repositories/outbox';

import { renderMail } from './render';

const MAX_CONCURRENT_DELIVERIES = 10;
/** After this, further mail is claimed although a delivery is still waiting for the mail server. */
const BATCH_TIMEOUT_MS = 1000;
/** With hourly retries, about three days. */
const MAX_ATTEMPTS = 78;

function getNextAttempt(mail: QueuedMail, now: Instant): Instant | null {
  if (mail.attemptCount + 1 >= MAX_ATTEMPTS) return null;
  return addMilliseconds(now, Math.min(HOUR_MS, MINUTE_MS * 2 ** mail.attemptCount));
}

/** Schedules each retry before sending, so that a crash retries and a second process skips the mail. */
function claimDueMail({ db, now }: Transaction, activeMailIds: number[]): QueuedMail[] {
  const urgentMails = listDueMail(db, true, now, MAX_CONCURRENT_DELIVERIES);
  const mails = [...urgentMails, ...listDueMail(db, false, now, MAX_CONCURRENT_DELIVERIES - urgentMails.length)]
    .filter((mail) => !activeMailIds.includes(mail.id))
    .slice(0, MAX_CONCURRENT_DELIVERIES - activeMailIds.length);
  for (const mail of mails) recordMailAttempt(db, mail.id, getNextAttempt(mail, now));
  return mails;
}

async function deliverMail(services: Services, mail: QueuedMail): Promise<void> {
  try {
    await services.mail.sendMail(renderMail(mail, `${services.settings.publicUrl}${WEB_APP_PATH}/`));
  } catch (error) {
    // The error's text can quote the address, so only its code is logged.
    services.logger.warn({ mailId: mail.id, errorCode: (error as { code?: string }).code }, 'sendMail failed');
    if (error instanceof RecipientRejectedError) await services.runWrite(({ db }) => abandonMail(db, mail.id));
    return;
  }
  await services.runWrite(({ db }) => deleteMail(db, mail.id));
}

async function drainOutbox(services: Services): Promise<void> {
  const activeDeliveries = new Map<number, Promise<void>>();
  while (!services.shutdownSignal.aborted) {
    const mails = await services.runWrite((tx) => claimDueMail(tx, [...activeDeliveries.keys()]));
    for (const mail of mails) {
      const delivery = deliverMail(services, mail).finally(() => activeDeliveries.delete(mail.id));
      activeDeliveries.set(mail.id, delivery);
    }
    if (activeDeliveries.size === 0) return;
    await Promise.race([Promise.all(activeDeliveries.values()), sleep(BATCH_TIMEOUT_MS, null, { ref: false })]);
  }
  await Promise.all(activeDeliveries.values());
}

export function sendDueMail(services: Services): Promise<void> {
  return services.runExclusive('mail', () => drainOutbox(services));
}
