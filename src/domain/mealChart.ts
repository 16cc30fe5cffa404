import type { MealCounts } from '@contract/endpoints/reports';

const MAX_BAR_COUNT = 23;

/** The sums of several days, under the first one's date. */
export function sumMealCounts(days: MealCounts[]): MealCounts {
  const sumField = (field: Exclude<keyof MealCounts, 'date'>): number => days.reduce((sum, day) => sum + day[field], 0);
  return {
    date: days[0]?.date ?? '',
    bookedCount: sumField('bookedCount'),
    servedCount: sumField('servedCount'),
    missedCount: sumField('missedCount'),
  };
}

/** One bar per day for up to a month of school days. Longer periods put several days in each bar. */
export function groupIntoBars(days: MealCounts[]): { bars: MealCounts[]; daysPerBar: number } {
  const daysPerBar = Math.max(1, Math.ceil(days.length / MAX_BAR_COUNT));
  const bars = Array.from({ length: Math.ceil(days.length / daysPerBar) }, (_, index) =>
    sumMealCounts(days.slice(index * daysPerBar, (index + 1) * daysPerBar)),
  );
  return { bars, daysPerBar };
}
