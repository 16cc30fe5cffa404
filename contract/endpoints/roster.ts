import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  cardNumberSchema,
  classNameSchema,
  codeSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  studentNumberSchema,
} from '../fields';
import { profileSchema } from '../models/people';

const profileResultSchema = z.object({ profile: profileSchema });

const schoolClassSchema = z.object({ className: z.string(), pupilCount: z.int() });
export type SchoolClass = z.infer<typeof schoolClassSchema>;

export const rosterEndpoints = {
  addPupil: defineEndpoint({
    method: 'POST',
    path: '/roster/pupils',
    access: 'manager',
    summary: 'Puts one pupil on the roster, with a wallet and no login.',
    input: z.object({
      studentNumber: studentNumberSchema,
      firstName: nameSchema,
      lastName: nameSchema,
      className: classNameSchema,
      cardNumber: cardNumberSchema.optional(),
    }),
    output: profileResultSchema,
    refusals: ['student_number_taken', 'card_taken'],
  }),
  listClasses: defineEndpoint({
    method: 'GET',
    path: '/roster/classes',
    access: 'manager',
    summary: 'The classes of current pupils.',
    input: emptySchema,
    output: z.object({ classes: z.array(schoolClassSchema) }),
  }),
  issueLetters: defineEndpoint({
    method: 'POST',
    path: '/roster/letters',
    access: 'manager',
    summary:
      'Issues codes for a class or the whole roster, and voids unused codes of that kind: one claim code per pupil without a login, or two link codes per pupil.',
    input: z.object({
      kind: z.enum(['claim', 'link']),
      className: classNameSchema.optional(),
      dinerId: idSchema.optional(),
    }),
    output: z.object({
      letters: z.array(z.object({ pupil: profileSchema, codes: z.array(z.string()) })),
      expiresAt: instantSchema,
      appUrl: z.string(),
    }),
  }),
  claimRosterRecord: defineEndpoint({
    method: 'POST',
    path: '/roster/claim',
    access: 'family',
    summary: "Joins the calling pupil's record with the roster record of a claim code.",
    input: z.object({ claimCode: codeSchema }),
    output: profileResultSchema,
    refusals: ['invalid_claim_code', 'cannot_merge'],
  }),
  removePupilLogin: defineEndpoint({
    method: 'DELETE',
    path: '/diners/:id/login',
    access: 'manager',
    summary: "Ends a pupil's login and sessions, so that a new letter can be issued. The record stays.",
    input: idInputSchema,
    output: emptySchema,
    refusals: ['pupils_only'],
  }),
  joinRecords: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/merge',
    access: 'manager',
    summary: 'Joins a pupil who is not on the roster with a roster record that has no login.',
    input: z.object({ id: idSchema, rosterDinerId: idSchema }),
    output: profileResultSchema,
    refusals: ['cannot_merge'],
    idempotent: true,
  }),
};
