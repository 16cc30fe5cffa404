import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AllergenChips } from '@/components/dishes/AllergenChips';
import { AmountField, FormField } from '@/components/forms/FormFields';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { DishFormValues } from '@/domain/menuEditing';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';

export function DishFields<Parsed>({
  form,
  bookedCount,
}: {
  form: ValidatedForm<DishFormValues, Parsed>;
  bookedCount: number;
}): ReactNode {
  const { t } = useLocale();
  const { value: allergens, onChange: setAllergens } = useController({
    control: form.control,
    name: 'allergens',
  }).field;
  return (
    <Column gap={14}>
      <FormField form={form} name="name" nextName="description" label={t('fields.name')} />
      <FormField form={form} name="description" nextName="priceCents" label={t('fields.description')} />
      <AmountField form={form} name="priceCents" nextName="staffPriceCents" label={t('fields.price')} />
      <AmountField form={form} name="staffPriceCents" nextName="capacity" label={t('dish.staffPrice')} />
      <FormField
        form={form}
        name="capacity"
        label={t('dish.capacity')}
        inputMode="numeric"
        hint={bookedCount > 0 ? t('dish.alreadyBooked', { count: bookedCount }) : undefined}
      />
      <Column gap={4}>
        <AppText variant="label" color="muted">
          {t('allergy.allergens')}
        </AppText>
        {/* Removing the last chip means "not declared". "None" takes the explicit switch below. */}
        <AllergenChips
          selected={allergens ?? []}
          onChange={(selected) => setAllergens(selected.length > 0 ? selected : null)}
        />
      </Column>
      {!allergens?.length && (
        <Card>
          <ToggleRow
            label={t('dish.noAllergens')}
            hint={t('dish.noAllergensHint')}
            isOn={Boolean(allergens)}
            onChange={(isOn) => setAllergens(isOn ? [] : null)}
          />
        </Card>
      )}
    </Column>
  );
}
