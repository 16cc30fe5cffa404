import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { goBack } from '@/components/shell/navigation';
import { useLocale } from '@/i18n/useLocale';

import { ConfirmDialog, type Question } from './ConfirmDialog';

type Props = { hasChanges: boolean; isSaved?: boolean; question?: Partial<Question> };

/** Asks before a screen with unsaved changes is left, by any way back. Leaves it once they are saved. */
export function LeaveGuard({ hasChanges, isSaved = false, question }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        dismissLabel={t('discard.keep')}
        {...question}
        onConfirm={() => discardChanges(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
