import { useState, type ReactNode } from 'react';

import { HistoryList } from '@/components/bookings/HistoryList';
import { UpcomingList } from '@/components/bookings/UpcomingList';
import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { WithDiner } from '@/components/diner/WithDiner';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

const SEGMENTS = ['upcoming', 'history'] as const;

function Bookings({ diner }: { diner: Diner }): ReactNode {
  const { t } = useLocale();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('upcoming');
  const heading = (
    <>
      <ScreenTitle title={t('bookings.title')} />
      <SegmentedControl
        values={SEGMENTS}
        selected={segment}
        getLabel={(value) => t(`bookings.${value}`)}
        onSelect={setSegment}
      />
    </>
  );
  return (
    <ScreenFrame isTab header={<BalanceHeader diner={diner} />}>
      {segment === 'upcoming' ? (
        <UpcomingList diner={diner}>{heading}</UpcomingList>
      ) : (
        <HistoryList dinerId={diner.id}>{heading}</HistoryList>
      )}
    </ScreenFrame>
  );
}

export default function BookingsScreen(): ReactNode {
  return <WithDiner isTab>{(diner) => <Bookings diner={diner} />}</WithDiner>;
}
