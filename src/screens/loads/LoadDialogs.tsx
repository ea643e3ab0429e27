import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Choice from '../../components/Choice';
import Dialog from '../../components/Dialog';
import TankCards from '../../components/live/TankCards';
import {useFarm} from '../../contexts';
import {answeredWith} from '../../core/loads/together';
import type {Verdict} from '../../core/session/entries';
import type {OfferView} from '../../core/session/view';
import {useRecording} from '../apply/useRecording';
import type {SessionNames} from '../session/useSessionNames';
import FillFigures from './FillFigures';
import OfferDialog from './OfferDialog';
import QuestionDialog from './QuestionDialog';
import TypedLoadDialog from './TypedLoadDialog';

const MODES = [
  {value: 'weigh', label: 'Weigh'},
  {value: 'type', label: 'Type'},
  {value: 'unload', label: 'Unload'},
] as const;

export type LoadMode = (typeof MODES)[number]['value'];

interface Props {
  names: SessionNames;
  /** What the operator has asked for, if anything. 'weigh' brings up what is on offer. */
  mode: LoadMode | null;
  onMode: (mode: LoadMode | null) => void;
  /** Keeps an offer from coming up by itself. */
  held?: boolean;
}

const keyOf = ({tankIndex, id}: OfferView): string => `${tankIndex}.${id}`;

/** Shows the one dialog about fills that is due: an offer, the running auger, or a typed load. */
const LoadDialogs = ({names, mode, onMode, held}: Props): ReactElement => {
  const {recorder} = useFarm();
  const focused = useIsFocused();
  const offers = useRecording(({view}) => view.offers) ?? [];
  const finishing = useRecording(({view}) => view.finishing);
  const [shownKey, setShownKey] = useState<string>();
  const [postponed, setPostponed] = useState<string[]>([]);
  // "Done" stands in for a scale that will not settle.
  const [done, setDone] = useState<string[]>([]);

  const flowing = offers.some(
    each => !each.settled && !done.includes(keyOf(each)),
  );
  // Somebody on the frame will most likely get off again, and then there is nothing to ask.
  const isPressing = (each: OfferView): boolean =>
    !postponed.includes(keyOf(each)) &&
    (!!finishing || each.likely !== 'notAFill');
  // The lot is asked only when nothing is flowing, and a half-typed form is not pushed aside.
  const isDue = (each: OfferView): boolean =>
    mode ? mode === 'weigh' : focused && !held && isPressing(each);
  const offer =
    offers.find(each => keyOf(each) === shownKey) ??
    offers.find(each => !flowing && isDue(each));
  if (shownKey !== (offer && keyOf(offer))) {
    setShownKey(offer && keyOf(offer));
  }
  const leave = (later: string[], next: LoadMode | null = null): void => {
    setPostponed(later);
    setShownKey(undefined);
    onMode(next);
  };
  const onClose = (): void => leave(offer ? offers.map(keyOf) : postponed);
  const decline = (all: OfferView[], verdict: Verdict): Promise<unknown> => {
    leave([]);
    return Promise.all(
      all.map(each => recorder.declineOffer(each.tankIndex, each.id, verdict)),
    );
  };
  const stop = (): void => setDone(offers.map(keyOf));

  const modes = (
    <Choice bare label="How" options={MODES} value={mode} onChange={onMode} />
  );
  const filling = (
    <Dialog
      title={flowing ? 'Filling' : 'Load'}
      onClose={onClose}
      message={
        flowing ? undefined : 'Fill now. The amount comes up to confirm.'
      }
      buttons={[
        {label: 'Close', kind: 'outline', onPress: onClose},
        flowing && {label: 'Done', kind: 'outline', onPress: stop},
      ]}>
      {!flowing && modes}
      <TankCards compact products={names.tanks.map(tank => tank.product)} />
      <FillFigures tanks={names.tanks} />
    </Dialog>
  );
  if (offer) {
    const Question = offer.likely === 'fill' ? OfferDialog : QuestionDialog;
    const oneProduct = new Set(names.tanks.map(tank => tank.product)).size < 2;
    return (
      <Question
        key={keyOf(offer)}
        offers={answeredWith(offer, offers, oneProduct)}
        names={names}
        cover={flowing && filling}
        onRecorded={() => leave([])}
        onDecline={decline}
        onUnloaded={() => leave(postponed, 'unload')}
        onLater={onClose}
      />
    );
  }
  return mode === 'type' || mode === 'unload' ? (
    <TypedLoadDialog
      names={names}
      modes={modes}
      unloading={mode === 'unload'}
      onClose={onClose}
    />
  ) : (
    <>{mode && filling}</>
  );
};

export default LoadDialogs;
