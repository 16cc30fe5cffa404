import type { Holiday, MenuDay } from '../models/menus';

import { isInRange, type CalendarDate } from './calendar';
import { isSameClass } from './text';

export type ServiceFacts = {
  date: CalendarDate;
  day: Pick<MenuDay, 'published' | 'serviceOpen' | 'closureReason' | 'classClosures'> | undefined;
  holidays: readonly Holiday[];
  className: string | null;
};

export type Closure = { cause: 'holiday' | 'day' | 'class' | 'unpublished'; reason: string | null };

/** Why a diner of `className` gets no lunch on `date`, or null when lunch is served. */
export function findClosure({ date, day, holidays, className }: ServiceFacts): Closure | null {
  const holiday = holidays.find((candidate) => isInRange(date, candidate));
  if (holiday) return { cause: 'holiday', reason: holiday.name };
  if (day && !day.serviceOpen) return { cause: 'day', reason: day.closureReason };
  if (!day?.published) return { cause: 'unpublished', reason: null };

  const classClosure = day.classClosures.find((closure) => isSameClass(className, closure.className));
  return classClosure ? { cause: 'class', reason: classClosure.reason } : null;
}
