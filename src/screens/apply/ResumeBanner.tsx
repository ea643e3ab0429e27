import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useLive} from '../../components/live/useLive';
import {isInTouch} from '../../core/live/link';
import {formatIn} from '../../core/units';
import type {TankNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';

interface Props {
  tanks: TankNames[];
  onUnloaded: () => void;
}

/** Asks for a tap on Apply. While the scale is away, the link's own banner has the floor. */
const ResumeBanner = ({tanks, onUnloaded}: Props): ReactElement | null => {
  const inTouch = useLive(state => isInTouch(state.link));
  const pausedBy = useRecording(({view}) => view.pausedBy);
  // What leaves a tender has been delivered, with or without Apply.
  const fallen = useRecording(({view}) =>
    view.session.delivery
      ? ''
      : view.tanks
          .flatMap(({fallenKg}, index) =>
            fallenKg > 0 ? formatIn(fallenKg, tanks[index].unit).text : [],
          )
          .join(' and '),
  );
  if (!inTouch) {
    return null;
  }
  if (pausedBy) {
    return (
      <Banner
        tone="warning"
        icon="pause-circle"
        title={
          pausedBy === 'scaleLost'
            ? 'The scale is back. Tap Apply'
            : 'Tap Apply to go on'
        }
        message="What went out meanwhile still counts."
      />
    );
  }
  return fallen ? (
    <Banner
      tone="warning"
      icon="trending-down"
      title="Weight is falling. Tap Apply"
      message={`${fallen} gone, counted as applied.`}
      actions={[{label: 'No, it was unloaded', onPress: onUnloaded}]}
    />
  ) : null;
};

export default ResumeBanner;
