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

const TITLES = {
  off: 'Bluetooth is off',
  denied: 'Bluetooth is not allowed',
  unsupported: 'This phone has no Bluetooth Low Energy',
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
      title={TITLES[problem]}
      actions={problem === 'unsupported' ? actions : [settings, ...actions]}
    />
  );
};

export default BluetoothBanner;
