import type {ReactElement, ReactNode} from 'react';
import ListCard from '../../components/ListCard';
import {useSettings} from '../../contexts';
import type {FieldSeason} from '../../core/reports/fieldTotals';
import {nameOf, type Catalog} from '../../core/reports/report';
import {areaUnitOf, formatTyped, formatWeight} from '../../core/units';
import AmountRow from './AmountRow';

interface Props {
  totals: FieldSeason;
  catalog: Catalog;
  /** Follows the inputs. */
  children?: ReactNode;
}

/** What a field was given in a season, with each product's rate over the whole field. */
const FieldCard = ({
  totals: {fieldId, season, inputs},
  catalog,
  children,
}: Props): ReactElement => {
  const units = useSettings();
  const field = catalog.fields.get(fieldId);
  const rows = inputs
    .map(input => ({input, product: catalog.products.get(input.productId)}))
    .sort((a, b) => nameOf(a.product).localeCompare(nameOf(b.product)));
  return (
    <ListCard
      testID={`field-${fieldId}-${season}`}
      title={nameOf(field)}
      detail={`${season}${field ? ` · rates over all ${formatTyped(field.areaHa, areaUnitOf(units)).text}` : ''}`}>
      {rows.map(({input, product}) => {
        const delivered = formatWeight(input.deliveredKg, units, product).text;
        return (
          <AmountRow
            name={nameOf(product)}
            key={input.productId}
            product={product}
            kg={input.totalKg}
            rateKgPerHa={
              field && input.totalKg > 0 ? input.totalKg / field.areaHa : NaN
            }
            targetRateKgPerHa={input.targetRateKgPerHa}
            remark={
              input.byDelivery
                ? 'As delivered by tender'
                : input.deliveredKg > 0 &&
                  `${delivered} delivered by tender, not added`
            }
          />
        );
      })}
      {children}
    </ListCard>
  );
};

export default FieldCard;
