import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, Platform } from 'react-native';

import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { playHaptic } from '@/services/feedback';
import { RADII, type ColorName } from '@/theme/tokens';
import { createStylesHook, usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const LABEL_COLORS = { main: 'onAction', quiet: 'brand', bare: 'brand', destructive: 'onError' } satisfies Record<
  string,
  ColorName
>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  /** For a label that needs its context, such as one "Cancel" among many. */
  spokenLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  spokenLabel,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  const [scale] = useState(() => new Animated.Value(1));
  const pressedScale = usePrefersReducedMotion() ? 1 : 0.96;

  function handlePressIn(): void {
    playHaptic('press');
    Animated.timing(scale, { toValue: pressedScale, duration: 100, useNativeDriver: HAS_NATIVE_DRIVER }).start();
  }

  return (
    <Animated.View style={[styles.frame, { transform: [{ scale }] }]}>
      <Touchable
        aria-label={spokenLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        onPressIn={handlePressIn}
        onPressOut={() => Animated.spring(scale, { toValue: 1, useNativeDriver: HAS_NATIVE_DRIVER }).start()}
        style={[styles.base, styles[variant], isCompact && styles.compact, isDisabled && !isBusy && styles.disabled]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
        {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
        <AppText variant={isCompact ? 'label' : 'strong'} color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { maxWidth: '100%' },
  base: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  compact: { minHeight: 44, paddingVertical: 4, borderRadius: RADII.card },
  main: { backgroundColor: palette.action },
  quiet: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  bare: {},
  destructive: { backgroundColor: palette.error },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
