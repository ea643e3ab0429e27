import type {BannerProps} from '../../components/Banner';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import {offerWords} from './loadWords';

/** The offers that wait for an answer. In the cab it leaves the figures in view while the auger runs. */
export function useOfferBanner(
  tanks: TankNames[] | undefined,
  onPress: () => void,
): BannerProps | null {
  const title = useRecording(
    ({view}) =>
      tanks &&
      view.offers
        .filter(offer => offer.settled || view.finishing)
        .map(offer => offerWords(offer, tanks))
        .join(' · '),
  );
  const actions = [{label: 'Answer', onPress}];
  return title
    ? {testID: 'offer-banner', icon: 'tray-arrow-down', title, actions}
    : null;
}
