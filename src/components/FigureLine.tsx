import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import {GAP} from './theme';
import type {Quantity} from '../core/units';

interface Props {
  label: string;
  amount: Quantity;
}

/** A line of a card: what it is, how much, and any note on its unit. */
const FigureLine = ({label, amount}: Props): ReactElement => (
  <View>
    <View style={styles.line}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="strong">{amount.text}</AppText>
    </View>
    {!!amount.note && <AppText variant="caption">{amount.note}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: GAP},
  label: {flex: 1},
});

export default FigureLine;
