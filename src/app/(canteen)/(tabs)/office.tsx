import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AttentionNotices } from '@/components/office/AttentionNotices';
import { AccountSection } from '@/components/profile/AccountSection';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { Screen } from '@/components/shell/Screen';
import { TwoColumns } from '@/components/shell/TwoColumns';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';

export default function OfficeScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  return (
    <Screen isTab isWide title={t('tabs.office')}>
      <AttentionNotices />
      <TwoColumns>
        <>
          <SectionTitle title={t('office.canteen')} />
          <ListRow
            icon="list-outline"
            title={t('kitchen.title')}
            hint={t('kitchen.hint')}
            onPress={() => router.push(`/kitchen/${today}`)}
          />
          <ListRow
            icon="sunny-outline"
            title={t('holidays.title')}
            hint={t('holidays.hint')}
            onPress={() => router.push('/holidays')}
          />
          <ListRow
            icon="restaurant-outline"
            title={t('imports.menus.title')}
            hint={t('imports.hint')}
            onPress={() => router.push('/import/menus')}
          />
          <SectionTitle title={t('office.pupils')} />
          <ListRow
            icon="school-outline"
            title={t('imports.roster.title')}
            hint={t('imports.hint')}
            onPress={() => router.push('/import/roster')}
          />
          <ListRow
            icon="print-outline"
            title={t('letters.title')}
            hint={t('letters.hint')}
            onPress={() => router.push('/letters')}
          />
          <SectionTitle title={t('office.money')} />
          <ListRow
            icon="bar-chart-outline"
            title={t('report.title')}
            hint={t('report.hint')}
            onPress={() => router.push('/report')}
          />
          <ListRow
            icon="time-outline"
            title={t('activity.title')}
            hint={t('activity.hint')}
            onPress={() => router.push('/activity')}
          />
        </>
        <>
          <SectionTitle title={t('tabs.profile')} />
          <IdentityCard />
          <AccountSection>
            <ListRow
              icon="people-outline"
              title={t('team.title')}
              hint={t('team.hint')}
              onPress={() => router.push('/team')}
            />
          </AccountSection>
        </>
      </TwoColumns>
    </Screen>
  );
}
