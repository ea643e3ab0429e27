import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useSettings} from '../../contexts';
import type {MeasuredValues} from '../../core/records/types';
import {tankTotal, withAddedKg} from '../../core/session/totals';
import {formatWeight} from '../../core/units';
import SumLine from './SumLine';
import type {SessionNames} from './useSessionNames';

/** A corrected session as it was first saved. */
const MeasuredCard = ({
  measured,
  names,
}: {
  measured: MeasuredValues;
  names: SessionNames;
}): ReactElement => {
  const units = useSettings();
  return (
    <Card testID="measured">
      <AppText variant="heading">
        As first saved: {names.fieldNameOf(measured.fieldId)}
      </AppText>
      {withAddedKg(measured.tanks, measured.loads).map(tank => {
        const product = names.productOf(tank.productId);
        const show = (kg: number | null): string =>
          kg === null ? 'none' : formatWeight(kg, units, product).number;
        return (
          <SumLine
            key={tank.tankIndex}
            label={`${names.tanks[tank.tankIndex]?.label} · ${product?.name}`}
            detail={`Start ${show(tank.startKg)} + fills ${show(tank.addedKg)} − end ${show(tank.endKg)} · ${names.lotNameOf(tank.lotId)}`}
            amount={
              formatWeight(tankTotal(tank).appliedKg, units, product).text
            }
          />
        );
      })}
    </Card>
  );
};

export default MeasuredCard;
