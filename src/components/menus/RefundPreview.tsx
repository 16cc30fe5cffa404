import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/useLocale';
import type { RefundTotals } from '@contract/endpoints/closures';

export function RefundPreview({ totals }: { totals: RefundTotals }): ReactNode {
  const { t, formatMoney } = useLocale();
  return (
    <Notice
      icon="arrow-undo-outline"
      title={t('closure.preview', { count: totals.refundedCount, amount: formatMoney(totals.refundedCents) })}
      text={t('closure.previewHint')}
    />
  );
}
