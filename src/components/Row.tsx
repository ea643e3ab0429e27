import {
  Children,
  cloneElement,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton, {type ButtonProps} from './ActionButton';
import {GAP} from './theme';

/** Sets tiles, buttons or fields side by side at equal widths. */
const Row = ({children}: {children: ReactNode}): ReactElement => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement<ButtonProps>)
      .map(child => (
        <View key={child.key} style={styles.cell}>
          {child.type === ActionButton
            ? cloneElement(child, {style: [styles.even, child.props.style]})
            : child}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  // A button whose label wraps must not leave its neighbour shorter.
  even: {flexGrow: 1},
  cell: {flex: 1, minWidth: 0},
});

export default Row;
