import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, type ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the free width of a row and wraps within it. */
  fillsRow?: boolean;
  headingLevel?: 1 | 2;
};

/** All text goes through here, so that each weight gets its font file. */
export function AppText({
  variant = 'body',
  color = 'ink',
  isCentered,
  fillsRow,
  headingLevel,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const isLarge = variant === 'display' || variant === 'title';
  const maxScale = maxFontSizeMultiplier ?? (isLarge ? 1.3 : 2);
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxScale}
      // react-native-web drops the prop above and renders this one as `data-max-scale`.
      {...{ dataSet: { maxScale } }}
      style={[
        styles.base,
        styles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        fillsRow && styles.filling,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
  filling: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
