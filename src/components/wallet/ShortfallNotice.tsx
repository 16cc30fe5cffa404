import { useState, type ReactNode } from 'react';

import { OnlineButton } from '@/components/forms/WriteControls';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

import { TopUpSheet } from './TopUpSheet';

/** Offers a top-up in place, so that the chosen dishes are still there afterwards. Draws nothing when no money is missing. */
export function ShortfallNotice({ diner, missingCents }: { diner: Diner; missingCents: number }): ReactNode {
  const { t, formatMoney } = useLocale();
  const [isToppingUp, setIsToppingUp] = useState(false);
  return (
    <>
      {missingCents > 0 && (
        <Notice
          icon="wallet-outline"
          title={t('refusals.insufficient_balance')}
          text={t('topUp.missing', { amount: formatMoney(missingCents) })}
        >
          <OnlineButton isCompact label={t('topUp.title')} onPress={() => setIsToppingUp(true)} />
        </Notice>
      )}
      {isToppingUp && <TopUpSheet diner={diner} missingCents={missingCents} onClose={() => setIsToppingUp(false)} />}
    </>
  );
}
