import type { Input, Output } from '@contract/endpoints';
import { PAGE_SIZE } from '@contract/limits';
import type { MenuDay } from '@contract/models/menus';
import { normalizeText } from '@contract/rules/text';

import type { Actor, Reader } from '../../context';
import { createReadCache } from '../../db/readCache';
import { listHolidaysInRange } from '../../db/repositories/closures';
import { listDistinctDishes, listMenuDays } from '../../db/repositories/menus';

/** Of a draft, diners see only that the canteen closed the day, and why. */
function hideDraft(day: MenuDay): MenuDay[] {
  if (day.published) return [day];
  return day.closureReason === null ? [] : [{ ...day, options: [] }];
}

// Everyone asks for the same week.
const readCachedMenus = createReadCache<Output<'listMenus'>>();

export function listMenus({ db }: Reader, actor: Actor, range: Input<'listMenus'>): Output<'listMenus'> {
  const menus = readCachedMenus(db, range.from + range.to, () => ({
    days: listMenuDays(db, range),
    holidays: listHolidaysInRange(db, range),
  }));
  return actor.role === 'manager' ? menus : { ...menus, days: menus.days.flatMap(hideDraft) };
}

export function searchDishes({ db }: Reader, _actor: Actor, { query }: Input<'searchDishes'>): Output<'searchDishes'> {
  const normalizedQuery = normalizeText(query);
  const dishes = listDistinctDishes(db).filter((dish) => normalizeText(dish.name).includes(normalizedQuery));
  return { dishes: dishes.slice(0, PAGE_SIZE) };
}
