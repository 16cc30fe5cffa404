import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Glyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { joinFacts } from '@/domain/labels';
import { useLocale, type Locale } from '@/i18n/useLocale';
import type { WalletEntry } from '@contract/endpoints/wallet';

function describeEntry(
  entry: WalletEntry,
  { t, formatDate, formatTime, formatMoney }: Locale,
): { icon: Glyph; title: string; hint: string } {
  const time = formatTime(entry.createdAt);
  const meal = entry.mealDate && t('wallet.mealFor', { date: formatDate(entry.mealDate, 'short') });
  switch (entry.type) {
    case 'topup':
      return {
        icon: 'card-outline',
        title: t('movements.topup'),
        hint: joinFacts(time, entry.method && t(`methods.by.${entry.method}`)),
      };
    case 'booking':
      return { icon: 'restaurant-outline', title: entry.dishName ?? '', hint: joinFacts(meal) };
    case 'refund':
      return { icon: 'arrow-undo-outline', title: t('movements.refund'), hint: joinFacts(meal, entry.reason) };
    case 'cafeteria':
      return {
        icon: 'cafe-outline',
        title: t('movements.cafeteria'),
        hint: joinFacts(time, entry.reversesId && t('till.voided')),
      };
    case 'transfer':
      return {
        icon: 'swap-horizontal',
        title: t('movements.transfer'),
        hint: entry.reason ?? t('activity.recordsJoined'),
      };
    case 'adjustment':
      return {
        icon: 'cash-outline',
        title: t(`movements.${entry.kind ?? 'correction'}`),
        hint: joinFacts(
          entry.reason,
          entry.shortfallCents > 0 && t('wallet.shortfall', { amount: formatMoney(entry.shortfallCents) }),
        ),
      };
  }
}

export function EntryRow({ entry }: { entry: WalletEntry }): ReactNode {
  const locale = useLocale();
  return (
    <ListRow
      {...describeEntry(entry, locale)}
      trailing={
        <AppText variant="amount" color={entry.amountCents > 0 ? 'action' : 'ink'}>
          {locale.formatSignedMoney(entry.amountCents)}
        </AppText>
      }
    />
  );
}
