import { requireOk } from '../support/apiClient';
import { DEFAULT_DISH, NEXT_WEEK, PASSWORD, TODAY, TOMORROW } from '../support/school';

import type { Fields } from './requestEncoding';
import type { Scenario } from './scenario';

const ROSTER_FILE = 'Student number;First name;Last name;Class;Card number\nN1;Mia;Faber;6C1;4000000900\n';
const MENU_FILE = 'Date;Name;Description;Allergens;Price;Capacity\n2027-03-01;Soup;Leek;milk;4,50;80\n';
const NEEDS_BLOCKED_CARD = ['POST /cards/link', 'POST /cards/:id/unblock'];

/** Restores the scenario to the state in which the named request succeeds. */
export async function prepareRequest({ restoreState, people }: Scenario, requestName: string) {
  restoreState();
  if (NEEDS_BLOCKED_CARD.includes(requestName)) {
    await requireOk(people.manager.post(`/cards/${people.owner.cardId}/block`));
  }
}

/** For each row of the access matrix, fields that only the caller's identity can make fail. */
export function buildValidRequests({ people, records, codes, photo }: Scenario): Record<string, Fields> {
  const { owner, guardian, sibling, rosterPupil, unrelatedParent, secondManager } = people;
  const { todayBooking, flaggedBooking, openDish, bookedDish, otherDish } = records;
  const { id, id: dinerId, cardId, cardNumber } = owner;
  const [openDate, closedDate] = NEXT_WEEK;
  const january = { from: '2027-01-01', to: '2027-01-31' };
  const newPerson = { email: 'new@school.test', firstName: 'Mia', lastName: 'Faber' };
  const reason = 'Agreed with the family';

  return {
    'GET /health': {},
    'POST /auth/signin': { email: unrelatedParent.email, password: PASSWORD },
    'POST /auth/signup': { ...newPerson, password: PASSWORD, role: 'student', className: '6C1' },
    'POST /auth/signup (as manager)': { ...newPerson, password: PASSWORD, role: 'manager' },
    'POST /auth/signup (as counter staff)': { ...newPerson, password: PASSWORD, role: 'counter' },
    'POST /auth/verify': { ...codes.signUp, password: PASSWORD },
    'POST /auth/resend': { email: codes.signUp.email },
    'POST /auth/forgot': { email: sibling.email },
    'POST /auth/reset': { ...codes.reset, password: 'another password' },
    'POST /auth/invitation': { ...codes.invitation, password: PASSWORD },
    'GET /checkout/:secret/notify': { secret: codes.checkoutSecret },
    'GET /checkout/:secret/return': { secret: codes.checkoutSecret },

    'POST /auth/password': { currentPassword: PASSWORD, newPassword: 'another password' },
    'POST /auth/signout': {},
    'GET /me': {},
    'PATCH /me': { language: 'de' },
    'GET /menus': january,
    'GET /alerts': {},
    'PUT /alerts/:kind': { kind: 'lowBalance', enabled: false },
    'POST /children/link': { studentNumber: rosterPupil.studentNumber, linkCode: codes.linkCode },
    'DELETE /children/:childId': { childId: id },
    'POST /roster/claim': { claimCode: codes.claimCode },

    'POST /bookings': { dinerId, dishOptionId: openDish.id, expectedPriceCents: 450 },
    'POST /bookings/week': { dinerId, choices: [{ dishOptionId: openDish.id, expectedPriceCents: 450 }] },
    'POST /bookings/:id/cancel': { id: todayBooking.id },
    'POST /bookings/:id/change': { id: flaggedBooking.id, dishOptionId: otherDish.id },
    'POST /bookings/:id/accept-allergens': { id: flaggedBooking.id, acceptAllergens: ['celery'] },
    'POST /topups': { dinerId, amountCents: 2000, method: 'card' },
    'PATCH /diners/:id/preferences (standing order)': { id, standingWeekdays: [1] },
    'GET /people/:id/closure-request': { id },
    'PUT /people/:id/closure-request': { id, requested: true },

    'GET /bookings': { dinerId },
    'GET /wallet': { dinerId },
    'GET /diners/:id/preferences': { id },
    'PATCH /diners/:id/preferences (allergies)': { id, allergens: ['nuts'] },
    'PATCH /diners/:id/preferences (low balance)': { id, lowBalanceCents: 500 },
    'PATCH /diners/:id/preferences (cafeteria cap)': { id, dailyCafeteriaCapCents: 300 },
    'POST /cards/link': { dinerId, cardNumber: '4000000901' },
    'POST /cards/:id/block': { id: cardId },
    'GET /people/:id/export': { id },
    'GET /people/:id/export (of the guardian)': { id: guardian.id },

    'GET /payments/:id (paid by the owner)': { id: records.ownerPayment.id },
    'GET /payments/:id (paid by the guardian)': { id: records.guardianPayment.id },
    'GET /payments/:id (paid by the former guardian)': { id: records.formerGuardianPayment.id },

    'GET /support/messages': { threadOwnerId: id },
    'GET /support/messages (of the guardian)': { threadOwnerId: guardian.id },
    'POST /support/messages': { threadOwnerId: id, text: 'Moien', photo },
    'POST /support/read': { threadOwnerId: id },
    'GET /photos/:id': { id: records.message.id },
    'GET /support/unread': {},

    'POST /counter/scan': { code: todayBooking.reference },
    'POST /counter/bookings/:id/serve': { id: todayBooking.id },
    'POST /counter/bookings/:id/undo': { id: records.servedBooking.id },
    'GET /counter/meals': { query: 'weber' },
    'GET /counter/totals': {},
    'POST /till/sales': { cardNumber, amountCents: 150 },
    'POST /till/sales/:id/void': { id: records.sale.id },
    'GET /till/sales': {},

    'PUT /menus/:date': {
      date: TOMORROW,
      published: true,
      serviceOpen: true,
      options: [{ ...DEFAULT_DISH, id: bookedDish.id, staffPriceCents: 600 }, DEFAULT_DISH],
    },
    'POST /menus/copy': { sourceDate: TODAY, targetDate: '2027-03-04', dayCount: 2 },
    'POST /menus/publish': january,
    'POST /menus/import': { apply: 'true', file: Buffer.from(MENU_FILE) },
    'GET /dishes': { query: 'salmon' },
    'GET /kitchen/:date': { date: TODAY },
    'GET /menus/:date/close': { date: TOMORROW },
    'POST /menus/:date/close': { date: TOMORROW, reason },
    'POST /menus/:date/reopen': { date: closedDate },
    'GET /holidays': {},
    'POST /holidays': { name: 'Snow days', from: TOMORROW, to: openDate, refundBookings: true },
    'DELETE /holidays/:id': { id: records.holiday.id },

    'POST /bookings/:id/refund': { id: todayBooking.id, reason },
    'POST /diners/:id/adjustments': { id, amountCents: 500, kind: 'correction', reason },
    'POST /diners/:id/transfers': { id, toDinerId: sibling.id, amountCents: 100, reason },
    'POST /diners/:id/free-meals': { id, ...january },
    'DELETE /diners/:id/free-meals/:periodId': { id, periodId: records.freeMealPeriod.id },
    'GET /reports/summary': january,
    'GET /reports/topups': january,
    'GET /reports/ledger.csv': january,

    'GET /people': { query: 'weber' },
    'GET /people/:id': { id },
    'PATCH /people/:id': { id, lastName: 'Weber-Thill' },
    'POST /people/:id/erase': { id: guardian.id },
    'POST /diners/:id/link-codes': { id },
    'DELETE /diners/:id/guardians/:guardianId': { id, guardianId: guardian.id },
    'POST /diners/:id/cards': { id, cardNumber: '4000000902' },
    'POST /cards/:id/unblock': { id: cardId },
    'POST /diners/:id/merge': { id, rosterDinerId: rosterPupil.id },
    'DELETE /diners/:id/login': { id },
    'POST /roster/pupils': { studentNumber: 'N2', firstName: 'Mia', lastName: 'Faber', className: '6C1' },
    'GET /roster/classes': {},
    'POST /roster/letters': { kind: 'link' },
    'POST /roster/import': { apply: 'true', file: Buffer.from(ROSTER_FILE) },
    'GET /templates/:kind': { kind: 'roster' },

    'GET /support/threads': {},
    'GET /team': {},
    'POST /team/invitations': { ...newPerson, role: 'manager' },
    'DELETE /team/invitations/:id': { id: records.invitation.id },
    'DELETE /team/members/:id': { id: secondManager.id },
    'GET /office': {},
    'POST /office/payments/:id/recheck': { id: records.ownerPayment.id },
    'POST /office/payments/:id/dismiss': { id: records.guardianPayment.id },
    'POST /office/mail': { recipient: owner.email, action: 'discard' },
    'GET /office/activity': {},
  };
}
