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
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const {short} = useCabScreen();
  const applying = useRecording(({view}) => view.session.state === 'applying');
  // A field that another phone's has followed cannot be reopened, so its summary is all that is left.
  const ended = useRecording(({view}) => view.finishing);
  const unlessEnded = (action: Action): Action =>
    ended ? () => navigation.navigate('FinishSummary') : action;
  const finish = unlessEnded(() => recorder.finish());
  const side = {fill: true, size: short ? CAB_TARGET : undefined};
  return (
    <View style={styles.controls}>
      <RoundControl
        {...side}
        icon="tray-arrow-down"
        label="Load"
        onPress={onLoad}
      />
      <RoundControl
        fill
        size={short ? 64 : 84}
        color="primary"
        icon={applying ? 'pause' : 'play'}
        label={applying ? 'Pause' : 'Apply'}
        onPress={applying ? () => recorder.pause() : unlessEnded(onApply)}
      />
      <RoundControl
        {...side}
        icon="flag-checkered"
        label="Finish field"
        onPress={finish}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -12,
  },
});

export default SessionControls;
