import type { ReactNode } from 'react';

import { PrivacyNotice } from '@/components/profile/PrivacyNotice';
import { Screen } from '@/components/shell/Screen';
import { useLocale } from '@/i18n/useLocale';

export default function PrivacyNoticeScreen(): ReactNode {
  return (
    <Screen title={useLocale().t('privacy.title')}>
      <PrivacyNotice />
    </Screen>
  );
}
