import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useSettings} from '../../contexts';
import {tankTotal, withAddedKg} from '../../core/session/totals';
import {formatWeight} from '../../core/units';
import SumLine from './SumLine';
import type {NamedSession} from './useSessionNames';

/** A corrected session as it was first saved. */
const MeasuredCard = ({records, names}: NamedSession): ReactElement | null => {
  const {measured} = records.session;
  const units = useSettings();
  return (
    measured && (
      <Card testID="measured">
        <AppText variant="heading">
          As first saved: {names.fieldNameOf(measured.fieldId)}
        </AppText>
        {withAddedKg(measured.tanks, measured.loads).map((tank, index) => {
          const product = names.productOf(tank.productId);
          const show = (kg: number | null): string =>
            kg === null ? 'none' : formatWeight(kg, units, product).number;
          const sum = `Start ${show(tank.startKg)} + fills ${show(tank.addedKg)} − end ${show(tank.endKg)}`;
          return (
            <SumLine
              key={index}
              label={`${names.tanks[index]?.label} · ${product?.name}`}
              details={[sum, names.lotNameOf(tank.lotId)]}
              amount={names.weightOf(tankTotal(tank).appliedKg, tank.productId)}
            />
          );
        })}
      </Card>
    )
  );
};

export default MeasuredCard;
