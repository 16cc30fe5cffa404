import type { CounterMeal, DishTotal } from '@contract/endpoints/counter';
import { sortAllergens } from '@contract/rules/allergies';
import type { CalendarDate } from '@contract/rules/calendar';
import type { Allergen } from '@contract/vocabulary';

import type { Database } from '../database';

import { encodeSearchWords, MATCHES_WORDS } from './people';

const MAX_SEARCH_RESULTS = 20;

type CounterMealRow = CounterMeal['booking'] & Omit<CounterMeal['diner'], 'id'> & { allergyMatches: string };

// Matches come from the current dish and allergies, not from what was stored with the booking.
const SELECT_MEAL = `SELECT bookings.id, people.id AS dinerId, dish_option_id AS dishOptionId, name AS dishName,
  bookings.date, reference, status, served_at AS servedAt,
  first_name AS firstName, last_name AS lastName, class_name AS className,
  (SELECT json_group_array(allergen) FROM allergies
   WHERE allergies.diner_id = people.id AND allergen IN (SELECT value FROM json_each(dish_options.allergens))
  ) AS allergyMatches
  FROM bookings JOIN dish_options ON dish_options.id = dish_option_id
  JOIN people ON people.id = (SELECT coalesce(merged_into_id, id) FROM people WHERE id = diner_id)`;

function parseMealRow({ firstName, lastName, className, allergyMatches, ...booking }: CounterMealRow): CounterMeal {
  return {
    diner: { id: booking.dinerId, firstName, lastName, className },
    booking,
    allergyMatches: sortAllergens(JSON.parse(allergyMatches) as Allergen[]),
  };
}

export function getCounterMeal(db: Database, bookingId: string): CounterMeal {
  const row = db.getRow<CounterMealRow>(`${SELECT_MEAL} WHERE bookings.id = ?`, bookingId);
  if (!row) throw new Error(`No booking with id ${bookingId}`);
  return parseMealRow(row);
}

export function listMealsByClass(db: Database, date: CalendarDate): CounterMeal[] {
  return db
    .getRows<CounterMealRow>(
      `${SELECT_MEAL} WHERE bookings.date = ? AND status <> 'cancelled'
       ORDER BY class_name COLLATE NOCASE NULLS LAST, search_text`,
      date,
    )
    .map(parseMealRow);
}

export function listMatchingMeals(db: Database, date: CalendarDate, query: string): CounterMeal[] {
  return db
    .getRows<CounterMealRow>(
      `${SELECT_MEAL} WHERE bookings.date = @date AND status <> 'cancelled' AND closed_at IS NULL AND ${MATCHES_WORDS}
       ORDER BY search_text LIMIT ${MAX_SEARCH_RESULTS}`,
      { date, words: encodeSearchWords(query) },
    )
    .map(parseMealRow);
}

export function listDishTotals(db: Database, date: CalendarDate): DishTotal[] {
  return db.getRows(
    `SELECT id AS dishOptionId, name, booked_count AS bookedCount, coalesce(served.count, 0) AS servedCount
     FROM dish_options
     LEFT JOIN (
       SELECT dish_option_id, count(*) AS count FROM bookings
       WHERE date = @date AND status <> 'cancelled' AND served_at IS NOT NULL GROUP BY dish_option_id
     ) AS served ON served.dish_option_id = dish_options.id
     WHERE date = @date AND deleted_at IS NULL AND (SELECT published FROM menu_days WHERE date = @date)
     ORDER BY position`,
    { date },
  );
}
