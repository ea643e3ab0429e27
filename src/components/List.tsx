import type {ReactElement, ReactNode} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {GAP, PAGE_MARGIN} from './theme';

interface Props<Item> {
  items: readonly Item[];
  /** Without it, items are told apart by their place. */
  keyOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Follows the last item. */
  ending?: ReactElement | null;
  whenEmpty?: ReactElement | null;
  style?: StyleProp<ViewStyle>;
}

/** In screens. Each batch of new rows draws all the mounted ones again. */
const WINDOW_SIZE = 5;

/** The virtualised list of a page, step or dialog that does not scroll itself. */
const List = <Item,>({
  items,
  keyOf,
  renderItem,
  header,
  ending,
  whenEmpty,
  style,
}: Props<Item>): ReactElement => (
  <FlatList
    data={items}
    keyExtractor={(item, index) => keyOf?.(item) ?? String(index)}
    renderItem={({item}) => <View style={styles.cell}>{renderItem(item)}</View>}
    ListHeaderComponent={
      header ? <View style={[styles.cell, styles.header]}>{header}</View> : null
    }
    ListFooterComponent={ending}
    ListEmptyComponent={whenEmpty}
    windowSize={WINDOW_SIZE}
    keyboardShouldPersistTaps="handled"
    style={[styles.list, style]}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  // Reaches the page's edges, so that the cards' shadows are not cut off.
  list: {marginHorizontal: -PAGE_MARGIN},
  content: {flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: 4},
  // Not a gap: when the window's edge falls between two cells, FlatList mounts every row.
  cell: {paddingBottom: GAP},
  header: {gap: GAP},
});

export default List;
