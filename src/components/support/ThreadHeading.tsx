import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenTitle } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';

export function ThreadHeading({ threadOwnerId }: { threadOwnerId: string }): ReactNode {
  const { t } = useLocale();
  const person = useApiQuery('getPersonPage', { id: threadOwnerId }).data?.person;
  return (
    <ScreenTitle title={person ? formatFullName(person) : t('support.title')}>
      <IconButton
        icon="person-outline"
        label={t('people.open')}
        onPress={() => router.push(`/person/${threadOwnerId}`)}
      />
    </ScreenTitle>
  );
}
