import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useSettings} from '../../contexts';
import {productTotals, type FieldSeason} from '../../core/reports/fieldTotals';
import {nameOf, type Catalog} from '../../core/reports/report';
import {formatArea} from '../../core/units';
import AmountRow from './AmountRow';

interface Props {
  /** Those of one season. */
  fields: FieldSeason[];
  catalog: Catalog;
}

const SeasonCard = ({fields, catalog}: Props): ReactElement => {
  const units = useSettings();
  const [{season}] = fields;
  const rows = productTotals(fields)
    .map(total => ({...total, product: catalog.products.get(total.productId)}))
    .sort((a, b) => nameOf(a.product).localeCompare(nameOf(b.product)));
  return (
    <Card color="surface" testID={`season-${season}`}>
      <AppText variant="heading" role="heading">
        Totals for {season}
      </AppText>
      {rows.map(({productId, product, totalKg, areaHa, rateKgPerHa}) => (
        <AmountRow
          key={productId}
          name={nameOf(product)}
          product={product}
          kg={totalKg}
          rateKgPerHa={rateKgPerHa}
          remark={!isNaN(areaHa) && `Over ${formatArea(areaHa, units).text}`}
        />
      ))}
    </Card>
  );
};

export default SeasonCard;
