import { useBalanceStore } from '@/stores/balances';
import type { Output } from '@contract/endpoints';
import type { Booking } from '@contract/models/bookings';
import type { Diner } from '@contract/models/diners';

import { cacheRead, useApiQuery, type Read } from './useApiQuery';

export type Overview = Output<'getOverview'>;

/** Pushes keep the overview current, so a newly mounted screen does not fetch it again. */
export function useOverview(): Read<Overview> {
  return useApiQuery(
    'getOverview',
    {},
    { staleTime: Infinity, refetchOnWindowFocus: 'always', refetchOnReconnect: 'always' },
  );
}

/** Undefined while loading, and for a parent without a child. */
export function useSelectedDiner(): Diner | undefined {
  const selectedDinerId = useBalanceStore((state) => state.selectedDinerId);
  const diners = useOverview().data?.diners;
  return diners?.find((diner) => diner.id === selectedDinerId) ?? diners?.[0];
}

export function useChildren(): Diner[] {
  const overview = useOverview().data;
  return overview?.diners.filter((diner) => diner.id !== overview.profile.id) ?? [];
}

export function useIsSelf(personId: string): boolean {
  return useOverview().data?.profile.id === personId;
}

function applyBooking(diner: Diner, booking: Booking): Diner {
  if (diner.id !== booking.dinerId) return diner;
  const otherDays = diner.upcomingBookings.filter(({ date }) => date !== booking.date);
  const upcomingBookings = booking.status === 'cancelled' ? otherDays : [...otherDays, booking];
  return {
    ...diner,
    upcomingBookings: upcomingBookings.sort((first, second) => first.date.localeCompare(second.date)),
  };
}

/** Shows a write's booking at once, and stores its pass even if the connection drops right after. */
export function cacheBooking(booking: Booking): void {
  cacheRead('getOverview', {}, (overview) => ({
    ...overview,
    diners: overview.diners.map((diner) => applyBooking(diner, booking)),
  }));
}
