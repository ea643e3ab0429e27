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
import {useStored} from '../../contexts';
import {lastSessionOf} from '../../database/sessions';
import ApplyHeader from './ApplyHeader';
import EquipmentSwitch from './EquipmentSwitch';
import OtherPhoneBanner from './OtherPhoneBanner';
import {useCompact} from './useCompact';
import {useFirstSteps} from './useFirstSteps';

/** The Apply tab with no field open: the live weights, and the way to start one. */
const IdleApply = (): ReactElement => {
  const navigation = useNavigation();
  const compact = useCompact();
  const {query, title, actions, equipmentCount} = useFirstSteps();
  const equipment = useLive(state => state.equipment);
  // The tanks are taken to hold what they held last, which gives them their bushel weights.
  const products = useStored(
    ['lastProducts', equipment?.id],
    ['sessions', 'products'],
    async database => {
      const last = equipment && (await lastSessionOf(database, equipment.id));
      return Promise.all(
        (last?.tanks ?? []).map(tank =>
          database.get('products', tank.productId),
        ),
      );
    },
  ).data;

  if (!query.data || !equipment) {
    return (
      <Page>
        {actions.length ? (
          <EmptyState
            icon="sprout"
            title={title}
            message="The app weighs what leaves your tanks and records it for each field."
            actions={actions}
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
        !actions.length && (
          <ActionButton icon="play" label="Start a field" onPress={start} />
        )
      }>
      <ApplyHeader title={equipment.name} subtitle="No field open" />
      {actions.length > 0 && (
        <Banner icon="sprout" title={title} actions={actions} />
      )}
      <OtherPhoneBanner equipment={equipment} />
      <LinkBanner onTypeWeights={actions.length ? undefined : start} />
      <TankCards products={products} compact={compact} />
      {equipmentCount > 1 && <EquipmentSwitch selectedId={equipment.id} />}
    </Page>
  );
};

export default IdleApply;
