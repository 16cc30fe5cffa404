import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { useIsOnline } from '@/stores/connectivity';
import { getSchoolDate } from '@contract/rules/schoolTime';

function OfflineNotice(): ReactNode {
  const { t, formatTime, formatDate } = useLocale();
  const today = useToday();
  const updatedAt = useApiQuery('getOverview', {}, { enabled: false }).data?.serverTime;
  if (!updatedAt) return <Notice icon="cloud-offline-outline" title={t('offline.title')} />;

  const updatedOn = getSchoolDate(updatedAt);
  const time =
    updatedOn === today ? formatTime(updatedAt) : `${formatTime(updatedAt)} (${formatDate(updatedOn, 'short')})`;
  return <Notice icon="cloud-offline-outline" title={t('offline.banner', { time })} />;
}

export function OfflineBanner(): ReactNode {
  return useIsOnline() ? null : <OfflineNotice />;
}
