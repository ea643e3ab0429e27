import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from './theme';

/** Sets tiles, buttons or fields side by side at equal widths. */
const Row = ({children}: {children: ReactNode}): ReactElement => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  cell: {flex: 1, minWidth: 0},
});

export default Row;
