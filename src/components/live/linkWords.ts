import {isBluetoothProblem, type BluetoothProblem} from '../../core/live/link';
import {scaleWarning} from '../../core/live/warnings';
import type {LiveState} from '../../tasks/scale/liveState';
import type {BannerProps} from '../Banner';

/** What a banner says of the scale. It is a warning unless it gives a tone. */
export interface LinkWords extends BannerProps {
  title: string;
  /** The ways out, which LinkBanner makes into buttons. */
  ways: (
    'settings' | 'connect' | 'pair' | 'repair' | 'unit' | 'tare' | 'type'
  )[];
}

const BLUETOOTH_TITLES = {
  off: 'Bluetooth is off',
  denied: 'Bluetooth is not allowed',
  unsupported: 'This phone has no Bluetooth Low Energy',
};

export const bluetoothWords = (problem: BluetoothProblem): LinkWords => ({
  icon: 'bluetooth-off',
  title: BLUETOOTH_TITLES[problem],
  ways: problem === 'unsupported' ? ['type'] : ['settings', 'type'],
});

/** What is wrong with the link. A short silence only dims the cards. */
export function linkWords(state: LiveState): LinkWords | null {
  const {equipment, scale, link, trouble} = state;
  if (isBluetoothProblem(link)) {
    return bluetoothWords(link);
  }
  if (trouble) {
    const title = `${scale?.name} gives no weight`;
    return {title, message: trouble, ways: ['repair', 'type']};
  }
  switch (link) {
    case 'unpaired':
      return {
        tone: 'info',
        icon: 'link-variant-off',
        title: 'No scale is paired',
        ways: ['pair', 'type'],
      };
    case 'unchosen':
      return {
        tone: 'info',
        icon: 'link-variant-off',
        title: `Are you on ${equipment?.name}?`,
        message:
          'Its scale talks to one phone at a time, so connect only from its cab.',
        ways: ['connect'],
      };
    case 'searching':
      return {
        tone: 'info',
        icon: 'bluetooth-settings',
        title: `Looking for ${scale?.name}`,
        message: `Check that it is on, and that no other phone is connected to it.${scale?.indicator ? ' A phone that has not used it before must find it first.' : ''}`,
        ways: ['repair', 'type'],
      };
    case 'lost':
      return {
        icon: 'signal-off',
        title: 'The scale is not answering',
        message: 'Check its power. It reconnects by itself.',
        ways: ['type'],
      };
  }
  return state.unitInDoubt && link === 'connected'
    ? {
        title: 'Was lb/kg pressed on the indicator?',
        message:
          'Its steps have changed, so these weights may be wrong. Press it again, or check the unit.',
        ways: ['unit'],
      }
    : null;
}

/** Explains a reading that cannot be right. The scale's own set-up pages expect an untared one. */
export function readingWords(
  {equipment, scale, tanksKg, scaleTankCount}: LiveState,
  inSetup?: boolean,
): LinkWords | null {
  const warning =
    equipment &&
    scaleWarning(scale, tanksKg, equipment.capacitiesKg, scaleTankCount);
  if (!warning || (inSetup && warning.kind === 'untared')) {
    return null;
  }
  const label = equipment.tankLabels[warning.tankIndex];
  const words: Record<typeof warning.kind, LinkWords> = {
    unweighed: {
      title: 'This scale weighs only one tank',
      message: `Type the weight of ${label}, or set the equipment to one tank.`,
      ways: ['type'],
    },
    spareTank: {
      title: 'This scale weighs two tanks',
      message:
        'Only its first is counted. If the machine has two, set the equipment to two tanks.',
      ways: [],
    },
    untared: {
      title: `${label} has not been tared`,
      message: 'Its weight includes the tank itself.',
      ways: ['tare'],
    },
    belowZero: {
      title: `${label} reads far below zero`,
      message:
        'Check that nothing props it up. If it falls as it fills, calibrate it.',
      ways: ['tare'],
    },
    overCapacity: {
      title: `${label} reads over its capacity`,
      message: 'Check that nothing rests on it, and that it was tared empty.',
      ways: [],
    },
  };
  return words[warning.kind];
}
