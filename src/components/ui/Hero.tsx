import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook, usePalette } from '@/theme/usePalette';

/** The dark gradient card that holds the number that matters. Its text uses the hero colours. */
export function Hero({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const { heroFrom, heroTo } = usePalette();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[heroFrom, heroTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((palette) => ({
  hero: {
    gap: 4,
    padding: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
}));
