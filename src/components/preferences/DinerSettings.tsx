import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SheetRow } from '@/components/forms/SheetRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatWeekday } from '@/domain/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

import { GuardRows } from './GuardRows';
import { LimitSheet } from './LimitSheet';

export function DinerSettings({ diner }: { diner: Diner }): ReactNode {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const preferences = useApiQuery('getPreferences', { id: diner.id }).data?.preferences;
  const weekdaysText =
    preferences &&
    (preferences.standingWeekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday', locale)).join(', ') ||
      t('limits.off'));
  return (
    <>
      <SectionTitle title={t('profile.mealsFor', { name: diner.firstName })} />
      <GuardRows diner={diner} />
      <ListRow
        icon="repeat"
        title={t('standing.title')}
        hint={preferences?.standingOrderPaused ? t('standing.paused') : weekdaysText}
        onPress={() => router.push('/standing-order')}
      />
      {preferences && (
        <SheetRow
          icon="wallet-outline"
          title={t('limits.lowBalanceCents.title')}
          hint={
            preferences.lowBalanceCents === null
              ? t('limits.off')
              : t('limits.below', { amount: formatMoney(preferences.lowBalanceCents) })
          }
          renderSheet={(onClose) => (
            <LimitSheet
              dinerId={diner.id}
              field="lowBalanceCents"
              cents={preferences.lowBalanceCents}
              onClose={onClose}
            />
          )}
        />
      )}
    </>
  );
}
