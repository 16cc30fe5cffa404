import { useLocalSearchParams } from 'expo-router';

import { useToday } from '@/stores/clock';
import { dateSchema } from '@contract/fields';
import type { CalendarDate } from '@contract/rules/calendar';

/** The route's `date`, or today when a link holds something else. */
export function useDateParam(): CalendarDate {
  const today = useToday();
  return dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
}
