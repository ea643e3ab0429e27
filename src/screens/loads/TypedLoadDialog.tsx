import {useState, type ReactElement, type ReactNode} from 'react';
import Choice from '../../components/Choice';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {withCheck} from '../../core/forms';
import {typedLoadLimits} from '../../core/loads/amounts';
import {TYPED_LOAD} from '../../core/session/entries';
import {useRecording} from '../apply/useRecording';
import type {SessionNames} from '../session/useSessionNames';
import {weightInput} from '../session/weightInput';
import LoadForm from './LoadForm';

const YES_OR_NO = [
  {value: true, label: 'Yes'},
  {value: false, label: 'No'},
];

interface Props {
  names: SessionNames;
  unloading: boolean;
  /** The switch between weighing, typing and unloading. */
  modes: ReactNode;
  onClose: () => void;
}

/** A typed fill, or an unload. An unload starts from what the scale has seen leave. */
const TypedLoadDialog = (props: Props): ReactElement => {
  const {names, unloading, onClose} = props;
  const {recorder} = useFarm();
  const limits = useRecording(({view}) => typedLoadLimits(view)) ?? [];
  const fallenIndex = limits.findIndex(tank => unloading && tank.seenKg > 0);
  const [chosenIndex, setTankIndex] = useState<number>();
  const tankIndex = chosenIndex ?? Math.max(0, fallenIndex);
  const {label, unit} = names.tanks[tankIndex];
  const {seenKg, heldKg, fallKg, startKg} = limits[tankIndex] ?? {};
  const likelyKg = unloading && seenKg > 0 ? seenKg : null;
  const form = useForm({
    kg: withCheck(weightInput(TYPED_LOAD, unit, likelyKg), kg =>
      unloading && kg > heldKg ? `${label} has not held that much.` : null,
    ),
  });
  const amount = form.field('kg');
  const {kg} = form.values;
  const [inStart, setInStart] = useState(false);
  // Either guess could put the whole amount in the wrong place, so there is none.
  const [alreadyOut, setAlreadyOut] = useState<boolean>();
  const asksStart = !unloading && (kg ?? 0) < startKg;
  const asksOut = unloading && (kg ?? 0) > fallKg;
  return (
    <LoadForm
      // A lot picked for one tank must not follow the form to the other, or from a fill to an unload.
      key={`${tankIndex} ${unloading}`}
      title={unloading ? 'Unload' : 'Load'}
      names={names}
      tankIndex={tankIndex}
      unloading={unloading}
      kg={asksOut && alreadyOut === undefined ? undefined : kg}
      confirmLabel="Record"
      refusal={{label: 'Cancel', onPress: onClose}}
      onIncomplete={() => {
        if (form.check()) {
          throw new Error('Say whether it is out of the tank yet.');
        }
      }}
      onRecord={parts => {
        onClose();
        return recorder.recordLoad({
          tankIndex,
          offerId: null,
          parts,
          inStartWeight: asksStart && inStart,
          alreadyOut: asksOut ? alreadyOut : undefined,
        });
      }}
      onClose={onClose}>
      {props.modes}
      {names.tanks.length > 1 && (
        <Choice
          bare
          label="Tank"
          options={names.tanks.map((tank, value) => ({...tank, value}))}
          value={tankIndex}
          onChange={setTankIndex}
        />
      )}
      <TextField
        label="Amount"
        {...amount}
        onChangeText={text => {
          // Once typing has begun, a fall in the other tank must not move the form there.
          setTankIndex(tankIndex);
          amount.onChangeText(text);
        }}
      />
      {(asksStart || asksOut) && (
        <Choice
          label={`Is it ${asksOut ? 'out of the tank yet' : 'in the start weight'}?`}
          options={YES_OR_NO}
          value={asksOut ? alreadyOut : inStart}
          onChange={asksOut ? setAlreadyOut : setInStart}
        />
      )}
    </LoadForm>
  );
};

export default TypedLoadDialog;
