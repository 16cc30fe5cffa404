import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

/** Decorative: the text beside it gives the numbers. */
export function ProgressBar({ value, total }: { value: number; total: number }): ReactNode {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.min(100, (100 * value) / total);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { borderRadius: RADII.pill, backgroundColor: palette.tint },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: palette.action },
}));
