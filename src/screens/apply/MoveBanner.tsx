import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm} from '../../contexts';
import {useRecording} from './useRecording';

/** Comes up, with no buzz, when the work seems to have moved to another field. */
const MoveBanner = ({fieldName}: {fieldName: string}): ReactElement | null => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const message = useRecording(
    ({view: {move}}) =>
      move &&
      (move.cause === 'elsewhere'
        ? `Work began on other ground after ${format(move.at, 'HH:mm')}.`
        : `Its area was covered by ${format(move.at, 'HH:mm')}.`),
  );
  return message ? (
    <Banner
      icon="map-marker"
      title={`Still in ${fieldName}?`}
      message={message}
      actions={[
        {label: 'Yes', onPress: () => recorder.stayInField()},
        {
          label: 'New field',
          onPress: () => navigation.navigate('SessionSetup', {splitting: true}),
        },
      ]}
    />
  ) : null;
};

export default MoveBanner;
