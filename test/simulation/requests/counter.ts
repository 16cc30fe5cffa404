import type { Context, RequestGenerator, WeightedGenerators } from '../context';
import { chargeSale, scanCard, scanPass, serveBooking, undoServe, voidSale } from '../model/counter';
import { getDay } from '../model/menus';

import { pickBooking, pickDay, pickDebitCents } from './selection';

const UNKNOWN_CARD_NUMBER = '9999999999';
const MAX_SALE_CENTS = 20_000;

/** Returns undefined for a card that was never issued. */
function pickCard({ model, random }: Context) {
  return random.drawBoolean(0.03) ? undefined : random.pickItem(model.cards);
}

function pickMeal(context: Context) {
  const { model, random } = context;
  return pickBooking(context, random.drawBoolean(0.85) ? getDay(model, model.today) : pickDay(context));
}

const generateCardScan: RequestGenerator = (context) => {
  const card = pickCard(context);
  return {
    endpoint: 'scanCode',
    actor: context.cashier,
    input: { code: card?.cardNumber ?? UNKNOWN_CARD_NUMBER },
    predictBody: () => scanCard(context.model, card),
  };
};

const generatePassScan: RequestGenerator = (context) => {
  const booking = pickMeal(context);
  if (!booking) return undefined;
  return {
    endpoint: 'scanCode',
    actor: context.cashier,
    input: { code: booking.reference },
    predictBody: () => scanPass(context.model, booking),
  };
};

const generateManualServe: RequestGenerator = (context) => {
  const booking = pickMeal(context);
  if (!booking) return undefined;
  return {
    endpoint: 'serveBooking',
    actor: context.cashier,
    input: { id: booking.id },
    predictBody: () => serveBooking(context.model, booking),
  };
};

const generateUndo: RequestGenerator = (context) => {
  const booking = pickMeal(context);
  if (!booking) return undefined;
  return {
    endpoint: 'undoServe',
    actor: context.cashier,
    input: { id: booking.id },
    predictBody: () => undoServe(context.model, booking),
  };
};

const generateSale: RequestGenerator = (context) => {
  const { model, random, cashier } = context;
  const card = pickCard(context);
  const amountCents =
    card && random.drawBoolean(0.2)
      ? Math.min(MAX_SALE_CENTS, pickDebitCents(context, card.diner))
      : random.pickItem([1, 100, 100, 200, 300]);
  return {
    endpoint: 'chargeSale',
    actor: cashier,
    input: { cardNumber: card?.cardNumber ?? UNKNOWN_CARD_NUMBER, amountCents },
    predictBody: () => chargeSale(model, card, amountCents),
    copyIds(body) {
      model.sales.at(-1)!.id = body.transaction.id;
    },
  };
};

const generateVoid: RequestGenerator = ({ model, random, cashier }) => {
  const sale = random.pickItem(model.sales.slice(-15));
  if (!sale) return undefined;
  return { endpoint: 'voidSale', actor: cashier, input: { id: sale.id }, predictBody: () => voidSale(model, sale) };
};

export const COUNTER_GENERATORS: WeightedGenerators = [
  [25, generateCardScan],
  [20, generatePassScan],
  [15, generateManualServe],
  [25, generateUndo],
  [90, generateSale],
  [20, generateVoid],
];
