import type {ReactElement} from 'react';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import {percentOff, type ProductTotal} from '../../core/session/totals';
import {
  areaUnitOf,
  formatIn,
  formatTyped,
  rateUnitOf,
  seedsPer,
} from '../../core/units';
import type {NamedSession} from './useSessionNames';

type Props = NamedSession & {total: ProductTotal};

/** A product's amount, and its rate against its target. A tender has no rate. */
const ProductTiles = ({records, names, total}: Props): ReactElement => {
  const {productId, rateKgPerHa, targetRateKgPerHa, seedsPerKg} = total;
  const {delivery} = records.session;
  const units = useSettings();
  const product = names.productOf(productId);
  const rateUnit = rateUnitOf(units, product);
  const seedsUnit = seedsPerKg && seedsPer(areaUnitOf(units), seedsPerKg);
  const hasRate = !delivery && !isNaN(rateKgPerHa);
  const against = (targetKgPerHa: number): string => {
    const percent = percentOff(rateKgPerHa, targetKgPerHa);
    const sign = percent < 0 ? '−' : percent > 0 ? '+' : '±';
    return `Target ${(seedsPerKg ? formatIn : formatTyped)(targetKgPerHa, rateUnit).number} (${sign}${Math.abs(percent)}%)`;
  };
  return (
    <>
      <Row>
        <StatTile
          testID="applied"
          icon="weight"
          value={names.weightOf(total.appliedKg, productId)}
          label={`${product?.name} ${delivery ? 'delivered' : 'applied'}`}
        />
        {hasRate && (
          <StatTile
            testID="rate"
            icon="target"
            value={formatIn(rateKgPerHa, rateUnit).text}
            label={targetRateKgPerHa ? against(targetRateKgPerHa) : 'No target'}
          />
        )}
      </Row>
      {hasRate && !!seedsUnit && (
        <StatTile
          icon="seed"
          value={formatIn(rateKgPerHa, seedsUnit).text}
          label={`${product?.name} population`}
        />
      )}
    </>
  );
};

export default ProductTiles;
