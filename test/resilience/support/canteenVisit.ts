import { requireOk } from '../../support/apiClient';
import { TODAY, type School } from '../../support/school';

/** Publishes today's menu. A new pupil then books, collects the meal and buys a snack. Returns that pupil. */
export async function expectCanteenToWork(school: School) {
  const pupil = await school.createPupil();
  const booking = await pupil.bookDish(await school.publishDish(TODAY));
  const meal = await requireOk(school.manager.post('/counter/scan', { code: booking.reference }));
  await requireOk(school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 150 }));

  expect(meal.booking.status).toBe('served');
  expect(await pupil.getBalance()).toBe(1400);
  return pupil;
}
