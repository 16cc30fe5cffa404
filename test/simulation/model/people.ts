import {
  PredictedRefusal,
  requireAccess,
  requireOpenRecord,
  type Card,
  type Model,
  type Period,
  type Person,
} from './state';

function requirePupil(person: Person) {
  requireOpenRecord(person);
  if (person.role !== 'student') throw new PredictedRefusal('pupils_only');
}

export function setAllergies(actor: Person, diner: Person, allergens: string[], expectedAllergens = diner.allergens) {
  requireAccess(actor, diner);
  if ([...expectedAllergens].sort().join() !== [...diner.allergens].sort().join())
    throw new PredictedRefusal('allergies_changed');
  const removesGuardianEntry = diner.guardianAllergens.some((allergen) => !allergens.includes(allergen));
  if (actor === diner && removesGuardianEntry) throw new PredictedRefusal('guardian_only');
  diner.allergens = allergens;
  if (actor !== diner) diner.guardianAllergens = allergens;
  return { preferences: { allergens } };
}

export function setDailyCap(actor: Person, diner: Person, capCents: number | null) {
  requireAccess(actor, diner);
  if (actor === diner && capCents !== diner.dailyCapCents) throw new PredictedRefusal('guardian_only');
  diner.dailyCapCents = capCents;
  return { preferences: { dailyCafeteriaCapCents: capCents } };
}

export function grantFreeMeals(pupil: Person, period: Period) {
  requirePupil(pupil);
  pupil.freeMealPeriods.push(period);
  return { period: { from: period.from, to: period.to } };
}

export function revokeFreeMeals(pupil: Person, period: Period) {
  requireOpenRecord(pupil);
  if (!pupil.freeMealPeriods.includes(period)) throw new PredictedRefusal('not_found');
  pupil.freeMealPeriods = pupil.freeMealPeriods.filter((other) => other !== period);
  return {};
}

export function setLeaverStatus(pupil: Person, hasLeft: boolean) {
  requirePupil(pupil);
  pupil.hasLeft = hasLeft;
  if (hasLeft) pupil.standingOrder = null;
  return {};
}

export function unlinkChild(guardian: Person, child: Person) {
  if (!child.guardians.includes(guardian)) throw new PredictedRefusal('not_found');
  child.guardians = child.guardians.filter((other) => other !== guardian);
  if (child.standingOrder?.setBy === guardian) child.standingOrder = null;
  return {};
}

export function hasActiveCard(model: Model, diner: Person) {
  return model.cards.some((card) => card.diner === diner && !card.isBlocked);
}

export function blockCard(actor: Person, card: Card) {
  requireAccess(actor, card.diner);
  card.isBlocked = true;
  return { card: { status: 'blocked' } };
}

export function unblockCard(model: Model, card: Card) {
  if (card.isBlocked && hasActiveCard(model, card.diner)) throw new PredictedRefusal('card_already_active');
  card.isBlocked = false;
  return { card: { status: 'active' } };
}
