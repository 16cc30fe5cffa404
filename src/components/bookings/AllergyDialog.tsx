import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/forms/ConfirmDialog';
import type { Offer } from '@/domain/days';
import { useLocale } from '@/i18n/useLocale';

type Props = { dinerName: string; offers: Offer[]; onConfirm: () => void; onClose: () => void };

/** The explicit confirmation that booking a dish with an allergy match needs. */
export function AllergyDialog({ dinerName, offers, onConfirm, onClose }: Props): ReactNode {
  const { t, formatAllergens } = useLocale();
  const lines = offers.map(({ option, allergyMatches }) =>
    t('allergy.dishMatches', { dish: option.name, name: dinerName, allergens: formatAllergens(allergyMatches) }),
  );

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmDialog
      title={t('allergy.confirmTitle')}
      text={lines.join('\n\n')}
      confirmLabel={t('allergy.bookAnyway')}
      dismissLabel={t('allergy.chooseAnother')}
      onConfirm={confirmAndClose}
      onClose={onClose}
    />
  );
}
