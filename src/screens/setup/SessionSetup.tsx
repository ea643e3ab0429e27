import type {ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import {readSession} from '../../database/sessions';
import type {ScreenProps} from '../routes';
import SetupFlow from './SetupFlow';

const SessionSetup = ({
  navigation,
  route,
}: ScreenProps<'SessionSetup'>): ReactElement => {
  const {after} = route.params;
  const query = useStored(
    ['setup', after?.sessionId],
    ['equipment', 'fields', 'products'],
    async database => ({
      equipment: await listByName(database, 'equipment'),
      fields: await listByName(database, 'fields'),
      products: await listByName(database, 'products'),
      after: after
        ? {
            ...(await readSession(database, after.sessionId)),
            change: after.change,
          }
        : null,
    }),
  );
  return query.data ? (
    <SetupFlow
      {...query.data}
      onStarted={() => navigation.popTo('Tabs', {screen: 'Apply'})}
    />
  ) : (
    <Page onClose={navigation.goBack}>
      <Pending query={query} />
    </Page>
  );
};

export default SessionSetup;
