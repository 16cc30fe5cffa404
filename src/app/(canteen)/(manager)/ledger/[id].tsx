import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { HistoryList } from '@/components/bookings/HistoryList';
import { RefundSheet } from '@/components/people/RefundSheet';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EntryList } from '@/components/wallet/EntryList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';
import type { Booking } from '@contract/models/bookings';

const SEGMENTS = ['bookings', 'wallet'] as const;

export default function DinerRecordsScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useApiQuery('getPersonPage', { id }).data?.person;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('bookings');
  const [refundedBooking, setRefundedBooking] = useState<Booking>();
  const heading = (
    <>
      <ScreenTitle title={person ? formatFullName(person) : t('people.records')} />
      <SegmentedControl
        values={SEGMENTS}
        selected={segment}
        getLabel={(value) => t(`tabs.${value}`)}
        onSelect={setSegment}
      />
    </>
  );
  return (
    <ScreenFrame>
      {segment === 'wallet' ? (
        <EntryList dinerId={id}>{heading}</EntryList>
      ) : (
        <HistoryList dinerId={id} onPressUnserved={setRefundedBooking}>
          {heading}
        </HistoryList>
      )}
      {refundedBooking && <RefundSheet booking={refundedBooking} onClose={() => setRefundedBooking(undefined)} />}
    </ScreenFrame>
  );
}
