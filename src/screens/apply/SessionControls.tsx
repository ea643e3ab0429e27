import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import RoundControl from '../../components/RoundControl';
import {CAB_TARGET} from '../../components/theme';
import type {Action} from '../../components/useAction';
import {useFarm} from '../../contexts';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

interface Props {
  onLoad: Action;
  onApply: Action;
}

const SessionControls = ({onLoad, onApply}: Props): ReactElement => {
  const {recorder} = useFarm();
  const {short} = useCabScreen();
  const applying = useRecording(({view}) => view.session.state === 'applying');
  // A field that another phone's has followed cannot be reopened, so its summary is all that is left.
  const ended = useRecording(({view}) => view.finishing);
  const navigation = useNavigation();
  const unlessEnded = (action: Action): Action =>
    ended ? () => navigation.navigate('FinishSummary') : action;
  const sideSize = short ? CAB_TARGET : undefined;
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
          color="primary"
          icon={applying ? 'pause' : 'play'}
          label={applying ? 'Pause' : 'Apply'}
          size={short ? 64 : 84}
          onPress={applying ? () => recorder.pause() : unlessEnded(onApply)}
        />
      </View>
      <View style={styles.place}>
        <RoundControl
          icon="flag-checkered"
          label="Finish field"
          size={sideSize}
          onPress={unlessEnded(() => recorder.finish())}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -12,
  },
  place: {flex: 1},
});

export default SessionControls;
