import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import TankCards from '../../components/live/TankCards';
import Page from '../../components/Page';
import {useFarm} from '../../contexts';
import LoadDialogs, {type LoadMode} from '../loads/LoadDialogs';
import {useCatalog, useSessionNames} from '../session/useSessionNames';
import CabPanes from './CabPanes';
import SessionControls from './SessionControls';
import StateBar from './StateBar';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';
import WeightsDialog from './WeightsDialog';

interface Props {
  session: {fieldId: string; equipmentId: string; productIds: string[]};
}

/** The cab screen. Each figure subscribes by itself, so this frame is drawn only when its layout changes. */
const OpenSession = ({session}: Props): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const {wide, short} = useCabScreen();
  const catalog = useCatalog();
  const names = useSessionNames(session, session.productIds);
  const {typedKg, finishing, scaleLive, filling, low} =
    useRecording(({view}) => ({
      typedKg: view.tanks.map(tank => tank.typedKg),
      finishing: view.finishing,
      scaleLive: view.scaleLive,
      filling: view.offers.some(offer => !offer.settled),
      low: view.products.flatMap(({supplies}) =>
        supplies.flatMap(supply => (supply.low ? supply.tankIndexes : [])),
      ),
    })) ?? {};
  const [mode, setMode] = useState<LoadMode | null>(null);
  const [typing, setTyping] = useState<'weights' | 'thenApply' | null>(null);

  // This also brings the summary back if the app was closed on it.
  useEffect(() => {
    if (finishing) {
      navigation.navigate('FinishSummary');
    }
  }, [finishing, navigation]);

  if (!names) {
    return <Page pending={catalog} />;
  }
  const {tanks} = names;
  const apply = async (): Promise<void> =>
    setTyping((await recorder.apply()) ? null : 'thenApply');
  const load = (): Promise<void> => {
    setMode(scaleLive ? 'weigh' : 'type');
    return recorder.pause();
  };
  return (
    <Page
      scroll={false}
      wide={wide}
      contentStyle={[styles.page, short && styles.short, wide && styles.row]}
      footer={<SessionControls onLoad={load} onApply={apply} />}>
      <CabPanes
        names={names}
        filling={!!filling}
        onTypeWeights={() => setTyping('weights')}
        onLoadMode={setMode}>
        <StateBar />
        <TankCards
          products={tanks.map(tank => tank.product)}
          typedKg={typedKg}
          low={filling ? [] : low}
        />
      </CabPanes>
      <LoadDialogs names={names} mode={mode} onMode={setMode} held={!!typing} />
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
  page: {gap: 6, paddingTop: 8, paddingBottom: 4, paddingHorizontal: 12},
  short: {gap: 2, paddingTop: 4, paddingHorizontal: 4},
  row: {flexDirection: 'row'},
});

export default OpenSession;
