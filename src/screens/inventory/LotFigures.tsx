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
import {formatTyped, formatWeight, productWeightUnit} from '../../core/units';

interface Props {
  balance: LotBalance;
  product: Product | null;
}

const LotFigures = ({balance, product}: Props): ReactElement => {
  const units = useSettings();
  const {lot, loadedKg, remainingKg, overdrawnKg} = balance;
  const show = (kg: number): string => formatWeight(kg, units, product).text;
  const purchased = formatTyped(
    lot.purchasedKg,
    productWeightUnit(units, product),
  );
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
        <FigureLine
          label="Loaded"
          amount={formatWeight(loadedKg, units, product)}
        />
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
