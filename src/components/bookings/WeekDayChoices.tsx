import type { ReactNode } from 'react';

import { AllergenTags } from '@/components/dishes/AllergenTags';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusLine } from '@/components/ui/Status';
import type { DinerDay, Offer } from '@/domain/days';
import { formatDayTitle, formatPrice } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';

type Props = {
  day: DinerDay;
  chosen: Offer | undefined;
  needsGuardian: (offer: Offer) => boolean;
  onChoose: (dishOptionId: string | null) => void;
};

export function WeekDayChoices({ day, chosen, needsGuardian, onChoose }: Props): ReactNode {
  const locale = useLocale();
  const { t, formatAllergens } = locale;
  const title = formatDayTitle(day.date, locale);
  return (
    <>
      <SectionTitle title={title} />
      <Column role="radiogroup" aria-label={title} gap={6}>
        {day.offers.map((offer) => (
          <ChoiceRow
            key={offer.option.id}
            label={offer.option.name}
            hint={needsGuardian(offer) ? t('allergy.guardianOnly') : undefined}
            value={offer.seatsLeft > 0 ? formatPrice(offer.priceCents, locale) : t('refusals.sold_out')}
            isSelected={offer === chosen}
            isDisabled={offer.seatsLeft === 0 || needsGuardian(offer)}
            onPress={() => onChoose(offer.option.id)}
          >
            <AllergenTags allergens={offer.option.allergens} matches={offer.allergyMatches} />
            {offer.allergyMatches.length > 0 && (
              <StatusLine
                icon="warning"
                color="amber"
                label={t('allergy.match', { allergens: formatAllergens(offer.allergyMatches) })}
              />
            )}
          </ChoiceRow>
        ))}
        <ChoiceRow label={t('week.noLunch')} isSelected={!chosen} onPress={() => onChoose(null)} />
      </Column>
    </>
  );
}
