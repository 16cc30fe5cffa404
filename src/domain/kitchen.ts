import type { CounterMeal } from '@contract/endpoints/counter';
import type { Formatter } from '@contract/formatting';

import { formatNameAndClass, joinFacts } from './labels';

/** One line per meal that matches its diner's allergies. */
export function describeAllergyMeals(meals: CounterMeal[], { formatAllergens }: Formatter): string[] {
  return meals
    .filter((meal) => meal.allergyMatches.length > 0)
    .map((meal) =>
      joinFacts(formatNameAndClass(meal.diner), meal.booking.dishName, formatAllergens(meal.allergyMatches)),
    );
}
