import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { codeSchema, emptySchema, idInputSchema, idSchema, instantSchema, studentNumberSchema } from '../fields';
import { dinerSchema } from '../models/diners';

export const childEndpoints = {
  linkChild: defineEndpoint({
    method: 'POST',
    path: '/children/link',
    access: 'guardian',
    summary: 'Makes the caller a guardian and mails the existing guardians.',
    input: z.object({ studentNumber: studentNumberSchema, linkCode: codeSchema }),
    output: z.object({ child: dinerSchema }),
    refusals: ['invalid_link', 'already_linked'],
  }),
  unlinkChild: defineEndpoint({
    method: 'DELETE',
    path: '/children/:childId',
    access: 'guardian',
    summary: "Ends the caller's link. Money and bookings stay with the child.",
    input: z.object({ childId: idSchema }),
    output: emptySchema,
  }),
  issueLinkCode: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/link-codes',
    access: 'manager',
    summary: 'Issues a single-use code for one guardian.',
    input: idInputSchema,
    output: z.object({ linkCode: z.string(), expiresAt: instantSchema }),
  }),
  revokeGuardian: defineEndpoint({
    method: 'DELETE',
    path: '/diners/:id/guardians/:guardianId',
    access: 'manager',
    summary: "Ends a guardian's link.",
    input: z.object({ id: idSchema, guardianId: idSchema }),
    output: emptySchema,
  }),
};
