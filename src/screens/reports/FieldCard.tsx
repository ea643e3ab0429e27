import type {ReactElement, ReactNode} from 'react';
import ListCard from '../../components/ListCard';
import {useSettings} from '../../contexts';
import type {FieldSeason} from '../../core/reports/fieldTotals';
import {nameOf, type Catalog} from '../../core/reports/report';
import {formatArea, formatWeight} from '../../core/units';
import InputLine from './InputLine';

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
  return (
    <ListCard
      testID={`field-${fieldId}-${season}`}
      title={nameOf(field)}
      detail={`${season}${field ? ` · ${formatArea(field.areaHa, units).text}` : ''}`}>
      {inputs.map(input => {
        const product = catalog.products.get(input.productId);
        const delivered = formatWeight(input.deliveredKg, units, product).text;
        return (
          <InputLine
            key={input.productId}
            product={product}
            kg={input.totalKg}
            rateKgPerHa={input.totalKg / (field?.areaHa ?? NaN)}
            targetRateKgPerHa={input.targetRateKgPerHa}
            remark={
              input.byDelivery
                ? 'as delivered by tender'
                : input.deliveredKg > 0 && `${delivered} delivered, not added`
            }
          />
        );
      })}
      {children}
    </ListCard>
  );
};

export default FieldCard;
