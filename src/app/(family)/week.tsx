import { useState, type ReactNode } from 'react';

import { AllergyDialog } from '@/components/bookings/AllergyDialog';
import { WeekDayChoices } from '@/components/bookings/WeekDayChoices';
import { WeekResult } from '@/components/bookings/WeekResult';
import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { WithDiner } from '@/components/diner/WithDiner';
import { SubmitButton } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShortfallNotice } from '@/components/wallet/ShortfallNotice';
import { TopUpNotices } from '@/components/wallet/TopUpNotices';
import { buildDinerDay, buildDishChoice, findDefaultOffer, isBookable, type DinerDay, type Offer } from '@/domain/days';
import { useUpcomingMenus } from '@/hooks/menus';
import { cacheBooking, useIsSelf } from '@/hooks/overview';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { playHaptic } from '@/services/feedback';
import { useBalanceCents } from '@/stores/balances';
import { useNow } from '@/stores/clock';
import type { Output } from '@contract/endpoints';
import type { Diner } from '@contract/models/diners';
import { isGuardianConfirmationRequired } from '@contract/rules/allergies';
import type { CalendarDate } from '@contract/rules/calendar';

function storeResults({ results }: Output<'bookWeek'>): void {
  playHaptic(results.every((result) => result.booking) ? 'success' : 'warning');
  for (const { booking } of results) if (booking) cacheBooking(booking);
}

function WeekBooking({ diner }: { diner: Diner }): ReactNode {
  const { t, formatMoney } = useLocale();
  const now = useNow();
  const read = useUpcomingMenus();
  const balanceCents = useBalanceCents(diner);
  const isSelf = useIsSelf(diner.id);
  // By date: a dish's id, or null for no lunch.
  const [choices, setChoices] = useState<Record<CalendarDate, string | null>>({});
  const [sentOffers, setSentOffers] = useState<Offer[]>([]);
  const [isConfirmingAllergy, setIsConfirmingAllergy] = useState(false);
  const bookWeek = useApiMutation('bookWeek', storeResults);

  const menus = read.data;
  const days = menus?.days.map(({ date }) => buildDinerDay(date, menus, diner, now)).filter(isBookable) ?? [];
  // Preselections are stored, so that a dish which sells out is never swapped for another unseen.
  const newDay = days.find((day) => choices[day.date] === undefined);
  if (newDay) setChoices({ ...choices, [newDay.date]: findDefaultOffer(newDay.offers)?.option.id ?? null });

  const findChosenOffer = (day: DinerDay): Offer | undefined =>
    day.offers.find((offer) => offer.option.id === choices[day.date]);
  const offers = days.flatMap((day) => findChosenOffer(day) ?? []);
  const matchingOffers = offers.filter((offer) => offer.allergyMatches.length > 0);
  const totalCents = offers.reduce((sum, offer) => sum + offer.priceCents, 0);
  const missingCents = bookWeek.isPending ? 0 : totalCents - balanceCents;

  function sendChoices(): void {
    setSentOffers(offers);
    void bookWeek.submit({ dinerId: diner.id, choices: offers.map(buildDishChoice) });
  }

  if (bookWeek.data) return <WeekResult diner={diner} offers={sentOffers} results={bookWeek.data.results} />;

  const footer = days.length > 0 && (
    <>
      <ShortfallNotice diner={diner} missingCents={missingCents} />
      <SubmitButton
        write={bookWeek}
        label={t('week.submit', { count: offers.length, total: formatMoney(totalCents) })}
        isDisabled={offers.length === 0 || missingCents > 0}
        onPress={matchingOffers.length > 0 ? () => setIsConfirmingAllergy(true) : sendChoices}
      />
      {totalCents <= balanceCents && (
        <AppText variant="caption" color="muted" isCentered>
          {t('week.balanceAfter', { name: diner.firstName, amount: formatMoney(balanceCents - totalCents) })}
        </AppText>
      )}
    </>
  );

  return (
    <Screen title={t('week.title')} header={<BalanceHeader diner={diner} />} footer={footer}>
      <TopUpNotices dinerId={diner.id} />
      <ReadStatus read={read} />
      {menus && days.length === 0 && (
        <EmptyState icon="checkmark-done" title={t('week.empty')} text={t('week.emptyHint')} />
      )}
      {days.map((day) => (
        <WeekDayChoices
          key={day.date}
          day={day}
          chosen={findChosenOffer(day)}
          needsGuardian={(offer) => isSelf && isGuardianConfirmationRequired(offer.allergyMatches, diner.allergies)}
          onChoose={(dishOptionId) => setChoices({ ...choices, [day.date]: dishOptionId })}
        />
      ))}
      {isConfirmingAllergy && (
        <AllergyDialog
          dinerName={diner.firstName}
          offers={matchingOffers}
          onConfirm={sendChoices}
          onClose={() => setIsConfirmingAllergy(false)}
        />
      )}
    </Screen>
  );
}

export default function WeekScreen(): ReactNode {
  return <WithDiner>{(diner) => <WeekBooking key={diner.id} diner={diner} />}</WithDiner>;
}
