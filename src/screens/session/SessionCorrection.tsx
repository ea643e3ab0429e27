import type {ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import {hasTender} from '../../database/loadSources';
import {lotBalances} from '../../database/lots';
import type {ScreenProps} from '../routes';
import CorrectionForm from './CorrectionForm';
import {useSessionRecords} from './useSessionRecords';

const SessionCorrection = ({
  navigation,
  route,
}: ScreenProps<'SessionCorrection'>): ReactElement => {
  const {query, loaded} = useSessionRecords(route.params.id);
  const choices = useStored(
    'correctionChoices',
    ['fields', 'products', 'lots', 'loadEvents', 'equipment'],
    async database => ({
      fields: await listByName(database, 'fields'),
      products: await listByName(database, 'products'),
      lots: await lotBalances(database),
      tendered: await hasTender(database),
    }),
  );
  return loaded && choices.data ? (
    <CorrectionForm {...loaded} choices={choices.data} />
  ) : (
    <Page onClose={navigation.goBack}>
      <Pending query={loaded ? choices : query} />
    </Page>
  );
};

export default SessionCorrection;
