import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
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
import CropRows from '../harvest/CropRows';
import AmountRow from './AmountRow';

interface Props {
  /** One field's, or with no `fieldId` those of all the season's fields. */
  totals: FieldSeason;
  catalog: Catalog;
  harvest: boolean;
}

const dayOf = (at: number): string => format(at, 'd MMM');

/** What was put on in a season, with the dates and the area of each product. */
const FieldCard = ({totals, catalog, harvest}: Props): ReactElement => {
  const units = useSettings();
  const {fieldId, season, inputs} = totals;
  const field = catalog.fields.get(fieldId);
  const area = field && formatTyped(field.areaHa, areaUnitOf(units)).text;
  const rows = inputs
    .map(input => ({input, product: catalog.products.get(input.productId)}))
    .sort((a, b) => nameOf(a.product).localeCompare(nameOf(b.product)));
  return (
    <ListCard
      testID={fieldId ? `field-${fieldId}-${season}` : `season-${season}`}
      title={fieldId ? nameOf(field) : `Totals for ${season}`}
      detail={fieldId && [season, area].filter(Boolean).join(' · ')}>
      {rows.map(({input, product}) => {
        const {totalKg, areaHa, deliveredKg = 0, byDelivery = false} = input;
        const rated = totalKg > 0 && !isNaN(areaHa);
        const delivered = formatWeight(deliveredKg, units, product).text;
        return (
          <AmountRow
            key={input.productId}
            of={product}
            kg={totalKg}
            rateKgPerHa={rated ? input.rateKgPerHa : NaN}
            targetRateKgPerHa={input.targetRateKgPerHa}
            remarks={[
              [...new Set([input.firstAt, input.lastAt].map(dayOf))].join(
                ' to ',
              ),
              byDelivery && 'as delivered by tender',
              !byDelivery && rated && `over ${formatArea(areaHa, units).text}`,
              !byDelivery &&
                deliveredKg > 0 &&
                `${delivered} delivered by tender, not added`,
            ]}
          />
        );
      })}
      {harvest && <CropRows totals={totals} catalog={catalog} />}
    </ListCard>
  );
};

export default FieldCard;
