import { randomUUID } from 'node:crypto';

import type { Database } from '../../../server/db/database';

/** Edits rows with plain SQL, bypassing the server's operations. */
export function createRowEditor(db: Database) {
  function writeCopy(verb: string, table: string, id: string, changes: object) {
    const original = db.getRow<object>(`SELECT * FROM ${table} WHERE id = ?`, id);
    const copy = { ...original, sequence: null, id: randomUUID(), ...changes };
    const columns = Object.keys(copy);
    const parameters = columns.map((column) => `@${column}`);
    db.execute(`${verb} INTO ${table} (${columns.join()}) VALUES (${parameters.join()})`, copy);
    return copy.id;
  }

  return {
    insertCopy: (table: string, id: string, changes = {}) => writeCopy('INSERT', table, id, changes),
    replaceWithCopy: (table: string, id: string, changes = {}) => writeCopy('REPLACE', table, id, changes),
    deleteRow: (table: string, id: string) => db.execute(`DELETE FROM ${table} WHERE id = ?`, id),

    updateRow(table: string, id: string, changes: object) {
      const assignments = Object.keys(changes).map((column) => `${column} = @${column}`);
      db.execute(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, changes, id);
    },

    removeConstraints() {
      db.connection.pragma('ignore_check_constraints = ON');
      db.connection.pragma('foreign_keys = OFF');
      const constraints = db.getRows<{ type: string; name: string }>(
        `SELECT type, name FROM sqlite_schema WHERE type = 'trigger' OR sql LIKE 'CREATE UNIQUE INDEX%'`,
      );
      for (const { type, name } of constraints) db.connection.exec(`DROP ${type} ${name}`);
    },
  };
}

export type RowEditor = ReturnType<typeof createRowEditor>;
