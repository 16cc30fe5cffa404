import type { ReactNode } from 'react';

import { SheetRow } from '@/components/forms/SheetRow';
import { ListRow } from '@/components/ui/ListRow';
import { joinFacts } from '@/domain/labels';
import { useIsSelf } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';
import { listRecordedAllergens } from '@contract/rules/allergies';

import { AllergiesSheet } from './AllergiesSheet';
import { LimitSheet } from './LimitSheet';

/** A diner's allergies and cafeteria limit. Diners see their own limit and cannot change it. */
export function GuardRows({ diner }: { diner: Diner }): ReactNode {
  const { t, formatAllergens, formatMoney } = useLocale();
  const isSelf = useIsSelf(diner.id);
  const capCents = diner.dailyCafeteriaCapCents;
  const capTitle = t('limits.dailyCafeteriaCapCents.title');
  const capText = capCents === null ? t('limits.off') : t('limits.perDay', { amount: formatMoney(capCents) });
  return (
    <>
      <SheetRow
        icon="warning-outline"
        title={t('allergy.title')}
        hint={formatAllergens(listRecordedAllergens(diner.allergies)) || t('allergy.noneRecorded')}
        renderSheet={(onClose) => <AllergiesSheet diner={diner} onClose={onClose} />}
      />
      {!isSelf && (
        <SheetRow
          icon="cafe-outline"
          title={capTitle}
          hint={capText}
          renderSheet={(onClose) => (
            <LimitSheet dinerId={diner.id} field="dailyCafeteriaCapCents" cents={capCents} onClose={onClose} />
          )}
        />
      )}
      {isSelf && capCents !== null && (
        <ListRow icon="cafe-outline" title={capTitle} hint={joinFacts(capText, t('refusals.guardian_only'))} />
      )}
    </>
  );
}
