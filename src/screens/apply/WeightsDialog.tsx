import {useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import type {Action} from '../../components/useAction';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TYPED_WEIGHT} from '../../core/session/entries';
import type {TankNames} from '../session/useSessionNames';

interface Props {
  tanks: TankNames[];
  /** Apply was tapped, and waits for the tanks that have no start weight. */
  starting: boolean;
  onSaved: Action;
  onClose: () => void;
}

/** A tank that the scale is weighing takes a typed start weight; any other takes its present weight. */
const WeightsDialog = ({
  tanks,
  starting,
  onSaved,
  onClose,
}: Props): ReactElement => {
  const {recorder, scale} = useFarm();
  // Fixed on opening, so that a field does not change its meaning under the operator's thumb.
  const [asked] = useState(() => {
    const {link, tanksKg} = scale.store.getState();
    return (recorder.store.getState().status?.view.tanks ?? [])
      .map(({assignment: {tankIndex, startKg}}) => ({
        tankIndex,
        unweighed: startKg === null,
        weighed: link === 'connected' && tanksKg[tankIndex] !== null,
      }))
      .filter(tank => tank.unweighed || !starting);
  });
  const form = useForm<Record<number, number | null>>(
    Object.fromEntries(
      asked.map(({tankIndex}) => [
        tankIndex,
        numberInput(
          starting ? TYPED_WEIGHT : {...TYPED_WEIGHT, nullable: true},
          tanks[tankIndex].unit,
        ),
      ]),
    ),
  );
  const save = form.submit(async weightsKg => {
    for (const {tankIndex, weighed} of asked) {
      const kg = weightsKg[tankIndex];
      if (kg !== null) {
        await (weighed
          ? recorder.typeStartWeight(tankIndex, kg)
          : recorder.typeWeight(tankIndex, kg));
      }
    }
    await onSaved();
  });
  return (
    <ConfirmDialog
      title={starting ? 'What is in the tanks?' : 'Type weights'}
      message={
        starting
          ? 'The scale has given no start weight.'
          : 'Typed weights are marked in the report.'
      }
      confirmLabel={starting ? 'Apply' : 'Save'}
      onConfirm={save}
      onCancel={onClose}>
      {asked.map(({tankIndex, weighed}) => (
        <TextField
          key={tankIndex}
          label={`${tanks[tankIndex].label} ${weighed ? 'start weight' : 'weight now'}`}
          {...form.field(tankIndex)}
        />
      ))}
    </ConfirmDialog>
  );
};

export default WeightsDialog;
