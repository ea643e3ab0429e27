import type {ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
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
    ['fields', 'products', 'lots'],
    async database => ({
      fields: await listByName(database, 'fields'),
      products: await listByName(database, 'products'),
      lots: await database.list('lots', '1 ORDER BY purchasedAt DESC'),
    }),
  );
  return loaded && choices.data ? (
    <CorrectionForm {...loaded} {...choices.data} />
  ) : (
    <Page onClose={navigation.goBack}>
      <Pending query={loaded ? choices : query} />
    </Page>
  );
};

export default SessionCorrection;
