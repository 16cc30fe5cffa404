import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BalanceHero } from '@/components/diner/BalanceHeader';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';
import { estimateMealCount, type DinerDay } from '@/domain/days';
import { useLocale } from '@/i18n/useLocale';
import { useBalanceCents } from '@/stores/balances';
import { useToday } from '@/stores/clock';
import { useIsOnline } from '@/stores/connectivity';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { Diner } from '@contract/models/diners';

type Props = { diner: Diner; days: DinerDay[] };

function MealEstimate({ diner, days }: Props): ReactNode {
  const { t } = useLocale();
  const mealCount = estimateMealCount(useBalanceCents(diner), days);
  const hasOffers = days.some((day) => day.offers.length > 0);
  if (mealCount === 0)
    return (
      <AppText variant="caption" color="heroAmber">
        {t('home.notEnough')}
      </AppText>
    );
  const fallbackText = t(hasOffers ? 'home.freeMeals' : 'common.balance');
  return (
    <AppText variant="caption" color="heroMuted">
      {mealCount === null ? fallbackText : t('home.enoughFor', { count: mealCount })}
    </AppText>
  );
}

export function HomeHero({ diner, days }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const today = useToday();
  const isOnline = useIsOnline();
  const [isToppingUp, setIsToppingUp] = useState(false);
  const todaysBooking = diner.upcomingBookings.find((booking) => booking.date === today);

  const topUpLink = (
    <Touchable
      disabled={!isOnline}
      onPress={() => setIsToppingUp(true)}
      style={[styles.link, !isOnline && styles.disabled]}
    >
      <Icon name="add-circle-outline" size={18} color="heroInk" />
      <AppText variant="label" color="heroInk">
        {t('topUp.title')}
      </AppText>
    </Touchable>
  );

  return (
    <BalanceHero diner={diner} action={topUpLink}>
      <MealEstimate diner={diner} days={days} />
      {todaysBooking && (
        <Touchable onPress={() => router.navigate('/card')} style={styles.pass}>
          <View style={styles.passIcon}>
            <Icon name="qr-code" size={24} color="heroInk" />
          </View>
          <Column gap={0} fills>
            <AppText variant="eyebrow" color="heroMuted">
              {t('home.todaysPass')}
            </AppText>
            <AppText variant="bold" color="heroInk">
              {todaysBooking.dishName}
            </AppText>
          </Column>
          <Icon name="chevron-forward" color="heroInk" />
        </Touchable>
      )}
      {isToppingUp && <TopUpSheet diner={diner} onClose={() => setIsToppingUp(false)} />}
    </BalanceHero>
  );
}

const useStyles = createStylesHook((palette) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  disabled: { opacity: 0.45 },
  pass: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 12,
    padding: 8,
    borderRadius: RADII.control,
    backgroundColor: palette.frost,
  },
  passIcon: { padding: 8, borderRadius: RADII.segment, backgroundColor: palette.frost },
}));
