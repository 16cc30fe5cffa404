import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WithDiner } from '@/components/diner/WithDiner';
import { OnlineButton } from '@/components/forms/WriteControls';
import { DayCard } from '@/components/home/DayCard';
import { HomeHero } from '@/components/home/HomeHero';
import { HomeNotices } from '@/components/home/HomeNotices';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen, ScreenTitle } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildDinerDay, isBookable, listSchoolDates } from '@/domain/days';
import { useUpcomingMenus } from '@/hooks/menus';
import { useLocale } from '@/i18n/useLocale';
import { useNow, useToday } from '@/stores/clock';
import type { Diner } from '@contract/models/diners';

function Home({ diner }: { diner: Diner }): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const today = useToday();
  const read = useUpcomingMenus();
  const menus = read.data;
  const days = menus ? listSchoolDates(today, menus).map((date) => buildDinerDay(date, menus, diner, now)) : [];
  const hasContent = days.some((day) => day.offers.length > 0 || day.closureReason !== null || day.booking);

  return (
    <Screen isTab>
      <HomeHero diner={diner} days={days} />
      <HomeNotices diner={diner} days={days} holidays={menus?.holidays ?? []} />
      <ScreenTitle title={t('home.title')}>
        {days.filter(isBookable).length > 1 && (
          <OnlineButton variant="quiet" isCompact label={t('week.title')} onPress={() => router.push('/week')} />
        )}
      </ScreenTitle>
      <ReadStatus read={read} />
      {menus && !hasContent && (
        <EmptyState icon="restaurant-outline" title={t('home.empty')} text={t('home.emptyHint')} />
      )}
      {hasContent && days.map((day) => <DayCard key={day.date} day={day} now={now} />)}
    </Screen>
  );
}

export default function HomeScreen(): ReactNode {
  return <WithDiner isTab>{(diner) => <Home diner={diner} />}</WithDiner>;
}
