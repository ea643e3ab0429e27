import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import OfferAmount from './OfferAmount';
import OfferDialog, {type OfferProps} from './OfferDialog';
import {offerAmount, questionOf} from './offerWords';

interface Props extends OfferProps {
  /** The machine's last field, if product can have gone on it. */
  lastFieldName: string | null;
  onUnloaded: () => void;
}

/** Asks about a change that is likelier something else than a fill. The likeliest answer comes first. */
const QuestionDialog = ({
  lastFieldName,
  onUnloaded,
  ...props
}: Props): ReactElement | null => {
  const {offer, twin, tanks, onDecline, onLater} = props;
  const focused = useIsFocused();
  const [filled, setFilled] = useState(false);
  if (filled) {
    const back = {label: 'Go back', onPress: () => setFilled(false)};
    return <OfferDialog {...props} twin={undefined} refusal={back} />;
  }
  const {label, unit} = tanks[offer.tankIndex];
  const {title, caption, answers} = questionOf(
    offer,
    twin ? 'Both tanks' : label,
    lastFieldName,
  );
  const actions = {fill: () => setFilled(true), unload: onUnloaded};
  return focused ? (
    <Dialog
      title={title}
      onClose={onLater}
      footer={
        <>
          {answers.map(([answer, words]) => (
            <ActionButton
              key={answer}
              label={words}
              kind={answer === offer.likely ? 'primary' : 'outline'}
              onPress={
                answer === 'fill' || answer === 'unload'
                  ? actions[answer]
                  : () => onDecline(answer)
              }
            />
          ))}
          <ActionButton kind="link" label="Later" onPress={onLater} />
        </>
      }>
      {twin ? (
        <>
          <AppText variant="heading" centered>
            {[offer, twin]
              .map(
                ({tankIndex, kg}) =>
                  `${tanks[tankIndex].label} ${offerAmount(kg, tanks[tankIndex].unit)}`,
              )
              .join('\n')}
          </AppText>
          <AppText centered>{caption}</AppText>
        </>
      ) : (
        <OfferAmount kg={offer.kg} unit={unit} caption={caption} />
      )}
    </Dialog>
  ) : null;
};

export default QuestionDialog;
