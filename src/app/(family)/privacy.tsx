import type { ReactNode } from 'react';

import { PersonalDataCard } from '@/components/profile/PersonalDataCard';
import { PrivacyNotice } from '@/components/profile/PrivacyNotice';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useChildren, useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  const overview = useOverview();
  const children = useChildren();
  return (
    <Screen title={t('privacy.title')}>
      <PrivacyNotice />
      <SectionTitle title={t('privacy.yourData')} />
      <ReadStatus read={overview} />
      {overview.data &&
        [overview.data.profile, ...children].map((person) => <PersonalDataCard key={person.id} person={person} />)}
    </Screen>
  );
}
