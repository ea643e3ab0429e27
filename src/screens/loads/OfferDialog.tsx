import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Dialog from '../../components/Dialog';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TYPED_LOAD} from '../../core/session/entries';
import type {Verdict} from '../../core/session/TankLedger';
import type {OfferView} from '../../core/session/view';
import type {TankNames} from '../session/useSessionNames';
import LotChoices from './LotChoices';
import OfferAmount from './OfferAmount';
import {offerHint} from './offerWords';
import SplitOverLots from './SplitOverLots';
import {useLoadRecording} from './useLoadRecording';
import {useLotSplit} from './useLotSplit';

export interface OfferProps {
  offer: OfferView;
  tank: TankNames;
  onAnswered: () => void;
  onLater: () => void;
}

/** A rise that the scale saw. Its amount follows the scale until the operator types another. */
const OfferDialog = ({
  offer,
  tank: {label, unit},
  onAnswered,
  onLater,
}: OfferProps): ReactElement => {
  const {recorder} = useFarm();
  const {tankIndex, id} = offer;
  const split = useLotSplit(tankIndex, false);
  const [editing, setEditing] = useState(false);
  const form = useForm({
    kg: numberInput({...TYPED_LOAD, nullable: true}, unit),
  });
  const {overdraw, record} = useLoadRecording(
    split,
    unit,
    {tankIndex, offerId: id},
    onAnswered,
  );
  const totalKg = form.values.kg ?? offer.kg;
  const hint = offerHint(offer);
  const decline = (verdict: Verdict) => (): Promise<void> => {
    onAnswered();
    return recorder.declineOffer(tankIndex, id, verdict);
  };
  return (
    <Dialog
      title={`${label} filled`}
      onClose={onLater}
      footer={
        <>
          {!!overdraw && <Banner tone="warning" message={overdraw} />}
          <Row>
            <ActionButton
              kind="outline"
              label="Not a fill"
              onPress={decline('notAFill')}
            />
            <ActionButton
              label={overdraw ? 'Record anyway' : 'Confirm'}
              disabled={!split.lots}
              onPress={form.submit(({kg}) => record(kg ?? offer.kg))}
            />
          </Row>
        </>
      }>
      <OfferAmount kg={totalKg} unit={unit} />
      {!!hint && (
        <AppText color="secondaryText" centered>
          {hint}
        </AppText>
      )}
      {editing && (
        <NumberField label="Amount" autoFocus {...form.field('kg')} />
      )}
      <Row>
        {!editing && (
          <ActionButton
            kind="link"
            label="Change amount"
            onPress={() => setEditing(true)}
          />
        )}
        <ActionButton kind="link" label="Later" onPress={onLater} />
      </Row>
      <LotChoices split={split} unit={unit} />
      <SplitOverLots split={split} totalKg={totalKg} unit={unit} />
      {offer.unseen && offer.kind === 'rise' && (
        <ActionButton
          kind="link"
          label="The scale's zero moved"
          onPress={decline('zeroMoved')}
        />
      )}
    </Dialog>
  );
};

export default OfferDialog;
