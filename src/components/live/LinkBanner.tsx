import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useFarm} from '../../contexts';
import type {BluetoothProblem} from '../../core/live/link';
import Banner, {type BannerProps} from '../Banner';
import type {Action} from '../useAction';
import {bluetoothWords, linkWords, readingWords} from './linkWords';
import {useLive} from './useLive';

interface Props {
  onTypeWeights?: Action;
  /** For the scale's own set-up pages, which need no way to themselves. */
  inSetup?: boolean;
  /** One that a scan has met, where there may be no link yet. */
  problem?: BluetoothProblem;
}

/** What is wrong with the link or its readings, and the way out. */
export function useLinkBanner(props: Props): BannerProps | null {
  const {onTypeWeights, inSetup, problem} = props;
  const navigation = useNavigation();
  const {recorder, scale, devices} = useFarm();
  const sessionState = useStore(recorder.store, ({state}) => state);
  const equipmentId = useLive(state => state.equipment?.id ?? '');
  const isIndicator = useLive(state => !!state.scale?.indicator);
  const link = useLive(state =>
    problem ? bluetoothWords(problem) : linkWords(state),
  );
  const reading = useLive(state => readingWords(state, inSetup));
  const [dismissed, setDismissed] = useState<string[]>([]);
  // While applying, the rate needs the room. The card's own mark still says what is wrong.
  const hushed =
    sessionState === 'applying' || dismissed.includes(reading?.title ?? '');
  const words = link ?? (hushed ? null : reading);
  if (!words) {
    return null;
  }

  const setUp = (
    label: string,
    screen: 'PairScale' | 'TareScale' = 'PairScale',
  ) =>
    !inSetup && {
      label,
      onPress: () => navigation.navigate(screen, {equipmentId}),
    };
  // Neither a new scale nor a new zero is allowed in the middle of a field.
  const idle = !sessionState;
  const buttons = {
    settings: {
      label: 'Open settings',
      onPress: () => devices.bluetooth.openSettings(),
    },
    connect: {label: 'Connect', onPress: () => scale.select(equipmentId)},
    pair: idle && setUp('Pair scale'),
    repair: isIndicator ? setUp('Find adapter') : idle && setUp('Pair another'),
    unit: setUp('Check the unit'),
    tare: idle && setUp('Tare', 'TareScale'),
    type: onTypeWeights && {label: 'Type weights', onPress: onTypeWeights},
  };
  return {
    testID: 'link-banner',
    tone: 'warning',
    ...words,
    actions: words.ways.flatMap(way => buttons[way] || []),
    onDismiss: link
      ? undefined
      : () => setDismissed([...dismissed, words.title]),
  };
}

const LinkBanner = (props: Props): ReactElement | null => {
  const banner = useLinkBanner(props);
  return banner && <Banner {...banner} />;
};

export default LinkBanner;
