import type { Output } from '@contract/endpoints';
import type { Diner } from '@contract/models/diners';
import type { Profile } from '@contract/models/people';
import { getSchoolDate } from '@contract/rules/schoolTime';

import type { Actor, Reader } from '../../context';
import { getAccount } from '../../db/repositories/accounts';
import { listAllergies } from '../../db/repositories/allergies';
import { listLiveBookingsFrom } from '../../db/repositories/bookings';
import { findCurrentCard } from '../../db/repositories/cards';
import { listFreeMealPeriods } from '../../db/repositories/freeMeals';
import { findPerson } from '../../db/repositories/people';
import { listOwnDiners, requireFamilyMember, requireFound } from '../access';

export function describeDiner({ db, now }: Reader, profile: Profile): Diner {
  const { dinerId, balanceCents, balanceRevision, dailyCafeteriaCapCents } = getAccount(db, profile.id);
  return {
    ...profile,
    dinerId,
    balanceCents,
    balanceRevision,
    dailyCafeteriaCapCents,
    card: findCurrentCard(db, dinerId) ?? null,
    allergies: listAllergies(db, dinerId),
    freeMealPeriods: listFreeMealPeriods(db, dinerId),
    upcomingBookings: listLiveBookingsFrom(db, dinerId, getSchoolDate(now)),
  };
}

export function getOverview(reader: Reader, actor: Actor): Output<'getOverview'> {
  const profile = requireFamilyMember(reader.db, actor);
  const { email, rosterStatus } = requireFound(findPerson(reader.db, actor.id));
  return {
    profile,
    email: email ?? '',
    isOnRoster: rosterStatus !== 'unlisted',
    serverTime: reader.now,
    today: getSchoolDate(reader.now),
    diners: listOwnDiners(reader.db, profile).map((diner) => describeDiner(reader, diner)),
  };
}
