import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { Column } from './Layout';
import { TitleAndHint } from './TitleAndHint';
import { Touchable } from './Touchable';

type Props = { label: string; hint?: string; isOn: boolean; isDisabled?: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so it is one target and one stop for a screen reader. */
export function ToggleRow({ label, hint, isOn, isDisabled, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column gap={0} fills>
        <TitleAndHint title={label} hint={hint} />
      </Column>
      <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.action, backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.card },
  disabled: { opacity: 0.45 },
}));
