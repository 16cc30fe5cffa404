import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import type { WriteState } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';

import { SubmitButton } from './WriteControls';

export type Question = {
  title: string;
  text: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
};

type Props = Question & { write?: WriteState; onConfirm: () => void; onClose: () => void };

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  dismissLabel,
  isDestructive,
  write,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useLocale();
  const confirmProps = {
    label: confirmLabel,
    variant: isDestructive ? 'destructive' : 'main',
    onPress: onConfirm,
  } as const;
  const footer = (
    <>
      {write ? <SubmitButton write={write} {...confirmProps} /> : <Button {...confirmProps} />}
      <Button variant="quiet" label={dismissLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Overlay kind="dialog" title={title} onClose={onClose} footer={footer}>
      <AppText>{text}</AppText>
    </Overlay>
  );
}
