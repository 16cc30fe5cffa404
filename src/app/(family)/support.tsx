import type { ReactNode } from 'react';

import { ReadStatus } from '@/components/shell/ReadStatus';
import { ScreenFrame, ScreenTitle, ScrollingContent } from '@/components/shell/Screen';
import { SupportThread } from '@/components/support/SupportThread';
import { useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';

export default function SupportScreen(): ReactNode {
  const { t } = useLocale();
  const overview = useOverview();
  return (
    <ScreenFrame header={<ScreenTitle title={t('support.title')} />}>
      {overview.data ? (
        <SupportThread threadOwnerId={overview.data.profile.id} side="owner" />
      ) : (
        <ScrollingContent>
          <ReadStatus read={overview} />
        </ScrollingContent>
      )}
    </ScreenFrame>
  );
}
