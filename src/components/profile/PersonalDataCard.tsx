import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { DownloadButton } from '@/components/forms/DownloadButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';
import type { Profile } from '@contract/models/people';

export function PersonalDataCard({ person }: { person: Profile }): ReactNode {
  const { t, formatDateTime } = useLocale();
  const { id } = person;
  const requestedAt = useApiQuery('getClosureRequest', { id }).data?.requestedAt;
  const name = formatFullName(person);
  return (
    <Card role="group" aria-label={name}>
      <AppText variant="bold">{name}</AppText>
      {requestedAt ? <Notice title={t('privacy.closureRequested', { date: formatDateTime(requestedAt) })} /> : null}
      <DownloadButton label={t('privacy.export')} endpoint="exportPersonalData" input={{ id }} />
      <ConfirmButton
        variant="bare"
        label={t(requestedAt ? 'privacy.withdraw' : 'privacy.requestClosure')}
        question={{
          text: t(requestedAt ? 'privacy.withdrawText' : 'privacy.requestClosureText', { name }),
          isDestructive: !requestedAt,
        }}
        endpoint="setClosureRequest"
        input={{ id, requested: !requestedAt }}
      />
    </Card>
  );
}
