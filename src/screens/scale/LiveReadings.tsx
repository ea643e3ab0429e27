import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';

interface Props {
  /** Given while a tare or calibration waits for the weight to settle. */
  onStopWaiting?: () => void;
}

/** The tanks as the scale reads them now, with whatever keeps it from reading. */
const LiveReadings = ({onStopWaiting}: Props): ReactElement => {
  const connected = useLive(state => state.link === 'connected');
  return (
    <>
      {onStopWaiting && (
        <Banner
          icon="timer-sand"
          title="Waiting for it to settle"
          message="Stop, and stay off the frame."
          actions={[{label: 'Stop waiting', onPress: onStopWaiting}]}
        />
      )}
      <TankCards compact />
      {!(onStopWaiting && connected) && <LinkBanner inSetup />}
    </>
  );
};

export default LiveReadings;
