import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {NO_FIGURE, totalDigits} from '../../core/live/figures';
import type {Unit} from '../../core/units';
import CabText from './CabText';
import {allFigures, figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

interface Props {
  slots: TankSlot[];
  unit: Unit;
}

const TankTotal = ({slots, unit}: Props): ReactElement => {
  const total = useLive(state => {
    const figures = allFigures(state, slots);
    const tankUnits = slots.map(slot => slot.unit);
    return figures && `${totalDigits(figures, tankUnits, unit)} ${unit.symbol}`;
  });
  const old = useLive(state =>
    slots.some(slot => figureOf(state, slot)?.source === 'old'),
  );
  return (
    <CabText
      variant="heading"
      color={old ? 'secondaryText' : 'text'}
      style={styles.digits}>
      {`${old ? 'Last total' : 'Total'} ${total ?? NO_FIGURE}`}
    </CabText>
  );
};

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});

export default TankTotal;
