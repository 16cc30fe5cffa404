-- Instants are ISO 8601 text in UTC, dates are YYYY-MM-DD, amounts are whole cents.

CREATE TABLE people (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('student', 'parent', 'staff', 'counter', 'manager')),
  first_name TEXT NOT NULL,
  last_name TEXT NOT NULL,
  class_name TEXT,
  student_number TEXT COLLATE NOCASE UNIQUE,
  language TEXT NOT NULL CHECK (language IN ('fr', 'de', 'en')),
  -- Last name, first name, class and student number, normalized for searching and sorting.
  search_text TEXT NOT NULL,
  roster_status TEXT NOT NULL DEFAULT 'unlisted' CHECK (roster_status IN ('unlisted', 'listed', 'left')),
  closure_requested_at TEXT,
  -- Set once the record is erased or merged. Its bookings and ledger entries stay.
  closed_at TEXT,
  merged_into_id TEXT REFERENCES people,
  created_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX people_by_search_text ON people (search_text) WHERE closed_at IS NULL;
CREATE INDEX people_by_merge_target ON people (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX people_with_closure_request ON people (closure_requested_at) WHERE closure_requested_at IS NOT NULL;

-- Separate from people: a pupil on the roster has a wallet and no e-mail address.
CREATE TABLE logins (
  person_id TEXT PRIMARY KEY REFERENCES people,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES people,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_person ON sessions (person_id);

CREATE TABLE parent_links (
  id TEXT NOT NULL UNIQUE,
  parent_id TEXT NOT NULL REFERENCES people,
  child_id TEXT NOT NULL REFERENCES people,
  created_at TEXT NOT NULL,
  PRIMARY KEY (child_id, parent_id),
  CHECK (parent_id <> child_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX parent_links_by_parent ON parent_links (parent_id);

CREATE TABLE cards (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  diner_id TEXT NOT NULL REFERENCES people,
  card_number TEXT NOT NULL UNIQUE CHECK (length(card_number) = 10),
  status TEXT NOT NULL CHECK (status IN ('active', 'blocked')),
  linked_at TEXT NOT NULL
) STRICT;
CREATE INDEX cards_by_diner ON cards (diner_id);
CREATE UNIQUE INDEX one_active_card_per_diner ON cards (diner_id) WHERE status = 'active';

CREATE TABLE allergies (
  diner_id TEXT NOT NULL REFERENCES people,
  allergen TEXT NOT NULL,
  set_by_guardian INTEGER NOT NULL CHECK (set_by_guardian IN (0, 1)),
  -- Who consented to storing this health data, and when.
  consented_by_id TEXT NOT NULL REFERENCES people,
  consented_at TEXT NOT NULL,
  PRIMARY KEY (diner_id, allergen)
) STRICT, WITHOUT ROWID;

CREATE TABLE free_meal_periods (
  id TEXT PRIMARY KEY,
  diner_id TEXT NOT NULL REFERENCES people,
  from_date TEXT NOT NULL,
  to_date TEXT NOT NULL CHECK (to_date >= from_date)
) STRICT, WITHOUT ROWID;
CREATE INDEX free_meal_periods_by_diner ON free_meal_periods (diner_id, from_date);

-- An address can have several: anyone can type it, and only its owner can finish one.
CREATE TABLE sign_ups (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  email TEXT NOT NULL,
  password_hash TEXT NOT NULL,
  -- JSON: role, names, class, language and the hash of a claim code.
  details TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_ups_by_email ON sign_ups (email);

CREATE TABLE password_resets (
  person_id TEXT PRIMARY KEY REFERENCES logins ON DELETE CASCADE ON UPDATE CASCADE,
  code_hash TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE invitations (
  email TEXT PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL CHECK (role IN ('counter', 'manager')),
  first_name TEXT NOT NULL,
  last_name TEXT NOT NULL,
  language TEXT NOT NULL,
  -- An invitation ends with the login of the manager who sent it. NULL is the operator.
  invited_by_id TEXT REFERENCES logins ON DELETE CASCADE,
  code_hash TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Printed codes: 'claim' gives a pupil their login, 'link' adds a guardian.
CREATE TABLE pupil_codes (
  id INTEGER PRIMARY KEY,
  code_hash TEXT NOT NULL UNIQUE,
  diner_id TEXT NOT NULL REFERENCES people,
  kind TEXT NOT NULL CHECK (kind IN ('claim', 'link')),
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX pupil_codes_by_diner ON pupil_codes (diner_id);

CREATE TABLE menu_days (
  date TEXT PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  published INTEGER NOT NULL CHECK (published IN (0, 1)),
  service_open INTEGER NOT NULL CHECK (service_open IN (0, 1)),
  closure_reason TEXT,
  revision INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE dish_options (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL REFERENCES menu_days,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  -- JSON array; NULL means not declared yet.
  allergens TEXT,
  price_cents INTEGER NOT NULL CHECK (price_cents >= 0),
  staff_price_cents INTEGER CHECK (staff_price_cents >= 0),
  capacity INTEGER NOT NULL,
  booked_count INTEGER NOT NULL DEFAULT 0 CHECK (booked_count BETWEEN 0 AND capacity),
  closure_reason TEXT,
  -- A deleted dish keeps its row, because cancelled bookings refer to it.
  deleted_at TEXT CHECK (deleted_at IS NULL OR booked_count = 0)
) STRICT, WITHOUT ROWID;
CREATE INDEX dish_options_by_date ON dish_options (date, position) WHERE deleted_at IS NULL;

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  from_date TEXT NOT NULL,
  to_date TEXT NOT NULL CHECK (to_date >= from_date)
) STRICT, WITHOUT ROWID;
CREATE INDEX holidays_by_end ON holidays (to_date);

CREATE TABLE class_closures (
  date TEXT NOT NULL REFERENCES menu_days,
  class_name TEXT NOT NULL COLLATE NOCASE,
  reason TEXT NOT NULL,
  PRIMARY KEY (date, class_name)
) STRICT, WITHOUT ROWID;

CREATE TABLE bookings (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  diner_id TEXT NOT NULL REFERENCES people,
  booked_by_id TEXT NOT NULL REFERENCES people,
  dish_option_id TEXT NOT NULL REFERENCES dish_options,
  date TEXT NOT NULL,
  price_cents INTEGER NOT NULL CHECK (price_cents >= 0),
  reference TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('booked', 'cancelled', 'served', 'missed')),
  source TEXT NOT NULL CHECK (source IN ('manual', 'standingOrder')),
  -- JSON arrays.
  accepted_allergens TEXT NOT NULL,
  flagged_allergens TEXT NOT NULL DEFAULT '[]',
  cancel_reason TEXT,
  created_at TEXT NOT NULL,
  cancelled_at TEXT CHECK ((cancelled_at IS NOT NULL) = (status = 'cancelled')),
  served_at TEXT CHECK ((served_at IS NOT NULL) = (status = 'served'))
) STRICT;

-- A booking is live unless cancelled.
CREATE UNIQUE INDEX one_live_booking_per_day ON bookings (date, diner_id) WHERE status <> 'cancelled';
CREATE INDEX bookings_by_diner ON bookings (diner_id, date);
CREATE INDEX uncollected_bookings ON bookings (date) WHERE status = 'booked';

CREATE TRIGGER bookings_refuse_delete BEFORE DELETE ON bookings
BEGIN SELECT RAISE(ABORT, 'bookings rows cannot be deleted'); END;

CREATE TABLE standing_orders (
  diner_id TEXT PRIMARY KEY REFERENCES people,
  -- JSON array; 1 is Monday.
  weekdays TEXT NOT NULL,
  set_by_id TEXT NOT NULL REFERENCES people,
  set_at TEXT NOT NULL,
  paused_at TEXT
) STRICT, WITHOUT ROWID;

-- A row means that the family has been told about this date.
CREATE TABLE standing_failures (
  diner_id TEXT NOT NULL REFERENCES standing_orders ON DELETE CASCADE ON UPDATE CASCADE,
  date TEXT NOT NULL,
  code TEXT NOT NULL,
  PRIMARY KEY (diner_id, date)
) STRICT, WITHOUT ROWID;

-- The latest week for which the "nothing booked" check has been made for a diner.
CREATE TABLE booking_reminders (
  diner_id TEXT PRIMARY KEY REFERENCES people,
  week_start TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE payments (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  account_id TEXT NOT NULL REFERENCES accounts,
  payer_id TEXT NOT NULL REFERENCES people,
  method TEXT NOT NULL CHECK (method IN ('card', 'payconiq', 'wero')),
  amount_cents INTEGER NOT NULL CHECK (amount_cents > 0),
  status TEXT NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'expired')),
  provider TEXT NOT NULL,
  -- The provider's transaction id, known once it has taken the money.
  provider_ref TEXT UNIQUE,
  checkout_token TEXT NOT NULL,
  checkout_expires_at TEXT NOT NULL,
  callback_hash TEXT NOT NULL UNIQUE,
  next_check_at TEXT,
  problem TEXT CHECK (problem IN ('mismatch', 'unconfirmed', 'paidAfterDismissal')),
  -- Set once a manager has taken the payment over. It is then never credited automatically.
  dismissed_at TEXT,
  created_at TEXT NOT NULL,
  credited_at TEXT CHECK ((credited_at IS NOT NULL) = (status = 'succeeded'))
) STRICT;
CREATE INDEX payments_by_payer ON payments (payer_id, status);
CREATE INDEX payments_by_account ON payments (account_id);
CREATE INDEX payments_by_next_check ON payments (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX payments_by_credit_time ON payments (credited_at) WHERE credited_at IS NOT NULL;
CREATE INDEX payments_with_problem ON payments (created_at) WHERE problem IS NOT NULL;

-- An account has the id of its diner.
CREATE TABLE accounts (
  id TEXT PRIMARY KEY REFERENCES people,
  balance_cents INTEGER NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
  revision INTEGER NOT NULL DEFAULT 0,
  low_balance_cents INTEGER CHECK (low_balance_cents >= 0),
  daily_cafeteria_cap_cents INTEGER CHECK (daily_cafeteria_cap_cents >= 0),
  updated_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Holds no names, so that an identity can be erased without touching it.
CREATE TABLE ledger_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  account_id TEXT NOT NULL REFERENCES accounts,
  type TEXT NOT NULL,
  amount_cents INTEGER NOT NULL,
  author_id TEXT NOT NULL REFERENCES people,
  booking_id TEXT REFERENCES bookings (id),
  payment_id TEXT REFERENCES payments (id),
  kind TEXT,
  reason TEXT,
  reverses_id TEXT REFERENCES ledger_entries (id),
  shortfall_cents INTEGER NOT NULL CHECK (shortfall_cents >= 0),
  created_at TEXT NOT NULL,
  CHECK (
    CASE type
      WHEN 'booking' THEN amount_cents <= 0 AND booking_id IS NOT NULL
      WHEN 'refund' THEN amount_cents >= 0 AND booking_id IS NOT NULL AND reverses_id IS NOT NULL
      WHEN 'topup' THEN amount_cents > 0 AND payment_id IS NOT NULL
      WHEN 'cafeteria' THEN (amount_cents > 0) = (reverses_id IS NOT NULL)
      WHEN 'adjustment' THEN kind IS NOT NULL AND kind IN ('cash', 'payout', 'chargeback', 'correction')
      WHEN 'transfer' THEN amount_cents <> 0
      ELSE 0
    END
  )
) STRICT;
CREATE INDEX ledger_entries_by_account ON ledger_entries (account_id, created_at);
CREATE INDEX ledger_entries_by_time ON ledger_entries (created_at);
CREATE UNIQUE INDEX one_charge_per_booking ON ledger_entries (booking_id) WHERE type = 'booking';
CREATE UNIQUE INDEX one_credit_per_payment ON ledger_entries (payment_id) WHERE type = 'topup';
CREATE UNIQUE INDEX one_reversal_per_entry ON ledger_entries (reverses_id) WHERE reverses_id IS NOT NULL;

CREATE TRIGGER ledger_entries_refuse_update BEFORE UPDATE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries rows cannot be updated'); END;
CREATE TRIGGER ledger_entries_refuse_delete BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries rows cannot be deleted'); END;
-- REPLACE deletes a row that shares any unique key, without firing the delete trigger.
CREATE TRIGGER ledger_entries_refuse_replace BEFORE INSERT ON ledger_entries
WHEN EXISTS (SELECT 1 FROM ledger_entries WHERE sequence = NEW.sequence)
  OR EXISTS (SELECT 1 FROM ledger_entries WHERE id = NEW.id)
  OR EXISTS (SELECT 1 FROM ledger_entries WHERE reverses_id = NEW.reverses_id)
  OR (NEW.type = 'booking' AND EXISTS (SELECT 1 FROM ledger_entries WHERE type = 'booking' AND booking_id = NEW.booking_id))
  OR (NEW.type = 'topup' AND EXISTS (SELECT 1 FROM ledger_entries WHERE type = 'topup' AND payment_id = NEW.payment_id))
BEGIN SELECT RAISE(ABORT, 'ledger_entries rows cannot be replaced or duplicated'); END;

CREATE TABLE idempotency_keys (
  sequence INTEGER PRIMARY KEY,
  caller_id TEXT NOT NULL,
  key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  response TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (caller_id, key)
) STRICT;

-- Fixed-window counters for throttled actions.
CREATE TABLE attempt_counters (
  key TEXT PRIMARY KEY,
  attempt_count INTEGER NOT NULL,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- What canteen staff did. Holds ids and values, never names.
CREATE TABLE activity_log (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  actor_id TEXT NOT NULL REFERENCES people,
  action TEXT NOT NULL,
  person_id TEXT REFERENCES people,
  -- JSON object.
  details TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX activity_log_by_person ON activity_log (person_id) WHERE person_id IS NOT NULL;

-- A row is deleted once its mail is sent, so codes do not stay in the database.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  recipient TEXT NOT NULL,
  language TEXT NOT NULL,
  -- JSON of a MailContent.
  content TEXT NOT NULL,
  -- Mail with a code is sent before bulk mail.
  is_urgent INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  -- NULL once delivery has been given up.
  next_attempt_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX outbox_by_next_attempt ON outbox (is_urgent, next_attempt_at);

-- Every alert is on unless it has a row here.
CREATE TABLE muted_alerts (
  person_id TEXT NOT NULL REFERENCES people,
  alert_kind TEXT NOT NULL,
  PRIMARY KEY (person_id, alert_kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE support_messages (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  thread_owner_id TEXT NOT NULL REFERENCES people,
  author_id TEXT NOT NULL REFERENCES people,
  text TEXT NOT NULL CHECK (length(text) <= 1000),
  photo_path TEXT,
  read_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX support_messages_by_thread ON support_messages (thread_owner_id);
CREATE INDEX unread_support_messages ON support_messages (thread_owner_id, author_id) WHERE read_at IS NULL;

-- JSON results of jobs: the audit and the terminal's payment methods.
CREATE TABLE job_results (
  name TEXT PRIMARY KEY,
  result TEXT NOT NULL
) STRICT, WITHOUT ROWID;
