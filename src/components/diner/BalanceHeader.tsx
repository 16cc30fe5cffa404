import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { useLocale } from '@/i18n/useLocale';
import { useBalanceCents } from '@/stores/balances';
import type { Diner } from '@contract/models/diners';

import { PersonPill } from './PersonPill';

function BalanceText({ diner, variant }: { diner: Diner; variant: 'display' | 'title' }): ReactNode {
  const { formatMoney } = useLocale();
  return (
    <AppText testID="balance" aria-live="polite" variant={variant} color="heroInk" style={styles.balance}>
      {formatMoney(useBalanceCents(diner))}
    </AppText>
  );
}

/** The slim form, pinned at the top of a screen. */
export function BalanceHeader({ diner }: { diner: Diner }): ReactNode {
  return (
    <Hero style={styles.slim}>
      <PersonPill diner={diner} />
      <BalanceText diner={diner} variant="title" />
    </Hero>
  );
}

/** The full form, which replaces the slim one on Home and in the Wallet. */
export function BalanceHero({
  diner,
  action,
  children,
}: {
  diner: Diner;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Hero style={styles.full}>
      <Row isSpread>
        <PersonPill diner={diner} />
        {action}
      </Row>
      <BalanceText diner={diner} variant="display" />
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  slim: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: 4,
    paddingLeft: 10,
  },
  full: { gap: 0, paddingTop: 10 },
  balance: { flexShrink: 0 },
});
