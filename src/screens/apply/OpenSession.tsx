import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useFarm} from '../../contexts';
import LoadDialogs, {type LoadRequest} from '../loads/LoadDialogs';
import {useSessionNames} from '../session/useSessionNames';
import ApplyHeader from './ApplyHeader';
import RateBand from './RateBand';
import SessionBanners from './SessionBanners';
import SessionControls from './SessionControls';
import StateBar from './StateBar';
import Usage from './Usage';
import {useCompact} from './useCompact';
import {useRecording} from './useRecording';
import WeightsDialog from './WeightsDialog';

interface Props {
  session: {fieldId: string; equipmentId: string; productIds: string[]};
}

/** The cab screen. Each figure subscribes by itself, so this frame is drawn only when its layout changes. */
const OpenSession = ({session}: Props): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const names = useSessionNames(session, session.productIds);
  const productIds = [...new Set(session.productIds)];
  const compact = useCompact(productIds.length);
  const typedKg =
    useRecording(({view}) => view.tanks.map(tank => tank.typedKg)) ?? [];
  const finishing = useRecording(({view}) => view.finishing);
  const [request, setRequest] = useState<LoadRequest | null>(null);
  const [typing, setTyping] = useState<'weights' | 'thenApply' | null>(null);

  // This also brings the summary back if the app was closed on it.
  useEffect(() => {
    if (finishing) {
      navigation.navigate('FinishSummary');
    }
  }, [finishing, navigation]);

  if (!names) {
    return (
      <Page>
        <Pending />
      </Page>
    );
  }
  const apply = async (): Promise<void> =>
    setTyping((await recorder.apply()) ? null : 'thenApply');
  const load = (): Promise<void> => {
    setRequest({kind: 'fill'});
    return recorder.pause();
  };
  return (
    <Page
      contentStyle={styles.page}
      footer={
        <SessionControls compact={compact} onLoad={load} onApply={apply} />
      }>
      <ApplyHeader title={names.fieldName} subtitle={names.equipmentName} />
      <StateBar />
      <SessionBanners tanks={names.tanks} onRequest={setRequest} />
      <LinkBanner onTypeWeights={() => setTyping('weights')} />
      <TankCards
        products={names.tanks.map(tank => tank.product)}
        typedKg={typedKg}
        compact={compact}
      />
      {productIds.map((productId, index) => (
        <RateBand
          key={productId}
          index={index}
          product={names.productOf(productId)}
          named={productIds.length > 1}
        />
      ))}
      <Usage names={names} />
      <LoadDialogs
        tanks={names.tanks}
        request={request}
        onDone={() => setRequest(null)}
        unasked={!typing}
      />
      {typing && (
        <WeightsDialog
          tanks={names.tanks}
          starting={typing === 'thenApply'}
          onClose={() => setTyping(null)}
          onSaved={typing === 'thenApply' ? apply : () => setTyping(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({page: {gap: 8, paddingTop: 8}});

export default OpenSession;
