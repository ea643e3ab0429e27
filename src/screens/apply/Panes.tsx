import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCabScreen} from './useCabScreen';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** Hands the page's spare height to the first pane. */
  grows?: boolean;
}

/** Two parts of the cab screen: one over the other, or side by side on a wide screen. */
const Panes = ({first, second, grows}: Props): ReactElement => {
  const {wide, gap} = useCabScreen();
  return (
    <View
      style={[
        {gap},
        wide && styles.row,
        grows ? styles.growing : wide && styles.level,
      ]}>
      {wide ? <View style={styles.pane}>{first}</View> : first}
      <View style={[{gap}, wide && styles.pane]}>{second}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  growing: {flexGrow: 1},
  level: {alignItems: 'center'},
  pane: {flex: 1, minWidth: 0},
});

export default Panes;
