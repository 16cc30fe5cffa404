import { useState, type ReactNode } from 'react';

import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { WithDiner } from '@/components/diner/WithDiner';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { SubmitButton } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { MultipleChoiceChips } from '@/components/ui/Chips';
import { Footnote, Notice } from '@/components/ui/Notice';
import { formatDayTitle, formatWeekday } from '@/domain/labels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { cacheRead, useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import type { Diner } from '@contract/models/diners';

const WEEKDAYS = [1, 2, 3, 4, 5];

function StandingOrder({ diner }: { diner: Diner }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const read = useApiQuery('getPreferences', { id: diner.id });
  const preferences = read.data?.preferences;
  const [editedWeekdays, setEditedWeekdays] = useState<number[]>();
  const weekdays = editedWeekdays ?? preferences?.standingWeekdays ?? [];
  const isPaused = preferences?.standingOrderPaused ?? false;
  const save = useApiMutation('changePreferences', (result) => {
    cacheRead('getPreferences', { id: diner.id }, () => result);
    setEditedWeekdays(undefined);
    showSnackbar(t(result.preferences.standingWeekdays.length > 0 ? 'standing.saved' : 'standing.ended'));
  });

  return (
    <Screen
      title={t('standing.title')}
      header={<BalanceHeader diner={diner} />}
      footer={
        <SubmitButton
          write={save}
          label={t(isPaused && weekdays.length > 0 ? 'standing.resume' : 'common.save')}
          isDisabled={!editedWeekdays && !isPaused}
          onPress={() => save.submit({ id: diner.id, standingWeekdays: weekdays })}
        />
      }
    >
      <AppText color="muted">{t('standing.lead', { name: diner.firstName })}</AppText>
      <ReadStatus read={read} />
      {preferences && (
        <MultipleChoiceChips
          label={t('calendar.days')}
          values={WEEKDAYS}
          getLabel={(weekday) => formatWeekday(weekday, 'weekday', locale)}
          selected={weekdays}
          onChange={setEditedWeekdays}
        />
      )}
      {isPaused && <Notice icon="pause-circle-outline" title={t('standing.paused')} text={t('standing.pausedHint')} />}
      {preferences?.standingFailures.map(({ date, code }) => (
        <Notice key={date} title={formatDayTitle(date, locale)} text={t(`standing.failures.${code}`)} />
      ))}
      <Footnote text={t('standing.rules')} />
      <LeaveGuard hasChanges={editedWeekdays !== undefined} />
    </Screen>
  );
}

export default function StandingOrderScreen(): ReactNode {
  return <WithDiner>{(diner) => <StandingOrder key={diner.id} diner={diner} />}</WithDiner>;
}
