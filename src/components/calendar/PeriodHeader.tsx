import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { capitalizeFirstLetter } from '@contract/formatting';

type Props = {
  title: string;
  unit: 'day' | 'week' | 'month' | 'year';
  onStep: (direction: 1 | -1) => void;
  onPressTitle?: () => void;
};

/** A period's name between arrows to the previous and next one. */
export function PeriodHeader({ title, unit, onStep, onPressTitle }: Props): ReactNode {
  const { t } = useLocale();
  const text = capitalizeFirstLetter(title);
  return (
    <Row>
      <IconButton icon="chevron-back" label={t(`calendar.previous.${unit}`)} onPress={() => onStep(-1)} />
      {onPressTitle ? (
        <Touchable onPress={onPressTitle} style={styles.title}>
          <AppText variant="heading" isCentered style={styles.text}>
            {text}
          </AppText>
          <Icon name="chevron-down" size={16} color="ink" />
        </Touchable>
      ) : (
        <AppText variant="heading" aria-live="polite" isCentered fillsRow>
          {text}
        </AppText>
      )}
      <IconButton icon="chevron-forward" label={t(`calendar.next.${unit}`)} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
