import sharp from 'sharp';

import { hashPassword } from '../../server/passwords';
import { buildForm, requireOk } from '../support/apiClient';
import { NEXT_WEEK, PASSWORD, TODAY, TOMORROW, type User } from '../support/school';

import { startRestorableSchool, type RestorableSchool } from './restorableSchool';

type People = Awaited<ReturnType<typeof createPeople>>;

async function createPeople(school: RestorableSchool) {
  const { manager, createUser, createPupil, createGuardian } = school;
  // Only a pupil who is not on the roster can claim a roster record, so the number is set afterwards.
  const owner = { ...(await createPupil({ firstName: 'Philomène', studentNumber: null })), studentNumber: 'OWN1' };
  await requireOk(manager.patch(`/people/${owner.id}`, { studentNumber: owner.studentNumber }));
  const sibling = await createPupil();
  const rosterFields = { studentNumber: 'R1', firstName: 'Noah', lastName: 'Kieffer', className: '5C2' };

  return {
    owner,
    otherPupil: await createPupil({ studentNumber: null }),
    staffDiner: await createUser({ role: 'staff', balanceCents: 2000 }),
    guardian: await createGuardian([owner, sibling]),
    formerGuardian: await createGuardian([owner, sibling]),
    counter: await createUser({ role: 'counter' }),
    manager,
    sibling,
    secondGuardian: await createGuardian([owner]),
    secondManager: await createUser({ role: 'manager' }),
    unrelatedParent: await createUser({ role: 'parent' }),
    rosterPupil: (await requireOk(manager.post('/roster/pupils', rosterFields))).profile,
  };
}

async function createMeals(school: RestorableSchool, { owner, sibling, manager }: People) {
  const todayDish = await school.publishDish(TODAY, { allergens: [] });
  const [bookedDish, otherDish] = await school.publishMenu(TOMORROW, [{ allergens: ['celery'] }, { name: 'Trout' }]);
  const openDish = await school.publishDish(NEXT_WEEK[0]);
  const closedDish = await school.publishDish(NEXT_WEEK[1]);
  await requireOk(manager.post(`/menus/${NEXT_WEEK[1]}/close`, { reason: 'Repairs' }));
  const draft = { published: false, serviceOpen: true, options: [{ ...openDish, id: undefined }] };
  const [draftDish] = (await requireOk(manager.put(`/menus/${NEXT_WEEK[2]}`, draft))).day.options;

  const todayBooking = await owner.bookDish(todayDish);
  const flaggedBooking = await owner.bookDish(bookedDish);
  await requireOk(owner.patch(`/diners/${owner.id}/preferences`, { allergens: ['celery'] }));
  const servedBooking = await sibling.bookDish(todayDish);
  await requireOk(manager.post(`/counter/bookings/${servedBooking.id}/serve`));

  const february = { from: '2027-02-08', to: '2027-02-12' };
  const { holiday } = await requireOk(manager.post('/holidays', { name: 'Carnival', ...february }));
  const { period: freeMealPeriod } = await requireOk(manager.post(`/diners/${owner.id}/free-meals`, february));
  const dishes = { todayDish, bookedDish, otherDish, openDish, closedDish, draftDish };
  return { ...dishes, todayBooking, flaggedBooking, servedBooking, holiday, freeMealPeriod };
}

async function createPayments(school: RestorableSchool, { owner, guardian, formerGuardian, counter }: People) {
  async function startTopUp(payer: User) {
    const topUp = await requireOk(payer.post('/topups', { amountCents: 1000, method: 'card', dinerId: owner.id }));
    return { id: topUp.paymentId, checkoutUrl: topUp.checkoutUrl };
  }

  // Paid without a notification, so that a callback or a recheck has something to credit.
  const ownerPayment = await startTopUp(owner);
  school.provider.state.behavior = { outcome: 'succeed', notify: false };
  await (await fetch(ownerPayment.checkoutUrl)).text();
  const guardianPayment = await startTopUp(guardian);
  school.db.execute("UPDATE payments SET problem = 'unconfirmed' WHERE id = ?", guardianPayment.id);

  const sale = await requireOk(counter.post('/till/sales', { cardNumber: owner.cardNumber, amountCents: 100 }));
  const formerGuardianPayment = await startTopUp(formerGuardian);
  return { ownerPayment, guardianPayment, formerGuardianPayment, sale: sale.transaction };
}

async function issueCodes(school: RestorableSchool, { manager, unrelatedParent, rosterPupil }: People) {
  async function requestMailedCode(path: string, email: string, fields = {}) {
    await requireOk(manager.post(path, { email, firstName: 'Jo', lastName: 'Reding', ...fields }));
    return { email, code: await school.readMailedCode(email) };
  }

  const { letters } = await requireOk(manager.post('/roster/letters', { kind: 'claim', dinerId: rosterPupil.id }));
  const [paidCheckout] = school.provider.state.checkouts.values();
  return {
    signUp: await requestMailedCode('/auth/signup', 'pending@school.test', { role: 'parent', password: PASSWORD }),
    reset: await requestMailedCode('/auth/forgot', unrelatedParent.email),
    invitation: await requestMailedCode('/team/invitations', 'invited@school.test', { role: 'counter' }),
    claimCode: letters[0].codes[0],
    linkCode: (await requireOk(manager.post(`/diners/${rosterPupil.id}/link-codes`))).linkCode,
    checkoutSecret: paidCheckout!.notifyUrl.split('/').at(-2),
  };
}

/** A school with a record of every kind, most of them the pupil `owner`'s. Every login has PASSWORD. */
export async function startScenario() {
  const school = await startRestorableSchool();
  const people = await createPeople(school);
  const { owner, formerGuardian, manager } = people;
  school.db.execute('UPDATE logins SET password_hash = ?', await hashPassword(PASSWORD));

  const meals = await createMeals(school, people);
  const payments = await createPayments(school, people);
  const codes = await issueCodes(school, people);
  const [invitation] = (await requireOk(manager.get('/team'))).invitations;
  await requireOk(manager.delete(`/diners/${owner.id}/guardians/${formerGuardian.id}`));

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  const { message } = await requireOk(owner.post('/support/messages', buildForm({ text: 'Lost my card', photo })));
  await requireOk(manager.post('/support/messages', buildForm({ text: 'Found it', threadOwnerId: owner.id })));
  // Gives both sides something to mark as read, and the Office a failing mail.
  school.db.execute('UPDATE support_messages SET read_at = NULL');
  school.db.execute('UPDATE outbox SET next_attempt_at = NULL');

  const records = { ...meals, ...payments, invitation, message };
  return { school, people, records, codes, photo, restoreState: school.createCheckpoint() };
}

export type Scenario = Awaited<ReturnType<typeof startScenario>>;
