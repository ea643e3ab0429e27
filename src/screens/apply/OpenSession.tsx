import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useFarm} from '../../contexts';
import LoadDialogs, {type LoadRequest} from '../loads/LoadDialogs';
import OfferBanner from '../loads/OfferBanner';
import {useCatalog, useSessionNames} from '../session/useSessionNames';
import ApplyHeader from './ApplyHeader';
import Panes from './Panes';
import ProductFigures from './ProductFigures';
import ResumeBanner from './ResumeBanner';
import SessionControls from './SessionControls';
import StateBar from './StateBar';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';
import WeightsDialog from './WeightsDialog';
import WriteFailureBanner from './WriteFailureBanner';

interface Props {
  session: {fieldId: string; equipmentId: string; productIds: string[]};
}

/** The cab screen. Each figure subscribes by itself, so this frame is drawn only when its layout changes. */
const OpenSession = ({session}: Props): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const {wide, gap} = useCabScreen();
  const catalog = useCatalog();
  const names = useSessionNames(session, session.productIds);
  const typedKg =
    useRecording(({view}) => view.tanks.map(tank => tank.typedKg)) ?? [];
  const finishing = useRecording(({view}) => view.finishing);
  const [request, setRequest] = useState<LoadRequest | null>(null);
  const [typing, setTyping] = useState<'weights' | 'thenApply' | null>(null);

  useFocusEffect(useCallback(() => recorder.onScreen(), [recorder]));
  // This also brings the summary back if the app was closed on it.
  useEffect(() => {
    if (finishing) {
      navigation.navigate('FinishSummary');
    }
  }, [finishing, navigation]);

  if (!names) {
    return (
      <Page>
        <Pending query={catalog} />
      </Page>
    );
  }
  const {tanks} = names;
  const apply = async (): Promise<void> =>
    setTyping((await recorder.apply()) ? null : 'thenApply');
  const load = (): Promise<void> => {
    setRequest({kind: 'fill'});
    return recorder.pause();
  };
  return (
    <Page
      wide={wide}
      contentStyle={[styles.page, {gap, paddingTop: gap - 2}]}
      footer={<SessionControls onLoad={load} onApply={apply} />}>
      <Panes
        first={
          <ApplyHeader title={names.fieldName} subtitle={names.equipmentName} />
        }
        second={<StateBar />}
      />
      <Panes
        grows
        first={
          <TankCards
            products={tanks.map(tank => tank.product)}
            typedKg={typedKg}
          />
        }
        second={
          <>
            <WriteFailureBanner />
            <LinkBanner onTypeWeights={() => setTyping('weights')} />
            <OfferBanner
              settledOnly
              tanks={tanks}
              onPress={() => setRequest({kind: 'fill'})}
            />
            <ResumeBanner
              tanks={tanks}
              onUnloaded={() => setRequest({kind: 'unload'})}
            />
            <ProductFigures names={names} />
          </>
        }
      />
      <LoadDialogs
        tanks={tanks}
        request={request}
        onDone={() => setRequest(null)}
        unasked={!typing}
      />
      {typing && (
        <WeightsDialog
          tanks={tanks}
          starting={typing === 'thenApply'}
          onClose={() => setTyping(null)}
          onSaved={typing === 'thenApply' ? apply : () => setTyping(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  page: {paddingBottom: 4},
});

export default OpenSession;
