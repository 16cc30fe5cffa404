import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { allowEmpty, createAmountSchema } from '@/domain/validation';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { limitCentsSchema } from '@contract/endpoints/preferences';

const formSchema = z.object({ amount: allowEmpty(createAmountSchema(limitCentsSchema)) });

type Props = {
  dinerId: string;
  field: 'dailyCafeteriaCapCents' | 'lowBalanceCents';
  cents: number | null;
  onClose: () => void;
};

export function LimitSheet({ dinerId, field, cents, onClose }: Props): ReactNode {
  const { t, formatDecimal } = useLocale();
  const form = useValidatedForm(formSchema, { amount: cents === null ? '' : formatDecimal(cents) });
  const save = useApiMutation('changePreferences', onClose);
  return (
    <FormSheet
      title={t(`limits.${field}.title`)}
      submitLabel={t('common.save')}
      form={form}
      write={save}
      onSubmit={({ amount }) => save.submit({ id: dinerId, [field]: amount ?? null })}
      onClose={onClose}
    >
      <AppText color="muted">{t(`limits.${field}.lead`)}</AppText>
      <AmountField form={form} name="amount" label={t('fields.amount')} hint={t('limits.emptyIsOff')} />
    </FormSheet>
  );
}
