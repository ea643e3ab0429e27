import {format} from 'date-fns/format';
import type {ReactElement, ReactNode} from 'react';
import ListCard from '../../components/ListCard';
import {useSettings} from '../../contexts';
import type {FieldSeason} from '../../core/reports/fieldTotals';
import {nameOf, type Catalog} from '../../core/reports/report';
import {
  areaUnitOf,
  formatArea,
  formatTyped,
  formatWeight,
} from '../../core/units';
import AmountRow from './AmountRow';

interface Props {
  totals: FieldSeason;
  catalog: Catalog;
  /** Follows the inputs. */
  children?: ReactNode;
}

const dayOf = (at: number): string => format(at, 'd MMM');

/** What a field was given in a season, with the dates and the area of each product. */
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
      detail={`${season}${field ? ` · ${formatTyped(field.areaHa, areaUnitOf(units)).text}` : ''}`}>
      {rows.map(({input, product}) => {
        const {totalKg, areaHa, deliveredKg} = input;
        const delivered = formatWeight(deliveredKg, units, product).text;
        const days = new Set([input.firstAt, input.lastAt].map(dayOf));
        const remarks = [
          [...days].join(' to '),
          input.byDelivery
            ? 'as delivered by tender'
            : totalKg > 0 &&
              !isNaN(areaHa) &&
              `over ${formatArea(areaHa, units).text}`,
          !input.byDelivery &&
            deliveredKg > 0 &&
            `${delivered} delivered by tender, not added`,
        ];
        return (
          <AmountRow
            name={nameOf(product)}
            key={input.productId}
            product={product}
            kg={totalKg}
            rateKgPerHa={totalKg > 0 ? input.rateKgPerHa : NaN}
            targetRateKgPerHa={input.targetRateKgPerHa}
            remark={remarks.filter(Boolean).join(' · ')}
          />
        );
      })}
      {children}
    </ListCard>
  );
};

export default FieldCard;
