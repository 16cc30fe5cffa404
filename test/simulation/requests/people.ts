import type { Context, RequestGenerator, WeightedGenerators } from '../context';
import { claimRosterRecord, isMergeSource, isMergeTarget, joinRecords } from '../model/merging';
import {
  blockCard,
  grantFreeMeals,
  revokeFreeMeals,
  setAllergies,
  setDailyCap,
  setLeaverStatus,
  unblockCard,
  unlinkChild,
} from '../model/people';
import { setStandingOrder } from '../model/standingOrders';

import { ALLERGENS, pickActor, pickDateRange, pickDiner } from './selection';

const generateAllergyEdit: RequestGenerator = (context) => {
  const diner = pickDiner(context);
  const allergens = context.random.pickSubset(ALLERGENS, 0.2);
  const expectedAllergens = context.random.pickItem([undefined, diner.allergens, diner.allergens, allergens]);
  return {
    endpoint: 'changePreferences',
    actor: pickActor(context, diner),
    input: { id: diner.id, allergens, expectedAllergens },
    predictBody: (actor) => setAllergies(actor, diner, allergens, expectedAllergens),
  };
};

const generateCapEdit: RequestGenerator = (context) => {
  const diner = pickDiner(context);
  const capCents = context.random.pickItem([null, null, 0, 200, 300, 500]);
  return {
    endpoint: 'changePreferences',
    actor: pickActor(context, diner),
    input: { id: diner.id, dailyCafeteriaCapCents: capCents },
    predictBody: (actor) => setDailyCap(actor, diner, capCents),
  };
};

const generateStandingOrder: RequestGenerator = (context) => {
  const { model, random } = context;
  const diner = pickDiner(context);
  const weekdays = random.drawBoolean(0.4) ? [] : random.pickSubset([1, 2, 3, 4, 5, 6, 7], 0.6);
  return {
    endpoint: 'changePreferences',
    actor: pickActor(context, diner),
    input: { id: diner.id, standingWeekdays: weekdays },
    predictBody: (actor) => setStandingOrder(model, actor, diner, weekdays),
  };
};

const generateFreeMealGrant: RequestGenerator = (context) => {
  const pupil = pickDiner(context);
  const range = pickDateRange(context, 5);
  return {
    endpoint: 'grantFreeMeals',
    actor: context.manager,
    input: { id: pupil.id, ...range },
    predictBody: () => grantFreeMeals(pupil, { id: '', ...range }),
    copyIds(body) {
      pupil.freeMealPeriods.at(-1)!.id = body.period.id;
    },
  };
};

const generateFreeMealRevocation: RequestGenerator = (context) => {
  const pupil = pickDiner(context);
  const period = pupil.freeMealPeriods.at(-1);
  if (!period) return undefined;
  return {
    endpoint: 'revokeFreeMeals',
    actor: context.manager,
    input: { id: pupil.id, periodId: period.id },
    predictBody: () => revokeFreeMeals(pupil, period),
  };
};

const generateLeaverEdit: RequestGenerator = (context) => {
  const leavers = context.model.people.filter((person) => person.hasLeft);
  const hasLeft = leavers.length < 3;
  const pupil = hasLeft ? pickDiner(context) : context.random.pickItem(leavers);
  return {
    endpoint: 'editPerson',
    actor: context.manager,
    input: { id: pupil.id, hasLeft },
    predictBody: () => setLeaverStatus(pupil, hasLeft),
  };
};

const generateUnlink: RequestGenerator = (context) => {
  const child = pickDiner(context);
  const guardian = context.random.pickItem(child.guardians);
  if (!guardian) return undefined;
  return {
    endpoint: 'unlinkChild',
    actor: guardian,
    input: { childId: child.id },
    predictBody: (actor) => unlinkChild(actor, child),
  };
};

const generateCardBlock: RequestGenerator = (context) => {
  const card = context.random.pickItem(context.model.cards);
  return {
    endpoint: 'blockCard',
    actor: pickActor(context, card.diner),
    input: { id: card.id },
    predictBody: (actor) => blockCard(actor, card),
  };
};

const generateCardUnblock: RequestGenerator = ({ model, random, manager }) => {
  const card = random.pickItem(model.cards.filter(({ isBlocked }) => isBlocked));
  if (!card) return undefined;
  return {
    endpoint: 'unblockCard',
    actor: manager,
    input: { id: card.id },
    predictBody: () => unblockCard(model, card),
  };
};

function pickMergeSource(context: Context) {
  const source = context.random.pickItem(context.model.people.filter(isMergeSource));
  return source && context.random.drawBoolean(0.5) ? source : pickActor(context, pickDiner(context));
}

const generateJoin: RequestGenerator = (context) => {
  const { model, random, manager } = context;
  const source = pickMergeSource(context);
  const target = random.pickItem([...model.people.filter(isMergeTarget), pickDiner(context)]);
  return {
    endpoint: 'joinRecords',
    actor: manager,
    input: { id: source.id, rosterDinerId: target.id },
    predictBody: () => joinRecords(model, source, target),
  };
};

const generateClaim: RequestGenerator = async (context) => {
  const { model, random, server, manager } = context;
  const candidates = model.people.filter((person) => isMergeTarget(person) && !person.hasLeft);
  const target = random.drawBoolean(0.7) ? random.pickItem(candidates) : undefined;
  const issued =
    target && (await server.requireSuccess('issueLetters', manager, { kind: 'claim', dinerId: target.id }));
  return {
    endpoint: 'claimRosterRecord',
    actor: pickMergeSource(context),
    input: { claimCode: issued?.letters[0].codes[0] ?? 'NEVER-ISSUED' },
    predictBody: (actor) => claimRosterRecord(model, actor, target),
  };
};

export const PEOPLE_GENERATORS: WeightedGenerators = [
  [15, generateAllergyEdit],
  [12, generateCapEdit],
  [25, generateStandingOrder],
  [5, generateFreeMealGrant],
  [4, generateFreeMealRevocation],
  [3, generateLeaverEdit],
  [1, generateUnlink],
  [3, generateCardBlock],
  [8, generateCardUnblock],
  [2, generateJoin],
  [2, generateClaim],
];
