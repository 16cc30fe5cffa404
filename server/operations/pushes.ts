import type { Topic } from '@contract/realtime';
import type { Role } from '@contract/vocabulary';

import type { Transaction } from '../context';

// Each push tells open apps which reads to repeat. It carries no data and follows the commit.

/** To the diner and their guardians. */
export function pushToFamily(tx: Transaction, dinerId: string, topic: Topic): void {
  tx.afterCommit((hub) => hub.sendToFamily(dinerId, { type: 'changed', topic }));
}

export function pushToPerson(tx: Transaction, personId: string, topic: Topic): void {
  tx.afterCommit((hub) => hub.sendToPerson(personId, { type: 'changed', topic }));
}

export function pushToRoles(tx: Transaction, roles: readonly Role[], topic: Topic): void {
  tx.deferOnce(`push:${roles.join()}:${topic}`, () => {
    tx.afterCommit((hub) => hub.sendToRoles(roles, { type: 'changed', topic }));
  });
}
