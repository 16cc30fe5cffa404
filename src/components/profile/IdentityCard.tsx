import type { ReactNode } from 'react';

import { ReadStatus } from '@/components/shell/ReadStatus';
import { InitialTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { joinFacts } from '@/domain/labels';
import { useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';

export function IdentityCard(): ReactNode {
  const { t } = useLocale();
  const overview = useOverview();
  if (!overview.data) return <ReadStatus read={overview} />;
  const { profile, email } = overview.data;
  return (
    <ListRow
      leading={<InitialTile name={profile.firstName} />}
      title={formatFullName(profile)}
      hint={`${joinFacts(t(`roles.${profile.role}`), profile.className, profile.studentNumber)}\n${email}`}
    />
  );
}
