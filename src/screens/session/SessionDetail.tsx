import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import Buttons from '../../components/Buttons';
import {useConfirm} from '../../components/ConfirmDialog';
import Page from '../../components/Page';
import Tags from '../../components/Tags';
import {useFarm, useStored} from '../../contexts';
import {isUnsynced} from '../../database/reports';
import {setSavedState} from '../../database/sessions';
import {DISCARD_QUESTION} from './discardQuestion';
import MeasuredCard from './MeasuredCard';
import PartBanner from './PartBanner';
import SessionSheet from './SessionSheet';
import {withSavedSession, type SavedProps} from './withSavedSession';

const SessionDetail = (props: SavedProps): ReactElement => {
  const {records, names, navigation} = props;
  const {id, state, startedAt, partOf} = records.session;
  const finished = state === 'finished';
  const {database} = useFarm();
  const [correcting, setCorrecting] = useState(false);
  const editable = finished && correcting;
  const confirm = useConfirm();
  const unsynced = useStored(['unsynced', id], ['syncMeta'], () =>
    isUnsynced(database, id),
  ).data;
  const undo = (): Promise<void> => setSavedState(database, id, 'finished');
  const discard = (): void =>
    confirm({
      ...DISCARD_QUESTION,
      onConfirm: () => setSavedState(database, id, 'discarded'),
    });
  const split = (): void => navigation.navigate('SessionSplit', {id});
  return (
    <Page
      title={names.fieldName}
      subtitle={`${names.equipmentName} · ${format(startedAt, 'd MMM yyyy, HH:mm')}`}
      onBack={navigation.goBack}
      footer={
        <Buttons
          of={[
            finished && {
              kind: 'outline',
              label: correcting ? 'Stop correcting' : 'Correct',
              onPress: () => setCorrecting(!correcting),
            },
            {label: 'Done', onPress: navigation.goBack},
          ]}
        />
      }>
      {state === 'discarded' && (
        <Banner
          icon="delete-outline"
          title="Discarded"
          message="It counts in no total. Its fills stay drawn from their lots."
          actions={[{label: 'Undo', onPress: undo}]}
        />
      )}
      <Tags
        tags={[
          finished && {label: 'Saved', icon: 'check-circle'},
          unsynced === false && {label: 'Backed up', icon: 'cloud-check'},
          !!unsynced && {label: 'Not backed up', icon: 'cloud-off-outline'},
        ]}
      />
      {!!partOf && <PartBanner {...props} side="before" />}
      {!!partOf && <PartBanner {...props} side="after" />}
      {editable && (
        <Banner
          icon="pencil"
          message="Tap a line to correct it. The measured values are kept."
        />
      )}
      <SessionSheet {...props} editable={editable} />
      <MeasuredCard {...props} />
      {finished && (
        <Buttons
          of={[
            {label: 'Split', kind: 'outline', onPress: split},
            {label: 'Discard', kind: 'dangerOutline', onPress: discard},
          ]}
        />
      )}
    </Page>
  );
};

export default withSavedSession(SessionDetail);
