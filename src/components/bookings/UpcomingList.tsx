import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DateTile } from '@/components/home/DateTile';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/Status';
import { TitleAndHint } from '@/components/ui/TitleAndHint';
import { formatPrice, joinFacts } from '@/domain/labels';
import { useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import { useNow, useToday } from '@/stores/clock';
import type { Booking } from '@contract/models/bookings';
import type { Diner } from '@contract/models/diners';
import { canCancelBooking } from '@contract/rules/bookingWindow';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

import { CancelButton } from './CancelButton';
import { FlaggedNotice } from './FlaggedNotice';

function UpcomingCard({ booking, diner }: { booking: Booking; diner: Diner }): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const canCancel = canCancelBooking(booking, useNow());
  const deadlineText = canCancel
    ? t('day.freeCancellation', { weekday: formatDate(booking.date, 'weekday'), time: DEADLINE_TIME })
    : t('refusals.cancel_deadline_passed');
  return (
    <Card>
      <Row gap={12}>
        <DateTile date={booking.date} tone="booked" />
        <Column gap={0} fills>
          <TitleAndHint
            title={booking.dishName}
            hint={joinFacts(
              formatPrice(booking.priceCents, locale),
              booking.reference,
              booking.source === 'standingOrder' && t('standing.title'),
            )}
          />
        </Column>
      </Row>
      <FlaggedNotice booking={booking} diner={diner} />
      <StatusLine icon={canCancel ? 'time-outline' : 'lock-closed-outline'} color="muted" label={deadlineText} />
      {canCancel && (
        <Row wraps>
          <Button
            variant="quiet"
            isCompact
            icon="swap-horizontal"
            label={t('day.changeDish')}
            onPress={() => router.push(`/day/${booking.date}`)}
          />
          <CancelButton booking={booking} dinerName={diner.firstName} isCompact />
        </Row>
      )}
    </Card>
  );
}

export function UpcomingList({ diner, children }: { diner: Diner; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const emptyState = (
    <EmptyState icon="calendar-outline" title={t('bookings.noUpcoming')} text={t('bookings.noUpcomingHint')}>
      <Button label={t('bookings.seeMenus')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
  return (
    <PagedList
      read={useOverview()}
      items={diner.upcomingBookings.filter((booking) => booking.status === 'booked' && booking.date >= today)}
      renderItem={(booking) => <UpcomingCard booking={booking} diner={diner} />}
      emptyState={emptyState}
    >
      {children}
    </PagedList>
  );
}
