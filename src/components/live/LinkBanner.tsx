import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useFarm} from '../../contexts';
import {isBluetoothProblem} from '../../core/live/link';
import Banner from '../Banner';
import type {Action} from '../useAction';
import BluetoothBanner from './BluetoothBanner';
import ReadingBanner from './ReadingBanner';
import {useLive} from './useLive';

interface Props {
  onTypeWeights?: Action;
  /** For the scale's own set-up pages, which need no way to themselves. */
  inSetup?: boolean;
}

/** What is wrong with the link or its readings, and the way out. A short silence only dims the cards. */
const LinkBanner = ({onTypeWeights, inSetup}: Props): ReactElement | null => {
  const navigation = useNavigation();
  const sessionState = useStore(useFarm().recorder.store, ({state}) => state);
  const equipment = useLive(state => state.equipment);
  const scaleName = useLive(state => state.scale?.name);
  const link = useLive(state => state.link);
  const garbled = useLive(
    state =>
      state.link === 'searching' && state.linkUp && state.droppedFrames > 0,
  );
  if (!equipment) {
    return null;
  }

  const typing = onTypeWeights
    ? [{label: 'Type weights', onPress: onTypeWeights}]
    : [];
  // Neither a new scale nor a new zero is allowed in the middle of a field.
  const setUp = (
    label: string,
    screen: 'PairScale' | 'TareScale',
  ): typeof typing =>
    sessionState || inSetup
      ? []
      : [
          {
            label,
            onPress: () =>
              navigation.navigate(screen, {equipmentId: equipment.id}),
          },
        ];

  if (isBluetoothProblem(link)) {
    return <BluetoothBanner problem={link} actions={typing} />;
  }
  switch (link) {
    case 'unpaired':
      return (
        <Banner
          testID="link-banner"
          icon="link-variant-off"
          title="No scale is paired"
          actions={[...setUp('Pair scale', 'PairScale'), ...typing]}
        />
      );
    case 'searching':
      return (
        <Banner
          testID="link-banner"
          icon="bluetooth-settings"
          title={
            garbled ? `${scaleName} cannot be read` : `Looking for ${scaleName}`
          }
          message={
            garbled
              ? 'It sends readings that this app does not know. Update the app or the scale.'
              : 'Check that it is on, and that no other phone is connected to it.'
          }
          actions={[...setUp('Pair another', 'PairScale'), ...typing]}
        />
      );
    case 'lost':
      return (
        <Banner
          testID="link-banner"
          tone="warning"
          icon="signal-off"
          title="The scale is not answering"
          message="Check its power. It reconnects by itself."
          actions={typing}
        />
      );
    default:
      return (
        <ReadingBanner
          quiet={sessionState === 'applying'}
          equipment={equipment}
          typing={typing}
          taring={setUp('Tare', 'TareScale')}
        />
      );
  }
};

export default LinkBanner;
