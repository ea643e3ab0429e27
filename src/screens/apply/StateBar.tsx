import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import {useSettings} from '../../contexts';
import {progressWords} from '../../core/units';
import {formatStopwatch} from '../../core/units/durations';
import {useRecording} from './useRecording';

const PAUSE_WORDS = {
  scaleLost: 'PAUSED: scale lost',
  appClosed: 'PAUSED: app closed',
  takenOver: 'PAUSED: taken over',
};

/** The time spent applying, which alone changes each second. */
const Stopwatch = (): ReactElement => (
  <AppText variant="heading">
    {useRecording(({view}) => formatStopwatch(view.applyingS))}
  </AppText>
);

/** Solid only while applying, and amber after a pause that nobody tapped, so the corner of an eye can tell. */
const StateBar = (): ReactElement => {
  const units = useSettings();
  const state = useRecording(({view}) => view.session.state);
  const pausedBy = useRecording(({view}) => view.pausedBy);
  const progress = useRecording(
    ({view: {field, session}}) =>
      !session.delivery &&
      field.doneHa !== null &&
      progressWords(field.doneHa, field.areaHa, units),
  );
  const waiting = pausedBy ? 'amberBand' : 'surface';
  return (
    <Box
      testID="state-bar"
      row
      spread
      color={state === 'applying' ? 'primary' : waiting}
      edge={pausedBy ? 'onAmberBand' : 'primary'}
      maxTextScale={1}
      style={styles.bar}>
      <AppText variant="heading" aria-live="polite">
        {pausedBy ? PAUSE_WORDS[pausedBy] : state?.toUpperCase()}
      </AppText>
      {!pausedBy && progress && <AppText variant="strong">{progress}</AppText>}
      <Stopwatch />
    </Box>
  );
};

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 10, paddingVertical: 2, borderWidth: 2},
});

export default StateBar;
