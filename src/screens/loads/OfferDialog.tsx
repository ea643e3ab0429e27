import {useState, type ReactElement} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import {useForm} from '../../components/useForm';
import {numberInput} from '../../core/forms';
import {TYPED_LOAD} from '../../core/session/entries';
import type {Verdict} from '../../core/session/Answers';
import type {OfferView} from '../../core/session/view';
import type {TankNames} from '../session/useSessionNames';
import LoadForm from './LoadForm';
import OfferAmount from './OfferAmount';
import {offerHint} from './offerWords';

export interface OfferProps {
  offer: OfferView;
  tank: TankNames;
  onRecorded: () => void;
  onDecline: (verdict: Verdict) => Promise<void>;
  onLater: () => void;
}

/** A rise that the scale saw. Its amount follows the scale until the operator types another. */
const OfferDialog = ({
  offer,
  tank: {label, product, unit},
  onRecorded,
  onDecline,
  onLater,
  refusal = {label: 'Not a fill', onPress: () => onDecline('notAFill')},
}: OfferProps & {refusal?: ButtonProps}): ReactElement => {
  const [editing, setEditing] = useState(false);
  const form = useForm({
    kg: numberInput({...TYPED_LOAD, nullable: true}, unit),
  });
  const kg = form.values.kg === null ? offer.kg : form.values.kg;
  return (
    <LoadForm
      title={`${label} filled`}
      entry={{tankIndex: offer.tankIndex, offerId: offer.id}}
      unit={unit}
      kg={kg}
      onIncomplete={form.check}
      confirmLabel="Confirm"
      refusal={refusal}
      onRecorded={onRecorded}
      onClose={onLater}>
      <OfferAmount
        kg={kg ?? offer.kg}
        unit={unit}
        caption={[product?.name, offerHint(offer)].filter(Boolean).join(' · ')}
      />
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
      {offer.unseen && offer.kind === 'rise' && (
        <ActionButton
          kind="link"
          label="The scale's zero moved"
          onPress={() => onDecline('zeroMoved')}
        />
      )}
    </LoadForm>
  );
};

export default OfferDialog;
