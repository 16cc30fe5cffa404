import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { addDays, addMonths, getMonth, getWeekRange, listDates, type CalendarDate } from '@contract/rules/calendar';

import { DayCell } from './DayCell';
import { PeriodHeader } from './PeriodHeader';

/** Always six, so that the arrows stay in place from month to month. */
const WEEK_COUNT = 6;

export function DatePicker({
  selected,
  onSelect,
  onClose,
}: {
  selected: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selected));
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listDates(getWeekRange(addDays(`${month}-01`, 7 * index))),
  );

  function pickDate(date: CalendarDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Overlay
      kind="dialog"
      title={t('calendar.chooseDate')}
      onClose={onClose}
      footer={<Button variant="quiet" label={t('common.today')} onPress={() => pickDate(today)} />}
    >
      <PeriodHeader
        title={formatDate(month, 'monthWithYear')}
        unit="month"
        onStep={(direction) => setMonth(addMonths(month, direction))}
      />
      <Row aria-hidden gap={0}>
        {listDates(getWeekRange(today)).map((date) => (
          <Column key={date} fills>
            <AppText variant="label" color="muted" isCentered maxFontSizeMultiplier={1.1}>
              {formatDate(date, 'shortWeekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={t('calendar.days')} gap={0}>
        {weeks.map((dates) => (
          <Row key={dates[0]} gap={0}>
            {dates.map((date) => (
              <DayCell
                key={date}
                date={date}
                isSelected={date === selected}
                isMuted={getMonth(date) !== month}
                onSelect={pickDate}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Overlay>
  );
}
