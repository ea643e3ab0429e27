import {useIsFocused} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import type {ButtonProps} from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import type {OfferView} from '../../core/session/view';
import {useRecording} from '../apply/useRecording';
import {offerWords, signedAmount} from './loadWords';
import OfferDialog, {type OfferProps} from './OfferDialog';

type Answer = OfferView['likely'];

function questionOf(
  {kind, kg, at}: OfferView,
  label: string,
  lastField?: string,
): {title: string; caption: string; answers: {[key in Answer]?: string}} {
  const time = format(at, 'HH:mm');
  const other = kg > 0 ? {fill: 'It was a fill'} : {applied: 'It was applied'};
  switch (kind) {
    case 'fall':
      return {
        title: 'Where did this go?',
        caption: `${label} lost this after ${format(at, 'd MMM')}, ${time}, with no field open.`,
        answers: {
          applied: 'On this field',
          ...(lastField && {lastField: `On ${lastField}`}),
          unload: 'It was unloaded',
        },
      };
    case 'jump':
      return {
        title: `${label} jumped`,
        caption: `The scale restarted with another weight after ${time}.`,
        answers: {zeroMoved: 'The zero moved', ...other},
      };
    default:
      return {
        title: `Somebody on ${label}?`,
        caption: `The weight ${kg > 0 ? 'rose' : 'fell'} in one step at ${time}.`,
        answers: {notAFill: `Somebody got ${kg > 0 ? 'on' : 'off'}`, ...other},
      };
  }
}

/** Asks about a change that is likelier something else than a fill. The likeliest answer comes first. */
const QuestionDialog = (props: OfferProps): ReactElement | null => {
  const {offers, names, onLater} = props;
  const [offer, twin] = offers;
  const focused = useIsFocused();
  const lastFieldId = useRecording(({view}) => view.lastFieldId);
  const [filled, setFilled] = useState(false);
  if (filled) {
    const back = (): void => setFilled(false);
    return <OfferDialog {...props} offers={[offer]} onBack={back} />;
  }
  const {label, unit} = names.tanks[offer.tankIndex];
  const {title, caption, answers} = questionOf(
    offer,
    twin ? 'Both tanks' : label,
    names.fieldOf(lastFieldId)?.name,
  );
  const give = (answer: Answer): unknown => {
    if (answer === 'fill' || answer === 'unload') {
      return answer === 'fill' ? setFilled(true) : props.onUnloaded();
    }
    return props.onDecline(offers, answer);
  };
  const buttons = (Object.keys(answers) as Answer[])
    .sort((a, b) => Number(b === offer.likely) - Number(a === offer.likely))
    .map((answer): ButtonProps => ({
      label: answers[answer]!,
      kind: answer === offer.likely ? 'primary' : 'outline',
      style: {flexBasis: '100%'},
      onPress: () => give(answer),
    }));
  buttons.push({label: 'Later', kind: 'link', onPress: onLater});
  return focused ? (
    <Dialog title={title} onClose={onLater} buttons={buttons}>
      <AppText
        testID="offer-amount"
        variant={twin ? 'heading' : 'hero'}
        centered
        maxFontSizeMultiplier={1}>
        {twin
          ? offers.map(each => offerWords(each, names.tanks)).join('\n')
          : signedAmount(offer.kg, unit)}
      </AppText>
      <AppText centered>{caption}</AppText>
    </Dialog>
  ) : null;
};

export default QuestionDialog;
