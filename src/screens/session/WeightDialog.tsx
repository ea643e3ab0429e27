import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {followers} from '../../core/session/boundaries';
import {TYPED_WEIGHT} from '../../core/session/entries';
import {isOpen} from '../../core/session/records';
import {appliedKgOf} from '../../core/session/totals';
import {saveCorrections} from '../../database/sessions';
import {useNeighbours} from './reads';
import type {NamedSession} from './useSessionNames';
import {weightInput} from './weightInput';

interface Props extends NamedSession {
  kind: 'start' | 'end';
  tankIndexes: number[];
  onClose: () => void;
}

/** Changes start or end weights, and with them those of the field that shares the boundary. */
const WeightDialog = (props: Props): ReactElement => {
  const {records, names, kind, tankIndexes, onClose} = props;
  const {database, recorder} = useFarm();
  const open = isOpen(records.session);
  const column = `${kind}Kg` as const;
  const form = useForm<Record<number, number>>(
    Object.fromEntries(
      tankIndexes.map(index => {
        const savedKg = open ? null : records.tanks[index][column];
        const {unit} = names.tanks[index];
        return [index, weightInput(TYPED_WEIGHT, unit, savedKg)];
      }),
    ),
  );
  const tanks = records.tanks.map((tank, index) => ({
    ...tank,
    [column]: form.values[index] ?? tank[column],
  }));
  const edited = {...records, tanks};

  const side = kind === 'start' ? 'before' : 'after';
  const neighbours = useNeighbours(records)[side];
  const moves = followers(records, edited, neighbours, side);
  const moved = moves.find(({session}) => session.state !== 'discarded');
  const stored = moved && neighbours[moves.indexOf(moved)];
  // With no scale, another start weight is more likely a fill that was not recorded.
  const [follows, setFollows] = useState(
    () => !open || !!recorder.store.getState().status?.view.scaleLive,
  );
  const name = stored && names.fieldNameOf(stored.session.fieldId);
  const productId = stored?.tanks[tankIndexes[0]]?.productId;
  const [was, now] = (stored && moved ? [stored, moved] : []).map(version =>
    names.amountsOf(
      version.tanks.filter(tank => tank.productId === productId),
      appliedKgOf(version),
    ),
  );
  const outcome = follows
    ? `It is the same weight. ${name} goes from ${was} to ${now}.`
    : `${name} stays at ${was}.`;

  const type = (index: number, kg: number): Promise<void> =>
    kind === 'start'
      ? recorder.typeStartWeight(index, kg)
      : recorder.typeWeight(index, kg);
  const save = form.submit(async weightsKg => {
    const typed = open ? tankIndexes : [];
    await Promise.all(typed.map(index => type(index, weightsKg[index])));
    const edits = follows ? [edited, ...moves] : [edited];
    await saveCorrections(database, edits, [records, ...neighbours]);
    onClose();
  });
  return (
    <ConfirmDialog
      title={kind === 'start' ? 'Start weight' : 'End weight'}
      message="A typed weight is marked in the report."
      confirmLabel="Set"
      onConfirm={save}
      onCancel={onClose}>
      {tankIndexes.map((index, place) => (
        <TextField
          key={index}
          autoFocus={place === 0}
          label={`${names.tanks[index].label} ${kind}`}
          {...form.field(index)}
        />
      ))}
      {stored && !isOpen(stored.session) && (
        <SwitchRow
          icon="link-variant"
          label={`Move the ${kind === 'end' ? 'start' : 'end'} of ${name} too`}
          on={follows}
          onPress={() => setFollows(!follows)}
        />
      )}
      {stored && (
        <AppText>
          {isOpen(stored.session)
            ? `${name} is still open, and starts from this weight.`
            : outcome}
        </AppText>
      )}
    </ConfirmDialog>
  );
};

export default WeightDialog;
