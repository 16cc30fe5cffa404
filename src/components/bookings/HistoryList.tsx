import { useState, type ReactNode } from 'react';

import { MonthFilter } from '@/components/calendar/MonthFilter';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { isRefundable } from '@/domain/statuses';
import { useApiPages } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { capitalizeFirstLetter } from '@contract/formatting';
import type { Booking } from '@contract/models/bookings';
import type { CalendarMonth } from '@contract/rules/calendar';

import { HistoryRow } from './HistoryRow';

type Props = {
  dinerId: string;
  /** Makes bookings that can still be refunded tappable. */
  onPressUnserved?: (booking: Booking) => void;
  children: ReactNode;
};

export function HistoryList({ dinerId, onPressUnserved, children }: Props): ReactNode {
  const { t, formatDate } = useLocale();
  const [month, setMonth] = useState<CalendarMonth>();
  const history = useApiPages('listBookings', { dinerId, month });

  function renderBooking(booking: Booking): ReactNode {
    return (
      <HistoryRow
        booking={booking}
        onPress={onPressUnserved && isRefundable(booking) ? () => onPressUnserved(booking) : undefined}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={t(month ? 'bookings.noneInMonth' : 'bookings.noHistory')}
      text={t('bookings.noHistoryHint')}
    >
      {month !== undefined && (
        <Button variant="quiet" label={t('bookings.showAll')} onPress={() => setMonth(undefined)} />
      )}
    </EmptyState>
  );

  return (
    <PagedList
      read={history}
      items={history.data?.flatMap((page) => page.bookings)}
      renderItem={renderBooking}
      getSectionTitle={
        month ? undefined : (booking) => capitalizeFirstLetter(formatDate(booking.date, 'monthWithYear'))
      }
      emptyState={emptyState}
    >
      {children}
      <MonthFilter month={month} onChange={setMonth} />
    </PagedList>
  );
}
