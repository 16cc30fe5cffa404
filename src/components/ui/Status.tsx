import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook, usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';

/** A status always has a word and an icon beside its colour. */
export type StatusProps = { label: string; icon: Glyph; color: 'action' | 'amber' | 'muted' };

const PILL_FILL_ALPHA = '1F';

export function StatusPill({ label, icon, color }: StatusProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: palette[color] + PILL_FILL_ALPHA }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color} fillsRow>
        {label}
      </AppText>
    </Row>
  );
}

export function StatusLine({ label, icon, color }: StatusProps): ReactNode {
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant={color === 'muted' ? 'caption' : 'label'} color={color} fillsRow>
        {label}
      </AppText>
    </Row>
  );
}

/** Draws nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="tiny" color="onBrand" isCentered maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  pill: { maxWidth: '100%', paddingVertical: 4, paddingHorizontal: 10, borderRadius: RADII.control },
  badge: {
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.brand,
  },
}));
