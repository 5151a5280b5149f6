import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useLayout } from '@/theme';
import { ListCell } from './ListCell';

const MARGIN = spacing.lg;
const GAP = spacing.md;
const SIDEBAR_WIDTHS = { phone: 0, tabletNarrow: sizes.narrowSidebar, tabletWide: sizes.sidebar };

/** The width of a screen that fills the window beside the sidebar, known before any layout. */
export function useScreenWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - SIDEBAR_WIDTHS[useLayout()];
}

interface CardGridProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  /** The narrowest column at the usual text size. Larger text gets fewer columns. */
  minColumnWidth: number;
  renderCard: (item: Item) => ReactNode;
}

/** A full-width screen's list, in as many equal columns as fit. Its header runs edge to edge. */
export function CardGrid<Item extends { id: string }>({
  minColumnWidth,
  renderCard,
  ...list
}: CardGridProps<Item>): ReactNode {
  const grid = useRef<FlashListRef<Item>>(null);
  useScrollToTop(grid);
  const columnWidth = minColumnWidth * Math.max(1, useWindowDimensions().fontScale);
  const columns = Math.max(1, Math.floor(useScreenWidth() / columnWidth));
  // The list gives each column an equal share, so margins and gaps come out of the shares.
  const inset = (cardsBeside: number): number =>
    MARGIN + (cardsBeside * (GAP - 2 * MARGIN)) / columns;

  return (
    <FlashList
      {...list}
      ref={grid}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => {
        const column = index % columns;
        const sides = { paddingLeft: inset(column), paddingRight: inset(columns - 1 - column) };
        return <View style={[styles.cell, sides]}>{renderCard(item)}</View>;
      }}
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, paddingBottom: GAP } });
