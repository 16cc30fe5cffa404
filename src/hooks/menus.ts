import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/api/client';
import { buildQueryKey } from '@/api/queryCache';
import { useToday } from '@/stores/clock';
import type { Output } from '@contract/endpoints';
import type { MenuDay } from '@contract/models/menus';
import { addDays, getWeekRange, isInRange, type CalendarDate, type DateRange } from '@contract/rules/calendar';

import { cacheRead, useApiQuery, type Read } from './useApiQuery';

const UPCOMING_DAY_COUNT = 14;

export type Menus = Output<'listMenus'>;

function getUpcomingRange(today: CalendarDate): DateRange {
  return { from: today, to: addDays(today, UPCOMING_DAY_COUNT - 1) };
}

/** The key holds no date, so that yesterday's stored answer still shows offline today. */
export function useUpcomingMenus(): Read<Menus> {
  const today = useToday();
  const { data, error, refetch } = useQuery({
    queryKey: buildQueryKey('listMenus', 'upcoming'),
    queryFn: async () => ({ ...(await callApi('listMenus', getUpcomingRange(today))), firstDate: today }),
  });

  const isFromAnotherDay = data !== undefined && data.firstDate !== today;
  useEffect(() => {
    if (isFromAnotherDay) void refetch();
  }, [isFromAnotherDay, refetch]);

  return { data, error, refetch };
}

export function useWeekMenus(date: CalendarDate, enabled = true): Read<Menus> {
  return useApiQuery('listMenus', getWeekRange(date), { enabled });
}

/** Menus that include `date`, from the stored upcoming days where possible. */
export function useMenusAround(date: CalendarDate): Read<Menus> {
  const isUpcoming = isInRange(date, getUpcomingRange(useToday()));
  const upcoming = useUpcomingMenus();
  const week = useWeekMenus(date, !isUpcoming);
  return isUpcoming ? upcoming : week;
}

/** Gives the next edit the new revision without waiting for a refetch. */
export function cacheMenuDay({ day }: { day: MenuDay }): void {
  cacheRead('listMenus', getWeekRange(day.date), (menus) => ({
    ...menus,
    days: [...menus.days.filter(({ date }) => date !== day.date), day],
  }));
}
