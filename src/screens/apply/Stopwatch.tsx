import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import CabText from '../../components/live/CabText';
import type {ColorName} from '../../components/theme';
import {formatStopwatch} from '../../core/units/durations';
import {useRecording} from './useRecording';

/** The time spent applying. */
const Stopwatch = ({color}: {color: ColorName}): ReactElement => (
  <CabText
    variant="heading"
    color={color}
    maxFontSizeMultiplier={1}
    style={styles.time}>
    {useRecording(({view}) => formatStopwatch(view.applyingS))}
  </CabText>
);

const styles = StyleSheet.create({time: {fontVariant: ['tabular-nums']}});

export default Stopwatch;
