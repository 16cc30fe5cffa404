import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { Touchable } from './Touchable';

type Props = Pick<ViewProps, 'style' | 'role' | 'aria-checked' | 'aria-label'> & {
  variant?: 'filled' | 'dashed' | 'muted' | 'selected';
  onPress?: () => void;
  isDisabled?: boolean;
  children: ReactNode;
};

export function Card({ variant = 'filled', onPress, isDisabled, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** One option of a radio group. `variant` applies while it is not selected. */
export function RadioCard({ isSelected, variant, ...props }: Props & { isSelected: boolean }): ReactNode {
  return <Card role="radio" aria-checked={isSelected} variant={isSelected ? 'selected' : variant} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: 8, padding: 14, borderRadius: RADII.card, borderWidth: 1, borderColor: palette.hairline },
  filled: { backgroundColor: palette.card },
  dashed: { borderStyle: 'dashed', borderColor: palette.outline },
  muted: {},
  selected: { backgroundColor: palette.card, borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  divider: { height: 1, backgroundColor: palette.hairline },
}));
