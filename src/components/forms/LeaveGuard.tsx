import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { goBack } from '@/components/shell/navigation';

import { DiscardDialog } from './ConfirmDialog';

/** Asks before a screen with unsaved changes is left, by any way back. Leaves it once they are saved. */
export function LeaveGuard({ hasChanges, isSaved = false }: { hasChanges: boolean; isSaved?: boolean }): ReactNode {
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
      <DiscardDialog onDiscard={() => discardChanges(blockedAction)} onClose={() => setBlockedAction(null)} />
    )
  );
}
