import type { ReactNode } from 'react';

import { MultipleChoiceChips } from '@/components/ui/Chips';
import { useLocale } from '@/i18n/useLocale';
import { sortAllergens } from '@contract/rules/allergies';
import { ALLERGENS, type Allergen } from '@contract/vocabulary';

export function AllergenChips({
  selected,
  locked,
  onChange,
}: {
  selected: Allergen[];
  locked?: Allergen[];
  onChange: (allergens: Allergen[]) => void;
}): ReactNode {
  const { t, formatAllergens } = useLocale();
  return (
    <MultipleChoiceChips
      label={t('allergy.allergens')}
      values={ALLERGENS}
      getLabel={(allergen) => formatAllergens([allergen])}
      selected={selected}
      locked={locked}
      onChange={(allergens) => onChange(sortAllergens(allergens))}
    />
  );
}
