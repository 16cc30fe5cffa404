import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { cacheBooking } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import { useNow } from '@/stores/clock';
import { showSnackbar } from '@/stores/snackbar';
import type { BookingResult } from '@contract/endpoints/bookings';
import type { Booking } from '@contract/models/bookings';
import { canCancelBooking } from '@contract/rules/bookingWindow';

/** Disappears at the deadline, by the server's clock. */
export function CancelButton({
  booking,
  dinerName,
  isCompact,
}: {
  booking: Booking;
  dinerName: string;
  isCompact?: boolean;
}): ReactNode {
  const { t, formatMoney, formatDate } = useLocale();
  if (!canCancelBooking(booking, useNow())) return null;

  const date = formatDate(booking.date, 'long');
  const amount = formatMoney(booking.priceCents);
  const refundText = booking.priceCents > 0 ? t('cancel.refundNote', { amount }) : '';

  function handleCancelled(result: BookingResult): void {
    cacheBooking(result.booking);
    showSnackbar(booking.priceCents > 0 ? t('cancel.doneWithRefund', { amount }) : t('cancel.done'));
  }

  return (
    <ConfirmButton
      label={t(isCompact ? 'cancel.short' : 'cancel.action')}
      spokenLabel={isCompact ? `${t('cancel.short')}, ${date}` : undefined}
      isCompact={isCompact}
      question={{
        title: t('cancel.title'),
        text: `${t('cancel.subject', { dish: booking.dishName, name: dinerName, date })} ${refundText}`,
        confirmLabel: t('cancel.action'),
        dismissLabel: t('cancel.keep'),
        isDestructive: true,
      }}
      endpoint="cancelBooking"
      input={{ id: booking.id }}
      onSuccess={handleCancelled}
    />
  );
}
