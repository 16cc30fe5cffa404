import type { RequestGenerator, WeightedGenerators } from '../context';
import { adjustBalance, transferBalance } from '../model/adjustments';
import { settlePayment, startTopUp, validateTopUp } from '../model/payments';

import { pickActor, pickDebitCents, pickDiner } from './selection';

const generateTopUp: RequestGenerator = (context) => {
  const { model, random } = context;
  const diner = pickDiner(context);
  const amountCents = random.pickItem(random.drawBoolean(0.1) ? [500, 1250, 20_000, 20_500] : [1000, 1500, 2000]);
  const method = random.drawBoolean(0.04) ? 'wero' : random.pickItem(['card', 'payconiq']);
  return {
    endpoint: 'startTopUp',
    actor: pickActor(context, diner),
    input: { amountCents, method, dinerId: diner.id },
    checkPreconditions: (actor) => validateTopUp(actor, diner, amountCents, method),
    predictBody: () => startTopUp(model, diner, amountCents),
    copyIds(body) {
      model.payments.at(-1)!.id = body.paymentId;
    },
  };
};

/** Independent of what the payer did, so a payment's callbacks come early, late, repeatedly or never. */
const generateCallback: RequestGenerator = ({ model, random, server }) => {
  const payment = random.pickItem(model.payments.slice(-6));
  if (!payment) return undefined;
  return {
    endpoint: random.pickItem(['receivePaymentNotification', 'receivePaymentReturn'] as const),
    actor: payment.diner,
    input: { secret: server.provider.getCallbackSecret(payment.id) },
    predictBody: () => settlePayment(model, payment),
  };
};

const generateRecheck: RequestGenerator = ({ model, random, manager }) => {
  const payment = random.pickItem(model.payments);
  if (!payment) return undefined;
  return {
    endpoint: 'recheckPayment',
    actor: manager,
    input: { id: payment.id },
    predictBody: () => settlePayment(model, payment),
  };
};

const generateAdjustment: RequestGenerator = (context) => {
  const { model, random, manager } = context;
  const diner = pickDiner(context);
  const isCredit = random.drawBoolean(0.6);
  const kind = random.pickItem(isCredit ? ['cash', 'correction'] : ['payout', 'chargeback', 'correction']);
  const amountCents = isCredit ? random.pickItem([449, 450, 2000, 3000]) : -pickDebitCents(context, diner);
  return {
    endpoint: 'adjustBalance',
    actor: manager,
    input: { id: diner.id, kind, amountCents, reason: 'Office' },
    predictBody: (actor) => adjustBalance(model, actor, diner, kind, amountCents),
  };
};

const generateTransfer: RequestGenerator = (context) => {
  const { model, random, manager } = context;
  const sender = pickDiner(context);
  const guardian = random.pickItem(sender.guardians);
  const siblings = model.people.filter((person) => person !== sender && person.guardians.includes(guardian));
  const recipient = random.pickItem([...siblings, random.pickItem([sender, pickDiner(context)])]);
  const amountCents = pickDebitCents(context, sender);
  return {
    endpoint: 'transferBalance',
    actor: manager,
    input: { id: sender.id, toDinerId: recipient.id, amountCents, reason: 'Sibling' },
    predictBody: (actor) => transferBalance(actor, sender, recipient, amountCents),
  };
};

export const MONEY_GENERATORS: WeightedGenerators = [
  [55, generateTopUp],
  [45, generateCallback],
  [5, generateRecheck],
  [40, generateAdjustment],
  [20, generateTransfer],
];
