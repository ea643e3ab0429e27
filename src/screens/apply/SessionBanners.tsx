import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {formatIn} from '../../core/units';
import type {LoadRequest} from '../loads/LoadDialogs';
import OfferBanner from '../loads/OfferBanner';
import type {TankNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';
import WriteFailureBanner from './WriteFailureBanner';

const PAUSE_TITLES = {
  scaleLost: 'Paused: the scale was lost',
  appClosed: 'Paused: the app was closed',
  takenOver: 'Paused: taken over from another phone',
};

interface Props {
  tanks: TankNames[];
  onRequest: (request: LoadRequest) => void;
}

/** What the open session needs the operator to know or to answer. */
const SessionBanners = ({tanks, onRequest}: Props): ReactElement => {
  const pausedBy = useRecording(({view}) => view.pausedBy);
  const fallenKg =
    useRecording(({view}) => view.tanks.map(tank => tank.fallenKg)) ?? [];
  const fallen = fallenKg.flatMap((kg, tankIndex) =>
    kg > 0 ? [{kg, tankIndex}] : [],
  );
  const amounts = fallen
    .map(({kg, tankIndex}) => formatIn(kg, tanks[tankIndex].unit).text)
    .join(' and ');
  return (
    <>
      <WriteFailureBanner />
      <OfferBanner tanks={tanks} onPress={() => onRequest({kind: 'fill'})} />
      {pausedBy ? (
        <Banner
          tone="warning"
          icon="pause-circle"
          title={PAUSE_TITLES[pausedBy]}
          message="What went out meanwhile still counts. Tap Apply to go on."
        />
      ) : (
        fallen.length > 0 && (
          <Banner
            tone="warning"
            icon="trending-down"
            title="Weight is falling. Tap Apply"
            message={`${amounts} gone, counted as applied.`}
            actions={[
              {
                label: 'It was unloaded',
                onPress: () => onRequest({kind: 'unload', ...fallen[0]}),
              },
            ]}
          />
        )
      )}
    </>
  );
};

export default SessionBanners;
