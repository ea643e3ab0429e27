import type {ReactElement} from 'react';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import {percentOff, type ProductTotal} from '../../core/session/totals';
import {
  formatRate,
  formatTyped,
  formatWeight,
  rateUnitOf,
} from '../../core/units';
import type {SessionNames} from './useSessionNames';

interface Props {
  products: ProductTotal[];
  names: SessionNames;
  delivery: boolean;
}

/** Each product's amount, and its rate against its target. A tender has no rate. */
const ProductTiles = ({products, names, delivery}: Props): ReactElement => {
  const units = useSettings();
  const verb = delivery ? 'delivered' : 'applied';
  return (
    <>
      {products.map(
        ({productId, appliedKg, rateKgPerHa, targetRateKgPerHa}) => {
          const product = names.productOf(productId);
          const against = (targetKgPerHa: number): string => {
            const percent = percentOff(rateKgPerHa, targetKgPerHa);
            const sign = percent < 0 ? '−' : percent > 0 ? '+' : '±';
            return `Target ${formatTyped(targetKgPerHa, rateUnitOf(units, product)).number} (${sign}${Math.abs(percent)}%)`;
          };
          return (
            <Row key={productId}>
              <StatTile
                testID="applied"
                value={formatWeight(appliedKg, units, product).text}
                label={`${product?.name} ${verb}`}
              />
              {!delivery && !isNaN(rateKgPerHa) && (
                <StatTile
                  testID="rate"
                  value={formatRate(rateKgPerHa, units, product).text}
                  label={
                    targetRateKgPerHa === null
                      ? 'No target'
                      : against(targetRateKgPerHa)
                  }
                />
              )}
            </Row>
          );
        },
      )}
    </>
  );
};

export default ProductTiles;
