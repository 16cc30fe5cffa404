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

type Props = { diner: Diner; editedWeekdays: number[] | undefined; onEdit: (weekdays: number[] | undefined) => void };

function StandingOrder({ diner, editedWeekdays, onEdit }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const read = useApiQuery('getPreferences', { id: diner.id });
  const preferences = read.data?.preferences;
  const weekdays = editedWeekdays ?? preferences?.standingWeekdays ?? [];
  const isPaused = preferences?.standingOrderPaused ?? false;
  const save = useApiMutation('changePreferences', (result) => {
    cacheRead('getPreferences', { id: diner.id }, () => result);
    onEdit(undefined);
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
          onChange={onEdit}
        />
      )}
      {isPaused && <Notice icon="pause-circle-outline" title={t('standing.paused')} text={t('standing.pausedHint')} />}
      {preferences?.standingFailures.map(({ date, code }) => (
        <Notice key={date} title={formatDayTitle(date, locale)} text={t(`standing.failures.${code}`)} />
      ))}
      <Footnote text={t('standing.rules')} />
    </Screen>
  );
}

export default function StandingOrderScreen(): ReactNode {
  // Kept per diner, so that switching child loses no edit.
  const [edits, setEdits] = useState<Record<string, number[] | undefined>>({});
  return (
    <>
      <WithDiner>
        {(diner) => (
          <StandingOrder
            key={diner.id}
            diner={diner}
            editedWeekdays={edits[diner.id]}
            onEdit={(weekdays) => setEdits((current) => ({ ...current, [diner.id]: weekdays }))}
          />
        )}
      </WithDiner>
      <LeaveGuard hasChanges={Object.values(edits).some((weekdays) => weekdays !== undefined)} />
    </>
  );
}
