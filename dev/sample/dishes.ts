import type { DishInput } from '@contract/endpoints/menus';
import { countDaysBetween, type CalendarDate } from '@contract/rules/calendar';
import type { Allergen } from '@contract/vocabulary';

type SampleDish = [name: string, description: string, allergens: Allergen[], priceCents: number];

const STAFF_SURCHARGE_CENTS = 270;

const MAIN_DISHES: SampleDish[] = [
  ['Baked salmon', 'Dill sauce, new potatoes and green beans', ['fish', 'milk'], 450],
  ['Chicken curry with rice', 'Mild, with coconut milk and mustard seeds', ['mustard'], 450],
  ['Beef goulash', 'With spätzle and red cabbage', ['gluten', 'eggs', 'celery'], 470],
  ['Kniddelen with bacon', 'Dumplings with cream and apple sauce', ['gluten', 'eggs', 'milk'], 450],
  ['Fish and chips', 'Breaded cod with tartar sauce', ['gluten', 'eggs', 'fish', 'mustard'], 450],
  ['Spaghetti bolognese', 'Beef ragout and grated cheese', ['gluten', 'milk', 'celery'], 450],
  ['Chicken satay', 'Peanut sauce and jasmine rice', ['gluten', 'peanuts', 'soy'], 470],
  ['Mussels and chips', 'Steamed with celery and leek', ['milk', 'celery', 'molluscs'], 490],
  ['Roast turkey', 'With roast potatoes and carrots', [], 470],
];

const VEGETARIAN_DISHES: SampleDish[] = [
  ['Pasta with pesto', 'Basil, cashews and cherry tomatoes', ['gluten', 'milk', 'nuts'], 420],
  ['Vegetable lasagne', 'Courgette, spinach and béchamel', ['gluten', 'eggs', 'milk'], 420],
  ['Mushroom risotto', 'With parmesan and toasted hazelnuts', ['milk', 'nuts', 'celery'], 420],
  ['Lentil dal', 'Red lentils, spinach and basmati rice', [], 420],
  ['Leek quiche', 'With a walnut salad', ['gluten', 'eggs', 'milk', 'nuts'], 420],
  ['Falafel wrap', 'Hummus, cucumber and tahini', ['gluten', 'sesame'], 420],
];

const LIGHT_DISHES: SampleDish[] = [
  ['Bouneschlupp', 'Green bean soup with sausage', ['celery'], 420],
  ['Caesar salad', 'Chicken, croutons and anchovy dressing', ['gluten', 'eggs', 'fish', 'milk', 'mustard'], 420],
  ['Gromperekichelcher', 'Potato fritters with apple sauce', ['gluten', 'eggs'], 400],
  ['Pumpkin soup', 'With rye bread', ['gluten', 'milk', 'celery'], 380],
  ['Tofu noodle bowl', 'Broccoli, soy sauce and sesame', ['gluten', 'soy', 'sesame'], 420],
];

export function listSampleDishes(date: CalendarDate): DishInput[] {
  const dayIndex = countDaysBetween('2000-01-01', date);
  const capacities = [40, 24, 12];
  return [MAIN_DISHES, VEGETARIAN_DISHES, LIGHT_DISHES].map((dishes, position) => {
    const [name, description, allergens, priceCents] = dishes[dayIndex % dishes.length] as SampleDish;
    return {
      name,
      description,
      allergens,
      priceCents,
      staffPriceCents: priceCents + STAFF_SURCHARGE_CENTS,
      capacity: capacities[position] ?? 0,
    };
  });
}
