import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Unit} from '../../core/units';
import type {TankSlot} from './tankSlot';
import TankSplit from './TankSplit';
import TankTotal from './TankTotal';

interface Props {
  slots: TankSlot[];
  unit: Unit;
}

const TotalRow = ({slots, unit}: Props): ReactElement => (
  <View testID="total-row" style={styles.row}>
    <TankTotal slots={slots} unit={unit} />
    <TankSplit slots={slots} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
});

export default TotalRow;
