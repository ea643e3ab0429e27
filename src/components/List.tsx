import {useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {searchByName} from '../core/forms/search';
import IconButton from './IconButton';
import TextField from './TextField';
import {GAP, PAGE_MARGIN} from './theme';

export interface ListProps<Item> {
  items: readonly Item[];
  /** Without it, items are told apart by their place. */
  keyOf?: (item: Item) => string;
  /** With it, a long list has a search box. */
  nameOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Follows the last item. */
  ending?: ReactElement | null;
  whenEmpty?: ReactElement | null;
}

/** A list of up to this many is quicker to scroll than to search. */
const SHORT_LIST = 12;
/** In screens. Each batch of new rows draws all the mounted ones again. */
const WINDOW_SIZE = 5;

/** The virtualised list of a page, step or dialog that does not scroll itself. */
const List = <Item,>(props: ListProps<Item>): ReactElement => {
  const {items, keyOf, nameOf, renderItem, header} = props;
  const {height} = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const searchable = !!nameOf && (items.length > SHORT_LIST || !!typed);
  const found = nameOf && typed ? searchByName(items, nameOf, typed) : items;
  return (
    <>
      {searchable && (
        <TextField
          bare
          label="Search"
          placeholder="Search"
          returnKeyType="search"
          autoCapitalize="none"
          hint={found.length ? '' : 'No name matches. Try fewer letters.'}
          value={typed}
          onChangeText={setTyped}
          right={
            !!typed && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                onPress={() => setTyped('')}
              />
            )
          }
        />
      )}
      <FlatList
        data={found}
        keyExtractor={(item, index) => keyOf?.(item) ?? String(index)}
        renderItem={({item}) => (
          <View style={styles.cell}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.cell}>{header}</View> : null
        }
        ListFooterComponent={props.ending}
        ListEmptyComponent={searchable ? null : props.whenEmpty}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        // In a dialog, a set height keeps the search box still while the list narrows.
        style={[styles.list, searchable && {height}]}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // Reaches the page's edges, so that the cards' shadows are not cut off.
  list: {marginHorizontal: -PAGE_MARGIN},
  content: {flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: 4},
  // Padded, not spaced by the list: when the window's edge falls between two cells, FlatList mounts every row.
  cell: {gap: GAP, paddingBottom: GAP},
});

export default List;
