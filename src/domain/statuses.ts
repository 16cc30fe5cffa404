import type { StatusProps } from '@/components/ui/Status';
import type { Locale } from '@/i18n/useLocale';
import type { Booking } from '@contract/models/bookings';
import { canCancelBooking, getOpeningDate } from '@contract/rules/bookingWindow';
import { addDays, type CalendarDate, type Instant } from '@contract/rules/calendar';
import { DEADLINE_TIME, getSchoolDate } from '@contract/rules/schoolTime';
import type { BookingStatus } from '@contract/vocabulary';

import type { DinerDay } from './days';
import { joinFacts } from './labels';

const STATUS_LOOKS: Record<BookingStatus, Omit<StatusProps, 'label'>> = {
  booked: { icon: 'checkmark-circle', color: 'action' },
  served: { icon: 'checkmark-circle', color: 'action' },
  cancelled: { icon: 'arrow-undo', color: 'muted' },
  missed: { icon: 'time', color: 'amber' },
};

export function describeStatus(status: BookingStatus, { t }: Locale): StatusProps {
  return { ...STATUS_LOOKS[status], label: t(`status.${status}`) };
}

/** An upcoming booking's status, with what needs the family's attention. */
export function describeBooking(booking: Booking, now: Instant, locale: Locale): StatusProps {
  const { t, formatAllergens } = locale;
  if (booking.status === 'booked' && booking.flaggedAllergens.length > 0) {
    return {
      icon: 'warning',
      color: 'amber',
      label: t('allergy.match', { allergens: formatAllergens(booking.flaggedAllergens) }),
    };
  }
  const status = describeStatus(booking.status, locale);
  const isLastChance = booking.date === getSchoolDate(now) && canCancelBooking(booking, now);
  return isLastChance ? { ...status, label: t('home.bookedCancelUntil', { time: DEADLINE_TIME }) } : status;
}

function describeOpening(date: CalendarDate, now: Instant, { t, formatDate }: Locale): string {
  const openingDate = getOpeningDate(date);
  return openingDate === addDays(getSchoolDate(now), 1)
    ? t('day.opensTomorrow')
    : t('day.opensOn', { date: formatDate(openingDate, 'long') });
}

/** Whether the day can be booked and why, apart from any booking on it. */
export function describeAvailability(
  day: DinerDay,
  now: Instant,
  locale: Locale,
): { title: string; status: StatusProps } {
  const { t, formatMoney } = locale;
  const describe = (
    title: string,
    icon: StatusProps['icon'],
    label: string,
  ): { title: string; status: StatusProps } => ({ title, status: { icon, label, color: 'muted' } });

  switch (day.state) {
    case 'open': {
      const prices = day.offers.filter((offer) => offer.seatsLeft > 0).map((offer) => offer.priceCents);
      const priceText =
        Math.max(...prices) === 0 ? t('common.free') : t('day.fromPrice', { price: formatMoney(Math.min(...prices)) });
      return describe(
        t('day.chooseFrom', { count: prices.length }),
        'add-circle-outline',
        joinFacts(t('day.open'), priceText),
      );
    }
    case 'soldOut':
      return describe(t('refusals.sold_out'), 'close-circle-outline', t('day.noSeats'));
    case 'notYetOpen':
      // A day without service never opens.
      return describe(
        t('day.closed'),
        'lock-closed-outline',
        day.closureReason ? joinFacts(t('day.noService'), day.closureReason) : describeOpening(day.date, now, locale),
      );
    case 'deadlinePassed':
      return describe(t('day.closed'), 'lock-closed-outline', t('day.closedAt', { time: DEADLINE_TIME }));
    case 'noService':
      return describe(t('day.noService'), 'remove-circle-outline', day.closureReason ?? t('day.noMenu'));
  }
}

/** By the canteen, which the deadline does not bind. */
export function isRefundable({ status }: Booking): boolean {
  return status === 'booked' || status === 'missed';
}
