import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { cacheStorage } from '@/services/storage';
import { MINUTE_MS, type CalendarDate, type Instant } from '@contract/rules/calendar';
import { getSchoolDate } from '@contract/rules/schoolTime';

type ClockState = {
  /** The server's clock minus the device's. */
  offsetMs: number;
  /** The server's time, rounded down: every deadline falls on a full minute. */
  currentMinute: Instant;
};

export const useClockStore = create<ClockState>()(
  persist((): ClockState => ({ offsetMs: 0, currentMinute: new Date().toISOString() }), {
    name: 'forschett.clock',
    version: 1,
    storage: createJSONStorage(() => cacheStorage),
    skipHydration: true,
  }),
);

let tickTimer: ReturnType<typeof setTimeout> | undefined;

export function stopClock(): void {
  clearTimeout(tickTimer);
}

/** Updates the time now and at the start of each of the server's minutes. */
export function startClock(offsetMs = useClockStore.getState().offsetMs): void {
  const serverMs = Date.now() + offsetMs;
  const elapsedMs = serverMs % MINUTE_MS;
  useClockStore.setState({ offsetMs, currentMinute: new Date(serverMs - elapsedMs).toISOString() });
  stopClock();
  tickTimer = setTimeout(() => startClock(), MINUTE_MS - elapsedMs);
}

export function useNow(): Instant {
  return useClockStore((state) => state.currentMinute);
}

/** Today in Luxembourg, by the server's clock. */
export function useToday(): CalendarDate {
  return useClockStore((state) => getSchoolDate(state.currentMinute));
}
