import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import {offerAmount} from './offerWords';

/** The offers that wait for an answer, for as long as they do. */
const OfferBanner = ({
  tanks,
  settledOnly,
  onPress,
}: {
  tanks: TankNames[];
  /** Leaves the cab's figures in view while the auger runs. */
  settledOnly?: boolean;
  onPress: () => void;
}): ReactElement | null => {
  const lines = useRecording(({view}) =>
    view.offers
      .filter(offer => offer.settled || !settledOnly)
      .map(
        ({tankIndex, kg}) =>
          `${tanks[tankIndex].label} ${offerAmount(kg, tanks[tankIndex].unit)}`,
      ),
  );
  return lines?.length ? (
    <Banner
      testID="offer-banner"
      icon="tray-arrow-down"
      title={lines.join(' · ')}
      actions={[{label: 'Answer', onPress}]}
    />
  ) : null;
};

export default OfferBanner;
