import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import FigureLine from '../../components/FigureLine';
import Tags from '../../components/Tags';
import {useSettings} from '../../contexts';
import {
  describeBalance,
  isLow,
  type LotBalance,
} from '../../core/inventory/lots';
import type {Product} from '../../core/records/types';
import {
  formatIn,
  formatTyped,
  plainWeightUnit,
  productWeightUnit,
  seedsPer,
} from '../../core/units';

interface Props {
  balance: LotBalance;
  product: Product | null;
}

const LotFigures = ({balance, product}: Props): ReactElement => {
  const units = useSettings();
  const {lot, loadedKg, remainingKg, overdrawnKg} = balance;
  const unit = productWeightUnit(units, product);
  // Whole kilograms were not typed as pounds, so their pounds have no digits to keep.
  const format = Number.isInteger(lot.purchasedKg) ? formatIn : formatTyped;
  const purchased = format(lot.purchasedKg, unit);
  const show = (kg: number): string =>
    loadedKg === 0 ? purchased.text : formatIn(kg, unit).text;
  return (
    <>
      <AppText variant="heading" color="figure">
        {describeBalance(balance, show)}
      </AppText>
      <View>
        <FigureLine
          label="Purchased"
          amount={{...purchased, note: undefined}}
        />
        <FigureLine label="Loaded" amount={formatIn(loadedKg, unit)} />
        {!!lot.seedsPerKg && (
          <FigureLine
            label="Seed size"
            amount={formatTyped(
              lot.seedsPerKg,
              seedsPer(plainWeightUnit(units)),
            )}
          />
        )}
      </View>
      <Tags
        tags={[
          overdrawnKg > 0 && {label: 'Overdrawn', icon: 'alert', warning: true},
          remainingKg > 0 &&
            isLow(balance) && {
              label: 'Less than 10% left',
              icon: 'alert',
              warning: true,
            },
        ]}
      />
    </>
  );
};

export default LotFigures;
