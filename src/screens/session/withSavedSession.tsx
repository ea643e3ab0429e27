import type {ComponentType, ReactElement} from 'react';
import Page from '../../components/Page';
import {useStored} from '../../contexts';
import {TRACED_TABLES} from '../../database/lotTrace';
import {readSession} from '../../database/sessions';
import type {ScreenProps} from '../routes';
import {
  useCatalog,
  useSessionNames,
  type NamedSession,
} from './useSessionNames';

type Route = ScreenProps<'SessionDetail' | 'SessionSplit'>;

export type SavedProps = NamedSession & Pick<Route, 'navigation'>;

/** Makes a screen of a page about the session that its route names, shown once that has been read. */
export const withSavedSession = (Content: ComponentType<SavedProps>) =>
  function SavedSession({navigation, route: {params}}: Route): ReactElement {
    const query = useStored(['session', params.id], TRACED_TABLES, database =>
      readSession(database, params.id),
    );
    const records = query.data;
    const catalog = useCatalog();
    const productIds = records?.tanks.map(tank => tank.productId);
    const names = useSessionNames(records?.session, productIds);
    return records && names ? (
      <Content records={records} names={names} navigation={navigation} />
    ) : (
      <Page onBack={navigation.goBack} pending={records ? catalog : query} />
    );
  };
