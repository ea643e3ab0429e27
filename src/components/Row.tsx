import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from './theme';

/** Sets tiles or fields side by side at equal widths. */
const Row = ({children}: {children: ReactNode}): ReactElement => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  cell: {flex: 1, minWidth: 0},
});

export default Row;
