import {useEffect, useState, type ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useFarm} from '../../contexts';
import {useRecording} from '../apply/useRecording';
import type {ScreenProps} from '../routes';
import SummaryPage from './SummaryPage';

const FinishSummary = ({
  navigation,
}: ScreenProps<'FinishSummary'>): ReactElement => {
  const {recorder} = useFarm();
  const view = useRecording(status => status.view);
  // Saving ends the session a moment before this page is left.
  const [closing, setClosing] = useState<typeof view>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (recorder.store.getState().status?.view.finishing) {
          void recorder.reopen();
        }
      }),
    [navigation, recorder],
  );

  const shown = view ?? closing;
  if (!shown) {
    return (
      <Page onBack={navigation.goBack}>
        <EmptyState
          icon="cellphone-link"
          title="This field is no longer open on this phone"
        />
      </Page>
    );
  }
  const save = async (change?: 'field' | 'product'): Promise<void> => {
    setClosing(shown);
    const id = await recorder.save();
    if (change) {
      navigation.replace('SessionSetup', {after: {sessionId: id, change}});
    } else {
      navigation.replace('SessionDetail', {id});
    }
  };
  const discard = async (): Promise<void> => {
    setClosing(shown);
    navigation.replace('SessionDetail', {id: await recorder.discard()});
  };
  return (
    <SummaryPage
      view={shown}
      onBack={navigation.goBack}
      onSave={save}
      onDiscard={discard}
    />
  );
};

export default FinishSummary;
