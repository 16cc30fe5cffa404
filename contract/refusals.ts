/** Every error code of the API, with its HTTP status and English message. */
export const REFUSALS = {
  // Any endpoint
  invalid_input: [400, 'Invalid input'],
  unauthorized: [401, 'Sign in again'],
  forbidden: [403, 'Not allowed'],
  not_found: [404, 'Not found'],
  idempotency_key_reused: [409, 'Idempotency-Key was used for another request'],
  payload_too_large: [413, 'The request is too large'],
  too_many_attempts: [429, 'Too many attempts. Try again later'],
  internal_error: [500, 'Internal server error'],
  storage_unavailable: [503, 'The server cannot save changes right now. Nothing was changed'],

  // Accounts
  wrong_credentials: [401, 'Wrong e-mail or password'],
  wrong_password: [403, 'Wrong password'],
  invalid_code: [400, 'The code is wrong or has expired'],
  invalid_claim_code: [400, "The letter's code is wrong or has expired"],
  email_in_use: [409, 'This address already has an account'],
  last_manager: [409, 'The last manager cannot be removed'],

  // Menus
  allergens_undeclared: [409, 'Declare the allergens of every dish before publishing'],
  has_bookings: [409, 'This change would affect meals that are already booked'],
  menu_changed: [409, 'Someone else has changed this day'],

  // Bookings and money
  no_account: [403, 'This person has no balance of their own'],
  sold_out: [409, 'Sold out'],
  booking_closed: [409, 'Booking closed'],
  insufficient_balance: [409, 'Insufficient balance'],
  already_booked: [409, 'A meal is already booked for this day'],
  price_changed: [409, 'The price has changed'],
  allergen_conflict: [409, 'This dish matches a recorded allergy'],
  cancel_deadline_passed: [409, 'Cancellation deadline passed'],
  already_cancelled: [409, 'This booking is cancelled'],
  method_unavailable: [400, 'This payment method is not offered'],
  payment_unavailable: [424, 'Payments are unavailable right now. Nothing was charged'],
  not_siblings: [409, 'These pupils have no guardian in common'],

  // People and cards
  invalid_link: [400, 'The student number or link code is wrong or has expired'],
  already_linked: [409, 'This child is already linked'],
  guardian_only: [403, 'Only a guardian can change this'],
  allergies_changed: [409, 'Someone else has changed the allergies'],
  pupils_only: [409, 'This applies only to pupils'],
  pupil_left: [409, 'This pupil has left the school'],
  student_number_taken: [409, 'Another pupil has this student number'],
  card_taken: [409, 'This card is linked to someone else'],
  card_already_active: [409, 'Block the current card first'],
  card_blocked: [409, 'Card blocked'],
  cannot_merge: [409, 'These two records cannot be joined'],
  account_not_settled: [409, 'The account still has money, booked meals or an open payment'],

  // Counter and till
  unknown_code: [404, 'Unknown code'],
  already_served: [409, 'Already served'],
  no_booking_today: [409, 'No booking today'],
  booked_other_day: [409, 'Booked for another day'],
  meal_missed: [409, 'Marked as missed'],
  not_served: [409, 'This meal has not been served'],
  daily_cap_reached: [409, 'Daily cafeteria limit reached'],
  sale_not_voidable: [409, 'A sale can be voided once, on its own day'],

  // Files
  invalid_photo: [400, 'The file is not a JPEG, PNG or WebP picture of at most 50 megapixels'],
  import_has_problems: [422, 'The file has problems. Nothing was imported'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** An expected failure. Its response body is `{ code, message, ...details }`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(code: RefusalCode, details: Record<string, unknown> = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}
