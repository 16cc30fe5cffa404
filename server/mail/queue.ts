import { FORMATTERS } from '@contract/formatting';
import type { Booking } from '@contract/models/bookings';
import type { Profile } from '@contract/models/people';

import type { Transaction } from '../context';
import { findRecipient } from '../db/repositories/alerts';
import { listGuardianIds } from '../db/repositories/links';
import { insertMail, type Recipient } from '../db/repositories/outbox';
import { findProfile } from '../db/repositories/people';

import type { FamilyMailTemplate, MailTemplate } from './template';

// Mail is stored with the write that causes it and sent later, so a mail failure never fails the write.

export function queueMail<Parameters>(
  tx: Transaction,
  recipient: Recipient,
  template: MailTemplate<Parameters>,
  parameters: Parameters,
): void {
  const { language } = recipient;
  insertMail(tx.db, recipient, template[language](parameters, FORMATTERS[language]), tx.now);
}

export function queuePersonMail<Parameters>(
  tx: Transaction,
  personId: string,
  template: MailTemplate<Parameters>,
  parameters: Parameters,
): void {
  const recipient = findRecipient(tx.db, personId, template.alertKind ?? null);
  if (recipient) queueMail(tx, recipient, template, parameters);
}

/** One separate mail to the diner and to each guardian. */
export function queueFamilyMail<Parameters>(
  tx: Transaction,
  diner: Profile,
  template: FamilyMailTemplate<Parameters>,
  parameters: Parameters,
): void {
  for (const personId of [diner.id, ...listGuardianIds(tx.db, diner.id)]) {
    queuePersonMail(tx, personId, template, { ...parameters, name: diner.firstName });
  }
}

export function queueBookingMail<Parameters>(
  tx: Transaction,
  booking: Booking,
  template: FamilyMailTemplate<Parameters & { booking: Booking }>,
  parameters: Parameters,
): void {
  const diner = findProfile(tx.db, booking.dinerId);
  if (diner) queueFamilyMail(tx, diner, template, { ...parameters, booking });
}
