import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { ErrorNotice } from '@/components/forms/WriteControls';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { buildDayEdit, type EditableDay } from '@/domain/menuEditing';
import { cacheMenuDay } from '@/hooks/menus';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import type { ClosureScope } from '@contract/endpoints/closures';
import type { Holiday } from '@contract/models/menus';
import { isInRange } from '@contract/rules/calendar';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

function ClosureNotice({ name, reason, scope }: { name: string; reason: string; scope: ClosureScope }): ReactNode {
  const { t } = useLocale();
  return (
    <Notice icon="remove-circle-outline" title={t('closure.closedName', { name })} text={reason}>
      <ConfirmButton
        isCompact
        label={t('closure.reopen')}
        question={{ title: name, text: t('closure.reopenText') }}
        endpoint="reopenService"
        input={scope}
      />
    </Notice>
  );
}

export function DayControls({ day, holidays }: { day: EditableDay; holidays: Holiday[] }): ReactNode {
  const { t, formatDate } = useLocale();
  const { date } = day;
  const save = useApiMutation('saveMenuDay', cacheMenuDay);
  const isDisabled = !useIsOnline() || save.isPending;
  const holiday = holidays.find((candidate) => isInRange(date, candidate));
  const serviceHint = day.serviceOpen
    ? t('menus.bookingsClose', { weekday: formatDate(date, 'weekday'), time: DEADLINE_TIME })
    : (day.closureReason ?? t('day.noService'));

  return (
    <>
      {holiday && <Notice icon="sunny-outline" title={t('day.noService')} text={holiday.name} />}
      <Card>
        <ToggleRow
          label={t('menus.published')}
          hint={t(day.published ? 'menus.visible' : 'menus.hidden')}
          isOn={day.published}
          isDisabled={isDisabled}
          onChange={(published) => save.submit(buildDayEdit(day, { published }))}
        />
        <Divider />
        <ToggleRow
          label={t('menus.serviceOpen')}
          hint={serviceHint}
          isOn={day.serviceOpen}
          isDisabled={isDisabled}
          onChange={(serviceOpen) => save.submit(buildDayEdit(day, { serviceOpen }))}
        />
      </Card>
      <ErrorNotice error={save.error} />
      {day.classClosures.map(({ className, reason }) => (
        <ClosureNotice key={className} name={className} reason={reason} scope={{ date, className }} />
      ))}
      {day.options.map(
        ({ id, name, closureReason }) =>
          closureReason !== null && (
            <ClosureNotice key={id} name={name} reason={closureReason} scope={{ date, dishOptionId: id }} />
          ),
      )}
    </>
  );
}
