import type { Input, Output } from '@contract/endpoints';
import { PAGE_SIZE } from '@contract/limits';
import type { MenuDay } from '@contract/models/menus';
import { normalizeText } from '@contract/rules/text';

import type { Actor, Reader } from '../../context';
import { listHolidaysInRange } from '../../db/repositories/closures';
import { listDistinctDishes, listMenuDays } from '../../db/repositories/menus';

/** Of a draft, diners see only that the canteen closed the day, and why. */
function hideDraft(day: MenuDay): MenuDay[] {
  if (day.published) return [day];
  return day.closureReason === null ? [] : [{ ...day, options: [] }];
}

export function listMenus({ db }: Reader, actor: Actor, range: Input<'listMenus'>): Output<'listMenus'> {
  const days = listMenuDays(db, range);
  return { days: actor.role === 'manager' ? days : days.flatMap(hideDraft), holidays: listHolidaysInRange(db, range) };
}

export function searchDishes({ db }: Reader, _actor: Actor, { query }: Input<'searchDishes'>): Output<'searchDishes'> {
  const normalizedQuery = normalizeText(query);
  const dishes = listDistinctDishes(db).filter((dish) => normalizeText(dish.name).includes(normalizedQuery));
  return { dishes: dishes.slice(0, PAGE_SIZE) };
}
