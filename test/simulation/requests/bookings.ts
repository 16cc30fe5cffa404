import type { Context, RequestGenerator, WeightedGenerators } from '../context';
import {
  bookWeek,
  cancelBooking,
  changeBooking,
  createBooking,
  getPriceCents,
  refundBooking,
  type Choice,
} from '../model/bookings';
import type { Person } from '../model/state';

import { ALLERGENS, pickActor, pickBooking, pickDay, pickDiner } from './selection';

function pickChoice(context: Context, diner: Person, day = pickDay(context)): Choice | undefined {
  const { random } = context;
  const dish = random.pickItem(day.dishes);
  if (!dish) return undefined;
  const priceCents = getPriceCents(diner, dish);
  return {
    dish,
    expectedPriceCents: random.drawBoolean(0.06) ? priceCents + 10 : random.pickItem([priceCents, undefined]),
    acceptAllergens: random.pickItem([undefined, false, true, random.pickSubset(ALLERGENS, 0.6)]),
  };
}

function encodeChoice({ dish, ...options }: Choice) {
  return { dishOptionId: dish.id, ...options };
}

const generateBooking: RequestGenerator = (context) => {
  const diner = pickDiner(context);
  const choice = pickChoice(context, diner);
  if (!choice) return undefined;
  const actor = pickActor(context, diner);
  const namedDiner = actor === diner ? undefined : diner;
  return {
    endpoint: 'createBooking',
    actor,
    input: { ...encodeChoice(choice), dinerId: namedDiner?.id },
    predictBody: (caller) => createBooking(context.model, caller, namedDiner ?? caller, choice),
  };
};

const generateWeekBooking: RequestGenerator = (context) => {
  const diner = pickDiner(context);
  const length = context.random.drawInteger(2, 6);
  const choices = Array.from({ length }, () => pickChoice(context, diner)).filter((choice) => choice !== undefined);
  if (choices.length === 0) return undefined;
  return {
    endpoint: 'bookWeek',
    actor: pickActor(context, diner),
    input: { choices: choices.map(encodeChoice), dinerId: diner.id },
    predictBody: (actor) => bookWeek(context.model, actor, diner, choices),
  };
};

const generateCancellation: RequestGenerator = (context) => {
  const booking = pickBooking(context);
  if (!booking) return undefined;
  return {
    endpoint: 'cancelBooking',
    actor: pickActor(context, booking.diner),
    input: { id: booking.id },
    predictBody: (actor) => cancelBooking(context.model, actor, booking),
  };
};

const generateDishChange: RequestGenerator = (context) => {
  const booking = pickBooking(context);
  if (!booking) return undefined;
  const day = context.random.drawBoolean(0.97) ? booking.dish.day : pickDay(context);
  const choice = pickChoice(context, booking.diner, day);
  if (!choice) return undefined;
  return {
    endpoint: 'changeBooking',
    actor: pickActor(context, booking.diner),
    input: { id: booking.id, ...encodeChoice(choice) },
    predictBody: (actor) => changeBooking(context.model, actor, booking, choice),
  };
};

const generateRefund: RequestGenerator = (context) => {
  const booking = pickBooking(context);
  if (!booking) return undefined;
  return {
    endpoint: 'refundBooking',
    actor: context.manager,
    input: { id: booking.id, reason: 'Illness' },
    predictBody: () => refundBooking(booking),
  };
};

export const BOOKING_GENERATORS: WeightedGenerators = [
  [180, generateBooking],
  [30, generateWeekBooking],
  [70, generateCancellation],
  [70, generateDishChange],
  [20, generateRefund],
];
