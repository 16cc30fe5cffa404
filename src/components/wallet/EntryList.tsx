import type { ReactNode } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatPastDay } from '@/domain/labels';
import { useWallet } from '@/hooks/wallet';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { getSchoolDate } from '@contract/rules/schoolTime';

import { EntryRow } from './EntryRow';

export function EntryList({ dinerId, children }: { dinerId: string; children: ReactNode }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const wallet = useWallet(dinerId);
  return (
    <PagedList
      read={wallet}
      items={wallet.data?.flatMap((page) => page.transactions)}
      renderItem={(entry) => <EntryRow entry={entry} />}
      getSectionTitle={(entry) => formatPastDay(getSchoolDate(entry.createdAt), today, locale)}
      emptyState={
        <EmptyState icon="wallet-outline" title={locale.t('wallet.empty')} text={locale.t('wallet.emptyHint')} />
      }
    >
      {children}
    </PagedList>
  );
}
