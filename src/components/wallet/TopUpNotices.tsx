import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showCheckout, useWallet } from '@/hooks/wallet';
import { useLocale } from '@/i18n/useLocale';
import { untrackTopUp, useTopUpStore, type TrackedTopUp } from '@/stores/topUps';

function TopUpNotice({ topUp: { id, status, method, amountCents, blockedUrl } }: { topUp: TrackedTopUp }): ReactNode {
  const { t, formatMoney } = useLocale();
  const amount = formatMoney(amountCents);
  if (status === 'succeeded') return null;
  if (status === 'pending') {
    return (
      <Notice
        icon="time-outline"
        title={t('topUp.pending', { amount, method: t(`methods.by.${method}`) })}
        text={t(blockedUrl ? 'topUp.blocked' : 'topUp.pendingHint')}
      >
        {blockedUrl !== undefined && (
          <Button isCompact label={t('topUp.openPage')} onPress={() => showCheckout(id, blockedUrl)} />
        )}
      </Notice>
    );
  }
  return (
    <Notice tone="error" title={t(`topUp.${status}`)} text={t('topUp.notAdded', { amount })}>
      <Button variant="quiet" isCompact label={t('common.dismiss')} onPress={() => untrackTopUp(id)} />
    </Notice>
  );
}

export function TopUpNotices({ dinerId }: { dinerId: string }): ReactNode {
  useWallet(dinerId);
  const topUps = useTopUpStore((state) => state.topUps);
  return topUps
    .filter((topUp) => topUp.accountId === dinerId)
    .map((topUp) => <TopUpNotice key={topUp.id} topUp={topUp} />);
}
