import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import {offerWords} from './loadWords';

interface Props {
  tanks: TankNames[];
  onPress: () => void;
}

/** The offers that wait for an answer. In the cab it leaves the figures in view while the auger runs. */
const OfferBanner = ({tanks, onPress}: Props): ReactElement | null => {
  const title = useRecording(({view}) =>
    view.offers
      .filter(offer => offer.settled || view.finishing)
      .map(offer => offerWords(offer, tanks))
      .join(' · '),
  );
  return title ? (
    <Banner
      testID="offer-banner"
      icon="tray-arrow-down"
      title={title}
      actions={[{label: 'Answer', onPress}]}
    />
  ) : null;
};

export default OfferBanner;
