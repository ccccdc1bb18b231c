import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ContentRefreshControl } from './ContentRefreshControl';
import { useHasPainted } from './Deferred';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { useContentPadding } from './ScreenFrame';
import { SCROLL_PROPS } from './ScrollArea';
import { useChangeEffect } from './use-change-effect';

interface ItemListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Cells are recycled, so state inside an item needs a `key`. */
  renderItem: (item: Item) => ReactElement;
  /** Separates the recycling pools of items that look different. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactElement;
  isRefreshable?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

const DRAW_DISTANCE = 150;
/** A screen starts to slide in only after its first render, so the other items follow meanwhile. */
const FIRST_ITEM_COUNT = 3;
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: FIRST_ITEM_COUNT };
const MAINTAIN_NO_POSITION = { disabled: true };

/** The one virtualized list. */
export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  header,
  empty,
  isRefreshable = true,
  scrollResetKey,
}: ItemListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasPainted = useHasPainted();
  useChangeEffect(scrollResetKey, () => listRef.current?.scrollToTop({ animated: false }));

  return (
    <FlashList
      {...SCROLL_PROPS}
      ref={listRef}
      data={hasPainted ? items : items.slice(0, FIRST_ITEM_COUNT)}
      drawDistance={hasPainted ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_RENDER_OPTIONS}
      CellRendererComponent={ListCell}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : undefined}
      ListEmptyComponent={empty}
      contentContainerStyle={useContentPadding()}
      refreshControl={isRefreshable ? <ContentRefreshControl /> : undefined}
      // Search results are reordered, and the best one must stay at the top.
      maintainVisibleContentPosition={MAINTAIN_NO_POSITION}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
