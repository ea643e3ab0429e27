import type {ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import type {ScreenProps} from '../routes';
import SavedSession from './SavedSession';
import {useSessionRecords} from './useSessionRecords';

const SessionDetail = ({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement => {
  const {query, loaded} = useSessionRecords(route.params.id);
  return loaded ? (
    <SavedSession {...loaded} />
  ) : (
    <Page onBack={navigation.goBack}>
      <Pending query={query} />
    </Page>
  );
};

export default SessionDetail;
