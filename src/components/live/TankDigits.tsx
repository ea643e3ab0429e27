import type {ReactElement} from 'react';
import {digitsOf, NO_FIGURE} from '../../core/live/figures';
import AppText from '../AppText';
import {digitsHeight} from './cardLayout';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

interface Props {
  slot: TankSlot;
  /** Already as large as the card allows, so the phone's text size is not applied on top. */
  fontSize: number;
}

const TankDigits = ({slot, fontSize}: Props): ReactElement => {
  const digits = useLive(state => digitsOf(figureOf(state, slot), slot.unit));
  const dimmed = useLive(
    state => (figureOf(state, slot)?.source ?? 'old') === 'old',
  );
  const spoken =
    digits === NO_FIGURE ? 'no weight' : `${digits} ${slot.unit.symbol}`;
  const fontWeight = dimmed ? 'normal' : 'bold';
  return (
    <AppText
      testID={`tank-weight-${slot.index}`}
      aria-label={`${slot.label}: ${spoken}`}
      variant="hero"
      color={dimmed ? 'secondaryText' : 'figure'}
      allowFontScaling={false}
      numberOfLines={1}
      style={{fontSize, fontWeight, lineHeight: digitsHeight(fontSize)}}>
      {digits}
    </AppText>
  );
};

export default TankDigits;
