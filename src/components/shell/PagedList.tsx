import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { PagedRead, Read } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';

import { ReadStatus } from './ReadStatus';
import { getContentStyle } from './Screen';

type Props<Item> = {
  read: Read<unknown> & Partial<Pick<PagedRead<unknown>, 'hasNextPage' | 'loadNextPage'>>;
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  emptyState: ReactElement;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
};

type RowProps<Item> = Pick<Props<Item>, 'renderItem' | 'getSectionTitle'> & { item: Item; previous: Item | undefined };

function PagedRow<Item>({ item, previous, renderItem, getSectionTitle }: RowProps<Item>): ReactNode {
  const title = getSectionTitle?.(item);
  const startsSection = title !== undefined && (!previous || getSectionTitle?.(previous) !== title);
  return (
    <Column style={styles.block}>
      {startsSection && <SectionTitle title={title} />}
      {renderItem(item)}
    </Column>
  );
}

// FlatList renders every mounted row again as it scrolls or grows.
const MemoizedRow = memo(PagedRow) as typeof PagedRow;

/** A virtualised list with its loading, empty, error and offline states. It loads more as it scrolls. */
export function PagedList<Item extends { id: string }>({
  read,
  items,
  renderItem,
  getSectionTitle,
  emptyState,
  children,
}: Props<Item>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await read.refetch();
    setIsRefreshing(false);
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    return (
      <MemoizedRow
        item={item}
        previous={items?.[index - 1]}
        renderItem={renderItem}
        getSectionTitle={getSectionTitle}
      />
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderRow}
      windowSize={7}
      maxToRenderPerBatch={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[getContentStyle(), styles.content]}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      onEndReached={read.loadNextPage}
      ListHeaderComponent={<Column style={styles.block}>{children}</Column>}
      ListEmptyComponent={items ? emptyState : <ReadStatus read={read} />}
      ListFooterComponent={
        read.hasNextPage && read.loadNextPage ? (
          <Button variant="bare" label={t('common.showMore')} isDisabled={!isOnline} onPress={read.loadNextPage} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 2, paddingBottom: 24 }, block: { paddingBottom: 8 } });
