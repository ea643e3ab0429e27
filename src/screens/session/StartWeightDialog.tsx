import {useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import NumberField from '../../components/NumberField';
import {useForm} from '../../components/useForm';
import {useFarm, useStored} from '../../contexts';
import {numberInput} from '../../core/forms';
import {followerOf, followers} from '../../core/session/boundaries';
import {TYPED_WEIGHT} from '../../core/session/entries';
import type {SessionRecords} from '../../core/session/records';
import {readNeighbours, saveCorrections} from '../../database/sessions';
import FollowerCard from './FollowerCard';
import type {SessionNames} from './useSessionNames';

interface Props {
  records: SessionRecords;
  tankIndex: number;
  names: SessionNames;
  onClose: () => void;
}

/** Changes an open session's start weight, and with it the end of the field before. */
const StartWeightDialog = ({
  records,
  tankIndex,
  names,
  onClose,
}: Props): ReactElement => {
  const {database, recorder} = useFarm();
  const {session, tanks} = records;
  const {label, unit} = names.tanks[tankIndex];
  const form = useForm({startKg: numberInput(TYPED_WEIGHT, unit)});
  // With no scale, another start weight is more likely a fill that was not recorded.
  const [follows, setFollows] = useState(
    () => !!recorder.store.getState().status?.view.scaleLive,
  );
  const neighbours = useStored(
    ['neighbours', session.id],
    ['sessions', 'tankAssignments', 'loadEvents'],
    () => readNeighbours(database, session),
  ).data ?? {before: [], after: []};
  const edited = {
    ...records,
    tanks: tanks.map((tank, index) =>
      index === tankIndex ? {...tank, ...form.values} : tank,
    ),
  };
  const moves = followers(records, edited, neighbours, 'before');
  const follower = followerOf(moves, neighbours, 'before');
  const save = form.submit(async ({startKg}) => {
    await recorder.typeStartWeight(tankIndex, startKg);
    await saveCorrections(database, follows ? moves : [], neighbours.before);
    onClose();
  });
  return (
    <ConfirmDialog
      title="Start weight"
      message="A typed weight is marked in the report."
      confirmLabel="Set"
      onConfirm={save}
      onCancel={onClose}>
      <NumberField
        autoFocus
        label={`${label} start`}
        {...form.field('startKg')}
      />
      {follower && (
        <FollowerCard
          {...follower}
          follows={follows}
          names={names}
          onToggle={() => setFollows(!follows)}
        />
      )}
    </ConfirmDialog>
  );
};

export default StartWeightDialog;
