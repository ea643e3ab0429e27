import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import JumpDialog from './JumpDialog';
import LoadDialog from './LoadDialog';
import OfferDialog from './OfferDialog';
import {offerKey} from './offerWords';

export type LoadRequest =
  {kind: 'fill'} | {kind: 'unload'; tankIndex: number; kg: number};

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
  const focused = useIsFocused();
  const offers = useRecording(({view}) => view.offers) ?? [];
  const [postponed, setPostponed] = useState<string[]>([]);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);

  // Once up, an offer stays up while more bags go in, and a half-typed form is not pushed aside.
  const offer =
    offers.find(each => offerKey(each) === shownKey) ??
    offers.find(each =>
      request
        ? request.kind === 'fill' && !typing
        : unasked && each.settled && !postponed.includes(offerKey(each)),
    );
  const key = offer ? offerKey(offer) : null;
  if (key !== shownKey) {
    setShownKey(key);
  }
  const done = (): void => {
    setTyping(false);
    onDone();
  };
  const answered = (): void => {
    setPostponed([]);
    done();
  };
  const postpone = (): void => {
    setPostponed(offers.map(offerKey));
    setShownKey(null);
    done();
  };

  if (!focused) {
    return null;
  }
  if (offer) {
    const props = {
      offer,
      tank: tanks[offer.tankIndex],
      onAnswered: answered,
      onLater: postpone,
    };
    return offer.kind === 'jump' ? (
      <JumpDialog key={key} {...props} />
    ) : (
      <OfferDialog key={key} {...props} />
    );
  }
  return (
    request && (
      <LoadDialog
        tanks={tanks}
        request={request}
        onTyping={setTyping}
        onClose={done}
      />
    )
  );
};

export default LoadDialogs;
