import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { HistoryRow } from '@/components/bookings/HistoryRow';
import { SheetButton } from '@/components/forms/SheetButton';
import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { isRefundable } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import { useBalanceCents } from '@/stores/balances';
import type { Booking } from '@contract/models/bookings';
import type { Diner } from '@contract/models/diners';
import type { Profile } from '@contract/models/people';

import { AdjustmentSheet } from './AdjustmentSheet';
import { RefundSheet } from './RefundSheet';
import { TransferSheet } from './TransferSheet';

export function MoneySection({ diner, siblings }: { diner: Diner; siblings: Profile[] }): ReactNode {
  const { t, formatMoney } = useLocale();
  const balanceCents = useBalanceCents(diner);
  const [refundedBooking, setRefundedBooking] = useState<Booking>();
  return (
    <>
      <Hero>
        <AppText variant="caption" color="heroMuted">
          {t('common.balance')}
        </AppText>
        <AppText testID="balance" variant="display" color="heroInk" aria-live="polite">
          {formatMoney(balanceCents)}
        </AppText>
      </Hero>
      <Row wraps>
        <SheetButton
          isCompact
          icon="cash-outline"
          label={t('adjustment.title')}
          renderSheet={(onClose) => (
            <AdjustmentSheet dinerId={diner.id} balanceCents={balanceCents} onClose={onClose} />
          )}
        />
        {siblings.length > 0 && (
          <SheetButton
            isCompact
            icon="swap-horizontal"
            label={t('adjustment.transfer')}
            renderSheet={(onClose) => <TransferSheet dinerId={diner.id} siblings={siblings} onClose={onClose} />}
          />
        )}
      </Row>
      <SectionTitle title={t('tabs.bookings')} />
      {diner.upcomingBookings.map((booking) => (
        <HistoryRow
          key={booking.id}
          booking={booking}
          onPress={isRefundable(booking) ? () => setRefundedBooking(booking) : undefined}
        />
      ))}
      <ListRow icon="time-outline" title={t('people.records')} onPress={() => router.push(`/ledger/${diner.id}`)} />
      {refundedBooking && <RefundSheet booking={refundedBooking} onClose={() => setRefundedBooking(undefined)} />}
    </>
  );
}
