import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
};
type GroupProps<Value> = { label: string; values: readonly Value[]; getLabel: (value: Value) => string };

function Chip({ label, role, isSelected, isLocked, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} disabled={isLocked} onPress={onPress} style={styles.target}>
      <Row gap={4} style={[styles.chip, isSelected && styles.selected]}>
        {isLocked && <Icon name="lock-closed" size={13} color="onBrand" />}
        <AppText variant="label" color={isSelected ? 'onBrand' : 'ink'} fillsRow isCentered>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function SingleChoiceChips<Value extends string | number>({
  label,
  values,
  getLabel,
  selected,
  onSelect,
}: GroupProps<Value> & { selected: Value | undefined; onSelect: (value: Value) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

type MultipleProps<Value> = GroupProps<Value> & {
  selected: readonly Value[];
  locked?: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function MultipleChoiceChips<Value extends string | number>({
  label,
  values,
  getLabel,
  selected,
  locked,
  onChange,
}: MultipleProps<Value>): ReactNode {
  const styles = useStyles();

  function toggleValue(value: Value): void {
    onChange(selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value]);
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          isSelected={selected.includes(value)}
          isLocked={locked?.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4 },
  chip: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.brand, borderColor: palette.brand },
}));
