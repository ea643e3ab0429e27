import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useSettings} from '../../contexts';
import {
  formatRate,
  formatTyped,
  formatWeight,
  rateUnitOf,
  type Bushelled,
} from '../../core/units';
import TableRow from './TableRow';

interface Props {
  name: string;
  product: Bushelled;
  kg: number;
  /** NaN where there is no area to divide by. */
  rateKgPerHa: number;
  targetRateKgPerHa?: number | null;
  remark?: string | false;
}

/** An amount of a product or crop, with its rate over its target. */
const AmountRow = ({
  name,
  product,
  kg,
  rateKgPerHa,
  targetRateKgPerHa,
  remark,
}: Props): ReactElement => {
  const units = useSettings();
  const amount = formatWeight(kg, units, product);
  const smallPrint = [remark, amount.note].filter(Boolean).join(' · ');
  const rated = !isNaN(rateKgPerHa);
  return (
    <View>
      <TableRow>
        <AppText>{name}</AppText>
        <AppText variant="strong">{amount.text}</AppText>
        {rated && (
          <AppText>{formatRate(rateKgPerHa, units, product).text}</AppText>
        )}
      </TableRow>
      <View style={styles.under}>
        {rated && !!targetRateKgPerHa && (
          <AppText variant="caption">
            target{' '}
            {formatTyped(targetRateKgPerHa, rateUnitOf(units, product)).number}
          </AppText>
        )}
        {!!smallPrint && (
          <AppText variant="caption" style={styles.remark}>
            {smallPrint}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  under: {flexDirection: 'row-reverse', gap: 8},
  remark: {flex: 1},
});

export default AmountRow;
