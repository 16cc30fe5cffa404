import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

import { AddChildButton } from '@/components/profile/AddChildButton';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOverview, useSelectedDiner } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

/** Draws a screen for the selected diner or, without one, the way to adding a child. */
export function WithDiner({ isTab, children }: { isTab?: boolean; children: (diner: Diner) => ReactNode }): ReactNode {
  const { t } = useLocale();
  const overview = useOverview();
  const selectedDiner = useSelectedDiner();
  // Hidden tabs follow a change of child after the visible screen has been drawn.
  const deferredDiner = useDeferredValue(selectedDiner);
  const diner = useIsFocused() ? selectedDiner : deferredDiner;
  if (diner) return children(diner);
  return (
    <Screen
      isTab={isTab}
      title={overview.data ? t('diner.welcome', { name: overview.data.profile.firstName }) : 'Forschett'}
    >
      <ReadStatus read={overview} />
      {overview.data && (
        <EmptyState icon="people-outline" title={t('children.empty')} text={t('children.emptyHint')}>
          <AddChildButton />
        </EmptyState>
      )}
    </Screen>
  );
}
