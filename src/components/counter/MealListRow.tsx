import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Status';
import { formatNameAndClass } from '@/domain/labels';
import { describeStatus } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import type { CounterMeal } from '@contract/endpoints/counter';

export function MealListRow({
  meal: { diner, booking, allergyMatches },
  onPress,
}: {
  meal: CounterMeal;
  onPress?: () => void;
}): ReactNode {
  const locale = useLocale();
  const pill =
    allergyMatches.length > 0 ? (
      <StatusPill icon="warning" color="amber" label={locale.formatAllergens(allergyMatches)} />
    ) : (
      <StatusPill {...describeStatus(booking.status, locale)} />
    );
  return (
    <ListRow
      title={formatNameAndClass(diner) || locale.t('people.erased')}
      hint={booking.dishName}
      trailing={pill}
      onPress={onPress}
    />
  );
}
