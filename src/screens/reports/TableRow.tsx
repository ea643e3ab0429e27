import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** The reports' three columns: a name, an amount and a rate. */
const TableRow = ({
  children,
}: {
  children: [ReactNode, ReactNode, ReactNode];
}): ReactElement => (
  <View style={styles.row}>
    <View style={styles.name}>{children[0]}</View>
    <View style={styles.figure}>{children[1]}</View>
    <View style={styles.figure}>{children[2]}</View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  name: {flex: 1},
  figure: {flex: 1, alignItems: 'flex-end'},
});

export default TableRow;
