import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { SheetRow } from '@/components/forms/SheetRow';
import { DinerSettings } from '@/components/preferences/DinerSettings';
import { AccountSection } from '@/components/profile/AccountSection';
import { ClaimSheet } from '@/components/profile/ClaimSheet';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { Screen } from '@/components/shell/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { CountBadge } from '@/components/ui/Status';
import { useChildren, useOverview, useSelectedDiner } from '@/hooks/overview';
import { useUnreadCount } from '@/hooks/support';
import { useLocale } from '@/i18n/useLocale';
import { useRole } from '@/stores/session';

export default function ProfileTabScreen(): ReactNode {
  const { t } = useLocale();
  const isPupil = useRole() === 'student';
  const isOnRoster = useOverview().data?.isOnRoster ?? true;
  const diner = useSelectedDiner();
  const childNames = useChildren().map((child) => child.firstName);
  const unreadCount = useUnreadCount();

  return (
    <Screen isTab title={t('tabs.profile')} header={diner && <BalanceHeader diner={diner} />}>
      <IdentityCard />
      {!isPupil && (
        <ListRow
          icon="people-outline"
          title={t('children.title')}
          hint={childNames.join(', ') || t('children.empty')}
          onPress={() => router.push('/children')}
        />
      )}
      {isPupil && !isOnRoster && (
        <SheetRow
          icon="school-outline"
          title={t('profile.claim')}
          hint={t('signUp.claimCodeHint')}
          renderSheet={(onClose) => <ClaimSheet onClose={onClose} />}
        />
      )}
      <ListRow
        icon="chatbubbles-outline"
        title={t('support.title')}
        hint={t('support.hint')}
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => router.push('/support')}
      />
      {diner && <DinerSettings diner={diner} />}
      <AccountSection>
        <ListRow icon="mail-outline" title={t('alerts.title')} onPress={() => router.push('/alerts')} />
        <ListRow icon="shield-checkmark-outline" title={t('privacy.title')} onPress={() => router.push('/privacy')} />
      </AccountSection>
    </Screen>
  );
}
