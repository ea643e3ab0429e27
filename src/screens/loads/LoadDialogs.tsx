import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFarm} from '../../contexts';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import JumpDialog from './JumpDialog';
import LoadDialog, {type LoadMode} from './LoadDialog';
import OfferDialog from './OfferDialog';
import {offerKey} from './offerWords';

export interface LoadRequest {
  kind: 'fill' | 'unload';
}

interface Props {
  tanks: TankNames[];
  /** What the operator has asked for, if anything. */
  request: LoadRequest | null;
  onDone: () => void;
  /** A settled offer may come up by itself. */
  unasked: boolean;
}

/** Shows the one dialog about fills that is due: an offer before all else, or the Load form. */
const LoadDialogs = ({
  tanks,
  request,
  onDone,
  unasked,
}: Props): ReactElement | null => {
  const {recorder} = useFarm();
  const focused = useIsFocused();
  const {offers = [], scaleLive} =
    useRecording(({view}) => ({
      offers: view.offers,
      scaleLive: view.scaleLive,
    })) ?? {};
  const [postponed, setPostponed] = useState<string[]>([]);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const [mode, setMode] = useState<LoadMode | null>(null);

  // Once up, an offer stays up while more bags go in, and a half-typed form is not pushed aside.
  const waiting = request?.kind === 'fill' && (mode ?? 'weigh') === 'weigh';
  const offer =
    offers.find(each => offerKey(each) === shownKey) ??
    offers.find(each =>
      request
        ? waiting
        : focused &&
          unasked &&
          each.settled &&
          !postponed.includes(offerKey(each)),
    );
  const key = offer ? offerKey(offer) : null;
  if (key !== shownKey) {
    setShownKey(key);
  }
  if (request && !offer && !mode) {
    setMode(
      request.kind === 'unload' ? 'unload' : scaleLive ? 'weigh' : 'type',
    );
  }
  const close = (later: string[] = []): void => {
    setPostponed(later);
    setShownKey(null);
    setMode(null);
    onDone();
  };

  if (offer) {
    const Question = offer.kind === 'jump' ? JumpDialog : OfferDialog;
    return (
      <Question
        key={key}
        offer={offer}
        tank={tanks[offer.tankIndex]}
        onRecorded={() => close()}
        onDecline={verdict => {
          close();
          return recorder.declineOffer(offer.tankIndex, offer.id, verdict);
        }}
        onLater={() => close(offers.map(offerKey))}
      />
    );
  }
  return (
    request &&
    mode && (
      <LoadDialog
        tanks={tanks}
        mode={mode}
        onMode={setMode}
        onClose={() => close(postponed)}
      />
    )
  );
};

export default LoadDialogs;
