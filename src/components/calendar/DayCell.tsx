import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { CalendarDate } from '@contract/rules/calendar';

type Props = {
  date: CalendarDate;
  isSelected: boolean;
  showsWeekday?: boolean;
  isMuted?: boolean;
  onSelect: (date: CalendarDate) => void;
};

export function DayCell({ date, isSelected, showsWeekday, isMuted, onSelect }: Props): ReactNode {
  const { formatDate } = useLocale();
  const styles = useStyles();
  const isToday = useToday() === date;
  const idleColor = isMuted ? 'muted' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      onPress={() => onSelect(date)}
      style={[styles.cell, showsWeekday && styles.framed, isToday && styles.today, isSelected && styles.selected]}
    >
      {showsWeekday && (
        <AppText variant="label" color={isSelected ? 'onBrand' : 'muted'} maxFontSizeMultiplier={1.1}>
          {formatDate(date, 'shortWeekday')}
        </AppText>
      )}
      <AppText
        variant={isMuted ? 'body' : 'bold'}
        color={isSelected ? 'onBrand' : idleColor}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(8))}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { flex: 1, alignItems: 'center', borderRadius: RADII.control, borderWidth: 1, borderColor: 'transparent' },
  framed: { paddingVertical: 7, borderColor: palette.hairline, backgroundColor: palette.card },
  today: { borderColor: palette.brand },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
