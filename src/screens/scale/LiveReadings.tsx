import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';

interface Props {
  /** A tare or calibration is waiting for the weight to settle. */
  waiting?: boolean;
}

/** The tanks as the scale reads them now, with whatever keeps it from reading. */
const LiveReadings = ({waiting}: Props): ReactElement => {
  const connected = useLive(state => state.link === 'connected');
  return (
    <>
      {waiting && connected ? (
        <Banner
          icon="timer-sand"
          title="Waiting for the weight to settle"
          message="Keep the machine still, and stay off it."
        />
      ) : (
        <LinkBanner inSetup />
      )}
      <TankCards compact plainUnit />
    </>
  );
};

export default LiveReadings;
