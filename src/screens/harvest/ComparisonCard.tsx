import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import AppText from '../../components/AppText';
import {useSettings} from '../../contexts';
import {bushelOfCrop, type FieldSeason} from '../../core/reports/fieldTotals';
import type {Catalog} from '../../core/reports/report';
import {formatRate, formatTyped, plainWeightUnit} from '../../core/units';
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

  /** Whoever farms in acres compares yields in bushels, whatever unit they weigh in. */
  const inBushels = (
    bushelWeightKg: number | null,
    kgPerHa: number,
  ): string | false => {
    if (!bushelWeightKg) {
      return false;
    }
    const basis = `${formatTyped(bushelWeightKg, plainWeightUnit(units)).text} a bushel`;
    const rate = formatRate(
      kgPerHa,
      {...units, weightUnit: 'bu'},
      {bushelWeightKg},
    );
    return units.weightUnit === 'bu'
      ? `At ${basis}`
      : units.areaUnit === 'ac' && kgPerHa > 0 && `${rate.text} at ${basis}`;
  };

  return (
    <FieldCard totals={totals} catalog={catalog}>
      {inputs.length === 0 && (
        <AppText variant="caption">No inputs recorded</AppText>
      )}
      <Divider bold />
      {crops.map(({crop, weightKg}) => {
        const bushel = bushelOfCrop(crop, sown);
        return (
          <AmountRow
            key={crop}
            name={crop ? `Harvest: ${crop}` : 'Harvest'}
            product={bushel}
            kg={weightKg}
            rateKgPerHa={weightKg / areaHa}
            remark={inBushels(bushel.bushelWeightKg, weightKg / areaHa)}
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
