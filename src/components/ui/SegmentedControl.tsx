import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  values,
  selected,
  getLabel,
  onSelect,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selected && styles.selected]}
        >
          <AppText variant="label" color={value === selected ? 'onBrand' : 'ink'} isCentered>
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segment: { flex: 1, paddingHorizontal: 4, borderRadius: RADII.segment },
  selected: { backgroundColor: palette.brand },
}));
