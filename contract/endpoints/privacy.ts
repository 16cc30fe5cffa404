import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { emptySchema, idInputSchema, idSchema, instantSchema } from '../fields';

const closureRequestSchema = z.object({ requestedAt: instantSchema.nullable() });

export const privacyEndpoints = {
  exportPersonalData: defineEndpoint({
    method: 'GET',
    path: '/people/:id/export',
    access: 'member',
    summary: "The caller's or a linked child's data as a file.",
    input: idInputSchema,
    output: 'application/json; charset=utf-8',
  }),
  getClosureRequest: defineEndpoint({
    method: 'GET',
    path: '/people/:id/closure-request',
    access: 'family',
    summary: "Whether closing the caller's or a linked child's account was requested.",
    input: idInputSchema,
    output: closureRequestSchema,
  }),
  setClosureRequest: defineEndpoint({
    method: 'PUT',
    path: '/people/:id/closure-request',
    access: 'family',
    summary: 'Asks the canteen to close the account, or withdraws the request.',
    input: z.object({ id: idSchema, requested: z.boolean() }),
    output: closureRequestSchema,
  }),
  erasePerson: defineEndpoint({
    method: 'POST',
    path: '/people/:id/erase',
    access: 'manager',
    summary: 'Erases the identity of a settled account. Bookings and ledger entries stay.',
    input: idInputSchema,
    output: emptySchema,
    refusals: ['account_not_settled'],
  }),
};
