import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLine, type StatusProps } from '@/components/ui/Status';
import type { Offer } from '@/domain/days';
import { formatPrice } from '@/domain/labels';
import { describeStatus } from '@/domain/statuses';
import { useLocale, type Locale } from '@/i18n/useLocale';
import type { Booking } from '@contract/models/bookings';

import { AllergenTags } from './AllergenTags';

const FEW_SEATS = 5;

type Props = {
  offer: Offer;
  /** The diner's booking of this dish. */ booking?: Booking;
  isSelected: boolean;
  isSelectable: boolean;
  onSelect: () => void;
};

function describeSeats({ seatsLeft, option }: Offer, { t }: Locale): StatusProps {
  if (seatsLeft === 0)
    return { icon: 'close-circle-outline', color: 'muted', label: option.closureReason ?? t('refusals.sold_out') };
  const label = t('day.seatsLeft', { count: seatsLeft });
  return seatsLeft <= FEW_SEATS
    ? { icon: 'hourglass-outline', color: 'amber', label }
    : { icon: 'people-outline', color: 'muted', label };
}

export function OfferCard({ offer, booking, isSelected, isSelectable, onSelect }: Props): ReactNode {
  const locale = useLocale();
  const { option, allergyMatches } = offer;
  const isSoldOut = offer.seatsLeft === 0 && !booking;
  const color = isSoldOut ? 'muted' : 'ink';

  return (
    <RadioCard
      isSelected={isSelected}
      variant={isSoldOut ? 'muted' : 'filled'}
      isDisabled={!isSelectable || isSoldOut}
      onPress={onSelect}
    >
      <Row gap={12} style={styles.top}>
        <IconTile icon={option.allergens?.includes('fish') ? 'fish-outline' : 'restaurant-outline'} isLarge />
        <Column gap={2} fills>
          <Row wraps isSpread gap={0} style={styles.titleRow}>
            <AppText variant="bold" color={color}>
              {option.name}
            </AppText>
            <AppText variant="amount" color={color}>
              {formatPrice(booking?.priceCents ?? offer.priceCents, locale)}
            </AppText>
          </Row>
          {option.description ? (
            <AppText variant="caption" color="muted">
              {option.description}
            </AppText>
          ) : null}
        </Column>
      </Row>
      <AllergenTags allergens={option.allergens} matches={allergyMatches} />
      {allergyMatches.length > 0 && (
        <StatusLine
          icon="warning"
          color="amber"
          label={locale.t('allergy.match', { allergens: locale.formatAllergens(allergyMatches) })}
        />
      )}
      <Row>
        <Column fills>
          <StatusLine {...(booking ? describeStatus(booking.status, locale) : describeSeats(offer, locale))} />
        </Column>
        {isSelectable && !isSoldOut && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'action' : 'outline'}
          />
        )}
      </Row>
    </RadioCard>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, titleRow: { columnGap: 8 } });
