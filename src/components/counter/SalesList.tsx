import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { OnlineButton } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusPill } from '@/components/ui/Status';
import { formatStoredName, joinFacts } from '@/domain/labels';
import { useApiPages } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import type { Sale } from '@contract/endpoints/counter';
import { formatFullName } from '@contract/formatting';
import { MINUTE_MS } from '@contract/rules/calendar';

export function SalesList({ onVoided }: { onVoided: () => void }): ReactNode {
  const { t, formatMoney, formatTime } = useLocale();
  const read = useApiPages('listSales', {}, { refetchInterval: MINUTE_MS });
  const sales = read.data?.flatMap((page) => page.sales);

  function renderSale(sale: Sale): ReactNode {
    const name = formatStoredName(formatFullName(sale), t);
    const amount = formatMoney(sale.amountCents);
    const action = sale.isVoided ? (
      <StatusPill icon="arrow-undo" color="muted" label={t('till.voided')} />
    ) : (
      <ConfirmButton
        isCompact
        label={t('till.void')}
        spokenLabel={joinFacts(t('till.void'), name, amount)}
        question={{ text: t('till.voidText', { name, amount }), isDestructive: true }}
        endpoint="voidSale"
        input={{ id: sale.id }}
        onSuccess={onVoided}
      />
    );
    return (
      <ListRow key={sale.id} title={amount} hint={joinFacts(formatTime(sale.createdAt), name)} trailing={action} />
    );
  }

  return (
    <>
      <SectionTitle title={t('till.todaysSales')} />
      <ReadStatus read={read} />
      {sales?.length === 0 && <Footnote text={t('till.noSales')} />}
      {sales?.map(renderSale)}
      {read.hasNextPage && <OnlineButton variant="bare" label={t('common.showMore')} onPress={read.loadNextPage} />}
    </>
  );
}
