import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { allergenListSchema, dateSchema, emptySchema, idInputSchema, idSchema } from '../fields';
import { MAX_TOP_UP_CENTS } from '../limits';
import { profileSchema } from '../models/people';
import { ALERT_KINDS, LANGUAGES } from '../vocabulary';

export const limitCentsSchema = z.int().min(0).max(MAX_TOP_UP_CENTS);

const settableSchema = z.object({
  allergens: allergenListSchema,
  /** 1 is Monday. */
  standingWeekdays: z.array(z.int().min(1).max(7)).max(7),
  dailyCafeteriaCapCents: limitCentsSchema.nullable(),
  lowBalanceCents: limitCentsSchema.nullable(),
});

const standingFailureSchema = z.object({
  date: dateSchema,
  code: z.enum(['insufficient_balance', 'sold_out', 'allergen_conflict']),
});
export type StandingFailure = z.infer<typeof standingFailureSchema>;

const preferencesSchema = settableSchema.extend({
  guardianAllergens: allergenListSchema,
  standingOrderPaused: z.boolean(),
  /** Open days that the standing order could not book. */
  standingFailures: z.array(standingFailureSchema),
});

const alertsSchema = z.object({ alerts: z.record(z.enum(ALERT_KINDS), z.boolean()) });

export const preferenceEndpoints = {
  getPreferences: defineEndpoint({
    method: 'GET',
    path: '/diners/:id/preferences',
    access: 'member',
    summary: "A diner's allergies, standing order and limits.",
    input: idInputSchema,
    output: z.object({ preferences: preferencesSchema }),
  }),
  changePreferences: defineEndpoint({
    method: 'PATCH',
    path: '/diners/:id/preferences',
    access: 'member',
    summary:
      "Sending `allergens` records the caller's consent to storing them; `expectedAllergens` is the list that the edit started from. Sending `standingWeekdays` resumes a paused order and books the open days at once.",
    input: settableSchema.partial().extend({ id: idSchema, expectedAllergens: allergenListSchema.optional() }),
    output: z.object({ preferences: preferencesSchema }),
    refusals: ['guardian_only', 'pupil_left', 'allergies_changed'],
    idempotent: true,
  }),
  changeLanguage: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    summary: "Sets the language of the caller's mail and app.",
    input: z.object({ language: z.enum(LANGUAGES) }),
    output: z.object({ profile: profileSchema }),
  }),
  getAlerts: defineEndpoint({
    method: 'GET',
    path: '/alerts',
    access: 'family',
    summary: "The caller's mail switches.",
    input: emptySchema,
    output: alertsSchema,
  }),
  setAlert: defineEndpoint({
    method: 'PUT',
    path: '/alerts/:kind',
    access: 'family',
    summary: 'Switches one kind of mail on or off.',
    input: z.object({ kind: z.enum(ALERT_KINDS), enabled: z.boolean() }),
    output: alertsSchema,
  }),
};
