import { useEffect } from 'react';

import { useNow, useToday } from '@/stores/clock';
import { getDeadline } from '@contract/rules/schoolTime';

import { prefetchRead } from './useApiQuery';

/** Stores today's kitchen list, the counter's fallback in an outage, and again once bookings have closed. */
export function useKitchenListPrefetch(isEnabled: boolean): void {
  const today = useToday();
  const isFinal = useNow() >= getDeadline(today);
  useEffect(() => {
    if (isEnabled) prefetchRead('getKitchenList', { date: today });
  }, [isEnabled, today, isFinal]);
}
