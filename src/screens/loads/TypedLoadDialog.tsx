import {useState, type ReactElement, type ReactNode} from 'react';
import Chips from '../../components/Chips';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import {useForm} from '../../components/useForm';
import {withCheck} from '../../core/forms';
import {
  fitsInStart,
  seenUnloadKg,
  unloadableKg,
} from '../../core/loads/amounts';
import {TYPED_LOAD} from '../../core/session/entries';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import {weightInput} from '../session/weightInput';
import LoadForm from './LoadForm';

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
        fallenKg: unloading ? seenUnloadKg(view, tankIndex) : 0,
        mostKg: unloading ? unloadableKg(view, tankIndex) : Infinity,
      })),
    ) ?? [];
  const [tankIndex, setTankIndex] = useState(
    Math.max(
      0,
      weights.findIndex(tank => tank.fallenKg > 0),
    ),
  );
  const [before, setBefore] = useState(false);
  const {label, unit} = tanks[tankIndex];
  const {startKg = null, fallenKg, mostKg} = weights[tankIndex] ?? {};
  const form = useForm({
    kg: withCheck(weightInput(TYPED_LOAD, unit, fallenKg || null), kg =>
      kg > mostKg ? `${label} has not held that much.` : null,
    ),
  });
  const {kg} = form.values;
  const mayBeInStart = !unloading && fitsInStart(kg ?? 0, startKg);
  return (
    <LoadForm
      title={unloading ? 'Unload' : 'Load'}
      entry={{tankIndex, offerId: null, inStartWeight: mayBeInStart && before}}
      unloading={unloading}
      unit={unit}
      kg={kg}
      onBadAmount={form.check}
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
      <NumberField label="Amount" {...form.field('kg')} />
      {mayBeInStart && (
        <Chips
          label="Is it in the start weight?"
          across={2}
          options={[
            {value: false, label: 'No'},
            {value: true, label: 'Yes'},
          ]}
          value={before}
          onChange={setBefore}
        />
      )}
    </LoadForm>
  );
};

export default TypedLoadDialog;
