import { tzOffset } from '@date-fns/tz';

import { memoizeByKey } from '../memoize';

import {
  addDays,
  addMilliseconds,
  MINUTE_MS,
  type CalendarDate,
  type DateRange,
  type Instant,
  type InstantRange,
} from './calendar';

const SCHOOL_TIME_ZONE = 'Europe/Luxembourg';
export const DEADLINE_TIME = '08:30';
const SERVICE_END_TIME = '15:00';

// The zone's offset changes only on a full UTC hour, and asking Intl for it is slow.
const getOffsetMsForHour = memoizeByKey(
  (utcHour) => tzOffset(SCHOOL_TIME_ZONE, new Date(`${utcHour}:00:00Z`)) * MINUTE_MS,
);

function getOffsetMs(instant: Instant): number {
  return getOffsetMsForHour(instant.slice(0, 13));
}

function getWallClock(instant: Instant): string {
  return addMilliseconds(instant, getOffsetMs(instant));
}

export function getSchoolDate(instant: Instant): CalendarDate {
  return getWallClock(instant).slice(0, 10);
}

/** `hh:mm` in Luxembourg. */
export function getSchoolTime(instant: Instant): string {
  return getWallClock(instant).slice(11, 16);
}

/** The instant at which clocks in Luxembourg show `time` (`hh:mm`) on `date`. */
export function getSchoolInstant(date: CalendarDate, time: string): Instant {
  const wallClock = `${date}T${time}:00.000Z`;
  // The second pass corrects an estimate that lies across a clock change.
  const estimate = addMilliseconds(wallClock, -getOffsetMs(wallClock));
  return addMilliseconds(wallClock, -getOffsetMs(estimate));
}

/** The instants that cover the range's dates in Luxembourg. */
export function getInstantRange({ from, to }: DateRange): InstantRange {
  return { start: getSchoolInstant(from, '00:00'), end: getSchoolInstant(addDays(to, 1), '00:00') };
}

/** The first instant at which booking and cancelling for a date are refused. */
export const getDeadline: (date: CalendarDate) => Instant = memoizeByKey((date) =>
  getSchoolInstant(date, DEADLINE_TIME),
);

/** The latest date whose uncollected meals count as missed at `now`. */
export function getLastFinishedServiceDate(now: Instant): CalendarDate {
  const today = getSchoolDate(now);
  return getSchoolTime(now) >= SERVICE_END_TIME ? today : addDays(today, -1);
}
