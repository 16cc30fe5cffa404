import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { AddChildButton } from '@/components/profile/AddChildButton';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { InitialTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { joinFacts } from '@/domain/labels';
import { useChildren, useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';

export default function ChildrenScreen(): ReactNode {
  const { t } = useLocale();
  const overview = useOverview();
  const children = useChildren();
  return (
    <Screen title={t('children.title')} footer={<AddChildButton />}>
      <ReadStatus read={overview} />
      {overview.data && children.length === 0 && (
        <EmptyState icon="people-outline" title={t('children.empty')} text={t('children.emptyHint')} />
      )}
      {children.map((child) => (
        <ListRow
          key={child.id}
          leading={<InitialTile name={child.firstName} />}
          title={formatFullName(child)}
          hint={joinFacts(child.className, child.studentNumber)}
          trailing={
            <ConfirmButton
              isCompact
              label={t('common.remove')}
              spokenLabel={`${t('common.remove')} ${child.firstName}`}
              question={{
                title: t('children.unlink'),
                confirmLabel: t('children.unlink'),
                text: t('children.unlinkText', { name: child.firstName }),
                isDestructive: true,
              }}
              endpoint="unlinkChild"
              input={{ childId: child.id }}
            />
          }
        />
      ))}
    </Screen>
  );
}
