import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import EmptyState, {type EmptyStateProps} from './EmptyState';
import Page from './Page';
import type {HeaderProps} from './PageHeader';
import Pending, {type PendingQuery} from './Pending';
import {GAP, PAGE_MARGIN} from './theme';

interface Props<Item> extends HeaderProps {
  /** Undefined until they have been read. */
  items: readonly Item[] | undefined;
  /** The query behind the items, for its error. */
  query?: PendingQuery;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Null when the header already says why there are none. */
  empty: EmptyStateProps | null;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A page that is one virtualised list. */
const ListPage = <Item,>({
  items,
  query,
  keyOf,
  renderItem,
  empty,
  header,
  ...page
}: Props<Item>): ReactElement => (
  <Page {...page} scroll={false} contentStyle={styles.page}>
    <FlatList
      data={query?.error ? [] : items}
      keyExtractor={keyOf}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : undefined
      }
      ListEmptyComponent={
        items && !query?.error ? (
          empty && <EmptyState {...empty} />
        ) : (
          <Pending query={query} />
        )
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  </Page>
);

const styles = StyleSheet.create({
  page: {paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0},
  list: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: GAP,
  },
  header: {gap: GAP},
});

export default ListPage;
