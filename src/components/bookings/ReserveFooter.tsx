import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SubmitButton } from '@/components/forms/WriteControls';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ShortfallNotice } from '@/components/wallet/ShortfallNotice';
import { buildDishChoice, type DinerDay, type Offer } from '@/domain/days';
import { describeAvailability } from '@/domain/statuses';
import { cacheBooking, useIsSelf } from '@/hooks/overview';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { playHaptic } from '@/services/feedback';
import { selectDiner, useBalanceCents } from '@/stores/balances';
import { showSnackbar } from '@/stores/snackbar';
import type { BookingResult } from '@contract/endpoints/bookings';
import type { Diner } from '@contract/models/diners';
import { isRefusal } from '@contract/refusals';
import { isGuardianConfirmationRequired } from '@contract/rules/allergies';
import type { Instant } from '@contract/rules/calendar';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

import { AllergyDialog } from './AllergyDialog';
import { CancelButton } from './CancelButton';

type Props = { diner: Diner; day: DinerDay; offer: Offer | undefined; now: Instant };

/** Reserves the chosen dish or, on a booked day, changes to it. Says why when it cannot. */
export function ReserveFooter({ diner, day, offer, now }: Props): ReactNode {
  const locale = useLocale();
  const { t, formatMoney, formatDate } = locale;
  const { booking } = day;
  const navigation = useNavigation();
  const balanceCents = useBalanceCents(diner);
  const isSelf = useIsSelf(diner.id);
  const [isConfirmingAllergy, setIsConfirmingAllergy] = useState(false);
  const create = useApiMutation('createBooking', showConfirmation);
  const change = useApiMutation('changeBooking', showConfirmation);
  const write = booking ? change : create;

  const newOffer =
    day.state === 'open' && offer && offer.seatsLeft > 0 && offer.option.id !== booking?.dishOptionId
      ? offer
      : undefined;
  const costCents = newOffer ? newOffer.priceCents - (booking?.priceCents ?? 0) : 0;
  // A push can lower the balance just before the booking's own response arrives.
  const missingCents = write.isPending ? 0 : costCents - balanceCents;
  const needsGuardian = isSelf && isGuardianConfirmationRequired(newOffer?.allergyMatches ?? [], diner.allergies);

  function showConfirmation({ booking: saved }: BookingResult): void {
    playHaptic('success');
    cacheBooking(saved);
    // During a slow response the user may have left the screen, or switched to another child.
    if (navigation.isFocused()) {
      selectDiner(saved.dinerId);
      router.replace(`/confirmation/${saved.id}`);
    } else {
      showSnackbar(t('confirmation.brief', { dish: saved.dishName, weekday: formatDate(saved.date, 'weekday') }));
    }
  }

  function sendChoice(): void {
    if (!newOffer) return;
    if (booking) void change.submit({ ...buildDishChoice(newOffer), id: booking.id });
    else void create.submit({ ...buildDishChoice(newOffer), dinerId: diner.id });
  }

  function getLabel(): string {
    const amount = formatMoney(Math.abs(costCents));
    if (!booking || !newOffer) return costCents > 0 ? t('day.reserveFor', { price: amount }) : t('day.reserve');
    if (costCents === 0) return t('day.changeDish');
    return t(costCents > 0 ? 'day.changeForMore' : 'day.changeForLess', { amount });
  }

  function getCaption(): string {
    if (newOffer) return t('day.freeCancellation', { weekday: formatDate(day.date, 'weekday'), time: DEADLINE_TIME });
    if (booking) return t(day.state === 'open' ? 'day.bookedChooseOther' : 'refusals.already_booked');
    return day.state === 'open' ? t('day.chooseDish') : describeAvailability(day, now, locale).status.label;
  }

  return (
    <>
      {needsGuardian ? (
        <Notice icon="warning" title={t('allergy.guardianOnly')} />
      ) : (
        <ShortfallNotice diner={diner} missingCents={missingCents} />
      )}
      <SubmitButton
        write={{ ...write, error: isRefusal(write.error, 'insufficient_balance') ? null : write.error }}
        label={getLabel()}
        isDisabled={!newOffer || missingCents > 0 || needsGuardian}
        onPress={newOffer?.allergyMatches.length ? () => setIsConfirmingAllergy(true) : sendChoice}
      />
      {booking && !newOffer && <CancelButton booking={booking} dinerName={diner.firstName} />}
      <AppText variant="caption" color="muted" isCentered>
        {getCaption()}
      </AppText>
      {isConfirmingAllergy && newOffer && (
        <AllergyDialog
          dinerName={diner.firstName}
          offers={[newOffer]}
          onConfirm={sendChoice}
          onClose={() => setIsConfirmingAllergy(false)}
        />
      )}
    </>
  );
}
