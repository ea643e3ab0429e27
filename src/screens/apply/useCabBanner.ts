import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useState} from 'react';
import type {BannerProps} from '../../components/Banner';
import {useLinkBanner} from '../../components/live/LinkBanner';
import {useLive} from '../../components/live/useLive';
import {useFarm} from '../../contexts';
import {isInTouch} from '../../core/live/link';
import {formatIn} from '../../core/units';
import type {LoadMode} from '../loads/LoadDialogs';
import {useOfferBanner} from '../loads/useOfferBanner';
import type {SessionNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';
import {useWriteFailureBanner} from './useWriteFailureBanner';

export interface CabBannerProps {
  names: SessionNames;
  /** The auger is running. */
  filling: boolean;
  onTypeWeights: () => void;
  onLoadMode: (mode: LoadMode) => void;
}

/** The cab shows one banner at a time: the most urgent of these. */
export function useCabBanner(props: CabBannerProps): BannerProps | null {
  const {tanks, fieldName} = props.names;
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const writeFailure = useWriteFailureBanner();
  const link = useLinkBanner(props);
  const offer = useOfferBanner(tanks, () => props.onLoadMode('weigh'));
  const mayResume = useLive(state => isInTouch(state.link)) && !props.filling;
  const {pausedBy, fallen, moved, applying, uneven} =
    useRecording(({view}) => {
      const flow = view.products[0].estimate?.uneven;
      return {
        pausedBy: view.pausedBy,
        // What leaves a tender has been delivered, with or without Apply.
        fallen: view.tanks.flatMap(({fallenKg}, index) =>
          fallenKg > 0 && !view.session.delivery
            ? formatIn(fallenKg, tanks[index].unit).text
            : [],
        ),
        moved:
          view.move &&
          `${view.move.cause === 'elsewhere' ? 'Work began on other ground after' : 'Its area was covered by'} ${format(view.move.at, 'HH:mm')}.`,
        applying: view.session.state === 'applying',
        uneven:
          flow &&
          `${tanks[1 - flow.fasterTank].label}: ${Math.round(100 - 100 * flow.share)}% of the flow. Empty or blocked?`,
      };
    }) ?? {};
  // Some machines draw on one tank at a time, so this can be dismissed until they drain alike.
  const [unevenDismissed, setUnevenDismissed] = useState(false);
  if (unevenDismissed && !uneven) {
    setUnevenDismissed(false);
  }

  if (writeFailure || link) {
    return writeFailure ?? link;
  }
  if (mayResume && pausedBy) {
    return {
      tone: 'warning',
      icon: 'pause-circle',
      title:
        pausedBy === 'scaleLost'
          ? 'The scale is back. Tap Apply'
          : 'Tap Apply to go on',
      message: 'What went out meanwhile still counts.',
    };
  }
  if (mayResume && fallen?.length) {
    return {
      tone: 'warning',
      icon: 'trending-down',
      title: 'Weight is falling. Tap Apply',
      message: `${fallen.join(' and ')} gone, counted as applied.`,
      actions: [
        {
          label: 'No, it was unloaded',
          onPress: () => props.onLoadMode('unload'),
        },
      ],
    };
  }
  if (offer) {
    return offer;
  }
  if (moved) {
    const split = (): void =>
      navigation.navigate('SessionSetup', {splitting: true});
    return {
      icon: 'map-marker',
      title: `Still in ${fieldName}?`,
      message: moved,
      actions: [
        {label: 'Yes', onPress: () => recorder.stayInField()},
        {label: 'New field', onPress: split},
      ],
    };
  }
  const onDismiss = (): void => setUnevenDismissed(true);
  return uneven && applying && !unevenDismissed
    ? {tone: 'warning', icon: 'scale-balance', title: uneven, onDismiss}
    : null;
}
