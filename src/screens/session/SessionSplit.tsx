import {useState, type ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import {
  readNeighbours,
  readPlotSamples,
  readSession,
} from '../../database/sessions';
import {readCutter} from '../../database/splits';
import type {ScreenProps} from '../routes';
import SplitForm from './SplitForm';
import {useCatalog, useSessionNames} from './useSessionNames';

const SessionSplit = ({
  navigation,
  route: {params},
}: ScreenProps<'SessionSplit'>): ReactElement => {
  const query = useStored(
    ['split', params.id],
    ['sessions', 'tankAssignments', 'loadEvents', 'fields'],
    async database => {
      const whole = await readSession(database, params.id);
      const {before} = await readNeighbours(database, whole.session);
      return {
        whole,
        previous: before[0] ?? null,
        cutter: await readCutter(database, whole),
        samples: await readPlotSamples(database, whole.session),
        fields: await listByName(database, 'fields'),
      };
    },
  );
  // Splitting changes the session a moment before this page is left.
  const [leaving, setLeaving] = useState<typeof query.data>();
  const data = leaving ?? query.data;
  const catalog = useCatalog();
  const names = useSessionNames(
    data?.whole.session ?? {fieldId: '', equipmentId: ''},
    data?.whole.tanks.map(tank => tank.productId) ?? [],
  );
  return data && names ? (
    <SplitForm
      {...data}
      names={names}
      onDone={() => {
        setLeaving(data);
        navigation.goBack();
      }}
    />
  ) : (
    <Page onClose={navigation.goBack}>
      <Pending query={data ? catalog : query} />
    </Page>
  );
};

export default SessionSplit;
