import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultScreen } from '@/components/bookings/ResultScreen';
import { WithDiner } from '@/components/diner/WithDiner';
import { formatDayTitle, formatPrice } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

function Confirmation({ diner }: { diner: Diner }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { id } = useLocalSearchParams();
  const booking = diner.upcomingBookings.find((candidate) => candidate.id === id);
  if (!booking) return <Redirect href="/bookings" />;
  return (
    <ResultScreen
      diner={diner}
      isComplete
      title={t('confirmation.title')}
      reference={booking.reference}
      facts={[
        [t('confirmation.date'), formatDayTitle(booking.date, locale)],
        [t('confirmation.dish'), booking.dishName],
        [t('fields.price'), formatPrice(booking.priceCents, locale)],
      ]}
    />
  );
}

export default function ConfirmationScreen(): ReactNode {
  return <WithDiner>{(diner) => <Confirmation diner={diner} />}</WithDiner>;
}
