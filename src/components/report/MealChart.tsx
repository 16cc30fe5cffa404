import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { groupIntoBars, sumMealCounts } from '@/domain/mealChart';
import { useLocale } from '@/i18n/useLocale';
import type { ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { MealCounts } from '@contract/endpoints/reports';

const WIDTH = 320;
const HEIGHT = 140;
const BAR_GAP = 3;
const MAX_BAR_WIDTH = 32;

/** Drawn in this order, each from the baseline, so that together they read as one stacked bar. */
const SERIES = [
  { status: 'booked', color: 'tint', getTop: (bar) => bar.bookedCount },
  { status: 'missed', color: 'amberFill', getTop: (bar) => bar.servedCount + bar.missedCount },
  { status: 'served', color: 'action', getTop: (bar) => bar.servedCount },
] as const satisfies { status: string; color: ColorName; getTop: (bar: MealCounts) => number }[];

export function MealChart({ days }: { days: MealCounts[] }): ReactNode {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  const { bars, daysPerBar } = groupIntoBars(days);
  const totals = sumMealCounts(days);
  const maxCount = Math.max(...bars.map((bar) => bar.bookedCount));
  const slotWidth = WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth - BAR_GAP);
  const scaleText = t('report.chartScale', { count: daysPerBar, max: maxCount });

  return (
    <Card>
      <Row wraps gap={12}>
        {SERIES.map(({ status, color }) => (
          <Row key={status} gap={4}>
            <Icon name="square" size={14} color={color} />
            <AppText variant="label">{`${t(`status.${status}`)} ${totals[`${status}Count`]}`}</AppText>
          </Row>
        ))}
      </Row>
      <View accessible role="img" aria-label={t('report.chartSummary', totals)}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          {bars.map((bar, index) => (
            <G key={bar.date}>
              {SERIES.map(({ status, color, getTop }) => {
                const height = (HEIGHT * getTop(bar)) / maxCount;
                return (
                  <Rect
                    key={status}
                    x={(index + 0.5) * slotWidth - barWidth / 2}
                    y={HEIGHT - height}
                    width={barWidth}
                    height={height}
                    rx={3}
                    fill={palette[color]}
                  />
                );
              })}
            </G>
          ))}
        </Svg>
      </View>
      <Row isSpread wraps>
        <AppText variant="tiny" color="muted">
          {formatDate(totals.date, 'numeric')}
        </AppText>
        <AppText variant="tiny" color="muted">
          {formatDate(days.at(-1)?.date ?? totals.date, 'numeric')}
        </AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {scaleText}
      </AppText>
    </Card>
  );
}
