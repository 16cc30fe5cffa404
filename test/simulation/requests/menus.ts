import type { Context, RequestGenerator, WeightedGenerators } from '../context';
import { countSeatsTaken } from '../model/bookings';
import {
  closeService,
  createHoliday,
  getDay,
  removeHoliday,
  reopenService,
  saveMenuDay,
  type ClosureScope,
  type MenuEdit,
} from '../model/menus';
import type { MenuDay } from '../model/state';
import { addDays } from '../model/time';
import { CLASS_NAMES } from '../population';

import { ALLERGENS, pickDateRange, pickDay } from './selection';

/** Today to day 8. */
function listUpcomingDays({ model }: Context) {
  return Array.from({ length: 9 }, (_, dayOffset) => getDay(model, addDays(model.today, dayOffset)));
}

function pickDishFields({ random }: Context, seatsTaken: number) {
  return {
    allergens: random.drawBoolean(0.02) ? null : random.pickSubset(ALLERGENS, 0.25),
    priceCents: random.pickItem([0, 290, 450, 450, 450, 451, 620]),
    staffPriceCents: random.pickItem([null, 0, 780, 780]),
    capacity: Math.max(0, seatsTaken + random.pickItem([-1, 0, 1, 2, 4, 6, 8, 10, 15, 20])),
  };
}

function pickMenuEdit(context: Context, day: MenuDay): MenuEdit {
  const { random } = context;
  const options: MenuEdit['options'] = random
    .pickSubset(day.dishes, 0.95)
    .map((dish) => ({ dish, fields: pickDishFields(context, countSeatsTaken(dish)) }));
  while (options.length < 3) options.push({ fields: pickDishFields(context, 0) });
  if (random.drawBoolean(0.2)) options.reverse();
  return {
    published: random.drawBoolean(0.93),
    serviceOpen: random.drawBoolean(0.96),
    revision: random.drawBoolean(0.05) ? Math.max(0, day.revision - 1) : random.pickItem([day.revision, undefined]),
    options,
  };
}

const generateMenuEdit: RequestGenerator = (context) => {
  const day = listUpcomingDays(context).find(({ published }) => !published) ?? pickDay(context);
  const edit = pickMenuEdit(context, day);
  const options = edit.options.map(({ dish, fields }) => ({ id: dish?.id, name: 'Bouneschlupp', ...fields }));
  return {
    endpoint: 'saveMenuDay',
    actor: context.manager,
    input: { ...edit, date: day.date, options },
    predictBody: () => saveMenuDay(day, edit),
    copyIds(body) {
      for (const [index, dish] of day.dishes.entries()) dish.id = body.day.options[index].id;
    },
  };
};

function encodeScope({ day, dish, className }: ClosureScope) {
  return { date: day.date, dishOptionId: dish?.id, className };
}

function listClosedScopes(day: MenuDay): ClosureScope[] {
  return [
    ...(day.serviceOpen ? [] : [{ day }]),
    ...day.dishes.filter((dish) => dish.isClosed).map((dish) => ({ day, dish })),
    ...CLASS_NAMES.filter((className) => day.closedClasses.has(className)).map((className) => ({ day, className })),
  ];
}

const generateClosure: RequestGenerator = (context) => {
  const { model, random, manager } = context;
  const day = pickDay(context);
  const scope = random.pickItem<ClosureScope>([
    { day },
    { day, dish: random.pickItem(day.dishes) },
    { day, className: random.pickItem(CLASS_NAMES) },
  ]);
  return {
    endpoint: 'closeService',
    actor: manager,
    input: { ...encodeScope(scope), reason: 'School trip' },
    predictBody: () => closeService(model, scope),
  };
};

const generateReopening: RequestGenerator = (context) => {
  const scope = context.random.pickItem(listUpcomingDays(context).flatMap(listClosedScopes));
  if (!scope) return undefined;
  return {
    endpoint: 'reopenService',
    actor: context.manager,
    input: encodeScope(scope),
    predictBody: () => reopenService(scope),
  };
};

const generateHoliday: RequestGenerator = (context) => {
  const { model, random, manager } = context;
  const range = pickDateRange(context, 2);
  const refundBookings = random.drawBoolean(0.5);
  return {
    endpoint: 'createHoliday',
    actor: manager,
    input: { ...range, name: 'Holiday', refundBookings },
    predictBody: () => createHoliday(model, { id: '', ...range }, refundBookings),
    copyIds(body) {
      model.holidays.at(-1)!.id = body.holiday.id;
    },
  };
};

const generateHolidayRemoval: RequestGenerator = ({ model, random, manager }) => {
  const holiday = random.pickItem(model.holidays);
  if (!holiday) return undefined;
  return {
    endpoint: 'removeHoliday',
    actor: manager,
    input: { id: holiday.id },
    predictBody: () => removeHoliday(model, holiday),
  };
};

export const MENU_GENERATORS: WeightedGenerators = [
  [35, generateMenuEdit],
  [8, generateClosure],
  [14, generateReopening],
  [3, generateHoliday],
  [5, generateHolidayRemoval],
];
