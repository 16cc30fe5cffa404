// Luxembourg time from the EU summer-time rule, so that the model shares no time zone code with the server.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatInstant(instantMs: number) {
  return new Date(instantMs).toISOString();
}

export function addDays(date: string, dayCount: number) {
  return formatInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string) {
  return new Date(date).getUTCDay() || 7;
}

/** Summer time starts and ends at 01:00 UTC on the last Sundays of March and October. */
export function getClockChanges(year: number) {
  const getChangeMs = (monthIndex: number) => {
    const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
    return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
  };
  return { springMs: getChangeMs(2), autumnMs: getChangeMs(9) };
}

function getUtcOffsetMs(instantMs: number) {
  const { springMs, autumnMs } = getClockChanges(new Date(instantMs).getUTCFullYear());
  return springMs <= instantMs && instantMs < autumnMs ? 2 * HOUR_MS : HOUR_MS;
}

export function describeInstant(instantMs: number) {
  const wallClock = formatInstant(instantMs + getUtcOffsetMs(instantMs));
  return { nowMs: instantMs, today: wallClock.slice(0, 10), localTime: wallClock.slice(11, 16) };
}

/** `localTime` (hh:mm) must lie outside 02:00 to 03:00, the hour that a clock change skips or repeats. */
export function getInstantMs(date: string, localTime: string) {
  const wallClockMs = Date.parse(`${date}T${localTime}Z`);
  return wallClockMs - getUtcOffsetMs(wallClockMs - HOUR_MS);
}
