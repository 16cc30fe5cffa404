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
import { listGuardianAllergens, listRecordedAllergens, sortAllergens } from '@contract/rules/allergies';
import type { Allergen } from '@contract/vocabulary';

const formSchema = z.object({ added: allergenListSchema, removed: allergenListSchema });

export function AllergiesSheet({ diner, onClose }: { diner: Diner; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const recorded = listRecordedAllergens(diner.allergies);
  const locked = useIsSelf(diner.id) ? listGuardianAllergens(diner.allergies) : [];
  // The form holds only the user's own changes, so that another guardian's entry made meanwhile is kept.
  const form = useValidatedForm(formSchema, { added: [], removed: [] });
  const { value: added, onChange: setAdded } = useController({ control: form.control, name: 'added' }).field;
  const { value: removed, onChange: setRemoved } = useController({ control: form.control, name: 'removed' }).field;
  const selected = sortAllergens([...recorded, ...added]).filter((allergen) => !removed.includes(allergen));
  const [hasConsented, setHasConsented] = useState(false);
  const save = useApiMutation('changePreferences', onClose);
  const needsConsent = added.length > 0;

  function changeSelection(allergens: Allergen[]): void {
    setAdded(allergens.filter((allergen) => !recorded.includes(allergen)));
    setRemoved(recorded.filter((allergen) => !allergens.includes(allergen)));
  }

  return (
    <FormSheet
      title={t('allergy.titleFor', { name: diner.firstName })}
      submitLabel={t('common.save')}
      isDisabled={needsConsent && !hasConsented}
      form={form}
      write={save}
      onSubmit={() => save.submit({ id: diner.id, allergens: selected, expectedAllergens: recorded })}
      onClose={onClose}
    >
      <AllergenChips selected={selected} locked={locked} onChange={changeSelection} />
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
