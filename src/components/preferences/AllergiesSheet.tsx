import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { AllergenChips } from '@/components/dishes/AllergenChips';
import { FormSheet } from '@/components/forms/FormSheet';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useIsSelf } from '@/hooks/overview';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { allergenListSchema } from '@contract/fields';
import type { Diner } from '@contract/models/diners';
import { listGuardianAllergens, listRecordedAllergens } from '@contract/rules/allergies';

const formSchema = z.object({ allergens: allergenListSchema });

export function AllergiesSheet({ diner, onClose }: { diner: Diner; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const recorded = listRecordedAllergens(diner.allergies);
  const locked = useIsSelf(diner.id) ? listGuardianAllergens(diner.allergies) : [];
  const form = useValidatedForm(formSchema, { allergens: recorded });
  const { value: selected, onChange } = useController({ control: form.control, name: 'allergens' }).field;
  const [hasConsented, setHasConsented] = useState(false);
  const save = useApiMutation('changePreferences', onClose);
  const needsConsent = selected.some((allergen) => !recorded.includes(allergen));

  return (
    <FormSheet
      title={t('allergy.titleFor', { name: diner.firstName })}
      submitLabel={t('common.save')}
      isDisabled={needsConsent && !hasConsented}
      form={form}
      write={save}
      onSubmit={(values) => save.submit({ id: diner.id, ...values })}
      onClose={onClose}
    >
      <AllergenChips selected={selected} locked={locked} onChange={onChange} />
      {needsConsent && (
        <Card>
          <ToggleRow
            label={t('allergy.consent')}
            hint={t('allergy.consentHint')}
            isOn={hasConsented}
            onChange={setHasConsented}
          />
        </Card>
      )}
      {locked.length > 0 && <Footnote text={t('allergy.lockedHint')} />}
      <Footnote text={t('allergy.limits')} />
    </FormSheet>
  );
}
