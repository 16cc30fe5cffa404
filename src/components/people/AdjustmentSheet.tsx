import { useState, type ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { Footnote } from '@/components/ui/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';

import { MovementFields, useMovementForm } from './MovementFields';

// A phone's number pad has no minus, so the choice carries the sign.
const CHOICES = {
  cash: { kind: 'cash', sign: 1 },
  payout: { kind: 'payout', sign: -1 },
  chargeback: { kind: 'chargeback', sign: -1 },
  credit: { kind: 'correction', sign: 1 },
  debit: { kind: 'correction', sign: -1 },
} as const;

type Choice = keyof typeof CHOICES;

export function AdjustmentSheet({
  dinerId,
  balanceCents,
  onClose,
}: {
  dinerId: string;
  balanceCents: number;
  onClose: () => void;
}): ReactNode {
  const { t, formatDecimal } = useLocale();
  const [choice, setChoice] = useState<Choice>('cash');
  const form = useMovementForm();
  const adjust = useApiMutation('adjustBalance', onClose);
  const { kind, sign } = CHOICES[choice];

  function selectChoice(value: Choice): void {
    setChoice(value);
    if (value === 'payout' && form.getValues('amountCents') === '')
      form.setValue('amountCents', formatDecimal(balanceCents));
  }

  return (
    <FormSheet
      title={t('adjustment.title')}
      submitLabel={t('common.save')}
      form={form}
      write={adjust}
      onSubmit={({ amountCents, reason }) =>
        adjust.submit({ id: dinerId, kind, amountCents: sign * amountCents, reason })
      }
      onClose={onClose}
    >
      <SingleChoiceChips
        label={t('adjustment.title')}
        values={Object.keys(CHOICES) as Choice[]}
        getLabel={(value) => `${t(`movements.${CHOICES[value].kind}`)} (${CHOICES[value].sign > 0 ? '+' : '−'})`}
        selected={choice}
        onSelect={selectChoice}
      />
      {kind === 'chargeback' && <Footnote text={t('adjustment.chargebackHint')} />}
      <MovementFields form={form} />
    </FormSheet>
  );
}
