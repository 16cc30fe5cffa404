export const ROLES = ['student', 'parent', 'staff', 'counter', 'manager'] as const;
export type Role = (typeof ROLES)[number];

/** Roles that have an account of their own. */
export const DINER_ROLES: readonly Role[] = ['student', 'staff'];
/** Roles that work for the canteen. */
export const CANTEEN_ROLES: readonly Role[] = ['counter', 'manager'];

export const LANGUAGES = ['fr', 'de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** In the order of Regulation (EU) 1169/2011, Annex II: an allergen's EU number is its index + 1. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const BOOKING_STATUSES = ['booked', 'cancelled', 'served', 'missed'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const TRANSACTION_TYPES = ['topup', 'booking', 'refund', 'cafeteria', 'adjustment', 'transfer'] as const;

export const ADJUSTMENT_KINDS = ['cash', 'payout', 'chargeback', 'correction'] as const;

export const PAYMENT_METHODS = ['card', 'payconiq', 'wero'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Mails that a recipient can switch off. */
export const ALERT_KINDS = [
  'bookingConfirmation',
  'lowBalance',
  'nothingBooked',
  'missedMeal',
  'supportReply',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
