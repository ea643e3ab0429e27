import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../components/theme';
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
  return wide ? (
    <View style={[styles.row, grows ? styles.growing : styles.level]}>
      <View style={styles.pane}>{first}</View>
      <View style={[styles.pane, {gap}]}>{second}</View>
    </View>
  ) : (
    <>
      {first}
      {second}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  growing: {flexGrow: 1},
  level: {alignItems: 'center'},
  pane: {flex: 1, minWidth: 0},
});

export default Panes;
