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
  const farm = useFarm();
  const sessionState = useStore(farm.recorder.store, ({state}) => state);
  const equipment = useLive(state => state.equipment);
  const scaleName = useLive(state => state.scale?.name);
  const link = useLive(state => state.link);
  const trouble = useLive(state => state.trouble);
  const unitInDoubt = useLive(state => state.unitInDoubt);
  const isIndicator = useLive(state => !!state.scale?.indicator);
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
    midField = false,
  ): typeof typing =>
    (sessionState && !midField) || inSetup
      ? []
      : [
          {
            label,
            onPress: () =>
              navigation.navigate(screen, {equipmentId: equipment.id}),
          },
        ];
  const repairing = isIndicator
    ? setUp('Find adapter', 'PairScale', true)
    : setUp('Pair another', 'PairScale');

  if (isBluetoothProblem(link)) {
    return <BluetoothBanner problem={link} actions={typing} />;
  }
  if (trouble) {
    return (
      <Banner
        testID="link-banner"
        tone="warning"
        title={`${scaleName} gives no weight`}
        message={trouble}
        actions={[...repairing, ...typing]}
      />
    );
  }
  if (unitInDoubt && link === 'connected') {
    return (
      <Banner
        testID="link-banner"
        tone="warning"
        title="Was lb/kg pressed on the indicator?"
        message="Its steps have changed, so these weights may be wrong. Press it again, or check the unit."
        actions={setUp('Check the unit', 'PairScale', true)}
      />
    );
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
    case 'unchosen':
      return (
        <Banner
          testID="link-banner"
          icon="link-variant-off"
          title={`Are you on ${equipment.name}?`}
          message="Its scale talks to one phone at a time, so connect only from its cab."
          actions={[
            {label: 'Connect', onPress: () => farm.scale.select(equipment.id)},
          ]}
        />
      );
    case 'searching':
      return (
        <Banner
          testID="link-banner"
          icon="bluetooth-settings"
          title={`Looking for ${scaleName}`}
          message={`Check that it is on, and that no other phone is connected to it.${isIndicator ? ' A phone that has not used it before must find it first.' : ''}`}
          actions={[...repairing, ...typing]}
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
          inSetup={inSetup}
          equipment={equipment}
          typing={typing}
          taring={setUp('Tare', 'TareScale')}
        />
      );
  }
};

export default LinkBanner;
