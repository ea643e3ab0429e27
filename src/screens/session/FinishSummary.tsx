import {useEffect, useState, type ReactElement} from 'react';
import type {ButtonProps} from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Buttons from '../../components/Buttons';
import {useConfirm} from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useFarm} from '../../contexts';
import {useRecording} from '../apply/useRecording';
import {useWriteFailureBanner} from '../apply/useWriteFailureBanner';
import LoadDialogs, {type LoadMode} from '../loads/LoadDialogs';
import {useOfferBanner} from '../loads/useOfferBanner';
import type {ScreenProps} from '../routes';
import {DISCARD_QUESTION} from './discardQuestion';
import SessionSheet from './SessionSheet';
import SummaryDoubts from './SummaryDoubts';
import {useCatalog, useSessionNames} from './useSessionNames';

const FinishSummary = ({
  navigation,
}: ScreenProps<'FinishSummary'>): ReactElement => {
  const {recorder} = useFarm();
  // Saving ends the session a moment before this page is left.
  const open = useRecording(status => status.view);
  const [closing, setClosing] = useState<typeof open>(null);
  const view = open ?? closing;
  const catalog = useCatalog();
  const productIds = view?.tanks.map(tank => tank.assignment.productId);
  const names = useSessionNames(view?.session, productIds);
  const confirm = useConfirm();
  const [mode, setMode] = useState<LoadMode | null>(null);
  const writeFailure = useWriteFailureBanner();
  const offer = useOfferBanner(names?.tanks, () => setMode('weigh'));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (recorder.store.getState().status?.view.finishing) {
          void recorder.reopen();
        }
      }),
    [navigation, recorder],
  );
  if (!view || !names) {
    return (
      <Page onBack={navigation.goBack} pending={view ? catalog : undefined}>
        <EmptyState
          icon="cellphone-link"
          title="This field is no longer open on this phone"
        />
      </Page>
    );
  }
  const tanks = view.tanks.map(({assignment, end}) => ({
    ...assignment,
    endKg: end?.kg ?? null,
  }));
  const records = {session: view.session, loads: view.loads, tanks};
  const saving = (
    label: string,
    change?: 'field' | 'product',
  ): ButtonProps => ({
    label,
    kind: change ? 'outline' : 'primary',
    disabled: view.saveBlock !== null,
    onPress: async () => {
      setClosing(view);
      const id = await recorder.save();
      return change
        ? navigation.replace('SessionSetup', {after: {sessionId: id, change}})
        : navigation.replace('SessionDetail', {id});
    },
  });
  const load = (): void => setMode(view.scaleLive ? 'weigh' : 'type');
  const discard = (): void =>
    confirm({
      ...DISCARD_QUESTION,
      onConfirm: async () => {
        setClosing(view);
        navigation.replace('SessionDetail', {id: await recorder.discard()});
      },
    });
  return (
    <Page
      title={names.fieldName}
      subtitle={names.equipmentName}
      onBack={navigation.goBack}
      footer={<Buttons of={[saving('Next field', 'field'), saving('Save')]} />}>
      {writeFailure && <Banner {...writeFailure} />}
      {offer && <Banner {...offer} />}
      <SummaryDoubts
        records={records}
        names={names}
        view={view}
        onUnload={() => setMode('unload')}
      />
      <SessionSheet records={records} names={names} editable />
      <Buttons
        kind="outline"
        of={[
          {label: 'Fill or unload', onPress: load},
          saving('Change product', 'product'),
          {label: 'Discard', kind: 'dangerOutline', onPress: discard},
        ]}
      />
      <LoadDialogs names={names} mode={mode} onMode={setMode} />
    </Page>
  );
};

export default FinishSummary;
