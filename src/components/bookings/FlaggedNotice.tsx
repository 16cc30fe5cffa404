import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { cacheBooking, useIsSelf } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import type { Booking } from '@contract/models/bookings';
import type { Diner } from '@contract/models/diners';
import { isGuardianConfirmationRequired } from '@contract/rules/allergies';

/** For an allergy match that arose after the booking was made. */
export function FlaggedNotice({ booking, diner }: { booking: Booking; diner: Diner }): ReactNode {
  const { t, formatAllergens } = useLocale();
  const isSelf = useIsSelf(diner.id);
  if (booking.status !== 'booked' || booking.flaggedAllergens.length === 0) return null;

  const text = t('allergy.dishMatches', {
    dish: booking.dishName,
    name: diner.firstName,
    allergens: formatAllergens(booking.flaggedAllergens),
  });
  const canKeep = !isSelf || !isGuardianConfirmationRequired(booking.flaggedAllergens, diner.allergies);
  return (
    <Notice icon="warning" title={t('allergy.checkBooking')} text={text}>
      {canKeep && (
        <ConfirmButton
          isCompact
          label={t('allergy.keepDish')}
          question={{ text }}
          endpoint="acceptBookingAllergens"
          input={{ id: booking.id, acceptAllergens: booking.flaggedAllergens }}
          onSuccess={(result) => cacheBooking(result.booking)}
        />
      )}
    </Notice>
  );
}
