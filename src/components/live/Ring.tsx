import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme';

interface Props {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  share: number;
  color: string;
}

/** Each half of the ring is a window, and a half ring turns into it from behind the other. */
const Ring = ({size, share, color}: Props): ReactElement => {
  const {ringTrack} = useColors();
  const whole = {width: size, height: size};
  const half = {width: size / 2, height: size};
  const stroke = Math.min(10, Math.round(size / 10));
  const circle = {
    ...whole,
    borderRadius: size / 2,
    borderWidth: stroke,
  };
  const arc = (side: 'right' | 'left', turnDeg: number): ReactElement => (
    <View style={[styles.window, half, styles[side]]}>
      <View
        style={[
          styles.layer,
          whole,
          styles[side],
          {transform: [{rotate: `${turnDeg - 180}deg`}]},
        ]}>
        <View style={[styles.window, half, styles[side]]}>
          <View
            style={[styles.layer, circle, styles[side], {borderColor: color}]}
          />
        </View>
      </View>
    </View>
  );
  const roundEnd = (turnDeg: number): ReactElement => (
    <View
      style={[
        styles.layer,
        styles.top,
        whole,
        {transform: [{rotate: `${turnDeg}deg`}]},
      ]}>
      <View
        style={{
          width: stroke,
          height: stroke,
          borderRadius: stroke / 2,
          backgroundColor: color,
        }}
      />
    </View>
  );
  const sweepDeg = 360 * Math.min(share, 1);
  return (
    <View aria-hidden style={[styles.layer, whole]}>
      <View style={[circle, {borderColor: ringTrack}]} />
      {sweepDeg > 0 && arc('right', Math.min(sweepDeg, 180))}
      {sweepDeg > 180 && arc('left', sweepDeg - 180)}
      {sweepDeg > 0 && roundEnd(0)}
      {sweepDeg > 0 && roundEnd(sweepDeg)}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  window: {position: 'absolute', overflow: 'hidden'},
  top: {alignItems: 'center'},
  left: {left: 0},
  right: {right: 0},
});

export default Ring;
