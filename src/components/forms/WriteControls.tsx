import { useEffect, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/domain/errors';
import type { WriteState } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { announceText } from '@/services/feedback';
import { useIsOnline } from '@/stores/connectivity';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const locale = useLocale();
  const text = error && describeError(error, locale);
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
  return text ? <Notice tone="error" title={text} /> : null;
}

/** A button for anything that needs the server. It is disabled while offline. */
export function OnlineButton({ isDisabled, ...props }: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return <Button isDisabled={isDisabled || !isOnline} {...props} />;
}

/** Sends a write, and shows its progress and its error. */
export function SubmitButton({ write, ...props }: ButtonProps & { write: WriteState }): ReactNode {
  return (
    <>
      <ErrorNotice error={write.error} />
      <OnlineButton isBusy={write.isPending} {...props} />
    </>
  );
}
