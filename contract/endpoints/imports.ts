import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { allergenListSchema, dateSchema } from '../fields';
import { MAX_IMPORT_BYTES } from '../limits';
import { importProblemSchema } from '../models/imports';
import { balanceSchema } from '../models/ledger';
import { profileSchema } from '../models/people';

const rosterRowSchema = z.object({
  line: z.int(),
  studentNumber: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  className: z.string(),
  cardNumber: z.string().nullable(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

export const ROSTER_CHANGE_KINDS = ['added', 'listed', 'renamed', 'moved', 'card'] as const;

const rosterChangeSchema = rosterRowSchema.extend({
  kinds: z.array(z.enum(ROSTER_CHANGE_KINDS)),
  previousClassName: z.string().nullable(),
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

const menuImportRowSchema = z.object({
  line: z.int(),
  date: dateSchema,
  name: z.string(),
  description: z.string(),
  allergens: allergenListSchema.nullable(),
  priceCents: z.int(),
  staffPriceCents: z.int().nullable(),
  capacity: z.int(),
});
export type MenuImportRow = z.infer<typeof menuImportRowSchema>;

const flagSchema = z.stringbool().default(false);
const upload = { field: 'file', maxBytes: MAX_IMPORT_BYTES };
const resultShape = { problems: z.array(importProblemSchema), applied: z.boolean() };

export const importEndpoints = {
  importRoster: defineEndpoint({
    method: 'POST',
    path: '/roster/import',
    access: 'manager',
    summary:
      'Previews a roster or, with `apply`, imports all of it. Pupils missing from the file become leavers unless `partial`.',
    input: z.object({ apply: flagSchema, partial: flagSchema }),
    output: z.object({
      rows: z.array(rosterRowSchema),
      changes: z.array(rosterChangeSchema),
      leavers: z.array(profileSchema.extend(balanceSchema.shape)),
      ...resultShape,
    }),
    refusals: ['import_has_problems'],
    upload,
  }),
  importMenus: defineEndpoint({
    method: 'POST',
    path: '/menus/import',
    access: 'manager',
    summary: 'Previews menus or, with `apply`, imports them as drafts. Published days are left alone.',
    input: z.object({ apply: flagSchema, numbering: z.literal('eu').optional() }),
    output: z.object({
      rows: z.array(menuImportRowSchema),
      days: z.array(z.object({ date: dateSchema, change: z.enum(['added', 'replaced', 'unchanged', 'published']) })),
      ...resultShape,
    }),
    refusals: ['import_has_problems'],
    upload,
  }),
  getImportTemplate: defineEndpoint({
    method: 'GET',
    path: '/templates/:kind',
    access: 'manager',
    summary: "A CSV template in the caller's language.",
    input: z.object({ kind: z.enum(['roster', 'menus']) }),
    output: 'text/csv; charset=utf-8',
  }),
};
