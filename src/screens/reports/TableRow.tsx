import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** The narrowest screen, at the usual text size, that has room for three columns. */
const THREE_COLUMNS_WIDTH = 340;

export function useThreeColumns(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= THREE_COLUMNS_WIDTH;
}

/** The reports' columns: a name, an amount and a rate. With large text, the name has a line of its own. */
const TableRow = ({
  children: [name, amount, rate],
}: {
  children: [ReactNode, ReactNode, ReactNode];
}): ReactElement => {
  const wide = useThreeColumns();
  return (
    <>
      {!wide && name}
      <View style={styles.row}>
        <View style={styles.first}>{wide ? name : amount}</View>
        {wide && <View style={styles.figure}>{amount}</View>}
        <View style={styles.figure}>{rate}</View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  first: {flex: 1},
  figure: {minWidth: '30%', alignItems: 'flex-end'},
});

export default TableRow;
