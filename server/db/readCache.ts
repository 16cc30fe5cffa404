import type { Database } from './database';

const MAX_ENTRY_COUNT = 32;

export type ReadCache<Value> = (db: Database, key: string, readValue: () => Value) => Value;

/** Remembers reads until this connection or another process changes any row. Not for use inside a write. */
export function createReadCache<Value>(): ReadCache<Value> {
  let cache: { db: Database; version: string; values: Map<string, Value> } | undefined;

  return (db, key, readValue) => {
    const version = `${db.getValue('SELECT total_changes()')}:${db.getValue('PRAGMA data_version')}`;
    if (cache?.db !== db || cache.version !== version || cache.values.size >= MAX_ENTRY_COUNT) {
      cache = { db, version, values: new Map() };
    }
    const value = cache.values.get(key) ?? readValue();
    cache.values.set(key, value);
    return value;
  };
}
