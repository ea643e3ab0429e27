import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useColors} from '../theme';

interface Props {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  share: number;
  color: string;
}

/** Each half of the ring is a window, and a half ring turns into it from behind the other. */
const Ring = ({size, share, color}: Props): ReactElement => {
  const stroke = Math.min(10, Math.round(size / 10));
  const whole = {position: 'absolute', width: size, height: size} as const;
  const circle = {...whole, borderRadius: size / 2, borderWidth: stroke};
  const turned = (deg: number): ViewStyle => ({
    ...whole,
    transform: [{rotate: `${deg}deg`}],
  });
  const arc = (side: ViewStyle, deg: number): ReactElement => (
    <View style={[styles.window, side]}>
      <View style={[turned(deg - 180), side]}>
        <View style={[styles.window, side]}>
          <View style={[circle, side, {borderColor: color}]} />
        </View>
      </View>
    </View>
  );
  const dot = {width: stroke, height: stroke, backgroundColor: color};
  const roundEnd = (deg: number): ReactElement => (
    <View style={turned(deg)}>
      <View style={[styles.end, dot]} />
    </View>
  );
  const sweepDeg = 360 * share;
  return (
    <>
      <View style={[circle, {borderColor: useColors().ringTrack}]} />
      {sweepDeg > 0 && arc({right: 0}, Math.min(sweepDeg, 180))}
      {sweepDeg > 180 && arc({left: 0}, sweepDeg - 180)}
      {sweepDeg > 0 && roundEnd(0)}
      {sweepDeg > 0 && roundEnd(sweepDeg)}
    </>
  );
};

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    width: '50%',
    height: '100%',
    overflow: 'hidden',
  },
  end: {alignSelf: 'center', borderRadius: 5},
});

export default Ring;
