import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Page from '../../components/Page';
import Row from '../../components/Row';
import {useFarm, useStored} from '../../contexts';
import {unsyncedSessionIds} from '../../database/reports';
import {readPlotSamples, setSavedState} from '../../database/sessions';
import Tags from '../../components/Tags';
import DiscardDialog from './DiscardDialog';
import MeasuredCard from './MeasuredCard';
import SessionFigures from './SessionFigures';
import type {LoadedSession} from './useSessionRecords';
import WeightPlot from './WeightPlot';

const SavedSession = ({records, names}: LoadedSession): ReactElement => {
  const navigation = useNavigation();
  const {database} = useFarm();
  const {id, state, startedAt, measured} = records.session;
  const [discarding, setDiscarding] = useState(false);
  const samples = useStored(['samples', id], ['samples'], () =>
    readPlotSamples(database, id),
  ).data;
  const unsynced = useStored(['unsynced', id], ['syncMeta'], async () =>
    (await unsyncedSessionIds(database, [id])).has(id),
  ).data;
  const finished = state === 'finished';
  return (
    <Page
      title={names.fieldName}
      subtitle={`${names.equipmentName} · ${format(startedAt, 'd MMM yyyy, HH:mm')}`}
      onBack={navigation.goBack}
      footer={
        <Row>
          {finished && (
            <ActionButton
              kind="outline"
              label="Correct"
              onPress={() => navigation.navigate('SessionCorrection', {id})}
            />
          )}
          <ActionButton label="Done" onPress={navigation.goBack} />
        </Row>
      }>
      {state === 'discarded' && (
        <Banner
          icon="delete-outline"
          title="Discarded"
          message="It counts in no total. Its fills stay drawn from their lots."
          actions={[
            {
              label: 'Undo',
              onPress: () => setSavedState(database, id, 'finished'),
            },
          ]}
        />
      )}
      {!finished && state !== 'discarded' && (
        <Banner
          title="Still open"
          message="Its amounts are known once it is finished."
        />
      )}
      <Tags
        tags={[
          finished && {label: 'Saved', icon: 'check-circle'},
          unsynced !== undefined &&
            (unsynced
              ? {label: 'Not backed up', icon: 'cloud-off-outline'}
              : {label: 'Backed up', icon: 'cloud-check'}),
        ]}
      />
      <SessionFigures
        records={records}
        names={names}
        renderUnderTank={tankIndex =>
          samples && (
            <WeightPlot
              records={records}
              samples={samples}
              tankIndex={tankIndex}
              unit={names.tanks[tankIndex].unit}
            />
          )
        }
      />
      {measured && <MeasuredCard measured={measured} names={names} />}
      {finished && (
        <ActionButton
          kind="dangerOutline"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
      )}
      {discarding && finished && (
        <DiscardDialog
          onCancel={() => setDiscarding(false)}
          onConfirm={async () => {
            await setSavedState(database, id, 'discarded');
            setDiscarding(false);
          }}
        />
      )}
    </Page>
  );
};

export default SavedSession;
