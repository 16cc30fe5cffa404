import { z } from 'zod';

import { createDateRangeSchema } from '../dateRange';
import { defineEndpoint } from '../endpoint';
import {
  classNameSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageInputShape,
  pageOutputShape,
  searchQuerySchema,
  studentNumberSchema,
} from '../fields';
import { MAX_REPORT_RANGE_DAYS } from '../limits';
import { dinerSchema } from '../models/diners';
import { freeMealPeriodSchema, profileSchema } from '../models/people';

export const PEOPLE_FILTERS = ['all', 'unlisted', 'withoutLogin', 'left', 'closureRequested'] as const;
export type PeopleFilter = (typeof PEOPLE_FILTERS)[number];

const personSchema = profileSchema.extend({
  email: z.string().nullable(),
  rosterStatus: z.enum(['unlisted', 'listed', 'left']),
  closureRequestedAt: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const peopleEndpoints = {
  searchPeople: defineEndpoint({
    method: 'GET',
    path: '/people',
    access: 'manager',
    summary: 'Finds pupils, parents and staff by name, class, student number or card, ignoring case and accents.',
    input: z.object({
      query: searchQuerySchema.default(''),
      filter: z.enum(PEOPLE_FILTERS).default('all'),
      ...pageInputShape,
    }),
    output: z.object({ people: z.array(personSchema), ...pageOutputShape }),
  }),
  getPersonPage: defineEndpoint({
    method: 'GET',
    path: '/people/:id',
    access: 'manager',
    summary: 'One person with their account and family.',
    input: idInputSchema,
    output: z.object({
      person: personSchema,
      diner: dinerSchema.nullable(),
      guardians: z.array(personSchema),
      children: z.array(profileSchema),
      siblings: z.array(profileSchema),
    }),
  }),
  editPerson: defineEndpoint({
    method: 'PATCH',
    path: '/people/:id',
    access: 'manager',
    summary: "Changes a name, or a pupil's class, student number or leaver status.",
    input: z.object({
      id: idSchema,
      firstName: nameSchema.optional(),
      lastName: nameSchema.optional(),
      className: classNameSchema.optional(),
      studentNumber: studentNumberSchema.optional(),
      hasLeft: z.boolean().optional(),
    }),
    output: z.object({ person: personSchema }),
    refusals: ['student_number_taken'],
  }),
  grantFreeMeals: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/free-meals',
    access: 'manager',
    summary: 'Makes meals between two dates free. Bookings already made keep their price.',
    input: createDateRangeSchema(MAX_REPORT_RANGE_DAYS).safeExtend({ id: idSchema }),
    output: z.object({ period: freeMealPeriodSchema }),
  }),
  revokeFreeMeals: defineEndpoint({
    method: 'DELETE',
    path: '/diners/:id/free-meals/:periodId',
    access: 'manager',
    summary: 'Removes a free-meal period.',
    input: z.object({ id: idSchema, periodId: idSchema }),
    output: emptySchema,
  }),
};
