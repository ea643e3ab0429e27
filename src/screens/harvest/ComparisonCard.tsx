import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import AppText from '../../components/AppText';
import {useSettings} from '../../contexts';
import {bushelOfCrop, type FieldSeason} from '../../core/reports/fieldTotals';
import type {Catalog} from '../../core/reports/report';
import {formatTyped, plainWeightUnit} from '../../core/units';
import AmountRow from '../reports/AmountRow';
import FieldCard from '../reports/FieldCard';

interface Props {
  totals: FieldSeason;
  catalog: Catalog;
}

/** A field's inputs over its harvest. */
const ComparisonCard = ({totals, catalog}: Props): ReactElement => {
  const units = useSettings();
  const {fieldId, inputs, crops} = totals;
  const areaHa = catalog.fields.get(fieldId)?.areaHa ?? NaN;
  const sown = inputs.flatMap(
    ({productId}) => catalog.products.get(productId) ?? [],
  );
  return (
    <FieldCard totals={totals} catalog={catalog}>
      {inputs.length === 0 && (
        <AppText variant="caption">No inputs recorded</AppText>
      )}
      <Divider bold />
      {crops.map(({crop, weightKg}) => {
        const bushel = bushelOfCrop(crop, sown);
        const bushelKg = units.weightUnit === 'bu' && bushel?.bushelWeightKg;
        return (
          <AmountRow
            key={crop}
            name={crop ? `Harvest: ${crop}` : 'Harvest'}
            product={bushel}
            kg={weightKg}
            rateKgPerHa={weightKg / areaHa}
            remark={
              !!bushelKg &&
              `At ${formatTyped(bushelKg, plainWeightUnit(units)).text} a bushel`
            }
          />
        );
      })}
      {crops.length === 0 && (
        <AppText variant="caption">No harvest imported</AppText>
      )}
    </FieldCard>
  );
};

export default ComparisonCard;
