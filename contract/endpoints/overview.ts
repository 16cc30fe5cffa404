import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { dateSchema, emptySchema, instantSchema } from '../fields';
import { dinerSchema } from '../models/diners';
import { profileSchema } from '../models/people';

export const overviewEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once the server can read its database.',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  }),
  getOverview: defineEndpoint({
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    summary: "The caller's profile, the server's time, and every diner the caller acts for.",
    input: emptySchema,
    output: z.object({
      profile: profileSchema,
      email: z.string(),
      isOnRoster: z.boolean(),
      serverTime: instantSchema,
      today: dateSchema,
      diners: z.array(dinerSchema),
    }),
  }),
};
