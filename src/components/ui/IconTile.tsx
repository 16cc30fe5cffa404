import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

export function IconTile({ icon, isLarge }: { icon: Glyph; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isLarge && styles.large]}>
      <Icon name={icon} size={isLarge ? 26 : 20} color="brand" />
    </View>
  );
}

export function InitialTile({ name, isSmall }: { name: string; isSmall?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, isSmall && styles.small]}>
      <AppText variant={isSmall ? 'label' : 'bold'} color={isSmall ? 'onAction' : 'brand'} allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tint,
  },
  large: { width: 52, height: 52, borderRadius: RADII.control },
  small: { width: 24, height: 24, backgroundColor: palette.action },
}));
