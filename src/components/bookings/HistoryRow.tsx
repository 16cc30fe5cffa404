import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Status';
import { formatPrice, joinFacts } from '@/domain/labels';
import { describeStatus } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import type { Booking } from '@contract/models/bookings';

export function HistoryRow({ booking, onPress }: { booking: Booking; onPress?: () => void }): ReactNode {
  const locale = useLocale();
  const price = formatPrice(booking.priceCents, locale);
  const wasRefunded = booking.status === 'cancelled' && booking.priceCents > 0;
  return (
    <ListRow
      title={booking.dishName}
      hint={joinFacts(
        locale.formatDate(booking.date, 'short'),
        wasRefunded ? locale.t('bookings.refunded', { price }) : price,
        booking.cancelReason,
      )}
      trailing={<StatusPill {...describeStatus(booking.status, locale)} />}
      onPress={onPress}
    />
  );
}
