import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from '../../components/live/CabText';
import {RADIUS, useColors} from '../../components/theme';
import {useSettings} from '../../contexts';
import {progressWords} from '../../core/units';
import Stopwatch from './Stopwatch';
import {useRecording} from './useRecording';

const LOOKS = {
  applying: {fill: 'primary', edge: 'primary', ink: 'onPrimary'},
  waiting: {fill: 'surface', edge: 'primary', ink: 'primary'},
  interrupted: {fill: 'amberBand', edge: 'onAmberBand', ink: 'onAmberBand'},
} as const;

const PAUSE_WORDS = {
  scaleLost: 'PAUSED: scale lost',
  appClosed: 'PAUSED: app closed',
  takenOver: 'PAUSED: taken over',
};

/** Solid only while applying, and amber after a pause that nobody tapped, so the corner of an eye can tell. */
const StateBar = (): ReactElement => {
  const colors = useColors();
  const state = useRecording(({view}) => view.session.state);
  const pausedBy = useRecording(({view}) => view.pausedBy);
  const {fill, edge, ink} =
    LOOKS[
      state === 'applying' ? 'applying' : pausedBy ? 'interrupted' : 'waiting'
    ];
  const units = useSettings();
  const progress = useRecording(
    ({view: {field, session}}) =>
      !session.delivery &&
      field.doneHa !== null &&
      progressWords(field.doneHa, field.areaHa, units),
  );
  return (
    <View
      testID="state-bar"
      style={[
        styles.bar,
        {borderColor: colors[edge], backgroundColor: colors[fill]},
      ]}>
      <CabText
        variant="heading"
        color={ink}
        maxFontSizeMultiplier={1}
        aria-live="polite">
        {pausedBy ? PAUSE_WORDS[pausedBy] : state?.toUpperCase()}
      </CabText>
      {!pausedBy && progress && (
        <CabText variant="strong" color={ink} maxFontSizeMultiplier={1}>
          {progress}
        </CabText>
      )}
      <Stopwatch color={ink} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
});

export default StateBar;
