import { useState, type ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import { renderLetters } from '@/printing/letters';
import { printHtml } from '@/services/printing';
import type { Output, RawInput } from '@contract/endpoints';

type Props = Pick<ButtonProps, 'label' | 'variant' | 'isCompact'> & { input: RawInput<'issueLetters'> };

type Batch = Output<'issueLetters'> & Props['input'] & { isPrinted: boolean };

/** Issues the codes, then offers printing them as often as needed: a paper jam does not void a batch. */
export function PrintLettersButton({ input, ...buttonProps }: Props): ReactNode {
  const { t } = useLocale();
  const [batch, setBatch] = useState<Batch>();
  // Codes cannot be shown again, so an unprinted batch stays whatever is selected next.
  const needsPrinting = batch !== undefined && batch.letters.length > 0 && !batch.isPrinted;
  const isSelected = batch?.kind === input.kind && batch.className === input.className;

  function printBatch(shownBatch: Batch): void {
    setBatch({ ...shownBatch, isPrinted: true });
    void printHtml(renderLetters(shownBatch.kind, shownBatch));
  }

  if (!batch || !(needsPrinting || isSelected))
    return (
      <ConfirmButton
        {...buttonProps}
        icon="print-outline"
        question={{ text: t('letters.voidWarning'), confirmLabel: t('letters.create') }}
        endpoint="issueLetters"
        input={input}
        onSuccess={(result) => setBatch({ ...result, ...input, isPrinted: false })}
      />
    );
  if (batch.letters.length === 0) return <Notice title={t('letters.none')} />;

  const title = t('letters.ready', { count: batch.letters.length });
  return (
    <Notice tone="action" title={joinFacts(title, batch.className)} text={t('letters.readyHint')}>
      <Button isCompact icon="print-outline" label={t('common.print')} onPress={() => printBatch(batch)} />
      <LeaveGuard
        hasChanges={needsPrinting}
        question={{ title, text: t('letters.readyHint'), dismissLabel: t('common.notNow') }}
      />
    </Notice>
  );
}
