import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton, {type ButtonProps} from './ActionButton';
import EmptyState, {type EmptyStateProps} from './EmptyState';
import List, {type ListProps} from './List';
import Page, {type PageProps} from './Page';
import Pending, {type PendingQuery} from './Pending';

interface Props<Item> extends PageProps, Omit<ListProps<Item>, 'items'> {
  /** Undefined until they have been read. */
  items: readonly Item[] | undefined;
  /** The query behind the items, for its error. */
  query: PendingQuery;
  /** Null when the header already says why there are none. */
  empty: EmptyStateProps | null;
  /** A link under the last item, while there are more to read. */
  more?: ButtonProps | false;
}

/** A page that is one virtualised list. */
const ListPage = <Item,>(props: Props<Item>): ReactElement => {
  const {query, empty, more} = props;
  const items = query.error ? undefined : props.items;
  return (
    <Page {...props} scroll={false} contentStyle={styles.page}>
      <List
        {...props}
        items={items ?? []}
        ending={items && more ? <ActionButton kind="link" {...more} /> : null}
        whenEmpty={
          items ? empty && <EmptyState {...empty} /> : <Pending query={query} />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({page: {paddingTop: 0, paddingBottom: 0}});

export default ListPage;
