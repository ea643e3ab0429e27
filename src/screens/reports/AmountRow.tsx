import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import {useSettings} from '../../contexts';
import {nameOf} from '../../core/reports/report';
import {
  formatIn,
  formatTyped,
  formatWeight,
  rateUnitOf,
  type Bushelled,
} from '../../core/units';
import TableRow from './TableRow';

interface Props {
  of: (Bushelled & {name: string}) | undefined;
  kg: number;
  /** NaN where there is no area to divide by. */
  rateKgPerHa: number;
  targetRateKgPerHa?: number | null;
  remarks?: (string | false)[];
}

/** An amount of a product or crop, with its rate over its target. */
const AmountRow = ({of, kg, remarks = [], ...rates}: Props): ReactElement => {
  const units = useSettings();
  const amount = formatWeight(kg, units, of);
  const unit = rateUnitOf(units, of);
  const rate = isNaN(rates.rateKgPerHa)
    ? ''
    : formatIn(rates.rateKgPerHa, unit).text;
  const target = rate && rates.targetRateKgPerHa;
  const smallPrint = [...remarks, amount.note].filter(Boolean).join(' · ');
  return (
    <Box>
      <TableRow cells={[nameOf(of), amount.text, rate]} />
      <Box gap={8} style={styles.under}>
        {!!target && (
          <AppText variant="caption">
            target {formatTyped(target, unit).number}
          </AppText>
        )}
        {!!smallPrint && (
          <AppText variant="caption" style={styles.remarks}>
            {smallPrint}
          </AppText>
        )}
      </Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  under: {flexDirection: 'row-reverse'},
  remarks: {flex: 1},
});

export default AmountRow;
