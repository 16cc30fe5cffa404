import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountField, FormField } from '@/components/forms/FormFields';
import { createAmountSchema } from '@/domain/validation';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';

const { amountCents, reason } = ENDPOINTS.transferBalance.input.shape;
const formSchema = z.object({ amountCents: createAmountSchema(amountCents), reason });

type MovementForm = ValidatedForm<z.input<typeof formSchema>, z.output<typeof formSchema>>;

export function useMovementForm(): MovementForm {
  return useValidatedForm(formSchema, { amountCents: '', reason: '' });
}

export function MovementFields({ form }: { form: MovementForm }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <AmountField form={form} name="amountCents" nextName="reason" label={t('fields.amount')} />
      <FormField form={form} name="reason" label={t('fields.reason')} hint={t('fields.reasonHint')} />
    </>
  );
}
