import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {GAP, PAGE_MARGIN} from './theme';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
}

/** The virtualised list of a step page that does not scroll itself. */
const StepList = <Item,>({
  items,
  renderItem,
  header,
}: Props<Item>): ReactElement => (
  <FlatList
    data={items}
    keyExtractor={(_, index) => String(index)}
    renderItem={({item}) => renderItem(item)}
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : undefined
    }
    keyboardShouldPersistTaps="handled"
    style={styles.list}
    contentContainerStyle={styles.items}
  />
);

const styles = StyleSheet.create({
  // Reaches the page's edges, so that the cards' shadows are not cut off.
  list: {marginHorizontal: -PAGE_MARGIN},
  items: {gap: GAP, paddingHorizontal: PAGE_MARGIN, paddingBottom: 6},
  header: {gap: GAP},
});

export default StepList;
