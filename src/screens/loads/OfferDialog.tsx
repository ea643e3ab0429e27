import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Buttons from '../../components/Buttons';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {sumOf} from '../../core/collections';
import {numberInput} from '../../core/forms';
import {dealParts} from '../../core/loads/together';
import {
  TYPED_LOAD,
  type LoadPart,
  type Verdict,
} from '../../core/session/entries';
import type {OfferView} from '../../core/session/view';
import type {SessionNames} from '../session/useSessionNames';
import LoadForm from './LoadForm';
import {offerWords, signedAmount} from './loadWords';
import {useFillFigures} from './useFillFigures';

/** A dialog on a 360-wide phone holds this many characters at full size. */
const ROOMY_LENGTH = 10;

export interface OfferProps {
  /** One offer, and the other tank's if the same answer may serve. */
  offers: OfferView[];
  names: SessionNames;
  /** Shown in the question's place while more goes in. What has been picked is kept. */
  cover: ReactElement | false;
  onRecorded: () => void;
  onDecline: (offers: OfferView[], verdict: Verdict) => unknown;
  onUnloaded: () => void;
  onLater: () => void;
  /** Back to the question that led here. */
  onBack?: () => void;
}

/** Where the amount comes from, when that is not plain. */
function hintOf({kind, settled, unseen}: OfferView): string | false {
  if (!settled || kind === 'yard') {
    return settled ? 'Heavier than at the last Finish' : 'Still filling';
  }
  return unseen && 'The scale was out of touch. Check the amount.';
}

/** A rise that the scale saw. Its amount follows the scale until the operator types another. */
const OfferDialog = (props: OfferProps): ReactElement => {
  const {names, onDecline, onLater, onBack} = props;
  const {recorder} = useFarm();
  const [apart, setApart] = useState(false);
  const [editing, setEditing] = useState(false);
  const offers = apart || editing ? props.offers.slice(0, 1) : props.offers;
  const [offer, twin] = offers;
  const {label, product, unit} = names.tanks[offer.tankIndex];
  const figures = useFillFigures(names.tanks);
  const form = useForm({
    kg: numberInput({...TYPED_LOAD, nullable: true}, unit),
  });
  const seenKg = sumOf(offers, each => each.kg);
  const kg = form.values.kg === null ? seenKg : form.values.kg;
  const amount = signedAmount(kg ?? seenKg, unit);

  const record = (parts: LoadPart[]): Promise<unknown> => {
    const dealt = twin ? dealParts(parts, offer.kg) : [parts];
    const written = offers.map(({tankIndex, id}, index) =>
      recorder.recordLoad({tankIndex, offerId: id, parts: dealt[index]}),
    );
    props.onRecorded();
    return Promise.all(written);
  };
  const wordsOf = (each: OfferView): string => {
    const {holds, room, toFinish} = figures[each.tankIndex];
    const amounts = [
      holds && `Holds ${holds}`,
      room && `room for ${room}`,
      toFinish && `${toFinish} to finish`,
    ].filter(Boolean);
    return twin
      ? [offerWords(each, names.tanks), ...amounts].join('\n')
      : amounts.join(' · ');
  };
  const leftFirst = [...offers].sort((a, b) => a.tankIndex - b.tankIndex);
  return (
    <LoadForm
      title={`${twin ? 'Both tanks' : label} filled`}
      names={names}
      tankIndex={offer.tankIndex}
      kg={kg}
      cover={!editing && props.cover}
      confirmLabel="Confirm"
      refusal={{
        label: onBack ? 'Go back' : 'Not a fill',
        onPress: onBack ?? (() => onDecline(offers, 'notAFill')),
      }}
      onIncomplete={form.check}
      onRecord={record}
      onClose={onLater}>
      <Box centered maxTextScale={1}>
        <AppText
          testID="offer-amount"
          variant="hero"
          size={amount.length > ROOMY_LENGTH ? 40 : 48}>
          {amount}
        </AppText>
        <AppText color="secondaryText" centered>
          {[product?.name, hintOf(offer)].filter(Boolean).join(' · ')}
        </AppText>
        <Box row gap={20}>
          {leftFirst.map(each => (
            <AppText key={each.tankIndex} variant="caption" centered shrink>
              {wordsOf(each)}
            </AppText>
          ))}
        </Box>
      </Box>
      {editing && <TextField label="Amount" autoFocus {...form.field('kg')} />}
      <Buttons
        kind="link"
        of={[
          !editing && {
            label: twin ? 'One at a time' : 'Change amount',
            onPress: () => (twin ? setApart(true) : setEditing(true)),
          },
          {label: 'Later', onPress: onLater},
          offer.unseen &&
            offer.kind === 'rise' && {
              label: "The scale's zero moved",
              onPress: () => onDecline(offers, 'zeroMoved'),
            },
        ]}
      />
    </LoadForm>
  );
};

export default OfferDialog;
