import type { ClassClosure, DishOption, MenuDay } from '@contract/models/menus';
import type { CalendarDate, DateRange, Instant } from '@contract/rules/calendar';
import { getDeadline } from '@contract/rules/schoolTime';
import type { Allergen } from '@contract/vocabulary';

import type { Database } from '../database';

export type DayHeader = Omit<MenuDay, 'options'>;

type DayRow = Pick<MenuDay, 'id' | 'date' | 'closureReason' | 'revision'> & {
  published: number;
  serviceOpen: number;
  classClosures: string;
};
type OptionRow = Omit<DishOption, 'allergens'> & { allergens: string | null };

const SELECT_DAY = `SELECT id, date, published, service_open AS serviceOpen, closure_reason AS closureReason, revision,
  (SELECT json_group_array(json_object('className', class_name, 'reason', reason))
   FROM class_closures WHERE class_closures.date = menu_days.date) AS classClosures
  FROM menu_days`;

const SELECT_OPTION = `SELECT dish_options.id, menu_days.id AS menuDayId, date, name, description, allergens,
  price_cents AS priceCents, staff_price_cents AS staffPriceCents, capacity, booked_count AS bookedCount,
  dish_options.closure_reason AS closureReason
  FROM dish_options JOIN menu_days USING (date) WHERE deleted_at IS NULL`;

function parseDayRow(row: DayRow): DayHeader {
  return {
    ...row,
    published: row.published === 1,
    serviceOpen: row.serviceOpen === 1,
    classClosures: JSON.parse(row.classClosures) as ClassClosure[],
    deadline: getDeadline(row.date),
  };
}

function parseOptionRow(row: OptionRow): DishOption {
  return { ...row, allergens: row.allergens === null ? null : (JSON.parse(row.allergens) as Allergen[]) };
}

export function findDayHeader(db: Database, date: CalendarDate): DayHeader | undefined {
  const row = db.getRow<DayRow>(`${SELECT_DAY} WHERE date = ?`, date);
  return row && parseDayRow(row);
}

export function listMenuDays(db: Database, { from, to }: DateRange): MenuDay[] {
  const dayRows = db.getRows<DayRow>(`${SELECT_DAY} WHERE date BETWEEN ? AND ? ORDER BY date`, from, to);
  const days = new Map<CalendarDate, MenuDay>(dayRows.map((row) => [row.date, { ...parseDayRow(row), options: [] }]));
  for (const row of db.getRows<OptionRow>(
    `${SELECT_OPTION} AND date BETWEEN ? AND ? ORDER BY date, position`,
    from,
    to,
  )) {
    days.get(row.date)?.options.push(parseOptionRow(row));
  }
  return [...days.values()];
}

export function findMenuDay(db: Database, date: CalendarDate): MenuDay | undefined {
  return listMenuDays(db, { from: date, to: date })[0];
}

export function findOption(db: Database, id: string): DishOption | undefined {
  const row = db.getRow<OptionRow>(`${SELECT_OPTION} AND dish_options.id = ?`, id);
  return row && parseOptionRow(row);
}

/** The latest use of each dish name, most recent first. */
export function listDistinctDishes(db: Database): DishOption[] {
  return db
    .getRows<OptionRow>(
      `${SELECT_OPTION} AND dish_options.id IN (
         SELECT id FROM (SELECT id, max(date) FROM dish_options WHERE deleted_at IS NULL GROUP BY name))
       ORDER BY date DESC, position`,
    )
    .map(parseOptionRow);
}

/** Creates the day or raises its revision. `id` is used only for a new day. */
export function saveDayHeader(
  db: Database,
  day: Pick<MenuDay, 'id' | 'date' | 'published' | 'serviceOpen' | 'closureReason'>,
): void {
  db.execute(
    `INSERT INTO menu_days (id, date, published, service_open, closure_reason, revision) VALUES (?, ?, ?, ?, ?, 1)
     ON CONFLICT (date) DO UPDATE SET published = excluded.published, service_open = excluded.service_open,
       closure_reason = excluded.closure_reason, revision = revision + 1`,
    day.id,
    day.date,
    Number(day.published),
    Number(day.serviceOpen),
    day.closureReason,
  );
}

export function saveOption(
  db: Database,
  option: Omit<DishOption, 'menuDayId' | 'bookedCount' | 'closureReason'>,
  position: number,
): void {
  db.execute(
    `INSERT INTO dish_options (id, date, name, description, price_cents, staff_price_cents, capacity, allergens, position)
     VALUES (@id, @date, @name, @description, @priceCents, @staffPriceCents, @capacity, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = @name, description = @description, price_cents = @priceCents,
       staff_price_cents = @staffPriceCents, capacity = @capacity, allergens = excluded.allergens,
       position = excluded.position`,
    option,
    option.allergens && JSON.stringify(option.allergens),
    position,
  );
}

export function markOptionDeleted(db: Database, id: string, now: Instant): void {
  db.execute('UPDATE dish_options SET deleted_at = ? WHERE id = ?', now, id);
}

export function addToBookedCount(db: Database, id: string, change: 1 | -1): void {
  db.execute('UPDATE dish_options SET booked_count = booked_count + ? WHERE id = ?', change, id);
}
