import { useState, type ReactNode } from 'react';

import { DateRangeFields } from '@/components/calendar/DateField';
import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { SubmitButton } from '@/components/forms/WriteControls';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { formatDateRange } from '@/domain/labels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import type { Diner } from '@contract/models/diners';
import { addMonths, getMonth, type CalendarDate } from '@contract/rules/calendar';

/** Luxembourg's school year ends on 15 July. */
function getSchoolYearEnd(today: CalendarDate): CalendarDate {
  const endThisYear = `${today.slice(0, 4)}-07-15`;
  return today <= endThisYear ? endThisYear : `${addMonths(getMonth(endThisYear), 12)}-15`;
}

function FreeMealsSheet({ dinerId, onClose }: { dinerId: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const [range, setRange] = useState({ from: today, to: getSchoolYearEnd(today) });
  const grant = useApiMutation('grantFreeMeals', onClose);
  return (
    <Overlay
      kind="sheet"
      title={t('freeMeals.grant')}
      onClose={onClose}
      footer={
        <SubmitButton write={grant} label={t('common.save')} onPress={() => grant.submit({ id: dinerId, ...range })} />
      }
    >
      <DateRangeFields range={range} onChange={setRange} />
      <Footnote text={t('freeMeals.hint')} />
    </Overlay>
  );
}

export function FreeMealsSection({ diner }: { diner: Diner }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {diner.freeMealPeriods.map((period) => (
        <ListRow
          key={period.id}
          icon="gift-outline"
          title={t('freeMeals.title')}
          hint={formatDateRange(period, locale)}
          trailing={
            <ConfirmButton
              isCompact
              label={t('common.remove')}
              spokenLabel={`${t('common.remove')} ${t('freeMeals.title')}`}
              question={{ title: t('freeMeals.title'), text: t('freeMeals.hint'), isDestructive: true }}
              endpoint="revokeFreeMeals"
              input={{ id: diner.id, periodId: period.id }}
            />
          }
        />
      ))}
      <SheetButton
        icon="gift-outline"
        label={t('freeMeals.grant')}
        renderSheet={(onClose) => <FreeMealsSheet dinerId={diner.id} onClose={onClose} />}
      />
    </>
  );
}
