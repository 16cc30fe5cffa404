import type { Input, Output } from '@contract/endpoints';
import type { RosterChange, RosterRow } from '@contract/endpoints/imports';
import type { Person } from '@contract/endpoints/people';
import type { ImportProblem } from '@contract/models/imports';

import type { Actor, RequestExtras, Services, Transaction } from '../../context';
import type { Database } from '../../db/database';
import { getBalance } from '../../db/repositories/accounts';
import { findCardByNumber } from '../../db/repositories/cards';
import { listNumberedPupils, saveProfile, setRosterStatus } from '../../db/repositories/people';
import { createProblem, type ParsedFile } from '../../imports/problems';
import { logActivity } from '../activityLog';
import { issueCard } from '../people/cards';
import { createPerson, markPupilLeft } from '../people/people';
import { pushToFamily } from '../pushes';

import { requireFile, requireNoProblems } from './importSupport';

type PlannedChange = { change: RosterChange; pupil: Person | undefined };
type RosterPlan = { changes: PlannedChange[]; leavers: Person[]; problems: ImportProblem[] };

function listChangeKinds(row: RosterRow, pupil: Person | undefined, hasNewCard: boolean): RosterChange['kinds'] {
  const kinds: RosterChange['kinds'] = [];
  if (!pupil) kinds.push('added');
  if (pupil && pupil.rosterStatus !== 'listed') kinds.push('listed');
  if (pupil && (pupil.firstName !== row.firstName || pupil.lastName !== row.lastName)) kinds.push('renamed');
  if (pupil && pupil.className !== row.className) kinds.push('moved');
  if (hasNewCard) kinds.push('card');
  return kinds;
}

function planImport(db: Database, file: ParsedFile<RosterRow>, isPartial: boolean): RosterPlan {
  const unmatchedPupils = new Map(
    listNumberedPupils(db).map((pupil) => [pupil.studentNumber?.toLowerCase() ?? '', pupil]),
  );
  const numbersWithoutZeros = new Set([...unmatchedPupils.keys()].map((number) => number.replace(/^0+/, '')));
  const problems = [...file.problems];
  const changes: PlannedChange[] = [];

  for (const row of file.rows) {
    const key = row.studentNumber.toLowerCase();
    const pupil = unmatchedPupils.get(key);
    unmatchedPupils.delete(key);
    if (!pupil && numbersWithoutZeros.has(key)) {
      problems.push(createProblem('number_shortened', row.line, file.headers.studentNumber, row.studentNumber));
    }
    if (pupil?.rosterStatus === 'left' && pupil.firstName !== row.firstName && pupil.lastName !== row.lastName) {
      problems.push(createProblem('number_reused', row.line, file.headers.studentNumber, row.studentNumber));
    }
    // A card that the pupil already has stays as it is, so that an import never reactivates a lost card.
    const card = row.cardNumber === null ? undefined : findCardByNumber(db, row.cardNumber);
    if (card && card.dinerId !== pupil?.id)
      problems.push(createProblem('card_taken', row.line, file.headers.cardNumber, card.cardNumber));

    const kinds = listChangeKinds(row, pupil, row.cardNumber !== null && !card);
    if (kinds.length > 0)
      changes.push({ change: { ...row, kinds, previousClassName: pupil?.className ?? null }, pupil });
  }

  // With unreadable rows it is unknown who is really missing from the file.
  const isComplete = !isPartial && problems.length === 0;
  const leavers = isComplete ? [...unmatchedPupils.values()].filter((pupil) => pupil.rosterStatus === 'listed') : [];
  return { changes, leavers, problems: problems.sort((first, second) => first.line - second.line) };
}

function applyChange(tx: Transaction, { change, pupil }: PlannedChange): void {
  const { firstName, lastName, className, studentNumber, cardNumber } = change;
  const pupilId =
    pupil?.id ?? createPerson(tx, { role: 'student', firstName, lastName, className, studentNumber }, 'listed').id;
  if (pupil) {
    saveProfile(tx.db, { ...pupil, firstName, lastName, className });
    setRosterStatus(tx.db, pupilId, 'listed');
    pushToFamily(tx, pupilId, 'me');
  }
  if (cardNumber !== null && change.kinds.includes('card')) issueCard(tx, pupilId, cardNumber);
}

function describePlan(db: Database, rows: RosterRow[], plan: RosterPlan, applied: boolean): Output<'importRoster'> {
  return {
    rows,
    problems: plan.problems,
    changes: plan.changes.map(({ change }) => change),
    leavers: plan.leavers.map((pupil) => ({ ...pupil, ...getBalance(db, pupil.id) })),
    applied,
  };
}

export async function importRoster(
  services: Services,
  actor: Actor,
  { apply, partial }: Input<'importRoster'>,
  extras: RequestExtras,
): Promise<Output<'importRoster'>> {
  const file = await services.parseImport('roster', requireFile(extras), false);
  if (!apply) return describePlan(services.db, file.rows, planImport(services.db, file, partial), false);

  return services.runWrite((tx) => {
    const plan = planImport(tx.db, file, partial);
    requireNoProblems(plan.problems);
    for (const change of plan.changes) applyChange(tx, change);
    for (const leaver of plan.leavers) markPupilLeft(tx, leaver);

    const count = plan.changes.length + plan.leavers.length;
    if (count > 0) logActivity(tx, actor, 'rosterImported', null, { count });
    return describePlan(tx.db, file.rows, plan, true);
  });
}
