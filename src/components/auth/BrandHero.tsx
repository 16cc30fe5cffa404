import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { useLocale } from '@/i18n/useLocale';
import { FORK_PATH, LEAF_PATH } from '@/theme/mark';
import { usePalette } from '@/theme/usePalette';

export function BrandHero(): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <Hero style={styles.hero}>
      <Svg aria-hidden width={84} height={84} viewBox="0 0 100 100">
        <Path d={FORK_PATH} fill={palette.heroInk} />
        <Path d={LEAF_PATH} fill={palette.heroAccent} />
      </Svg>
      <AppText variant="display" color="heroInk" headingLevel={1}>
        Forschett
      </AppText>
      <AppText color="heroMuted" isCentered>
        {t('signIn.tagline')}
      </AppText>
    </Hero>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: 28 } });
