import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton from './ActionButton';
import EmptyState, {type EmptyStateProps} from './EmptyState';
import List from './List';
import Page from './Page';
import type {HeaderProps} from './PageHeader';
import Pending, {type PendingQuery} from './Pending';

/** Under the last item, while there are more to read. */
export type MoreLink = {label: string; onPress: () => unknown} | false;

interface Props<Item> extends HeaderProps {
  /** Undefined until they have been read. */
  items: readonly Item[] | undefined;
  /** The query behind the items, for its error. */
  query: PendingQuery;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Null when the header already says why there are none. */
  empty: EmptyStateProps | null;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  more?: MoreLink;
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
  more,
  ...page
}: Props<Item>): ReactElement => (
  <Page {...page} scroll={false} contentStyle={styles.page}>
    <List
      items={query.error ? [] : (items ?? [])}
      keyOf={keyOf}
      renderItem={renderItem}
      header={header}
      ending={
        more && !query.error ? <ActionButton kind="link" {...more} /> : null
      }
      whenEmpty={
        items && !query.error ? (
          empty && <EmptyState {...empty} />
        ) : (
          <Pending query={query} />
        )
      }
    />
  </Page>
);

const styles = StyleSheet.create({
  page: {paddingTop: 0, paddingBottom: 0},
});

export default ListPage;
