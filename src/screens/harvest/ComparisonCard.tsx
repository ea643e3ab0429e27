import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import AppText from '../../components/AppText';
import {useSettings} from '../../contexts';
import type {FieldSeason} from '../../core/reports/fieldTotals';
import type {Catalog} from '../../core/reports/report';
import {formatRate, formatWeight} from '../../core/units';
import FieldCard from '../reports/FieldCard';
import FigureLine from '../../components/FigureLine';

interface Props {
  totals: FieldSeason;
  catalog: Catalog;
}

/** A field's inputs over its harvest. */
const ComparisonCard = ({totals, catalog}: Props): ReactElement => {
  const units = useSettings();
  const field = catalog.fields.get(totals.fieldId);
  return (
    <FieldCard totals={totals} catalog={catalog}>
      {totals.inputs.length === 0 && (
        <AppText variant="caption">No inputs recorded</AppText>
      )}
      <Divider bold />
      {totals.crops.map(({crop, weightKg}) => (
        <FigureLine
          key={crop}
          label={crop ? `Harvest: ${crop}` : 'Harvest'}
          amount={formatWeight(weightKg, units, null)}
          details={
            field && [formatRate(weightKg / field.areaHa, units, null).text]
          }
        />
      ))}
      {totals.crops.length === 0 && (
        <AppText variant="caption">No harvest imported</AppText>
      )}
    </FieldCard>
  );
};

export default ComparisonCard;
