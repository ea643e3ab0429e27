import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import type {Verdict} from '../../core/session/Answers';
import OfferAmount from './OfferAmount';
import OfferDialog, {type OfferProps} from './OfferDialog';

/** Asks what a jump across the scale's restart was. Until it is answered, the jump is in no total. */
const JumpDialog = (props: OfferProps): ReactElement | null => {
  const {offer, tanks, onDecline, onLater} = props;
  const tank = tanks[offer.tankIndex];
  const focused = useIsFocused();
  const [filled, setFilled] = useState(false);
  if (filled) {
    const back = {label: 'Go back', onPress: () => setFilled(false)};
    return <OfferDialog {...props} refusal={back} />;
  }
  const answer = (label: string, verdict: Verdict): ButtonProps => ({
    label,
    kind: verdict === offer.likely ? 'primary' : 'outline',
    onPress: () => onDecline(verdict),
  });
  return focused ? (
    <Dialog
      title={`${tank.label} jumped`}
      onClose={onLater}
      footer={
        <>
          <ActionButton {...answer('The zero moved', 'zeroMoved')} />
          {offer.kg > 0 ? (
            <ActionButton
              kind="outline"
              label="It was a fill"
              onPress={() => setFilled(true)}
            />
          ) : (
            <ActionButton {...answer('It was applied', 'applied')} />
          )}
          <ActionButton kind="link" label="Later" onPress={onLater} />
        </>
      }>
      <OfferAmount
        kg={offer.kg}
        unit={tank.unit}
        caption={`The scale restarted with another weight. If this much did not ${offer.kg > 0 ? 'go in' : 'come out'}, its zero moved.`}
      />
    </Dialog>
  ) : null;
};

export default JumpDialog;
