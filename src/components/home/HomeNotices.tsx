import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TopUpNotices } from '@/components/wallet/TopUpNotices';
import { findHolidayEnd, type DinerDay } from '@/domain/days';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';
import type { Holiday } from '@contract/models/menus';

export function HomeNotices({
  diner,
  days,
  holidays,
}: {
  diner: Diner;
  days: DinerDay[];
  holidays: Holiday[];
}): ReactNode {
  const { t, formatDate } = useLocale();
  const preferences = useApiQuery('getPreferences', { id: diner.id }).data?.preferences;
  const holiday = days[0] && findHolidayEnd(days[0].date, holidays);
  const needsAttention = preferences && (preferences.standingOrderPaused || preferences.standingFailures.length > 0);
  return (
    <>
      <TopUpNotices dinerId={diner.id} />
      {holiday && (
        <Notice
          icon="sunny-outline"
          title={holiday.name}
          text={t('home.lunchIsBack', { date: formatDate(holiday.returnDate, 'long') })}
        />
      )}
      {needsAttention && (
        <Notice icon="repeat" title={t(preferences.standingOrderPaused ? 'standing.paused' : 'standing.couldNotBook')}>
          <Button variant="quiet" isCompact label={t('common.review')} onPress={() => router.push('/standing-order')} />
        </Notice>
      )}
    </>
  );
}
