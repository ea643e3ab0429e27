import type {ReactElement} from 'react';
import Page from '../../components/Page';
import {useFarm, useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import {readFieldWork} from '../../database/fieldWork';
import {readSession} from '../../database/sessions';
import type {ScreenProps} from '../routes';
import SecondField from './SecondField';
import SetupFlow from './SetupFlow';

const SessionSetup = ({
  navigation,
  route,
}: ScreenProps<'SessionSetup'>): ReactElement => {
  const {after, splitting} = route.params;
  const {clock} = useFarm().devices;
  const query = useStored(
    ['setup', after?.sessionId],
    // Not sessions: opening one would read every field's work again, for a page that is leaving.
    ['equipment', 'fields', 'products'],
    async database => ({
      equipment: await listByName(database, 'equipment'),
      products: await listByName(database, 'products'),
      ...(await readFieldWork(database, clock.wallMs())),
      after: after && {
        ...(await readSession(database, after.sessionId)),
        ...after,
      },
    }),
  );
  if (!query.data) {
    return <Page onClose={navigation.goBack} pending={query} />;
  }
  const toCab = (): void => navigation.popTo('Tabs', {screen: 'Apply'});
  return splitting ? (
    <SecondField {...query.data} />
  ) : (
    <SetupFlow {...query.data} onStarted={toCab} />
  );
};

export default SessionSetup;
