import { useEffect, useState, type ReactNode } from 'react';

import { goBack } from '@/components/shell/navigation';
import { useLeaveInterception } from '@/hooks/useLeaveInterception';
import { useLocale } from '@/i18n/useLocale';

import { ConfirmDialog, type Question } from './ConfirmDialog';

type Props = { hasChanges: boolean; isSaved?: boolean; question?: Partial<Question> };

/** Asks before a screen with unsaved changes is left, by any way back. Leaves it once they are saved. */
export function LeaveGuard({ hasChanges, isSaved = false, question }: Props): ReactNode {
  const { t } = useLocale();
  const [attempt, setAttempt] = useState<{ leaveScreen: () => void } | null>(null);
  useLeaveInterception(hasChanges && !isSaved, (leaveScreen) => setAttempt({ leaveScreen }));

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function discardChanges(): void {
    setAttempt(null);
    attempt?.leaveScreen();
  }

  return (
    attempt && (
      <ConfirmDialog
        isDestructive
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        dismissLabel={t('discard.keep')}
        {...question}
        onConfirm={discardChanges}
        onClose={() => setAttempt(null)}
      />
    )
  );
}
