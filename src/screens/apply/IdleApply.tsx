import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useFarm, useFocusedStore, useStored} from '../../contexts';
import {productsOn} from '../../database/tankProducts';
import {useCatalog} from '../session/useSessionNames';
import ApplyHeader from './ApplyHeader';
import EquipmentSwitch from './EquipmentSwitch';
import IdleBanners from './IdleBanners';
import OtherPhoneBanner from './OtherPhoneBanner';
import {useFirstSteps} from './useFirstSteps';

/** The Apply tab with no field open: the live weights, and the way to start one. */
const IdleApply = (): ReactElement => {
  const navigation = useNavigation();
  const query = useCatalog();
  const catalog = query.data;
  const steps = useFirstSteps(catalog);
  const equipment = useLive(state => state.equipment);
  const neverSynced = useFocusedStore(
    useFarm().backup.store,
    state => state.lastSuccessAt === null,
  );
  const products = useStored(
    ['productsOn', equipment?.id],
    ['sessions', 'tankAssignments', 'products', 'equipment'],
    async database => equipment && productsOn(database, equipment),
  ).data;

  if (!catalog || !equipment) {
    return (
      <Page>
        {steps ? (
          <EmptyState
            icon="sprout"
            message={
              neverSynced
                ? 'Used this account before? Your records appear here once the server answers.'
                : 'The app weighs what leaves your tanks and records it for each field.'
            }
            {...steps}
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }
  const start = (): void => navigation.navigate('SessionSetup', {});
  return (
    <Page
      footer={
        !steps && (
          <ActionButton icon="play" label="Start a field" onPress={start} />
        )
      }>
      <ApplyHeader title={equipment.name} subtitle="No field open" />
      {steps && <Banner icon="sprout" {...steps} />}
      <OtherPhoneBanner />
      <IdleBanners tankLabels={equipment.tankLabels} />
      <TankCards products={products ?? []} />
      <LinkBanner onTypeWeights={steps ? undefined : start} />
      <EquipmentSwitch selectedId={equipment.id} />
    </Page>
  );
};

export default IdleApply;
