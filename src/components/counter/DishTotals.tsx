import type { ReactNode } from 'react';

import { ReadStatus } from '@/components/shell/ReadStatus';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleAndHint } from '@/components/ui/TitleAndHint';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { MINUTE_MS } from '@contract/rules/calendar';

export function DishTotals(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  // Pushes keep the counts current. The interval carries a screen that stays on into the next day.
  const read = useApiQuery('getCounterTotals', {}, { refetchInterval: MINUTE_MS });
  if (read.data?.date !== today) return <ReadStatus read={{ ...read, data: undefined }} />;

  const { dishes } = read.data;
  if (dishes.length === 0) return <Footnote text={t('counter.noMenu')} />;
  const served = dishes.reduce((sum, dish) => sum + dish.servedCount, 0);
  const booked = dishes.reduce((sum, dish) => sum + dish.bookedCount, 0);
  return (
    <>
      <SectionTitle title={t('counter.todayTotal', { served, booked })} />
      <Card style={{ gap: 14 }}>
        {dishes.map(({ dishOptionId, name, servedCount, bookedCount }) => (
          <Column key={dishOptionId} gap={6}>
            <Row isSpread wraps gap={2}>
              <TitleAndHint
                title={name}
                hint={t('counter.dishTotal', {
                  served: servedCount,
                  booked: bookedCount,
                  left: bookedCount - servedCount,
                })}
              />
            </Row>
            <ProgressBar value={servedCount} total={bookedCount} />
          </Column>
        ))}
      </Card>
    </>
  );
}
