import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { Overlay } from '@/components/ui/Overlay';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { capitalizeFirstLetter } from '@contract/formatting';
import { addMonths, getMonth, type CalendarMonth } from '@contract/rules/calendar';

import { PeriodHeader } from './PeriodHeader';

/** An undefined month means all months. */
export function MonthFilter({
  month,
  onChange,
}: {
  month: CalendarMonth | undefined;
  onChange: (month: CalendarMonth | undefined) => void;
}): ReactNode {
  const { t, formatDate } = useLocale();
  const currentMonth = getMonth(useToday());
  const [pickerYear, setPickerYear] = useState<number | null>(null);

  function pickMonth(pickedMonth: CalendarMonth | undefined): void {
    setPickerYear(null);
    onChange(pickedMonth);
  }

  return (
    <>
      <PeriodHeader
        title={month ? formatDate(month, 'monthWithYear') : t('calendar.allMonths')}
        unit="month"
        onStep={(direction) => onChange(month ? addMonths(month, direction) : currentMonth)}
        onPressTitle={() => setPickerYear(Number.parseInt(month ?? currentMonth, 10))}
      />
      {pickerYear !== null && (
        <Overlay
          kind="dialog"
          title={t('calendar.chooseMonth')}
          onClose={() => setPickerYear(null)}
          footer={<Button variant="quiet" label={t('calendar.allMonths')} onPress={() => pickMonth(undefined)} />}
        >
          <PeriodHeader
            title={String(pickerYear)}
            unit="year"
            onStep={(direction) => setPickerYear(pickerYear + direction)}
          />
          <SingleChoiceChips
            label={t('calendar.chooseMonth')}
            values={Array.from({ length: 12 }, (_, index) => addMonths(`${pickerYear}-01`, index))}
            getLabel={(value) => capitalizeFirstLetter(formatDate(value, 'month'))}
            selected={month}
            onSelect={pickMonth}
          />
        </Overlay>
      )}
    </>
  );
}
