import { useState, type ReactNode } from 'react';

import { addDays, type CalendarDate } from '@contract/rules/calendar';

import { DatePicker } from './DatePicker';
import { PeriodHeader } from './PeriodHeader';

const STEP_DAYS = { day: 1, week: 7 };

/** Steps by a day or a week. Its title opens the date picker. */
export function DateHeader({
  title,
  unit,
  date,
  onChange,
}: {
  title: string;
  unit: keyof typeof STEP_DAYS;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PeriodHeader
        title={title}
        unit={unit}
        onStep={(direction) => onChange(addDays(date, direction * STEP_DAYS[unit]))}
        onPressTitle={() => setIsPicking(true)}
      />
      {isPicking && <DatePicker selected={date} onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}
