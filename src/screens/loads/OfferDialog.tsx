import {useState, type ReactElement} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import AppText from '../../components/AppText';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import {useForm} from '../../components/useForm';
import {numberInput} from '../../core/forms';
import {TYPED_LOAD} from '../../core/session/entries';
import type {Verdict} from '../../core/session/entries';
import type {OfferView} from '../../core/session/view';
import type {TankNames} from '../session/useSessionNames';
import LoadForm from './LoadForm';
import OfferAmount from './OfferAmount';
import {offerAmount, offerHint} from './offerWords';
import {useFillFigures} from './useFillFigures';

export interface OfferProps {
  offer: OfferView;
  /** The other tank's fill, which the same answer serves. */
  twin?: OfferView;
  tanks: TankNames[];
  /** Shown in the question's place while more goes in. What has been picked is kept. */
  cover: ReactElement | false;
  onApart: () => void;
  onRecorded: () => void;
  onDecline: (verdict: Verdict) => Promise<unknown>;
  onLater: () => void;
}

/** A rise that the scale saw. Its amount follows the scale until the operator types another. */
const OfferDialog = ({
  offer,
  twin,
  tanks,
  cover,
  onApart,
  onRecorded,
  onDecline,
  onLater,
  refusal = {label: 'Not a fill', onPress: () => onDecline('notAFill')},
}: OfferProps & {refusal?: ButtonProps}): ReactElement => {
  const {label, product, unit} = tanks[offer.tankIndex];
  const figures = useFillFigures(tanks);
  const [editing, setEditing] = useState(false);
  const form = useForm({
    kg: numberInput({...TYPED_LOAD, nullable: true}, unit),
  });
  const fills = [offer, ...(twin ? [twin] : [])].sort(
    (a, b) => a.tankIndex - b.tankIndex,
  );
  const seenKg = offer.kg + (twin?.kg ?? 0);
  const kg = form.values.kg === null ? seenKg : form.values.kg;
  return (
    <LoadForm
      title={`${twin ? 'Both tanks' : label} filled`}
      twin={twin}
      cover={!editing && cover}
      entry={{tankIndex: offer.tankIndex, offerId: offer.id}}
      unit={unit}
      kg={kg}
      onIncomplete={form.check}
      confirmLabel="Confirm"
      refusal={refusal}
      onRecorded={onRecorded}
      onClose={onLater}>
      <OfferAmount
        kg={kg ?? seenKg}
        unit={unit}
        caption={[product?.name, offerHint(offer)].filter(Boolean).join(' · ')}
      />
      <Row>
        {fills.map(fill => {
          const {holds, room, toFinish} = figures[fill.tankIndex];
          return (
            <AppText
              key={fill.tankIndex}
              variant="caption"
              maxFontSizeMultiplier={1}
              centered>
              {[
                twin &&
                  `${tanks[fill.tankIndex].label} ${offerAmount(fill.kg, unit)}`,
                holds && `Holds ${holds}`,
                room && `room for ${room}`,
                toFinish && `${toFinish} to finish`,
              ]
                .filter(Boolean)
                .join(twin ? '\n' : ' · ')}
            </AppText>
          );
        })}
      </Row>
      {editing && (
        <NumberField label="Amount" autoFocus {...form.field('kg')} />
      )}
      <Row>
        {!editing && (
          <ActionButton
            kind="link"
            label={twin ? 'One at a time' : 'Change amount'}
            onPress={() => {
              onApart();
              setEditing(!twin);
            }}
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
