import { describeAllergyMeals } from '@/domain/kitchen';
import { formatDayTitle, joinFacts } from '@/domain/labels';
import type { Locale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';
import type { CounterMeal } from '@contract/endpoints/counter';
import { formatFullName } from '@contract/formatting';
import type { CalendarDate } from '@contract/rules/calendar';

import { renderElement, renderPrintedPage, renderTable } from './page';

export function renderKitchenList(
  date: CalendarDate,
  { dishes, meals }: Output<'getKitchenList'>,
  locale: Locale,
): string {
  const { t, formatAllergens } = locale;
  const title = joinFacts(t('kitchen.title'), formatDayTitle(date, locale));
  const allergyLines = describeAllergyMeals(meals, locale);
  const getClassName = ({ diner }: CounterMeal): string => diner.className?.toUpperCase() ?? t('roles.staff');

  function renderClass(className: string): string {
    const rows = meals
      .filter((meal) => getClassName(meal) === className)
      .map(({ diner, booking, allergyMatches }) => [
        formatFullName(diner),
        booking.dishName,
        allergyMatches.length > 0 ? `⚠ ${formatAllergens(allergyMatches)}` : '',
      ]);
    return renderElement('h2', className) + renderTable(rows);
  }

  return renderPrintedPage(title, [
    renderElement('h1', title),
    renderTable(dishes.map((dish) => [dish.name, String(dish.bookedCount)])),
    allergyLines.length > 0 ? renderElement('h2', `⚠ ${t('kitchen.allergyMatches')}`) : '',
    ...allergyLines.map((line) => renderElement('p', line)),
    ...[...new Set(meals.map(getClassName))].map(renderClass),
  ]);
}
