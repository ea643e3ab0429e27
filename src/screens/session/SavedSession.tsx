import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Page from '../../components/Page';
import Row from '../../components/Row';
import {useFarm, useStored} from '../../contexts';
import {areParts} from '../../core/session/split';
import {unsyncedSessionIds} from '../../database/reports';
import {readPlotSamples, setSavedState} from '../../database/sessions';
import Tags from '../../components/Tags';
import DiscardDialog from './DiscardDialog';
import MeasuredCard from './MeasuredCard';
import PartBanner from './PartBanner';
import SessionFigures from './SessionFigures';
import type {LoadedSession} from './useSessionRecords';
import WeightPlot from './WeightPlot';

const SavedSession = ({
  records,
  neighbours,
  names,
}: LoadedSession): ReactElement => {
  const navigation = useNavigation();
  const {database} = useFarm();
  const {id, state, startedAt, finishedAt, measured} = records.session;
  const {
    before: [before],
    after: [after],
  } = neighbours;
  const [discarding, setDiscarding] = useState(false);
  const samples = useStored(
    ['samples', id, startedAt, finishedAt],
    ['samples'],
    () => readPlotSamples(database, records.session),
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
      {before && areParts(before, records) && (
        <PartBanner parts={[before, records]} other={0} names={names} />
      )}
      {after && areParts(records, after) && (
        <PartBanner parts={[records, after]} other={1} names={names} />
      )}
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
        <Row>
          <ActionButton
            kind="outline"
            label="Split"
            onPress={() => navigation.navigate('SessionSplit', {id})}
          />
          <ActionButton
            kind="dangerOutline"
            label="Discard"
            onPress={() => setDiscarding(true)}
          />
        </Row>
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
