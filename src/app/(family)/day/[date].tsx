import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FlaggedNotice } from '@/components/bookings/FlaggedNotice';
import { ReserveFooter } from '@/components/bookings/ReserveFooter';
import { DatePicker } from '@/components/calendar/DatePicker';
import { DayStrip } from '@/components/calendar/DayStrip';
import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { WithDiner } from '@/components/diner/WithDiner';
import { OfferCard } from '@/components/dishes/OfferCard';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen, ScreenTitle } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TopUpNotices } from '@/components/wallet/TopUpNotices';
import { buildDinerDay, findDefaultOffer, listStripDates, type DinerDay } from '@/domain/days';
import { formatDayTitle } from '@/domain/labels';
import { describeAvailability } from '@/domain/statuses';
import { useMenusAround } from '@/hooks/menus';
import { useDateParam } from '@/hooks/useDateParam';
import { useLocale } from '@/i18n/useLocale';
import { useNow, useToday } from '@/stores/clock';
import type { Diner } from '@contract/models/diners';
import type { CalendarDate, Instant } from '@contract/rules/calendar';

function showDate(date: CalendarDate): void {
  router.setParams({ date });
}

function UnavailableDay({ day, now }: { day: DinerDay; now: Instant }): ReactNode {
  const { title, status } = describeAvailability(day, now, useLocale());
  const Frame = day.offers.length > 0 ? Notice : EmptyState;
  return <Frame icon={status.icon} title={title} text={status.label} />;
}

function DayMenu({ diner, date }: { diner: Diner; date: CalendarDate }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const today = useToday();
  const read = useMenusAround(date);
  const day = read.data && buildDinerDay(date, read.data, diner, now);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();

  // The preselection is stored, so that it never jumps to another dish under the user's thumb.
  const defaultId =
    day?.booking?.dishOptionId ?? (day?.state === 'open' ? findDefaultOffer(day.offers)?.option.id : undefined);
  if (selectedId === undefined && defaultId !== undefined) setSelectedId(defaultId);
  const selectedOffer = day?.offers.find((offer) => offer.option.id === selectedId);

  return (
    <Screen
      header={<BalanceHeader diner={diner} />}
      footer={day && <ReserveFooter key={selectedId} diner={diner} day={day} offer={selectedOffer} now={now} />}
    >
      <ScreenTitle title={formatDayTitle(date, locale)}>
        <IconButton
          icon="calendar-outline"
          label={locale.t('calendar.chooseDate')}
          onPress={() => setIsPickingDate(true)}
        />
      </ScreenTitle>
      <DayStrip dates={listStripDates(date, today, read.data)} selected={date} onSelect={showDate} />
      <TopUpNotices dinerId={diner.id} />
      <ReadStatus read={read} />
      {day?.booking && <FlaggedNotice booking={day.booking} diner={diner} />}
      {day && day.state !== 'open' && !day.booking && <UnavailableDay day={day} now={now} />}
      <Column role="radiogroup" aria-label={locale.t('menus.dishes')}>
        {day?.offers.map((offer) => (
          <OfferCard
            key={offer.option.id}
            offer={offer}
            booking={day.booking?.dishOptionId === offer.option.id ? day.booking : undefined}
            isSelected={offer === selectedOffer}
            isSelectable={day.state === 'open'}
            onSelect={() => setSelectedId(offer.option.id)}
          />
        ))}
      </Column>
      {isPickingDate && <DatePicker selected={date} onSelect={showDate} onClose={() => setIsPickingDate(false)} />}
    </Screen>
  );
}

export default function DayMenuScreen(): ReactNode {
  const date = useDateParam();
  return <WithDiner>{(diner) => <DayMenu key={diner.id + date} diner={diner} date={date} />}</WithDiner>;
}
