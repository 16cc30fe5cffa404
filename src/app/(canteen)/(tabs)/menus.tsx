import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DateHeader } from '@/components/calendar/DateHeader';
import { DayStrip } from '@/components/calendar/DayStrip';
import { SheetButton } from '@/components/forms/SheetButton';
import { CopySheet } from '@/components/menus/CopySheet';
import { DayControls } from '@/components/menus/DayControls';
import { DishList } from '@/components/menus/DishList';
import { DraftsNotice } from '@/components/menus/DraftsNotice';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen, ScreenTitle } from '@/components/shell/Screen';
import { TwoColumns } from '@/components/shell/TwoColumns';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { listSchoolDates } from '@/domain/days';
import { findEditableDay } from '@/domain/menuEditing';
import { useWeekMenus } from '@/hooks/menus';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { getWeekRange, isWeekend, listDates, type CalendarDate } from '@contract/rules/calendar';

export default function MenusScreen(): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<CalendarDate>();
  const date = pickedDate ?? listSchoolDates(today, undefined)[0] ?? today;
  const read = useWeekMenus(date);
  const menus = read.data;
  const day = menus && findEditableDay(menus.days, date);
  const stripDates = listDates(getWeekRange(date)).filter(
    (other) => !isWeekend(other) || other === date || menus?.days.some((menuDay) => menuDay.date === other),
  );

  return (
    <Screen isTab isWide>
      <ScreenTitle title={t('tabs.menus')}>
        <Row wraps style={{ flexShrink: 1 }}>
          <SheetButton
            isCompact
            icon="copy-outline"
            label={t('copy.action')}
            renderSheet={(onClose) => <CopySheet date={date} onCopied={setPickedDate} onClose={onClose} />}
          />
          <Button
            variant="quiet"
            isCompact
            icon="download-outline"
            label={t('imports.action')}
            onPress={() => router.push('/import/menus')}
          />
        </Row>
      </ScreenTitle>
      <TwoColumns>
        <>
          <DateHeader title={formatDate(date, 'monthWithYear')} unit="week" date={date} onChange={setPickedDate} />
          <DayStrip dates={stripDates} selected={date} onSelect={setPickedDate} />
          {menus && <DraftsNotice days={menus.days} range={getWeekRange(date)} />}
          {menus && day && <DayControls key={date} day={day} holidays={menus.holidays} />}
        </>
        {day ? <DishList day={day} /> : <ReadStatus read={read} />}
      </TwoColumns>
    </Screen>
  );
}
