import {useState, type ReactElement, type ReactNode} from 'react';
import Chips from '../../components/Chips';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import {useForm} from '../../components/useForm';
import {withCheck} from '../../core/forms';
import {
  fitsInStart,
  outrunsFall,
  seenUnloadKg,
  unloadableKg,
} from '../../core/loads/amounts';
import {TYPED_LOAD} from '../../core/session/entries';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import {weightInput} from '../session/weightInput';
import LoadForm from './LoadForm';

const YES_OR_NO = [
  {value: true, label: 'Yes'},
  {value: false, label: 'No'},
];

interface Props {
  tanks: TankNames[];
  unloading: boolean;
  /** The switch between weighing, typing and unloading. */
  modes: ReactNode;
  onClose: () => void;
}

/** A typed fill, or an unload. An unload starts from what the scale has seen leave. */
const TypedLoadDialog = ({
  tanks,
  unloading,
  modes,
  onClose,
}: Props): ReactElement => {
  const weights =
    useRecording(({view}) =>
      view.tanks.map(({assignment: {tankIndex, startKg}}) => ({
        startKg,
        seenKg: unloading ? seenUnloadKg(view, tankIndex) : 0,
        mostKg: unloading ? unloadableKg(view, tankIndex) : Infinity,
      })),
    ) ?? [];
  const [chosenIndex, setTankIndex] = useState<number | null>(null);
  const [inStart, setInStart] = useState(false);
  // Either guess could put the whole amount in the wrong place, so there is none.
  const [alreadyOut, setAlreadyOut] = useState<boolean>();
  const tankIndex =
    chosenIndex ??
    Math.max(
      0,
      weights.findIndex(tank => tank.seenKg > 0),
    );
  const {label, unit} = tanks[tankIndex];
  const {startKg = null, seenKg, mostKg} = weights[tankIndex] ?? {};
  const form = useForm({
    kg: withCheck(weightInput(TYPED_LOAD, unit, seenKg || null), kg =>
      kg > mostKg ? `${label} has not held that much.` : null,
    ),
  });
  const {kg} = form.values;
  const asksStart = !unloading && fitsInStart(kg ?? 0, startKg);
  const asksOut = unloading && outrunsFall(kg ?? 0, seenKg);
  const unanswered = asksOut && alreadyOut === undefined;
  const amount = form.field('kg');
  return (
    <LoadForm
      title={unloading ? 'Unload' : 'Load'}
      entry={{
        tankIndex,
        offerId: null,
        inStartWeight: asksStart && inStart,
        alreadyOut: asksOut ? alreadyOut : undefined,
      }}
      unloading={unloading}
      unit={unit}
      kg={unanswered ? undefined : kg}
      onIncomplete={() => {
        if (form.check()) {
          throw new Error('Say whether it is out of the tank yet.');
        }
      }}
      confirmLabel="Record"
      refusal={{label: 'Cancel', onPress: onClose}}
      onRecorded={onClose}
      onClose={onClose}>
      {modes}
      {tanks.length > 1 && (
        <Segmented
          label="Tank"
          options={tanks.map((tank, value) => ({value, label: tank.label}))}
          value={tankIndex}
          onChange={setTankIndex}
        />
      )}
      <NumberField
        label="Amount"
        {...amount}
        onChangeText={text => {
          // Once typing has begun, a fall in the other tank must not move the form there.
          setTankIndex(tankIndex);
          amount.onChangeText(text);
        }}
      />
      {asksStart && (
        <Chips
          label="Is it in the start weight?"
          across={2}
          options={YES_OR_NO}
          value={inStart}
          onChange={setInStart}
        />
      )}
      {asksOut && (
        <Chips
          label="Is it out of the tank yet?"
          across={2}
          options={YES_OR_NO}
          value={alreadyOut}
          onChange={setAlreadyOut}
        />
      )}
    </LoadForm>
  );
};

export default TypedLoadDialog;
