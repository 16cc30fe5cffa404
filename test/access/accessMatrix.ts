// Written from the product's rules. Importing anything from contract/ or server/ would defeat its purpose.

/** The columns of ACCESS_MATRIX. `owner` is the pupil whose records the requests name. */
export const CALLERS = [
  'signedOut',
  'owner',
  'otherPupil',
  'staffDiner',
  'guardian',
  'formerGuardian',
  'counter',
  'manager',
] as const;

/** The expected status per caller. 403 also accepts 404, which hides that the record exists. */
export const ACCESS_MATRIX: [statuses: number[], requestName: string][] = [
  // Open to anyone who holds the password, code or secret. Nobody signs up into the canteen's team.
  [[200, 200, 200, 200, 200, 200, 200, 200], 'GET /health'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/signin'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/signup'],
  [[400, 400, 400, 400, 400, 400, 400, 400], 'POST /auth/signup (as manager)'],
  [[400, 400, 400, 400, 400, 400, 400, 400], 'POST /auth/signup (as counter staff)'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/verify'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/resend'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/forgot'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/reset'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/invitation'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'GET /checkout/:secret/notify'],
  [[200, 200, 200, 200, 200, 200, 200, 200], 'GET /checkout/:secret/return'],

  // The caller's own account. Counter staff get the counter and the till and nothing else.
  [[401, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/password'],
  [[401, 200, 200, 200, 200, 200, 200, 200], 'POST /auth/signout'],
  [[401, 200, 200, 200, 200, 200, 200, 200], 'GET /me'],
  [[401, 200, 200, 200, 200, 200, 200, 200], 'PATCH /me'],
  [[401, 200, 200, 200, 200, 200, 403, 200], 'GET /menus'],
  [[401, 200, 200, 200, 200, 200, 403, 403], 'GET /alerts'],
  [[401, 200, 200, 200, 200, 200, 403, 403], 'PUT /alerts/:kind'],
  [[401, 403, 403, 200, 200, 200, 403, 403], 'POST /children/link'],
  [[401, 403, 403, 403, 200, 403, 403, 403], 'DELETE /children/:childId'],
  [[401, 200, 200, 409, 409, 409, 403, 403], 'POST /roster/claim'],

  // The diner and their guardians decide. A manager does not spend a family's money.
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /bookings'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /bookings/week'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /bookings/:id/cancel'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /bookings/:id/change'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /bookings/:id/accept-allergens'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'POST /topups'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'PATCH /diners/:id/preferences (standing order)'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'GET /people/:id/closure-request'],
  [[401, 200, 403, 403, 200, 403, 403, 403], 'PUT /people/:id/closure-request'],

  // The family and managers. The child sees the cafeteria cap and cannot change it.
  [[401, 200, 403, 403, 200, 403, 403, 200], 'GET /bookings'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'GET /wallet'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'GET /diners/:id/preferences'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'PATCH /diners/:id/preferences (allergies)'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'PATCH /diners/:id/preferences (low balance)'],
  [[401, 403, 403, 403, 200, 403, 403, 200], 'PATCH /diners/:id/preferences (cafeteria cap)'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'POST /cards/link'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'POST /cards/:id/block'],
  [[401, 200, 403, 403, 200, 403, 403, 200], 'GET /people/:id/export'],
  [[401, 403, 403, 403, 200, 403, 403, 200], 'GET /people/:id/export (of the guardian)'],

  // A payment is visible only to its payer, and only while they are linked to the diner.
  [[401, 200, 403, 403, 403, 403, 403, 403], 'GET /payments/:id (paid by the owner)'],
  [[401, 403, 403, 403, 200, 403, 403, 403], 'GET /payments/:id (paid by the guardian)'],
  [[401, 403, 403, 403, 403, 403, 403, 403], 'GET /payments/:id (paid by the former guardian)'],

  // A support thread and its photos: its owner and managers, not guardians.
  [[401, 200, 403, 403, 403, 403, 403, 200], 'GET /support/messages'],
  [[401, 403, 403, 403, 200, 403, 403, 200], 'GET /support/messages (of the guardian)'],
  [[401, 200, 403, 403, 403, 403, 403, 200], 'POST /support/messages'],
  [[401, 200, 403, 403, 403, 403, 403, 200], 'POST /support/read'],
  [[401, 200, 403, 403, 403, 403, 403, 200], 'GET /photos/:id'],
  [[401, 200, 200, 200, 200, 200, 403, 200], 'GET /support/unread'],

  // Counter and till.
  [[401, 403, 403, 403, 403, 403, 200, 200], 'POST /counter/scan'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'POST /counter/bookings/:id/serve'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'POST /counter/bookings/:id/undo'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'GET /counter/meals'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'GET /counter/totals'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'POST /till/sales'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'POST /till/sales/:id/void'],
  [[401, 403, 403, 403, 403, 403, 200, 200], 'GET /till/sales'],

  // Managers: menus and days.
  [[401, 403, 403, 403, 403, 403, 403, 200], 'PUT /menus/:date'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /menus/copy'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /menus/publish'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /menus/import'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /dishes'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /kitchen/:date'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /menus/:date/close'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /menus/:date/close'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /menus/:date/reopen'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /holidays'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /holidays'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /holidays/:id'],

  // Managers: money.
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /bookings/:id/refund'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/adjustments'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/transfers'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/free-meals'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /diners/:id/free-meals/:periodId'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /reports/summary'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /reports/topups'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /reports/ledger.csv'],

  // Managers: people.
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /people'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /people/:id'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'PATCH /people/:id'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /people/:id/erase'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/link-codes'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /diners/:id/guardians/:guardianId'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/cards'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /cards/:id/unblock'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /diners/:id/merge'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /diners/:id/login'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /roster/pupils'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /roster/classes'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /roster/letters'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /roster/import'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /templates/:kind'],

  // Managers: inbox, team and Office.
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /support/threads'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /team'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /team/invitations'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /team/invitations/:id'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'DELETE /team/members/:id'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /office'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /office/payments/:id/recheck'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /office/payments/:id/dismiss'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'POST /office/mail'],
  [[401, 403, 403, 403, 403, 403, 403, 200], 'GET /office/activity'],
];
