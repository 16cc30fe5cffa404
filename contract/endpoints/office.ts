import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  dateSchema,
  emailSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputShape,
  pageOutputShape,
} from '../fields';

const paymentProblemSchema = z.object({
  id: idSchema,
  dinerId: idSchema,
  dinerName: z.string(),
  amountCents: z.int(),
  orderId: z.string(),
  problem: z.enum(['mismatch', 'unconfirmed', 'paidAfterDismissal']),
  createdAt: instantSchema,
});
export type PaymentProblem = z.infer<typeof paymentProblemSchema>;

const mailProblemSchema = z.object({ recipient: z.string(), mailCount: z.int(), since: instantSchema });
export type MailProblem = z.infer<typeof mailProblemSchema>;

const AUDIT_CHECKS = ['balance', 'seats', 'doubleBooking', 'charge', 'refund', 'credit'] as const;

const auditResultSchema = z.object({
  finishedAt: instantSchema,
  failures: z.array(z.object({ check: z.enum(AUDIT_CHECKS), recordId: idSchema })),
});
export type AuditResult = z.infer<typeof auditResultSchema>;

const ACTIVITY_ACTIONS = [
  'cash',
  'payout',
  'chargeback',
  'correction',
  'transfer',
  'bookingRefunded',
  'saleVoided',
  'paymentDismissed',
  'serviceClosed',
  'serviceReopened',
  'holidayAdded',
  'holidayRemoved',
  'menuPublished',
  'priceSet',
  'staffPriceSet',
  'freeMealsGranted',
  'freeMealsRevoked',
  'linkCodeIssued',
  'linkRevoked',
  'lettersIssued',
  'cardLinked',
  'cardBlocked',
  'cardUnblocked',
  'pupilAdded',
  'personEdited',
  'preferencesChanged',
  'loginRemoved',
  'recordsJoined',
  'personErased',
  'rosterImported',
  'menusImported',
  'memberInvited',
  'memberRemoved',
] as const;

const activityDetailsSchema = z
  .object({
    /** A dish, class, holiday, reason or the end of a card number. */
    label: z.string(),
    date: dateSchema,
    endDate: dateSchema,
    count: z.int(),
    previousCents: z.int(),
    amountCents: z.int(),
  })
  .partial();

const activitySchema = z.object({
  id: idSchema,
  action: z.enum(ACTIVITY_ACTIONS),
  actorName: z.string(),
  personName: z.string().nullable(),
  details: activityDetailsSchema,
  createdAt: instantSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const officeEndpoints = {
  getOfficeStatus: defineEndpoint({
    method: 'GET',
    path: '/office',
    access: 'manager',
    summary: 'What needs a person: payments, failing mail, the audit, failing jobs and closure requests.',
    input: emptySchema,
    output: z.object({
      paymentProblems: z.array(paymentProblemSchema),
      mailProblems: z.array(mailProblemSchema),
      audit: auditResultSchema.nullable(),
      failingJobs: z.array(z.string()),
      closureRequestCount: z.int(),
    }),
  }),
  recheckPayment: defineEndpoint({
    method: 'POST',
    path: '/office/payments/:id/recheck',
    access: 'manager',
    summary: 'Asks the provider about a payment again.',
    input: idInputSchema,
    output: emptySchema,
  }),
  dismissPaymentProblem: defineEndpoint({
    method: 'POST',
    path: '/office/payments/:id/dismiss',
    access: 'manager',
    summary: 'Marks a payment as dealt with and ends its scheduled checks.',
    input: idInputSchema,
    output: emptySchema,
  }),
  resolveMailProblem: defineEndpoint({
    method: 'POST',
    path: '/office/mail',
    access: 'manager',
    summary: "Retries or discards a recipient's failing mail.",
    input: z.object({ recipient: emailSchema, action: z.enum(['retry', 'discard']) }),
    output: emptySchema,
  }),
  listActivity: defineEndpoint({
    method: 'GET',
    path: '/office/activity',
    access: 'manager',
    summary: 'Who did what to money, links, cards and prices, newest first.',
    input: z.object(pageInputShape),
    output: z.object({ activities: z.array(activitySchema), ...pageOutputShape }),
  }),
};
