import { useState, type ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/useLocale';
import { renderLetters } from '@/printing/letters';
import { printHtml } from '@/services/printing';
import type { Output, RawInput } from '@contract/endpoints';

/** Issues the codes, then offers printing them as often as needed: a paper jam does not void a batch. */
export function PrintLettersButton({
  input,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'variant' | 'isCompact'> & { input: RawInput<'issueLetters'> }): ReactNode {
  const { t } = useLocale();
  const [batch, setBatch] = useState<Output<'issueLetters'>>();

  if (!batch)
    return (
      <ConfirmButton
        {...buttonProps}
        icon="print-outline"
        question={{ text: t('letters.voidWarning'), confirmLabel: t('letters.create') }}
        endpoint="issueLetters"
        input={input}
        onSuccess={setBatch}
      />
    );
  if (batch.letters.length === 0) return <Notice title={t('letters.none')} />;
  return (
    <Notice tone="action" title={t('letters.ready', { count: batch.letters.length })} text={t('letters.readyHint')}>
      <Button
        isCompact
        icon="print-outline"
        label={t('common.print')}
        onPress={() => printHtml(renderLetters(input.kind, batch))}
      />
    </Notice>
  );
}
