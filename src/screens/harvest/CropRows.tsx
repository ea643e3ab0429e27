import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import AppText from '../../components/AppText';
import {useSettings} from '../../contexts';
import {bushelKgOfCrop, type FieldSeason} from '../../core/reports/fieldTotals';
import type {Catalog} from '../../core/reports/report';
import {formatRate, formatTyped, plainWeightUnit} from '../../core/units';
import AmountRow from '../reports/AmountRow';

interface Props {
  totals: FieldSeason;
  catalog: Catalog;
}

const OVERLAP =
  'Adds up imports of the same days. If they are wet and dry weights of one harvest, remove one under Import harvest.';

/** A field's harvest, to stand under its inputs. */
const CropRows = ({totals, catalog}: Props): ReactElement => {
  const units = useSettings();
  const {fieldId, inputs, crops} = totals;
  const areaHa = catalog.fields.get(fieldId)?.areaHa ?? NaN;
  const sown = inputs.flatMap(
    each => catalog.products.get(each.productId) ?? [],
  );

  /** Whoever farms in acres compares yields in bushels, whatever unit they weigh in. */
  const inBushels = (
    bushelWeightKg: number,
    kgPerHa: number,
  ): string | false => {
    const basis = `${formatTyped(bushelWeightKg, plainWeightUnit(units)).text} a bushel`;
    const bushels = {...units, weightUnit: 'bu'} as const;
    const rate = formatRate(kgPerHa, bushels, {bushelWeightKg}).text;
    return units.weightUnit === 'bu'
      ? `At ${basis}`
      : units.areaUnit === 'ac' && kgPerHa > 0 && `${rate} at ${basis}`;
  };

  return (
    <>
      {!inputs.length && (
        <AppText variant="caption">No inputs recorded</AppText>
      )}
      <Divider bold />
      {crops.map(({crop, weightKg, overlaps}) => {
        const bushelWeightKg = bushelKgOfCrop(crop, sown);
        return (
          <AmountRow
            key={crop}
            of={{name: crop ? `Harvest: ${crop}` : 'Harvest', bushelWeightKg}}
            kg={weightKg}
            rateKgPerHa={weightKg / areaHa}
            remarks={[
              !!bushelWeightKg && inBushels(bushelWeightKg, weightKg / areaHa),
              overlaps && OVERLAP,
            ]}
          />
        );
      })}
      {!crops.length && (
        <AppText variant="caption">No harvest imported</AppText>
      )}
    </>
  );
};

export default CropRows;
