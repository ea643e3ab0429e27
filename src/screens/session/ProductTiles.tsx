import {Fragment, type ReactElement} from 'react';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import {percentOff, type ProductTotal} from '../../core/session/totals';
import {
  areaUnitOf,
  formatIn,
  formatRate,
  formatTyped,
  formatWeight,
  rateUnitOf,
  seedsPer,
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
        ({
          productId,
          appliedKg,
          rateKgPerHa,
          targetRateKgPerHa,
          seedsPerKg,
        }) => {
          const product = names.productOf(productId);
          const against = (targetKgPerHa: number): string => {
            const percent = percentOff(rateKgPerHa, targetKgPerHa);
            const sign = percent < 0 ? '−' : percent > 0 ? '+' : '±';
            return `Target ${(seedsPerKg ? formatIn : formatTyped)(targetKgPerHa, rateUnitOf(units, product)).number} (${sign}${Math.abs(percent)}%)`;
          };
          return (
            <Fragment key={productId}>
              <Row>
                <StatTile
                  testID="applied"
                  icon="weight"
                  value={formatWeight(appliedKg, units, product).text}
                  label={`${product?.name} ${verb}`}
                />
                {!delivery && !isNaN(rateKgPerHa) && (
                  <StatTile
                    testID="rate"
                    icon="target"
                    value={formatRate(rateKgPerHa, units, product).text}
                    label={
                      targetRateKgPerHa === null
                        ? 'No target'
                        : against(targetRateKgPerHa)
                    }
                  />
                )}
              </Row>
              {!delivery && !!seedsPerKg && !isNaN(rateKgPerHa) && (
                <StatTile
                  icon="seed"
                  value={
                    formatIn(
                      rateKgPerHa,
                      seedsPer(areaUnitOf(units), seedsPerKg),
                    ).text
                  }
                  label={`${product?.name} population`}
                />
              )}
            </Fragment>
          );
        },
      )}
    </>
  );
};

export default ProductTiles;
