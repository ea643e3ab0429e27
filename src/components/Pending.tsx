import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {messageOf} from '../core/forms';
import EmptyState from './EmptyState';

/** The part of a query's result that says why it has no data. */
export interface PendingQuery {
  error: unknown;
  refetch(): unknown;
}

/** Stands in for a query's data: a spinner, or its error with a way to try again. */
const Pending = ({query}: {query: PendingQuery}): ReactElement =>
  query.error ? (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be read"
      message={messageOf(query.error)}
      actions={[{label: 'Try again', onPress: () => query.refetch()}]}
    />
  ) : (
    <ActivityIndicator
      size="large"
      aria-label="Loading"
      style={styles.spinner}
    />
  );

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 32},
});

export default Pending;
