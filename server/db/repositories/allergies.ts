import type { Allergy } from '@contract/models/people';
import type { Instant } from '@contract/rules/calendar';
import type { Allergen } from '@contract/vocabulary';

import type { Database } from '../database';

export function listAllergies(db: Database, dinerId: string): Allergy[] {
  const rows = db.getRows<{ allergen: Allergen; setByGuardian: number }>(
    'SELECT allergen, set_by_guardian AS setByGuardian FROM allergies WHERE diner_id = ?',
    dinerId,
  );
  return rows.map((row) => ({ allergen: row.allergen, setByGuardian: row.setByGuardian === 1 }));
}

/** A guardian's entry replaces the diner's own; nothing replaces a guardian's. */
export function saveAllergy(
  db: Database,
  dinerId: string,
  allergy: Allergy,
  consentedById: string,
  now: Instant,
): void {
  db.execute(
    `INSERT INTO allergies (diner_id, allergen, set_by_guardian, consented_by_id, consented_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE
       SET set_by_guardian = 1, consented_by_id = excluded.consented_by_id, consented_at = excluded.consented_at
       WHERE excluded.set_by_guardian > set_by_guardian`,
    dinerId,
    allergy.allergen,
    Number(allergy.setByGuardian),
    consentedById,
    now,
  );
}

export function deleteAllergy(db: Database, dinerId: string, allergen: Allergen): void {
  db.execute('DELETE FROM allergies WHERE diner_id = ? AND allergen = ?', dinerId, allergen);
}
