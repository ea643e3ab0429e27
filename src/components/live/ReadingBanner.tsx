import {useState, type ReactElement} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {scaleWarning} from '../../core/live/warnings';
import type {Equipment} from '../../core/records/types';
import Banner from '../Banner';
import type {Action} from '../useAction';
import {useLive} from './useLive';

type Ways = {label: string; onPress: Action}[];

interface Props {
  equipment: Equipment;
  /** While applying, the rate needs the room. */
  quiet: boolean;
  inSetup?: boolean;
  typing: Ways;
  taring: Ways;
}

/** Explains a reading that cannot be right. Where this is dismissed or quiet, the card's own mark still says so. */
const ReadingBanner = ({
  equipment,
  quiet,
  inSetup,
  typing,
  taring,
}: Props): ReactElement | null => {
  const warning = useLive(
    useShallow(({scale, tanksKg, scaleTankCount}) =>
      scaleWarning(scale, tanksKg, equipment.capacitiesKg, scaleTankCount),
    ),
  );
  const [dismissed, setDismissed] = useState<string[]>([]);
  if (!warning || quiet || (inSetup && warning.kind === 'untared')) {
    return null;
  }
  const label = equipment.tankLabels[warning.tankIndex];
  const words = {
    unweighed: {
      title: 'This scale weighs only one tank',
      message: `Type the weight of ${label}, or set the equipment to one tank.`,
      actions: typing,
    },
    spareTank: {
      title: 'This scale weighs two tanks',
      message:
        'Only its first is counted. If the machine has two, set the equipment to two tanks.',
    },
    untared: {
      title: `${label} has not been tared`,
      message: 'Its weight includes the tank itself.',
      actions: taring,
    },
    belowZero: {
      title: `${label} reads far below zero`,
      message:
        'Check that nothing props it up. If it falls as it fills, calibrate it.',
      actions: taring,
    },
    overCapacity: {
      title: `${label} reads over its capacity`,
      message: 'Check that nothing rests on it, and that it was tared empty.',
    },
  }[warning.kind];
  return dismissed.includes(words.title) ? null : (
    <Banner
      testID="link-banner"
      tone="warning"
      {...words}
      onDismiss={() => setDismissed([...dismissed, words.title])}
    />
  );
};

export default ReadingBanner;
