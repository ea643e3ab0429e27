import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Segmented from '../../components/Segmented';
import {useFarm} from '../../contexts';
import {twinOf} from '../../core/loads/together';
import type {OfferView} from '../../core/session/view';
import {useRecording} from '../apply/useRecording';
import {useCatalog, type TankNames} from '../session/useSessionNames';
import FillingDialog from './FillingDialog';
import OfferDialog from './OfferDialog';
import {offerKey} from './offerWords';
import QuestionDialog from './QuestionDialog';
import TypedLoadDialog from './TypedLoadDialog';

const MODES = [
  {value: 'weigh', label: 'Weigh'},
  {value: 'type', label: 'Type'},
  {value: 'unload', label: 'Unload'},
] as const;

type LoadMode = (typeof MODES)[number]['value'];

export interface LoadRequest {
  /** 'answer' is for what is on offer. 'fill' is too, unless there is no scale to weigh one. */
  kind: 'fill' | 'unload' | 'answer';
}

interface Props {
  tanks: TankNames[];
  /** What the operator has asked for, if anything. */
  request: LoadRequest | null;
  onRequest: (request: LoadRequest | null) => void;
  /** A settled offer may come up by itself. */
  unasked: boolean;
}

/** Shows the one dialog about fills that is due: an offer before all else, or the Load form. */
const LoadDialogs = ({
  tanks,
  request,
  onRequest,
  unasked,
}: Props): ReactElement | null => {
  const {recorder} = useFarm();
  const focused = useIsFocused();
  const {
    offers = [],
    scaleLive,
    oneProduct,
    finishing,
    lastFieldId,
  } = useRecording(({view}) => ({
    offers: view.offers,
    scaleLive: view.scaleLive,
    oneProduct: view.products.length === 1,
    finishing: view.finishing,
    lastFieldId: view.lastFieldId,
  })) ?? {};
  const lastField = useCatalog().data?.fields.get(lastFieldId ?? '');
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
  const waiting =
    request?.kind === 'answer' ||
    (request?.kind === 'fill' &&
      (mode ?? (scaleLive ? 'weigh' : 'type')) === 'weigh');
  // Somebody on the frame will most likely get off again, and then there is nothing to ask.
  const pressing = (each: OfferView): boolean =>
    !!finishing || each.likely !== 'notAFill';
  const offer =
    offers.find(each => offerKey(each) === shownKey) ??
    offers.find(
      each =>
        !flowing &&
        (request
          ? waiting
          : focused &&
            unasked &&
            pressing(each) &&
            !postponed.includes(offerKey(each))),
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
    onRequest(null);
  };

  if (offer) {
    const isFill = offer.likely === 'fill';
    const Question = isFill ? OfferDialog : QuestionDialog;
    const twin =
      (oneProduct || !isFill) && !apart ? twinOf(offers, offer) : undefined;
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
        lastFieldName={lastField?.name ?? null}
        onUnloaded={() => {
          close(postponed);
          onRequest({kind: 'unload'});
        }}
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
