import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import {useFarm} from '../../contexts';
import type {Verdict} from '../../core/session/TankLedger';
import OfferAmount from './OfferAmount';
import OfferDialog, {type OfferProps} from './OfferDialog';

/** Asks what a jump across the scale's restart was. Until it is answered, the jump is in no total. */
const JumpDialog = (props: OfferProps): ReactElement => {
  const {offer, tank, onAnswered, onLater} = props;
  const {recorder} = useFarm();
  const [filled, setFilled] = useState(false);
  if (filled) {
    return <OfferDialog {...props} />;
  }
  const answer = (verdict: Verdict) => ({
    kind:
      verdict === offer.likely ? ('primary' as const) : ('outline' as const),
    onPress: (): Promise<void> => {
      onAnswered();
      return recorder.declineOffer(offer.tankIndex, offer.id, verdict);
    },
  });
  return (
    <Dialog
      title={`${tank.label} jumped`}
      onClose={onLater}
      footer={
        <>
          <ActionButton label="The zero moved" {...answer('zeroMoved')} />
          {offer.kg > 0 ? (
            <ActionButton
              kind="outline"
              label="It was a fill"
              onPress={() => setFilled(true)}
            />
          ) : (
            <ActionButton label="It was applied" {...answer('applied')} />
          )}
          <ActionButton kind="link" label="Later" onPress={onLater} />
        </>
      }>
      <OfferAmount kg={offer.kg} unit={tank.unit} />
      <AppText centered>
        The scale restarted and came back with another weight. If the tank did
        not change by this much, its zero moved.
      </AppText>
    </Dialog>
  );
};

export default JumpDialog;
