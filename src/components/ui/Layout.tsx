import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  /** Takes an equal share of its parent's free space. */
  fills?: boolean;
};

export function Column({ gap = 8, fills, isCentered, style, ...props }: Props & { isCentered?: boolean }): ReactNode {
  return <View style={[{ gap }, fills && styles.filling, isCentered && styles.centered, style]} {...props} />;
}

export function Row({
  gap = 8,
  fills,
  wraps,
  isSpread,
  style,
  ...props
}: Props & { wraps?: boolean; isSpread?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, { gap }, fills && styles.filling, wraps && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  filling: { flex: 1 },
  centered: { alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
