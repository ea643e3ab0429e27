import type {ReactElement} from 'react';
import {useFarm} from '../../contexts';
import type {BluetoothProblem} from '../../core/live/link';
import Banner from '../Banner';
import type {Action} from '../useAction';

interface Props {
  problem: BluetoothProblem;
  /** Other ways out. */
  actions?: {label: string; onPress: Action}[];
}

const WORDS = {
  off: {title: 'Bluetooth is off', message: 'Turn it on to hear the scale.'},
  denied: {
    title: 'Bluetooth is not allowed',
    message: "Allow it in the phone's settings to hear the scale.",
  },
  unsupported: {
    title: 'This phone cannot reach a scale',
    message: 'It has no Bluetooth Low Energy. Weights can still be typed.',
  },
};

const BluetoothBanner = ({problem, actions = []}: Props): ReactElement => {
  const {bluetooth} = useFarm().devices;
  const settings = {
    label: 'Open settings',
    onPress: () => bluetooth.openSettings(),
  };
  return (
    <Banner
      testID="link-banner"
      tone="warning"
      icon="bluetooth-off"
      {...WORDS[problem]}
      actions={problem === 'unsupported' ? actions : [settings, ...actions]}
    />
  );
};

export default BluetoothBanner;
