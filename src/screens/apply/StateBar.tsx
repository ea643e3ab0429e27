import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {RADIUS, useColors} from '../../components/theme';
import {formatStopwatch} from '../../core/units/durations';
import {useRecording} from './useRecording';

/** Solid only while applying, so the mode can be told from the corner of an eye. */
const StateBar = (): ReactElement | null => {
  const colors = useColors();
  const shown = useRecording(({view}) => ({
    state: view.session.state,
    applyingS: view.applyingS,
  }));
  if (!shown) {
    return null;
  }
  const applying = shown.state === 'applying';
  const ink = applying ? 'onPrimary' : 'primary';
  return (
    <View
      testID="state-bar"
      style={[
        styles.bar,
        {
          borderColor: colors.primary,
          backgroundColor: applying ? colors.primary : colors.surface,
        },
      ]}>
      <AppText variant="heading" color={ink} aria-live="polite">
        {shown.state.toUpperCase()}
      </AppText>
      <AppText variant="heading" color={ink} style={styles.time}>
        {formatStopwatch(shown.applyingS)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  time: {fontVariant: ['tabular-nums']},
});

export default StateBar;
