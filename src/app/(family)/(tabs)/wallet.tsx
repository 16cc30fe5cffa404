import type { ReactNode } from 'react';

import { WithDiner } from '@/components/diner/WithDiner';
import { SheetButton } from '@/components/forms/SheetButton';
import { ScreenFrame } from '@/components/shell/Screen';
import { Footnote } from '@/components/ui/Notice';
import { EntryList } from '@/components/wallet/EntryList';
import { TopUpNotices } from '@/components/wallet/TopUpNotices';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';
import { WalletHero } from '@/components/wallet/WalletHero';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

function Wallet({ diner }: { diner: Diner }): ReactNode {
  const { t, formatMoney } = useLocale();
  const capCents = diner.dailyCafeteriaCapCents;
  return (
    <ScreenFrame isTab>
      <EntryList dinerId={diner.id}>
        <WalletHero diner={diner} />
        <SheetButton
          variant="main"
          label={t('topUp.title')}
          renderSheet={(onClose) => <TopUpSheet diner={diner} onClose={onClose} />}
        />
        <TopUpNotices dinerId={diner.id} />
        {capCents !== null && <Footnote text={t('wallet.cap', { amount: formatMoney(capCents) })} />}
      </EntryList>
    </ScreenFrame>
  );
}

export default function WalletScreen(): ReactNode {
  return <WithDiner isTab>{(diner) => <Wallet diner={diner} />}</WithDiner>;
}
