import { requireOk } from '../../support/apiClient';
import type { School } from '../../support/school';

import { payTopUp, sendNotification } from './topUps';

export function createPupils(school: School, pupilCount: number, balanceCents = 2000) {
  return Promise.all(Array.from({ length: pupilCount }, () => school.createPupil({ balanceCents })));
}

/** A consistent record of each kind that the audit checks. The pupil ends with 3550 cents. */
export async function createLedgerFixture(school: School) {
  const pupil = await school.createPupil();
  const dish = await school.publishDish();
  const cancelledBooking = await pupil.bookDish(dish);
  await requireOk(pupil.post(`/bookings/${cancelledBooking.id}/cancel`));
  const liveBooking = await pupil.bookDish(dish);
  const succeededTopUp = await payTopUp(school.provider, pupil);
  await sendNotification(school.url, succeededTopUp.checkout);
  const [credit, charge, refund] = (await requireOk(pupil.get('/wallet'))).transactions;

  return {
    account: pupil.id,
    dish: dish.id,
    liveBooking: liveBooking.id,
    cancelledBooking: cancelledBooking.id,
    payment: succeededTopUp.paymentId,
    credit: credit.id,
    charge: charge.id,
    refund: refund.id,
  };
}

export type RecordIds = Awaited<ReturnType<typeof createLedgerFixture>>;
