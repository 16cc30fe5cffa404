import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { cacheRead, useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import { ALERT_KINDS, type AlertKind } from '@contract/vocabulary';

function AlertSwitch({ kind, isOn }: { kind: AlertKind; isOn: boolean }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const change = useApiMutation('setAlert', (alerts) => cacheRead('getAlerts', {}, () => alerts));
  return (
    <Card>
      <ToggleRow
        label={t(`alerts.${kind}.title`)}
        hint={t(`alerts.${kind}.hint`)}
        isOn={isOn}
        isDisabled={!isOnline}
        onChange={(enabled) => change.submit({ kind, enabled })}
      />
      <ErrorNotice error={change.error} />
    </Card>
  );
}

export default function AlertsScreen(): ReactNode {
  const { t } = useLocale();
  const read = useApiQuery('getAlerts', {});
  const alerts = read.data?.alerts;
  return (
    <Screen title={t('alerts.title')}>
      <ReadStatus read={read} />
      {alerts && ALERT_KINDS.map((kind) => <AlertSwitch key={kind} kind={kind} isOn={alerts[kind]} />)}
      <Footnote text={t('alerts.alwaysSent')} />
    </Screen>
  );
}
