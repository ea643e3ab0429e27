import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm} from '../../contexts';
import {ageWords} from '../../core/live/link';
import type {TankView} from '../../core/session/view';
import {formatIn} from '../../core/units';
import type {TankNames} from './useSessionNames';

interface Props {
  tank: TankView;
  names: TankNames;
  scaleLive: boolean;
  onTypeEnd: () => void;
}

/** What stands between one tank and a total that can be trusted. */
const TankDoubts = ({
  tank: {assignment, end, unseenKg},
  names: {label, unit},
  scaleLive,
  onTypeEnd,
}: Props): ReactElement => {
  const {recorder} = useFarm();
  const typing = {label: 'Type it', onPress: onTypeEnd};
  const accepting = {
    label: 'Use estimate',
    onPress: () => recorder.acceptEstimate(assignment.tankIndex),
  };
  return (
    <>
      {!end && (
        <Banner
          tone="warning"
          title={`${label} has no weight`}
          message="The scale gave none."
          actions={[typing]}
        />
      )}
      {end?.source === 'estimate' && (
        <Banner
          tone="warning"
          icon="timer-sand"
          title={`${label} has no settled end weight`}
          message={`The estimate is ${formatIn(end.kg, unit).text}, from ${ageWords(end.ageS)}.${
            scaleLive ? ' Stop on level ground and it settles by itself.' : ''
          }`}
          actions={[accepting, typing]}
        />
      )}
      {unseenKg > 0 && (
        <Banner
          tone="warning"
          title={`The scale did not see ${formatIn(unseenKg, unit).text} go into ${label}`}
          message="It is in the total. If it never went in, take that fill back below."
        />
      )}
    </>
  );
};

export default TankDoubts;
