import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import RoundControl from '../../components/RoundControl';
import {CAB_TARGET} from '../../components/theme';
import type {Action} from '../../components/useAction';
import {useFarm} from '../../contexts';
import {useRecording} from './useRecording';

/** Apply and Pause share a button, and a bump can land one tap twice. */
const BOUNCE_MS = 600;

interface Props {
  compact: boolean;
  onLoad: Action;
  onApply: Action;
}

const SessionControls = ({compact, onLoad, onApply}: Props): ReactElement => {
  const {recorder, devices} = useFarm();
  const applying = useRecording(({view}) => view.session.state === 'applying');
  const toggledAtMs = useRef(-Infinity);
  const toggle = (): unknown => {
    const nowMs = devices.clock.monotonicMs();
    if (nowMs - toggledAtMs.current < BOUNCE_MS) {
      return;
    }
    toggledAtMs.current = nowMs;
    return applying ? recorder.pause() : onApply();
  };
  const sideSize = compact ? CAB_TARGET : undefined;
  return (
    <View style={styles.controls}>
      <View style={styles.place}>
        <RoundControl
          icon="tray-arrow-down"
          label="Load"
          size={sideSize}
          onPress={onLoad}
        />
      </View>
      <View style={styles.place}>
        <RoundControl
          primary
          icon={applying ? 'pause' : 'play'}
          label={applying ? 'Pause' : 'Apply'}
          size={compact ? 64 : undefined}
          onPress={toggle}
        />
      </View>
      <View style={styles.place}>
        <RoundControl
          icon="flag-checkered"
          label="Finish field"
          size={sideSize}
          onPress={() => recorder.finish()}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'flex-end'},
  place: {flex: 1},
});

export default SessionControls;
