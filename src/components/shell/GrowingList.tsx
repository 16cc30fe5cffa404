import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';

type Props<Item> = {
  title?: string;
  step?: number;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
};

/** The start of a long list inside a scrolling screen. "Show more" doubles it. */
export function GrowingList<Item>({ title, step = 10, items, renderItem }: Props<Item>): ReactNode {
  const { t } = useLocale();
  const [shownCount, setShownCount] = useState(step);
  if (items.length === 0) return null;
  return (
    <>
      {title ? <SectionTitle title={joinFacts(title, String(items.length))} /> : null}
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button variant="bare" label={t('common.showMore')} onPress={() => setShownCount(2 * shownCount)} />
      )}
    </>
  );
}
