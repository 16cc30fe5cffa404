import type { Input, Output } from '@contract/endpoints';
import { ALERT_KINDS, type AlertKind } from '@contract/vocabulary';

import type { Actor, Reader, Transaction } from '../../context';
import { listMutedAlerts, muteAlert, unmuteAlert } from '../../db/repositories/alerts';
import { saveProfile } from '../../db/repositories/people';
import { requireFamilyMember } from '../access';
import { pushToPerson } from '../pushes';

export function changeLanguage(
  tx: Transaction,
  actor: Actor,
  { language }: Input<'changeLanguage'>,
): Output<'changeLanguage'> {
  const profile = { ...requireFamilyMember(tx.db, actor), language };
  saveProfile(tx.db, profile);
  pushToPerson(tx, actor.id, 'me');
  return { profile };
}

export function getAlerts({ db }: Reader, actor: Actor): Output<'getAlerts'> {
  const mutedKinds = listMutedAlerts(db, actor.id);
  const switches = ALERT_KINDS.map((kind) => [kind, !mutedKinds.includes(kind)]);
  return { alerts: Object.fromEntries(switches) as Record<AlertKind, boolean> };
}

export function setAlert(tx: Transaction, actor: Actor, { kind, enabled }: Input<'setAlert'>): Output<'setAlert'> {
  if (enabled) unmuteAlert(tx.db, actor.id, kind);
  else muteAlert(tx.db, actor.id, kind);
  return getAlerts(tx, actor);
}
