import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import BannerSlot from '../../components/BannerSlot';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useFarm} from '../../contexts';
import FillFigures from '../loads/FillFigures';
import LoadDialogs, {type LoadMode} from '../loads/LoadDialogs';
import OfferBanner from '../loads/OfferBanner';
import {useCatalog, useSessionNames} from '../session/useSessionNames';
import ApplyHeader from './ApplyHeader';
import MoveBanner from './MoveBanner';
import ProductFigures from './ProductFigures';
import ResumeBanner from './ResumeBanner';
import SessionControls from './SessionControls';
import StateBar from './StateBar';
import UnevenBanner from './UnevenBanner';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';
import WeightsDialog from './WeightsDialog';
import WriteFailureBanner from './WriteFailureBanner';

interface Props {
  session: {fieldId: string; equipmentId: string; productIds: string[]};
}

/**
 * The cab screen. Where it is too small the weights scroll, and the banner, the band and the amount used stay.
 * Each figure subscribes by itself, so this frame is drawn only when its layout changes.
 */
const OpenSession = ({session}: Props): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const {wide, short, tiny, gap} = useCabScreen();
  const catalog = useCatalog();
  const names = useSessionNames(session, session.productIds);
  const typedKg =
    useRecording(({view}) => view.tanks.map(tank => tank.typedKg)) ?? [];
  const finishing = useRecording(({view}) => view.finishing);
  const scaleLive = useRecording(({view}) => view.scaleLive);
  const low = useRecording(({view}) =>
    view.products.flatMap(({supplies}) =>
      supplies.flatMap(supply => (supply.low ? supply.tankIndexes : [])),
    ),
  );
  const filling = useRecording(({view}) =>
    view.offers.some(offer => !offer.settled),
  );
  const [bannerUp, setBannerUp] = useState(false);
  const [mode, setMode] = useState<LoadMode | null>(null);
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
    setMode(scaleLive ? 'weigh' : 'type');
    return recorder.pause();
  };
  return (
    <Page
      scroll={false}
      wide={wide}
      contentStyle={[
        styles.page,
        short && styles.short,
        wide && styles.row,
        {gap: gap - 4, paddingTop: gap - 2},
      ]}
      footer={<SessionControls onLoad={load} onApply={apply} />}>
      <ScrollView
        style={wide ? styles.pane : styles.over}
        contentContainerStyle={[styles.weights, {gap}]}>
        {!(tiny && bannerUp && !wide) && (
          <ApplyHeader title={names.fieldName} subtitle={names.equipmentName} />
        )}
        <StateBar />
        <TankCards
          products={tanks.map(tank => tank.product)}
          typedKg={typedKg}
          low={filling ? [] : (low ?? [])}
        />
      </ScrollView>
      <View style={[{gap}, styles.figures, wide && styles.pane]}>
        <BannerSlot tight={short} onChange={setBannerUp}>
          <WriteFailureBanner />
          <LinkBanner onTypeWeights={() => setTyping('weights')} />
          {!filling && (
            <ResumeBanner tanks={tanks} onUnloaded={() => setMode('unload')} />
          )}
          <OfferBanner tanks={tanks} onPress={() => setMode('weigh')} />
          <MoveBanner fieldName={names.fieldName} />
          <UnevenBanner tanks={tanks} />
        </BannerSlot>
        {filling ? (
          <FillFigures tanks={tanks} />
        ) : (
          <ProductFigures names={names} brief={bannerUp} />
        )}
      </View>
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
  // The panes pad themselves, so that the scroll does not clip the cards' shadows.
  page: {paddingBottom: 4, paddingHorizontal: 12},
  short: {paddingHorizontal: 4},
  row: {flexDirection: 'row'},
  pane: {flex: 1, minWidth: 0},
  over: {maxHeight: 420},
  weights: {flexGrow: 1, paddingHorizontal: 4, paddingBottom: 4},
  figures: {paddingHorizontal: 4},
});

export default OpenSession;
