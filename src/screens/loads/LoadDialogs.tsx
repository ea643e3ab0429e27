import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Segmented from '../../components/Segmented';
import {useFarm} from '../../contexts';
import {twinOf} from '../../core/loads/together';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import FillingDialog from './FillingDialog';
import JumpDialog from './JumpDialog';
import OfferDialog from './OfferDialog';
import {offerKey} from './offerWords';
import TypedLoadDialog from './TypedLoadDialog';

const MODES = [
  {value: 'weigh', label: 'Weigh'},
  {value: 'type', label: 'Type'},
  {value: 'unload', label: 'Unload'},
] as const;

type LoadMode = (typeof MODES)[number]['value'];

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
  const {
    offers = [],
    scaleLive,
    oneProduct,
  } = useRecording(({view}) => ({
    offers: view.offers,
    scaleLive: view.scaleLive,
    oneProduct: view.products.length === 1,
  })) ?? {};
  const [postponed, setPostponed] = useState<string[]>([]);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const [mode, setMode] = useState<LoadMode | null>(null);

  const [stopped, setStopped] = useState(false);
  const [apart, setApart] = useState(false);
  if (!offers.length && (apart || stopped)) {
    setApart(false);
    setStopped(false);
  }

  // The lot is asked only when nothing is flowing, and a half-typed form is not pushed aside.
  const flowing = !stopped && offers.some(each => !each.settled);
  const onStopped = flowing ? () => setStopped(true) : undefined;
  const waiting = request?.kind === 'fill' && (mode ?? 'weigh') === 'weigh';
  const offer =
    offers.find(each => offerKey(each) === shownKey) ??
    offers.find(
      each =>
        !flowing &&
        (request
          ? waiting
          : focused && unasked && !postponed.includes(offerKey(each))),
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
    setStopped(false);
    onDone();
  };

  if (offer) {
    const Question = offer.kind === 'jump' ? JumpDialog : OfferDialog;
    const twin = oneProduct && !apart ? twinOf(offers, offer) : undefined;
    const later = (): void => close(offers.map(offerKey));
    return (
      <Question
        key={key}
        offer={offer}
        twin={twin}
        tanks={tanks}
        cover={
          flowing &&
          focused && (
            <FillingDialog
              tanks={tanks}
              onStopped={onStopped}
              onClose={later}
            />
          )
        }
        onApart={() => setApart(true)}
        onRecorded={() => close()}
        onDecline={verdict => {
          close();
          return Promise.all(
            [offer, ...(twin ? [twin] : [])].map(({tankIndex, id}) =>
              recorder.declineOffer(tankIndex, id, verdict),
            ),
          );
        }}
        onLater={later}
      />
    );
  }
  if (!request || !mode) {
    return null;
  }
  const form = {
    tanks,
    modes: (
      <Segmented label="How" options={MODES} value={mode} onChange={setMode} />
    ),
    onClose: () => close(postponed),
  };
  return mode === 'weigh' ? (
    <FillingDialog {...form} onStopped={onStopped} />
  ) : (
    <TypedLoadDialog {...form} unloading={mode === 'unload'} />
  );
};

export default LoadDialogs;
