import { useState, type ReactNode } from 'react';

import { ReadStatus } from '@/components/shell/ReadStatus';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { SearchField } from '@/components/ui/TextField';
import { joinFacts } from '@/domain/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/i18n/useLocale';
import type { DishOption } from '@contract/models/menus';

export function DishPickerSheet({
  onPick,
  onClose,
}: {
  onPick: (dish: DishOption) => void;
  onClose: () => void;
}): ReactNode {
  const { t, formatMoney, formatAllergens } = useLocale();
  const [query, setQuery] = useState('');
  const read = useApiQuery('searchDishes', { query: useDebouncedValue(query) }, { keepsPreviousData: true });

  function pickDish(dish: DishOption): void {
    onPick(dish);
    onClose();
  }

  return (
    <Overlay kind="sheet" title={t('dish.usedBefore')} onClose={onClose}>
      <SearchField label={t('dish.search')} value={query} onChangeText={setQuery} />
      <ReadStatus read={read} />
      {read.data?.dishes.length === 0 && <Footnote text={t('dish.noneFound')} />}
      {read.data?.dishes.map((dish) => (
        <ListRow
          key={dish.id}
          title={dish.name}
          hint={joinFacts(formatMoney(dish.priceCents), formatAllergens(dish.allergens ?? []))}
          onPress={() => pickDish(dish)}
        />
      ))}
    </Overlay>
  );
}
