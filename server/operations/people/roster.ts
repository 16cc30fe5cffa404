import { WEB_APP_PATH } from '@contract/addresses';
import type { Input, Output } from '@contract/endpoints';
import { isSameClass } from '@contract/rules/text';

import type { Actor, Reader, Transaction } from '../../context';
import { deleteLogin } from '../../db/repositories/logins';
import { listNumberedPupils, listSchoolClasses } from '../../db/repositories/people';
import { deletePupilCodes } from '../../db/repositories/pupilCodes';
import { requirePupil } from '../access';
import { endSessions } from '../accounts/sessions';
import { logActivity } from '../activityLog';

import { replaceCard } from './cards';
import { createPerson } from './people';
import { getPupilCodeExpiry, issuePupilCode } from './pupilCodes';

/** A guardians' letter has a code for each of two guardians. */
const CODES_PER_LETTER = { claim: 1, link: 2 };

export function addPupil(
  tx: Transaction,
  actor: Actor,
  { cardNumber, ...pupil }: Input<'addPupil'>,
): Output<'addPupil'> {
  const profile = createPerson(tx, { ...pupil, role: 'student' }, 'listed');
  logActivity(tx, actor, 'pupilAdded', profile.id);
  if (cardNumber) replaceCard(tx, actor, { id: profile.id, cardNumber });
  return { profile };
}

export function listClasses({ db }: Reader): Output<'listClasses'> {
  return { classes: listSchoolClasses(db) };
}

export function issueLetters(
  tx: Transaction,
  actor: Actor,
  { kind, className, dinerId }: Input<'issueLetters'>,
): Output<'issueLetters'> {
  const pupils = listNumberedPupils(tx.db)
    .filter((pupil) => pupil.rosterStatus === 'listed' && (kind === 'link' || pupil.email === null))
    .filter((pupil) => className === undefined || isSameClass(pupil.className, className))
    .filter((pupil) => dinerId === undefined || pupil.id === dinerId);

  const letters = pupils.map((pupil) => {
    deletePupilCodes(tx.db, pupil.id, kind);
    return { pupil, codes: Array.from({ length: CODES_PER_LETTER[kind] }, () => issuePupilCode(tx, pupil.id, kind)) };
  });
  logActivity(tx, actor, 'lettersIssued', pupils.length === 1 ? (pupils[0]?.id ?? null) : null, {
    label: className,
    count: letters.length,
  });
  return { letters, expiresAt: getPupilCodeExpiry(tx.now), appUrl: `${tx.settings.publicUrl}${WEB_APP_PATH}/` };
}

/** For a login that a classmate claimed, or whose mailbox is gone. */
export function removePupilLogin(
  tx: Transaction,
  actor: Actor,
  { id }: Input<'removePupilLogin'>,
): Output<'removePupilLogin'> {
  const pupil = requirePupil(tx.db, id);
  endSessions(tx, pupil.id);
  deleteLogin(tx.db, pupil.id);
  logActivity(tx, actor, 'loginRemoved', pupil.id);
  return {};
}
