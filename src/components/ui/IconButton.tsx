import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: Glyph; label: string; onPress: () => void; isMain?: boolean; isDisabled?: boolean };

export function IconButton({ icon, label, onPress, isMain, isDisabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isMain && styles.main, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={isMain ? 'onAction' : 'ink'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  main: { backgroundColor: palette.action, borderColor: palette.action },
  disabled: { opacity: 0.45 },
}));
