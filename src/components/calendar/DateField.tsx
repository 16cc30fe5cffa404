import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useLocale } from '@/i18n/useLocale';
import type { CalendarDate, DateRange } from '@contract/rules/calendar';

import { DatePicker } from './DatePicker';

export function DateField({
  label,
  date,
  onChange,
}: {
  label: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}): ReactNode {
  const { formatDate } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column gap={4} style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <Button
        variant="quiet"
        icon="calendar-outline"
        label={formatDate(date, 'numeric')}
        spokenLabel={`${label} ${formatDate(date, 'numeric')}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <DatePicker selected={date} onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </Column>
  );
}

/** Moving one end past the other takes the other along, so the range is never reversed. */
export function DateRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Row wraps>
      <DateField
        label={t('calendar.from')}
        date={range.from}
        onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label={t('calendar.to')}
        date={range.to}
        onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
