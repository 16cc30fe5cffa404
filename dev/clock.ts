import type { Instant } from '@contract/rules/calendar';

import { systemClock, type Clock } from '../server/context';

/** `holdAt(null)` returns to real time. */
export type SettableClock = Clock & { holdAt: (instant: Instant | null) => void };

export function createSettableClock(): SettableClock {
  let heldInstant: Instant | null = null;
  return {
    getNow: () => heldInstant ?? systemClock.getNow(),
    holdAt(instant) {
      heldInstant = instant === null ? null : new Date(instant).toISOString();
    },
  };
}
