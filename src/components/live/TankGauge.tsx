import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {fullPercent, NO_FIGURE} from '../../core/live/figures';
import AppText from '../AppText';
import {useColors} from '../theme';
import Ring from './Ring';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

export const BAR_HEIGHT = 6;

interface Props {
  slot: TankSlot;
  /** The ring's diameter. Without one the gauge is a thin bar. */
  size?: number;
  /** Puts the percentage inside the ring. */
  labelled?: boolean;
}

/** How full the tank is. A tank of unknown capacity has no gauge. */
const TankGauge = ({slot, size, labelled}: Props): ReactElement | null => {
  const colors = useColors();
  const percent = useLive(state => {
    const figure = figureOf(state, slot);
    return figure && slot.capacityKg && fullPercent(figure.kg, slot.capacityKg);
  });
  const old = useLive(state => figureOf(state, slot)?.source === 'old');
  const color = old ? colors.outline : colors.primary;
  const share = Math.min(1, (percent ?? 0) / 100);
  const words = (percent ?? 0) > 999 ? 'Over' : `${percent}%`;
  return slot.capacityKg ? (
    <View
      role="img"
      aria-label={`${percent}% full`}
      aria-hidden={percent === null}
      style={
        size
          ? [styles.ring, {width: size, height: size}]
          : [styles.bar, {backgroundColor: colors.ringTrack}]
      }>
      {size ? (
        <Ring size={size} share={share} color={color} />
      ) : (
        <View style={{width: `${100 * share}%`, backgroundColor: color}} />
      )}
      {!!size && labelled && (
        <AppText bold size={9 + size / 10} allowFontScaling={false}>
          {percent === null ? NO_FIGURE : words}
        </AppText>
      )}
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', margin: 'auto'},
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: BAR_HEIGHT,
    marginHorizontal: 4,
    marginVertical: 'auto',
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
});

export default TankGauge;
