import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { RadioCard } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

type RowProps = {
  label: string;
  hint?: string;
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
};

export function ChoiceRow({ label, hint, value, isSelected, isDisabled, onPress, children }: RowProps): ReactNode {
  return (
    <RadioCard
      isSelected={isSelected}
      variant={isDisabled ? 'muted' : 'filled'}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'brand' : 'outline'}
      />
      <Column gap={2} fills>
        <Row>
          <AppText variant="strong" color={isDisabled ? 'muted' : 'ink'} fillsRow>
            {label}
          </AppText>
          {value ? (
            <AppText variant="label" color="muted" style={styles.value}>
              {value}
            </AppText>
          ) : null}
        </Row>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
        {children}
      </Column>
    </RadioCard>
  );
}

type ListProps<Value> = {
  label: string;
  values: readonly Value[];
  selected: Value | undefined;
  getLabel: (value: Value) => string;
  getHint?: (value: Value) => string;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
};

export function ChoiceList<Value extends string>({
  label,
  values,
  selected,
  getLabel,
  getHint,
  onSelect,
  isDisabled,
}: ListProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap={6}>
      {values.map((value) => (
        <ChoiceRow
          key={value}
          label={getLabel(value)}
          hint={getHint?.(value)}
          isSelected={value === selected}
          isDisabled={isDisabled}
          onPress={() => onSelect(value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11, borderRadius: 16 },
  value: { flexShrink: 0 },
});
