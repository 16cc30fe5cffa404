import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/i18n/useLocale';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { CalendarDate } from '@contract/rules/calendar';

const INK_COLORS = { booked: 'onBrand', open: 'ink', closed: 'muted' } as const;

export function DateTile({ date, tone }: { date: CalendarDate; tone: keyof typeof INK_COLORS }): ReactNode {
  const { formatDate } = useLocale();
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <AppText variant="tiny" color={INK_COLORS[tone]}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="heading" color={INK_COLORS[tone]}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  booked: { backgroundColor: palette.brand },
  open: { backgroundColor: palette.tint },
  closed: { backgroundColor: palette.inset },
}));
