import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { goHome } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/useLocale';
import { useBalanceCents } from '@/stores/balances';
import { formatFullName } from '@contract/formatting';
import type { Diner } from '@contract/models/diners';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

type Props = {
  diner: Diner;
  title: string;
  isComplete: boolean;
  reference?: string;
  facts: Fact[];
  children?: ReactNode;
};

/** The confirmation of one booking or of a week. */
export function ResultScreen({ diner, title, isComplete, reference, facts, children }: Props): ReactNode {
  const { t, formatMoney } = useLocale();
  const balanceCents = useBalanceCents(diner);
  const footer = (
    <Row wraps>
      <Button variant="quiet" label={t('bookings.title')} onPress={() => router.dismissTo('/bookings')} />
      <Column style={styles.done}>
        <Button label={t('common.done')} onPress={goHome} />
      </Column>
    </Row>
  );
  return (
    <Screen onBack={null} footer={footer}>
      <Hero style={styles.hero}>
        <Icon
          name={isComplete ? 'checkmark-circle' : 'alert-circle'}
          size={84}
          color={isComplete ? 'heroAccent' : 'heroAmber'}
        />
        <AppText variant="title" color="heroInk" headingLevel={1} isCentered>
          {title}
        </AppText>
        {reference !== undefined && (
          <Column gap={0} isCentered style={styles.reference}>
            <AppText variant="eyebrow" color="heroMuted">
              {t('confirmation.reference')}
            </AppText>
            <AppText
              testID="reference"
              variant="display"
              color="heroInk"
              selectable
              maxFontSizeMultiplier={1}
              style={styles.code}
            >
              {reference}
            </AppText>
          </Column>
        )}
      </Hero>
      {children}
      <FactsCard
        facts={[
          [t('confirmation.for'), formatFullName(diner)],
          ...facts,
          [t('confirmation.newBalance'), formatMoney(balanceCents)],
        ]}
      />
      <Footnote text={t('confirmation.terms', { time: DEADLINE_TIME })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: 28, paddingHorizontal: 8 },
  reference: { marginTop: 16 },
  code: { letterSpacing: 1 },
  done: { flexGrow: 1 },
});
