import { z } from 'zod';

import { dateSchema } from './fields';
import { countDaysBetween } from './rules/calendar';

const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });

/** Inclusive `from` and `to` that span at most `maxDayCount` days. Add fields with `safeExtend`. */
export function createDateRangeSchema(maxDayCount: number): typeof dateRangeSchema {
  return dateRangeSchema
    .refine(({ from, to }) => from <= to, { path: ['to'], message: 'rangeReversed' })
    .refine(({ from, to }) => countDaysBetween(from, to) < maxDayCount, { path: ['to'], message: 'rangeTooLong' });
}
