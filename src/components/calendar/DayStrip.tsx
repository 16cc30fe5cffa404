import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Layout';
import { useLocale } from '@/i18n/useLocale';
import type { CalendarDate } from '@contract/rules/calendar';

import { DayCell } from './DayCell';

export function DayStrip({
  dates,
  selected,
  onSelect,
}: {
  dates: CalendarDate[];
  selected: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Row role="radiogroup" aria-label={t('calendar.days')} gap={4}>
      {dates.map((date) => (
        <DayCell key={date} date={date} showsWeekday isSelected={date === selected} onSelect={onSelect} />
      ))}
    </Row>
  );
}
