import { PredictedRefusal, type Model, type Person } from './state';
import { DAY_MS } from './time';

const KEY_RETENTION_MS = 2 * DAY_MS;

/** The same caller, key and request get the first successful answer again. A refusal stores nothing. */
export function predictOnce(model: Model, actor: Person, key: string, fingerprint: string, predictBody: () => object) {
  const stored = actor.answersByKey.get(key);
  if (stored && stored.fingerprint !== fingerprint) throw new PredictedRefusal('idempotency_key_reused');
  if (stored) {
    model.recordEvent('answer replayed');
    return stored.body;
  }
  const body = predictBody();
  actor.answersByKey.set(key, { fingerprint, body, createdMs: model.nowMs });
  return body;
}

export function pruneKeys(model: Model, person: Person) {
  for (const [key, { createdMs }] of person.answersByKey) {
    if (model.nowMs - createdMs >= KEY_RETENTION_MS) person.answersByKey.delete(key);
  }
}
