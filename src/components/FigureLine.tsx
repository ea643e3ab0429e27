import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import {GAP} from './theme';
import type {Quantity} from '../core/units';

interface Props {
  label: string;
  amount: Quantity;
  details?: (string | false | null)[];
}

/** A line of a card's table: what it is, how much, and the small print. */
const FigureLine = ({label, amount, details = []}: Props): ReactElement => {
  const smallPrint = [...details, amount.note].filter(Boolean).join(' · ');
  return (
    <View>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="strong">{amount.text}</AppText>
      </View>
      {!!smallPrint && <AppText variant="caption">{smallPrint}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: GAP},
  label: {flex: 1},
});

export default FigureLine;
