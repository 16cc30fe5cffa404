import type { ReactNode } from 'react';

import { AccountSection } from '@/components/profile/AccountSection';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { Screen } from '@/components/shell/Screen';
import { useLocale } from '@/i18n/useLocale';

export default function AccountScreen(): ReactNode {
  return (
    <Screen isTab title={useLocale().t('tabs.account')}>
      <IdentityCard />
      <AccountSection />
    </Screen>
  );
}
