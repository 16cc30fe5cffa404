import type { ReactNode } from 'react';

import { BalanceHero } from '@/components/diner/BalanceHeader';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useWallet } from '@/hooks/wallet';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { Diner } from '@contract/models/diners';

const TOTAL_FIELDS = ['topUpCents', 'mealCents', 'cafeteriaCents'] as const;

export function WalletHero({ diner }: { diner: Diner }): ReactNode {
  const { t, formatMoney, formatDate } = useLocale();
  const styles = useStyles();
  const today = useToday();
  const totals = useWallet(diner.id).data?.[0]?.monthTotals;
  return (
    <BalanceHero diner={diner}>
      <AppText variant="caption" color="heroMuted">
        {t('wallet.monthSoFar', { month: formatDate(today, 'month') })}
      </AppText>
      <Row wraps style={styles.panel}>
        {TOTAL_FIELDS.map((field) => (
          <Column key={field} accessible gap={0} isCentered style={styles.total}>
            <AppText variant="amount" color="heroInk">
              {totals ? formatMoney(totals[field]) : '–'}
            </AppText>
            <AppText variant="caption" color="heroMuted">
              {t(`wallet.${field}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </BalanceHero>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { marginTop: 12, padding: 8, borderRadius: RADII.control, backgroundColor: palette.frost },
  total: { flexGrow: 1 },
}));
